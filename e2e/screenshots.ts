import { test } from './support/app';
import { SCREEN_STATES, showScreenState } from './support/screenStates';

const VIEWPORTS = [
  { width: 375, height: 667 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

for (const viewport of VIEWPORTS) {
  const size = `${viewport.width}x${viewport.height}`;
  test.describe(size, () => {
    test.use({ viewport, deviceScaleFactor: 2 });
    for (const [name, state] of Object.entries(SCREEN_STATES)) {
      test(`captures ${name}`, async ({ app }) => {
        await showScreenState(app, state);
        await app.page.screenshot({ path: `output/screenshots/${size}/${name}.png` });
      });
    }
  });
}
