import {
  buildDraft,
  createSession,
  getSummary,
  updateRecord,
} from '../../../dev/testing/recordHelpers';
import {
  expectNoText,
  expectText,
  fillFields,
  getControl,
  renderApp,
  runAndSettle,
  tap,
} from '../../../dev/testing/renderApp';
import { MAYA, WEDDING } from '../../../dev/testing/testScenarios';

const DEPOSIT = { amount: 30000, kind: 'deposit', method: 'Venmo' };

async function openWedding(scenario = {}) {
  const app = await renderApp({
    scenario: { clients: [MAYA], sessions: [WEDDING], payments: [DEPOSIT], ...scenario },
  });
  await tap(/^Saturday, June 12/, /^Maya & Daniel/);
  return app;
}

const bookSameTime = (context) =>
  runAndSettle(() => createSession(context, buildDraft(WEDDING.start)));

describe('status', () => {
  test('marks a session completed', async () => {
    await openWedding();
    await tap('More actions', 'Mark completed');
    expectText('Completed');
  });

  test('a cancelled session shows what was kept', async () => {
    await openWedding({
      sessions: [{ ...WEDDING, totalPrice: 300000 }],
      payments: [{ amount: 90000 }],
    });
    await tap('More actions', 'Cancel session');
    expectText('Cancelled · $900.00 kept');
  });

  test('reinstating into a taken time needs "Save anyway"', async () => {
    const { context } = await openWedding({ sessions: [{ ...WEDDING, status: 'cancelled' }] });
    await bookSameTime(context);
    await tap('More actions', 'Reinstate', 'Save anyway');
    expectText('Clashes with Family (Maya Lindqvist)');
  });

  test('reinstating can move the session to a suggested time', async () => {
    const { context } = await openWedding({ sessions: [{ ...WEDDING, status: 'cancelled' }] });
    await bookSameTime(context);
    await tap('More actions', 'Reinstate', 'Move to Sun, Jun 13, 2:00 PM', 'Save');
    expect(await getSummary(context)).toMatchObject({
      status: 'scheduled',
      start: Date.parse('2027-06-13T14:00'),
    });
  });

  test('links to the conflicting session', async () => {
    await openWedding({ sessions: [WEDDING, { title: 'Headshots', start: WEDDING.start }] });
    await tap(/^Clashes with Headshots/);
    expectText('Clashes with Maya & Daniel');
  });
});

describe('deleting', () => {
  test('states the payments that go with the session', async () => {
    await openWedding();
    await tap('More actions', 'Delete');
    expectText(/^This also deletes its 1 payment \(\$300\.00\)/);
  });

  test('Undo restores the session', async () => {
    await openWedding();
    await tap('More actions', 'Delete', 'Delete session', 'Undo');
    expect(getControl(/^Maya & Daniel.*Deposit paid/)).toBeOnTheScreen();
  });

  test('each of two deletions has its own Undo', async () => {
    await openWedding({ sessions: [WEDDING, { title: 'Headshots', start: '2027-06-12T09:00' }] });
    await tap('More actions', 'Delete', 'Delete session');
    await tap(/^Headshots/, 'More actions', 'Delete', 'Delete session');
    ['Deleted Maya & Daniel', 'Deleted Headshots'].forEach(expectText);
  });

  test('Undo waits while an editor is open', async () => {
    await openWedding();
    await tap('More actions', 'Delete', 'Delete session', 'Add session');
    expectNoText('Undo');
    await tap('Cancel');
    expectText('Undo');
  });

  test('Undo warns when the time has been taken', async () => {
    const { context } = await openWedding();
    await tap('More actions', 'Delete', 'Delete session');
    await bookSameTime(context);
    await tap('Undo');
    expectText("You're already booked");
  });

  test('shows a session that was deleted elsewhere as deleted', async () => {
    const { context } = await openWedding();
    await runAndSettle(() => updateRecord(context, 'session', 'session-1', { deleted: true }));
    expectText('This session was deleted');
  });
});

describe('payments', () => {
  test("Record payment starts with the balance, today's date and the last method", async () => {
    await openWedding();
    await tap('Record payment', 'Save');
    expect(getControl('Balance, $700.00, Jun 9 · Venmo')).toBeOnTheScreen();
  });

  test('an edited payment can overpay the session', async () => {
    await openWedding();
    await tap(/^Deposit,/);
    await fillFields({ Amount: '$1,050.25' });
    await tap('Save');
    expectText('Overpaid by $50.25');
  });

  test('a deleted payment no longer counts, until Undo', async () => {
    await openWedding();
    await tap(/^Deposit,/, 'Delete payment');
    expectText('Unpaid');
    await tap('Undo');
    expectText('Deposit paid');
  });

  test('a payment for a session that was deleted meanwhile is kept', async () => {
    const { context } = await openWedding();
    await tap('Record payment');
    await runAndSettle(() => updateRecord(context, 'session', 'session-1', { deleted: true }));
    await tap('Save');
    expectText('Cancelled · $1,000.00 kept');
  });

  test('refuses a payment of zero', async () => {
    await openWedding();
    await tap('Record payment');
    await fillFields({ Amount: '0.00' });
    await tap('Save');
    expectText('Enter an amount greater than zero');
  });

  test('a balance request names the session, its date and the amount', async () => {
    const { fakes } = await openWedding();
    await tap('Request balance', /^Message Maya/);
    expect(decodeURIComponent(fakes.links.openedUrls[0])).toMatch(
      /^sms:5035550142&body=.*Maya & Daniel, Saturday, June 12.*\$700\.00/,
    );
  });
});
