import { FakeCloudKitZone } from '../../../dev/fakes/fakeCloudKitZone';
import { buildDraft, createSession, editSession } from '../../../dev/testing/recordHelpers';
import {
  expectNoText,
  expectText,
  getControl,
  mountApp,
  renderApp,
  runAndSettle,
  tap,
} from '../../../dev/testing/renderApp';
import { createSyncDevice, syncDevices } from '../../../dev/testing/syncDevices';
import { WEDDING, WEDDING_SCENARIO } from '../../../dev/testing/testScenarios';

const advanceSeconds = (seconds) =>
  runAndSettle(() => jest.advanceTimersByTimeAsync(seconds * 1000));

test('acceptance 11: a session booked in one app appears in another within a minute', async () => {
  const tablet = await renderApp();
  const phone = await createSyncDevice(tablet.fakes.cloudKit.zone, {
    scenario: { contacts: [{ id: 'a', name: 'Robin Vale' }] },
  });
  await mountApp(phone.dependencies);
  await tap('Add session', /^Client,/, 'Import from contacts', /^Robin/, 'Save', 'Save');
  await advanceSeconds(59);
  expect(tablet.view.getAllByLabelText(/^Wedding, Robin Vale/)).toHaveLength(1);
});

describe('after a pull', () => {
  let app, otherDevice;

  beforeEach(async () => {
    app = await renderApp({ scenario: WEDDING_SCENARIO });
    otherDevice = await createSyncDevice(app.fakes.cloudKit.zone, { scenario: WEDDING_SCENARIO });
  });

  test('a conflict is marked on the calendar', async () => {
    await createSession(otherDevice.context, buildDraft(WEDDING.start), ['session-1']);
    await syncDevices(otherDevice);
    await advanceSeconds(20);
    expect(getControl('Saturday, June 12, 2 sessions, clash')).toBeOnTheScreen();
  });

  test("this device's calendar event follows", async () => {
    await runAndSettle(() => editSession(app.context, 'session-1', { addToDeviceCalendar: true }));
    await editSession(otherDevice.context, 'session-1', { title: 'Elopement' });
    await syncDevices(otherDevice);
    await advanceSeconds(20);
    expect(app.fakes.calendar.events).toMatchObject([{ title: 'Elopement' }]);
  });

  test('without changes no list row re-renders', async () => {
    await tap('Sessions');
    const { props } = getControl(/^Maya & Daniel/);
    await advanceSeconds(20);
    expect(getControl(/^Maya & Daniel/).props).toBe(props);
  });
});

test('the signed-out banner can be dismissed', async () => {
  await renderApp({ options: { icloud: 'signedOut' } });
  expectText('iCloud unavailable');
  await tap('Dismiss iCloud notice');
  await advanceSeconds(20);
  expectNoText('iCloud unavailable');
});

test('a platform without iCloud has a note in Settings and no banner', async () => {
  await renderApp({ options: { icloud: 'unsupported' } });
  expectNoText(/iCloud|Sync/);
  await tap('Settings');
  expectText('Sync needs an iPhone or iPad.');
});

test.each([
  ['refused', 'iCloud unavailable'],
  ['unreachable', 'Will sync when online'],
  ['quotaExceeded', 'iCloud storage is full'],
  ['userDeletedZone', 'Sync is paused'],
])('the state %s reads "%s"', async (icloud, text) => {
  await renderApp({ options: { icloud } });
  await tap('Settings');
  expectText(text);
});

test('uploads to a different account only after confirmation', async () => {
  const { fakes } = await renderApp({ scenario: WEDDING_SCENARIO });
  const zone = (fakes.cloudKit.zone = new FakeCloudKitZone('account-2'));
  await tap('Settings', 'Sync now', 'Review');
  expect(zone.entries.size).toBe(0);
  await tap('Upload and sync');
  expect(zone.entries.size).toBe(2);
});
