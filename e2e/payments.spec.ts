import { WEDDING_SCENARIO } from '../dev/testing/testScenarios';
import { expect, test } from './support/app';

test('acceptance 5: a recorded deposit leaves the balance outstanding', async ({ app }) => {
  await app.open({ scenario: WEDDING_SCENARIO });
  await app.openTab('Payments');
  await app.tap(/^Maya/, 'Record payment');
  await expect(app.getField('Amount')).toHaveValue('300');
  await app.tap('Save');
  await expect(app.getText('Deposit paid')).toBeVisible();
  await app.tap('Back');
  await expect(app.getControl(/^Maya/)).toContainText('$700.00');
});

test('acceptance 6: three taps record the balance, and the session leaves Outstanding', async ({
  app,
}) => {
  await app.open({ scenario: { ...WEDDING_SCENARIO, payments: [{ amount: 30000 }] } });
  await app.openTab('Payments');
  await app.tap(/^Maya/, 'Record payment', 'Save');
  await expect(app.getText('Paid')).toBeVisible();
  await app.tap('Back');
  await expect(app.getText('Nothing outstanding')).toBeVisible();
});

test('scrolling loads further pages', async ({ app, page }) => {
  const sessions = Array.from({ length: 100 }, (_, index) => ({
    title: `Shoot ${index + 1}`,
    totalPrice: 100,
    start: new Date(2027, 6, index + 1).toISOString(),
  }));
  await app.open({ scenario: { clients: [{}], sessions } });
  await app.openTab('Payments');
  await app.getControl(/Shoot 1,/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.getControl(/Shoot 100,/)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test.describe('in English with the Netherlands region', () => {
  test.use({ locale: 'en-NL' });
  test('"350,50" is 350.50', async ({ app }) => {
    await app.open({ scenario: WEDDING_SCENARIO });
    await app.openTab('Payments');
    await app.tap(/^Maya/, 'Record payment');
    await app.fillFields({ Amount: '350,50' });
    await app.tap('Save');
    await expect(app.getText(/^€\s?649[.,]50$/)).toBeVisible();
  });
});
