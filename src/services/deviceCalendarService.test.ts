import { createTestDevice } from '../../dev/node/createTestDevice';
import { editSession, updateRecord } from '../../dev/testing/recordHelpers';
import { WEDDING_SCENARIO } from '../../dev/testing/testScenarios';
import { reconcileDeviceEvents } from './deviceCalendarService';

async function createDevice({ options, settings } = {}) {
  const { context, fakes } = await createTestDevice({
    scenario: { ...WEDDING_SCENARIO, settings },
    options,
  });
  const problems = [];
  context.calendarProblems.subscribe((problem) => problems.push(problem));
  return {
    context,
    problems,
    calendar: fakes.calendar,
    async saveSession(changes = { addToDeviceCalendar: true }) {
      await editSession(context, 'session-1', changes);
      await reconcileDeviceEvents(context);
    },
    async changeRecord(recordType, changes) {
      await updateRecord(context, recordType, `${recordType}-1`, changes);
      await reconcileDeviceEvents(context);
    },
  };
}

describe('with an event', () => {
  let device;

  beforeEach(async () => {
    device = await createDevice({ settings: { calendarId: 'work' } });
    await device.saveSession();
  });

  test("writes the session's fields to the chosen calendar", () => {
    expect(device.calendar.events).toMatchObject([
      {
        calendarId: 'work',
        title: 'Maya & Daniel',
        start: Date.parse('2027-06-12T14:00'),
        end: Date.parse('2027-06-12T22:00'),
        location: 'Willow Barn',
        notes: 'Client: Maya Lindqvist',
        url: 'safelight://session/session-1',
      },
    ]);
  });

  test('updates it on an edit', async () => {
    await device.saveSession({ title: 'Elopement' });
    expect(device.calendar.events).toMatchObject([{ title: 'Elopement' }]);
  });

  test('updates it when the client is renamed', async () => {
    await device.changeRecord('client', { name: 'Maya Osei' });
    expect(device.calendar.events).toMatchObject([{ notes: 'Client: Maya Osei' }]);
  });

  test('keeps notes that were typed in the calendar app', async () => {
    device.calendar.events[0].notes += '\nGate code 4411';
    await device.changeRecord('client', { name: 'Maya Osei' });
    expect(device.calendar.events).toMatchObject([{ notes: 'Client: Maya Osei\nGate code 4411' }]);
  });

  test('removes a duplicate that another device created concurrently', async () => {
    const [event] = device.calendar.events;
    device.calendar.addEvent({ ...event, id: 'older', createdAt: 0 });
    await device.saveSession({});
    expect(device.calendar.events).toMatchObject([{ id: 'older' }]);
  });

  test('removes it when the toggle is turned off', async () => {
    await device.saveSession({ addToDeviceCalendar: false });
    expect(device.calendar.events).toEqual([]);
  });

  test.each([{ deleted: true }, { status: 'cancelled' }])(
    'removes it on the change %j',
    async (changes) => {
      await device.changeRecord('session', changes);
      expect(device.calendar.events).toEqual([]);
    },
  );

  test('recreates it when the session is reinstated', async () => {
    await device.changeRecord('session', { status: 'cancelled' });
    await device.changeRecord('session', { status: 'scheduled' });
    expect(device.calendar.events).toHaveLength(1);
  });

  test('recreates an externally removed event on the next save', async () => {
    device.calendar.events.pop();
    await device.saveSession({});
    expect(device.calendar.events).toHaveLength(1);
  });

  test('does not recreate an externally removed event without a save', async () => {
    device.calendar.events.pop();
    await device.changeRecord('client', { name: 'Maya Osei' });
    expect(device.calendar.events).toEqual([]);
  });

  test('finds it by URL after its id has changed', async () => {
    device.calendar.events[0].id = 'reassigned';
    await device.saveSession({ start: Date.parse('2027-08-01T10:00') });
    expect(device.calendar.events).toMatchObject([
      { id: 'reassigned', start: Date.parse('2027-08-01T10:00') },
    ]);
  });

  test('leaves an unrelated event that has taken its id', async () => {
    Object.assign(device.calendar.events[0], { title: 'Dentist', notes: '', url: null });
    await device.changeRecord('session', { deleted: true });
    expect(device.calendar.events).toMatchObject([{ title: 'Dentist' }]);
  });

  test('a second device on the same calendar adopts it', async () => {
    const secondDevice = await createDevice();
    secondDevice.calendar.events = device.calendar.events;
    await secondDevice.saveSession();
    expect(device.calendar.events).toHaveLength(1);
  });
});

describe('failures', () => {
  test.each([
    ['denied', 'permissionDenied'],
    ['readOnly', 'noWritableCalendar'],
    ['failing', 'writeFailed'],
  ])('reports a %s calendar once, as %s', async (state, problem) => {
    const device = await createDevice({ options: { calendar: state } });
    await device.saveSession();
    await reconcileDeviceEvents(device.context);
    expect(device.problems).toEqual([problem]);
  });

  test('repeats a failed write on the next run', async () => {
    const device = await createDevice({ options: { calendar: 'failing' } });
    await device.saveSession();
    device.calendar.failsWrites = false;
    await reconcileDeviceEvents(device.context);
    expect(device.calendar.events).toHaveLength(1);
  });

  test('uses the default calendar and reports it when the chosen one is missing', async () => {
    const device = await createDevice({ settings: { calendarId: 'removed' } });
    await device.saveSession();
    expect([device.calendar.events[0].calendarId, device.problems]).toEqual([
      'home',
      ['chosenCalendarMissing'],
    ]);
  });
});
