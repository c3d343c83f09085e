/** Renders the app's PNG icons from `assets/logo.svg`. */
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../dev/node/chromium';
import { colors } from '../src/theme/tokens';

const ICONS = [
  { fileName: 'icon.png', size: 1024, logoPercent: 64, css: `background: ${colors.background}` },
  { fileName: 'adaptive-icon.png', size: 1024, logoPercent: 44, css: '' },
  { fileName: 'splash-icon.png', size: 1024, logoPercent: 64, css: '' },
  {
    fileName: 'notification-icon.png',
    size: 96,
    logoPercent: 88,
    css: 'filter: brightness(0) invert(1)',
  },
];

async function renderIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  for (const { fileName, size, logoPercent, css } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; ${css} }
      svg { width: ${logoPercent}% }
    </style>${logo}`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
