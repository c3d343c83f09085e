import { App, expect, test } from './support/app';

test('a new user works through a season and continues on a second device', async ({
  app,
  page,
  browser,
}) => {
  test.slow();
  await app.open({ scenario: 'empty' });

  await test.step('imports a couple and books their wedding', async () => {
    await app.openTab('Clients');
    await app.tap(
      'Add client',
      'Import from contacts',
      /^Aisha Bello/,
      'Add partner or second contact',
    );
    await app.fillFields({ "Partner's name": 'Tom Reed' });
    await app.tap('Save', 'Book session');
    await app.fillFields({
      Title: 'Aisha & Tom',
      'Start date': '2027-08-14',
      'Start time': '14:00',
      'Total price': '4,200',
      'Deposit amount': '1200',
    });
    await app.tap('Save');
  });

  await test.step('takes the deposit and requests the balance', async () => {
    await app.tap('Record payment', 'Save', 'Request balance', /^E-mail Aisha/);
    await expect
      .poll(() => app.getOpenedUrls())
      .toEqual([expect.stringContaining(encodeURIComponent('$3,000.00'))]);
    await app.tap('Back', 'Back');
  });

  await test.step('answers an enquiry for the same day', async () => {
    await app.openTab('Calendar');
    await app.tap('Add session');
    await expect(app.getText('Clashes with Aisha & Tom')).toBeVisible();
    await app.tap('Cancel');
  });

  await test.step('books twelve mini sessions', async () => {
    await app.getDay('2027-08-22').click();
    await app.tap('Add session');
    await app.tapControl('Family', 'radio');
    await app.chooseDuration('20 min');
    await app.fillFields({ Location: 'Laurelhurst Park', 'Total price': '150' });
    for (let number = 1; number <= 12; number += 1) {
      if (number > 1) await app.tap('Book next slot');
      await app.tap(/^Client,/, 'New client');
      await app.fillFields({ Name: `Family ${number}` });
      await app.tap('Save');
      await expect(app.getControl(`Client, Family ${number}`)).toBeVisible();
      await app.tap('Save');
    }
    await expect(app.getText('Sun, Aug 22 · 1:40 – 2:00 PM · 20 min')).toBeVisible();
  });

  await test.step('moves one and cancels another', async () => {
    await app.tap('Edit');
    await app.fillFields({ 'Start date': '2027-08-29' });
    await app.tap('Save', 'Back');
    await app.getDay('2027-08-22').click();
    await app.tap(/Family 1 ·/, 'More actions', 'Cancel session', 'Back');
    await expect(app.getDay('2027-08-22')).toHaveAccessibleName('Sunday, August 22, 10 sessions');
  });

  await test.step('exports the year', async () => {
    await app.openTab('Payments');
    await app.tap('Income', 'Export 2027 as CSV');
    await expect
      .poll(() => page.evaluate(() => devFakes.sharing.sharedFiles[0]?.content))
      .toContain('2027-06-09,Aisha Bello,Aisha & Tom,2027-08-14,Wedding,Deposit,,1200.00,USD');
  });

  await test.step('sees the same totals on a second device', async () => {
    await app.tap('Back');
    await app.openTab('Settings');
    await expect(app.getText(/waiting$/)).toBeHidden();
    const entries = await page.evaluate(() => [...devFakes.cloudKit.zone.entries]);

    const secondApp = new App(await (await browser.newContext()).newPage());
    await secondApp.open({ scenario: 'empty' });
    await secondApp.openTab('Settings');
    await secondApp.page.evaluate(
      (records) =>
        records.forEach(([name, { payload }]) => devFakes.cloudKit.zone.putRecord(name, payload)),
      entries,
    );
    await secondApp.tap('Sync now');
    await secondApp.openTab('Payments');
    await expect(secondApp.getText('$4,650.00')).toBeVisible();
  });
});
