import fc from 'fast-check';

import { createTestDevice } from '../../dev/node/createTestDevice';
import { getSummary, updateRecord } from '../../dev/testing/recordHelpers';
import { listSessionPage } from '../database/sessionListRepository';
import { listClientSessions } from '../database/sessionRepository';
import { summarizeClientActivity } from '../domain/clientActivity';
import { summarizeIncome } from '../domain/income';
import { calculatePaymentSummary } from '../domain/paymentSummary';
import { loadPaymentTotals, loadYearIncome } from './paymentService';

const createContext = async (scenario) => (await createTestDevice({ scenario })).context;
const sumOutstanding = (items) => items.reduce((sum, item) => sum + item.outstandingAmount, 0);

test("the header total equals the sum of its rows and the sum of all clients' totals", async () => {
  const clientIds = ['client-1', 'client-2', 'client-3'];
  const amounts = fc.constantFrom(0, 1, 5000, 10000, 99999);
  const deleted = fc.constantFrom(false, false, false, true);
  const scenarios = fc.record({
    sessions: fc.array(
      fc.record({
        deleted,
        clientId: fc.constantFrom(...clientIds),
        totalPrice: amounts,
        start: fc.constantFrom('2027-05-01T10:00', '2027-07-01T10:00'),
        status: fc.constantFrom('scheduled', 'completed', 'cancelled'),
      }),
      { minLength: 4, maxLength: 10 },
    ),
    payments: fc.array(
      fc.record({
        deleted,
        amount: amounts,
        sessionId: fc.integer({ min: 1, max: 10 }).map((number) => `session-${number}`),
      }),
      { maxLength: 20 },
    ),
  });

  await fc.assert(
    fc.asyncProperty(scenarios, async (scenario) => {
      const context = await createContext(scenario);
      const now = context.clock.getNow();
      const rows = await context.database.read((executor) =>
        listSessionPage(executor, { listName: 'outstanding', searchTerms: [], now }, null),
      );
      const sessionsByClient = await Promise.all(
        clientIds.map((id) =>
          context.database.read((executor) => listClientSessions(executor, [id])),
        ),
      );
      const { outstandingAmount } = await loadPaymentTotals(context);
      expect(sumOutstanding(rows.map(calculatePaymentSummary))).toBe(outstandingAmount);
      expect(
        sumOutstanding(sessionsByClient.map((sessions) => summarizeClientActivity(sessions, now))),
      ).toBe(outstandingAmount);
    }),
    { seed: 5, numRuns: 100 },
  );
});

test("an overpayment does not reduce another session's outstanding amount", async () => {
  const context = await createContext({
    sessions: [{ totalPrice: 100 }, { totalPrice: 700 }],
    payments: [{ amount: 500 }],
  });
  expect((await loadPaymentTotals(context)).outstandingAmount).toBe(700);
});

test('the past total covers only sessions that have ended', async () => {
  const context = await createContext({
    sessions: [
      { totalPrice: 100, start: '2027-06-01T10:00' },
      { totalPrice: 700, start: '2027-06-09T09:00' },
    ],
  });
  expect((await loadPaymentTotals(context)).pastOutstandingAmount).toBe(100);
});

test.each([
  [{ amount: 50 }, 250],
  [{ deleted: true }, 200],
])('the received amount follows the payment change %j', async (changes, receivedAmount) => {
  const context = await createContext({
    sessions: [{}],
    payments: [{ amount: 100 }, { amount: 200 }],
  });
  await updateRecord(context, 'payment', 'payment-1', changes);
  expect(await getSummary(context)).toMatchObject({ receivedAmount });
});

describe('income', () => {
  const loadSummary = async (scenario) =>
    summarizeIncome(await loadYearIncome(await createContext(scenario), 2027));

  test.each([
    ['cancelled', 900, { status: 'cancelled' }],
    ['deleted', 0, { deleted: true }],
  ])('a %s session contributes %i', async (_name, totalAmount, session) => {
    expect(await loadSummary({ sessions: [session], payments: [{ amount: 900 }] })).toMatchObject({
      totalAmount,
    });
  });

  test('assigns a payment to the month and year of paidOn', async () => {
    const payments = ['2026-12-31', '2027-01-01', '2027-12-31', '2028-01-01'].map((paidOn) => ({
      paidOn,
      amount: 7,
    }));
    expect((await loadSummary({ sessions: [{}], payments })).monthlyAmounts).toEqual([
      7, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 7,
    ]);
  });

  test('totals by session type, largest first', async () => {
    const { typeIncomes } = await loadSummary({
      sessions: [{ typeName: 'Family' }, { typeName: 'Wedding' }],
      payments: [{ amount: 1 }, { amount: 2 }, { amount: 9, sessionId: 'session-2' }],
    });
    expect(typeIncomes).toMatchObject([
      { typeName: 'Wedding', amount: 9 },
      { typeName: 'Family', amount: 3 },
    ]);
  });
});
