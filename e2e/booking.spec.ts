import { MAYA, WEDDING, WEDDING_SCENARIO } from '../dev/testing/testScenarios';
import { expect, test, type App } from './support/app';

async function startBooking(app: App, fields: Record<string, string>) {
  await app.getDay('2027-06-12').click();
  await app.tap('Add session', /^Client,/, /^Maya/);
  await app.tapControl('Engagement', 'radio');
  await app.fillFields(fields);
}

async function openEmptyAppAndAddMaya(app: App) {
  await app.open({ scenario: 'empty' });
  await app.openTab('Clients');
  await app.tap('Add client', 'New client');
  await app.fillFields({ Name: MAYA.name });
  await app.tap('Save', 'Back');
  await app.openTab('Calendar');
}

test('acceptance 1: a fresh install shows the empty state and its add button', async ({ app }) => {
  await app.open({ scenario: 'empty' });
  await app.openTab('Sessions');
  await expect(app.getControl('No sessions yet — add your first')).toBeVisible();
});

test('acceptance 4: "Save anyway" stores both sessions, and they survive a reload', async ({
  app,
}) => {
  await openEmptyAppAndAddMaya(app);
  await startBooking(app, { Title: 'First', 'Start time': '10:00' });
  await app.tap('Save', 'Back');
  await startBooking(app, { Title: 'Second', 'Start time': '11:00' });
  await app.tap('Save');
  await expect(app.getSheet()).toContainText('First');
  await app.tap('Save anyway', 'Back');
  await app.page.reload();
  await expect(app.getDay('2027-06-12')).toHaveAccessibleName(
    'Saturday, June 12, 2 sessions, clash',
  );
});

test('acceptance 7: a deposit above the total blocks Save', async ({ app }) => {
  await openEmptyAppAndAddMaya(app);
  await startBooking(app, { 'Total price': '1000', 'Deposit amount': '1200' });
  await app.tap('Save');
  await expect(app.getText("Deposit can't be more than the total price")).toBeInViewport();
});

test('"Change time" returns to the start field with the draft intact', async ({ app }) => {
  await app.open({ scenario: WEDDING_SCENARIO });
  await startBooking(app, { 'Start time': '13:00', Notes: 'Bring the ladder' });
  await app.tap('Save', 'Change time');
  await expect(app.getField('Start time')).toBeInViewport();
  await expect(app.getField('Notes')).toHaveValue('Bring the ladder');
});

test('a suggested time applies with one tap', async ({ app }) => {
  await app.open({ scenario: WEDDING_SCENARIO });
  await startBooking(app, { 'Start time': '13:00' });
  await app.tap('Move to Sat, Jun 12, 11:30 AM');
  await expect(app.getText("You're free")).toBeVisible();
});

test('the card and the warning name every conflicting session', async ({ app }) => {
  const overnight = { title: 'Stargazing', start: '2027-06-11T23:30', durationMin: 840 };
  await app.open({ scenario: { clients: [MAYA], sessions: [WEDDING, overnight] } });
  await startBooking(app, { 'Start time': '13:00' });
  await expect(app.getText(/^Clashes with/)).toHaveText([
    'Clashes with Stargazing',
    'Clashes with Maya & Daniel',
  ]);
  await app.tap('Save');
  await expect(app.getSheet()).toContainText(/overlaps 2 sessions.*Stargazing.*Maya & Daniel/);
});

test('books an existing client from a selected day in at most six taps', async ({ app }) => {
  await app.open({ scenario: { clients: [MAYA] } });
  await startBooking(app, {});
  await app.tap('Save');
  await expect(app.getControl('Engagement', 'heading')).toBeVisible();
  expect(app.tapCount).toBeLessThanOrEqual(6);
});

test('a double click on Save creates one session', async ({ app }) => {
  await app.open({ scenario: { clients: [MAYA] } });
  await startBooking(app, {});
  await app.getControl('Save').dblclick();
  await expect(app.getText('Book next slot')).toBeVisible();
  await app.page.reload();
  await expect(app.getDay('2027-06-12')).toHaveAccessibleName('Saturday, June 12, 1 session');
});

test('acceptance 8: a reminder is scheduled 1 day 2 hours before the session', async ({ app }) => {
  await app.open({ scenario: { clients: [MAYA] } });
  await startBooking(app, { 'Start date': '2027-06-10', 'Start time': '14:00' });
  await app.tap('Add reminder');
  await app.fillFields({ 'Days before': '1', 'Hours before': '2' });
  await app.tap('Set reminder', 'Save');
  await expect
    .poll(() => app.page.evaluate(() => devFakes.notifications.scheduledRequests))
    .toMatchObject([
      {
        body: 'Engagement with Maya Lindqvist at 2:00 PM',
        triggerTime: new Date('2027-06-09T12:00-04:00'),
      },
    ]);
});

test('acceptance 9: the device calendar event is created, and removed with its session', async ({
  app,
}) => {
  const listEventTitles = () =>
    app.page.evaluate(() => devFakes.calendar.events.map(({ title }) => title));
  await app.open({ scenario: { clients: [MAYA] } });
  await startBooking(app, { Title: 'Rose garden' });
  await app.tapControl('Add to device calendar', 'switch');
  await app.tap('Save');
  await expect.poll(listEventTitles).toEqual(['Rose garden']);
  await app.tap('More actions', 'Delete', 'Delete session');
  await expect.poll(listEventTitles).toEqual([]);
});
