import { getDuePayment } from './paymentForm';
import { calculatePaymentSummary } from './paymentSummary';

const SESSION = {
  totalPrice: 100000,
  depositAmount: 30000,
  receivedAmount: 0,
  status: 'scheduled',
};

describe('calculatePaymentSummary', () => {
  test.each([
    [0, 'unpaid', 100000, 0],
    [29999, 'unpaid', 70001, 0],
    [30000, 'depositPaid', 70000, 0],
    [100000, 'paid', 0, 0],
    [105000, 'paid', 0, 5000],
  ])(
    'with %i received the state is %s',
    (receivedAmount, state, outstandingAmount, overpaidAmount) => {
      expect(calculatePaymentSummary({ ...SESSION, receivedAmount })).toEqual({
        state,
        outstandingAmount,
        overpaidAmount,
      });
    },
  );

  test('a partial payment without a deposit is unpaid', () => {
    expect(
      calculatePaymentSummary({ ...SESSION, depositAmount: 0, receivedAmount: 500 }).state,
    ).toBe('unpaid');
  });

  test('a session without a price is never outstanding', () => {
    expect(calculatePaymentSummary({ ...SESSION, totalPrice: 0, depositAmount: 0 })).toMatchObject({
      state: 'noPrice',
      outstandingAmount: 0,
    });
  });

  test('a cancelled session has no outstanding amount', () => {
    expect(calculatePaymentSummary({ ...SESSION, status: 'cancelled' }).outstandingAmount).toBe(0);
  });
});

describe('getDuePayment', () => {
  test.each([
    [0, 30000, 'deposit'],
    [10000, 20000, 'deposit'],
    [30000, 70000, 'balance'],
    [100000, 0, 'other'],
  ])('with %i received, %i is due as %s', (receivedAmount, amount, kind) => {
    expect(getDuePayment({ ...SESSION, receivedAmount })).toEqual({ amount, kind });
  });
});
