import { buildDraft, createSession, getRecord } from '../../../dev/testing/recordHelpers';
import {
  expectNoText,
  expectText,
  fillFields,
  getControl,
  pickDateTime,
  renderApp,
  runAndSettle,
  tap,
} from '../../../dev/testing/renderApp';
import { MAYA, WEDDING } from '../../../dev/testing/testScenarios';

const CLIENTS = [MAYA, { name: 'Ken Ito', location: 'Hood River' }];

async function openNewSession({ scenario, ...configuration } = {}) {
  const app = await renderApp({ scenario: { clients: CLIENTS, ...scenario }, ...configuration });
  await tap(/^Saturday, June 12/, 'Add session');
  return app;
}

async function openFirstSession(...sessions) {
  const app = await renderApp({ scenario: { clients: CLIENTS, sessions } });
  await runAndSettle(() => app.fakes.notifications.tapNotification('session-1'));
  return app;
}

const pickClient = (name) => tap(/^Client,/, new RegExp(`^${name}`));

describe('the live check', () => {
  test('follows the duration', async () => {
    await openNewSession({ scenario: { sessions: [WEDDING] } });
    expectText('2:00 – 10:00 PM · overlaps by 4 h');
    await tap(/^Duration/, '4 h');
    expectText("You're free");
  });

  test('does not read as free while it is pending', async () => {
    const { context } = await openNewSession();
    void context.database.read(() => new Promise(() => undefined));
    await pickDateTime('Start time', '2027-06-12T11:00');
    expectText('Checking for clashes…');
    expectNoText("You're free");
  });

  test('does not read as free after a failure', async () => {
    const { fakes } = await openNewSession();
    fakes.storage.state = 'unreadable';
    await pickDateTime('Start time', '2027-06-12T11:00');
    expectText("Couldn't check for clashes");
    expectNoText("You're free");
  });

  test('names an overlapping appointment', async () => {
    const { fakes } = await openNewSession({
      scenario: { settings: { checkDeviceCalendars: true } },
    });
    fakes.calendar.addEvent({
      title: 'Dentist',
      start: Date.parse('2027-06-12T13:30'),
      end: Date.parse('2027-06-12T14:15'),
    });
    await pickDateTime('Start time', '2027-06-12T11:00');
    expectText('Dentist, 1:30 – 2:15 PM');
  });

  test('a travel notice does not block Save', async () => {
    await openNewSession({ scenario: { sessions: [WEDDING] } });
    await pickClient('Ken');
    await tap(/^Duration/, '4 h');
    expectText('No time to travel to Willow Barn');
    await tap('Save');
    expectText('Book next slot');
  });
});

describe('saving', () => {
  test('does not ask again about an accepted conflict when only the notes change', async () => {
    await openFirstSession(WEDDING, WEDDING);
    await tap('Edit');
    await fillFields({ Notes: 'Rain plan' });
    await tap('Save');
    expectText('Rain plan');
  });

  test('asks again about an accepted conflict when the time changes', async () => {
    await openFirstSession(WEDDING, WEDDING);
    await tap('Edit', /^Duration/, '1 h', 'Save');
    expectText("You're already booked");
  });

  test('asks about a conflict that arrived while the editor was open', async () => {
    const { context } = await openFirstSession(WEDDING);
    await tap('Edit');
    await runAndSettle(() => createSession(context, buildDraft(WEDDING.start), ['session-1']));
    await tap('Save');
    expectText("You're already booked");
  });

  test('an untouched form leaves the record unchanged', async () => {
    // The second 01:30 of a 25-hour day.
    const { context } = await openFirstSession({
      start: '2027-11-07T01:30:45-05:00',
      totalPrice: 123405,
    });
    const record = await getRecord(context, 'session', 'session-1');
    await tap('Edit', 'Save');
    expect(await getRecord(context, 'session', 'session-1')).toEqual(record);
  });
});

describe('defaults', () => {
  test('the duration follows the type', async () => {
    await openNewSession();
    await tap('Engagement');
    expect(getControl('Duration, 2 h, ends 12:00 PM')).toBeOnTheScreen();
  });

  test('a chosen duration stays when the type changes', async () => {
    await openNewSession();
    await tap(/^Duration/);
    await fillFields({ Hours: '14', Minutes: '5' });
    await tap('Set duration', 'Engagement');
    expect(getControl('Duration, 14 h 5 min, ends 12:05 AM next day')).toBeOnTheScreen();
  });

  test('the location follows the client', async () => {
    await openNewSession();
    await pickClient('Maya');
    await pickClient('Ken');
    expect(getControl('Location')).toHaveDisplayValue('Hood River');
  });

  test('a typed location stays when the client changes', async () => {
    await openNewSession();
    await fillFields({ Location: 'The studio' });
    await pickClient('Ken');
    expect(getControl('Location')).toHaveDisplayValue('The studio');
  });

  test('points out a start in the past', async () => {
    await openNewSession();
    await pickDateTime('Start date', '2027-06-01T00:00');
    expectText('This start is in the past.');
  });

  test('"Book next slot" continues a session in four taps', async () => {
    await openFirstSession({ ...WEDDING, durationMin: 20 });
    await tap('Book next slot', /^Client,/, /^Ken/, 'Save');
    [
      'Sat, Jun 12 · 2:20 – 2:40 PM · 20 min',
      'Ken Ito',
      'Willow Barn',
      '$1,000.00',
      '$300.00',
    ].forEach(expectText);
  });
});

describe('reminders', () => {
  const WITH_DEFAULT = { scenario: { settings: { defaultReminder: { days: 1, hours: 0 } } } };

  test('starts with the default reminder and its trigger time', async () => {
    await openNewSession(WITH_DEFAULT);
    expectText('Fri, Jun 11 at 10:00 AM');
  });

  test('refuses a duplicate', async () => {
    await openNewSession(WITH_DEFAULT);
    await tap('Add reminder', '1 day before');
    expectText('You already have a reminder 1 day before');
  });

  test('offers no sixth reminder', async () => {
    await openNewSession(WITH_DEFAULT);
    for (const offset of ['1 hour', '2 hours', '2 days', '7 days'])
      await tap('Add reminder', `${offset} before`);
    expectNoText('Add reminder');
  });

  test('marks a trigger time in the past', async () => {
    await openNewSession();
    await tap('Add reminder', '7 days before');
    expectText('passed');
  });

  test('asks for permission on the first reminder and flags a refusal', async () => {
    const { fakes } = await openNewSession({ options: { notifications: 'undetermined' } });
    fakes.notifications.promptResponse = 'denied';
    await tap('Add reminder', '1 day before');
    expectText('notifications off');
  });

  test('asks for permission on saving a default reminder', async () => {
    const { fakes } = await openNewSession({
      ...WITH_DEFAULT,
      options: { notifications: 'undetermined' },
    });
    await pickClient('Ken');
    await tap('Save');
    expect(fakes.notifications.scheduledRequests).toHaveLength(1);
  });
});

describe('the device calendar toggle', () => {
  test('stays off with an explanation when access is refused', async () => {
    await openNewSession({ options: { calendar: 'denied' } });
    await tap('Add to device calendar');
    expect(getControl('Add to device calendar')).not.toBeChecked();
    expectText('Calendar access is off');
  });

  test('saves the session and reports a calendar failure', async () => {
    await openNewSession({ options: { calendar: 'failing' } });
    await pickClient('Ken');
    await tap('Add to device calendar', 'Save');
    expectText('Book next slot');
    expectText(/^Saved, but your device calendar wasn't updated/);
  });
});
