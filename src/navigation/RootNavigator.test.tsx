import { createFakeNotificationsAdapter } from '../../dev/fakes/fakeNotifications';
import {
  expectText,
  fillFields,
  getControl,
  PHONE_WIDTH,
  renderApp,
  runAndSettle,
  setWindowWidth,
  TABLET_WIDTH,
  tap,
} from '../../dev/testing/renderApp';
import { WEDDING_SCENARIO as scenario } from '../../dev/testing/testScenarios';

const SESSION_HEADING = 'Sat, Jun 12 · 2:00 – 10:00 PM · 8 h';

describe.each([
  [PHONE_WIDTH, TABLET_WIDTH],
  [TABLET_WIDTH, PHONE_WIDTH],
])('at a width of %i', (width, otherWidth) => {
  test('the notification that launched the app opens its session', async () => {
    const notifications = createFakeNotificationsAdapter({}, Date.now);
    notifications.tapNotification('session-1');
    await renderApp({ scenario, width, overrides: { notifications } });
    expectText(SESSION_HEADING);
  });

  test("a calendar event's link opens its session", async () => {
    const { fakes } = await renderApp({ scenario, width });
    await runAndSettle(() => fakes.links.receiveUrl('safelight://session/session-1'));
    expectText(SESSION_HEADING);
  });

  test('a notification tapped during editing keeps the draft', async () => {
    const { fakes } = await renderApp({ scenario, width });
    await tap('Add session');
    await fillFields({ Title: 'Draft' });
    await runAndSettle(() => fakes.notifications.tapNotification('session-1'));
    await tap('Edit', 'Save', 'Back');
    expect(getControl('Title')).toHaveDisplayValue('Draft');
  });

  test('resizing the window keeps the selection', async () => {
    await renderApp({ scenario, width });
    await tap('Sessions', /^Maya & Daniel/);
    await runAndSettle(() => setWindowWidth(otherWidth));
    expectText(SESSION_HEADING);
  });

  test('resizing the window keeps an open draft', async () => {
    await renderApp({ scenario, width });
    await tap('Sessions', /^Maya & Daniel/, 'Edit');
    await fillFields({ Notes: 'Rain plan' });
    await runAndSettle(() => setWindowWidth(otherWidth));
    await tap('Save');
    expectText('Rain plan');
  });
});
