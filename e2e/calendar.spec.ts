import { MAYA } from '../dev/testing/testScenarios';
import { expect, test } from './support/app';

test('a swipe changes the month', async ({ app, page }) => {
  await app.open();
  await app.getDay('2027-06-18').hover();
  const { y } = await app.getDay('2027-06-14').boundingBox();
  await page.mouse.down();
  await page.mouse.move(60, y + 26, { steps: 10 });
  await page.mouse.up();
  await expect(app.getControl(/^July 2027/)).toBeVisible();
});

test("twelve mini sessions scroll under the day's heading on a small phone", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await app.open();
  await app.getDay('2027-06-20').click();
  const rows = app.getControl(/^Mini session/);
  await expect(rows).toHaveCount(12);
  await rows.last().scrollIntoViewIfNeeded();
  await expect(rows.nth(9)).toBeInViewport({ ratio: 1 });
  await expect(app.getControl('Sunday, June 20', 'heading')).toBeInViewport();
});

test("a tablet's pane shows the day, then the tapped session", async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.open();
  await app.getDay('2027-06-12').click();
  await app.tap(/^Maya & Daniel/);
  await expect(app.getControl('Maya & Daniel', 'heading')).toBeVisible();
  await expect(app.getDay('2027-06-12')).toBeInViewport();
});

for (const [timezoneId, dateKey] of [
  ['Pacific/Pago_Pago', '2027-06-11'],
  ['Europe/London', '2027-06-12'],
  ['Pacific/Kiritimati', '2027-06-13'],
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });
    test(`a session at 10:15 UTC on 12 June is in the cell of ${dateKey}`, async ({ app }) => {
      await app.open({
        scenario: { clients: [MAYA], sessions: [{ start: '2027-06-12T10:15Z', durationMin: 30 }] },
      });
      await expect(app.getControl(/1 session/)).toHaveAttribute(
        'data-testid',
        `calendar-day-${dateKey}`,
      );
    });
  });
}
