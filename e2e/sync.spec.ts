import { expect, test } from './support/app';

test('acceptance 12: a client saved offline syncs on reconnect', async ({ app, page, context }) => {
  await app.open({ scenario: 'empty' });
  await app.openTab('Clients');
  await context.setOffline(true);
  await app.tap('Add client', 'New client');
  await app.fillFields({ Name: 'Robin Vale' });
  await app.tap('Save', 'Back');
  await app.openTab('Settings');
  await expect(app.getText('Will sync when online')).toBeVisible();
  await expect(app.getText('1 change waiting')).toBeVisible();

  await page.clock.setSystemTime('2027-06-09T11:15-04:00');
  await context.setOffline(false);
  await expect(app.getText('Last synced 11:15 AM')).toBeVisible();
  await expect(app.getText('1 change waiting')).toBeHidden();
});
