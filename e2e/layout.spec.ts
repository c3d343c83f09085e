import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/app';
import { SCREEN_STATES, showScreenState } from './support/screenStates';

const AXE_RULES = [
  'color-contrast',
  'button-name',
  'aria-command-name',
  'aria-toggle-field-name',
  'aria-input-field-name',
  'label',
];
const NARROWEST_PHONE = { width: 320, height: 640 };
const NARROWEST_TABLET = { width: 700, height: 900 };

/** Runs in the page. */
function findLayoutFaults() {
  const isRendered = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const describe = (element) => element.ariaLabel ?? element.textContent;
  const listAncestors = (element) =>
    element.parentElement ? [element.parentElement, ...listAncestors(element.parentElement)] : [];

  const controls = document.querySelectorAll(
    'button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]',
  );
  const smallTargets = [...controls].filter(isRendered).filter((control) => {
    const { width, height } = control.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < 44;
  });

  const overflowingTexts = [...document.querySelectorAll('[dir=auto]')]
    .filter(isRendered)
    .filter((text) => {
      const ancestors = listAncestors(text).filter((ancestor) => ancestor.clientWidth > 0);
      if (ancestors.some((ancestor) => getComputedStyle(ancestor).overflowX === 'auto'))
        return false;
      const { left, right } = text.getBoundingClientRect();
      return ancestors
        .filter((ancestor) => getComputedStyle(ancestor).backgroundColor !== 'rgba(0, 0, 0, 0)')
        .map((ancestor) => ancestor.getBoundingClientRect())
        .some((surface) => left < surface.left - 1 || right > surface.right + 1);
    });

  return [
    ...smallTargets.map((control) => `target under 44 pt: ${describe(control)}`),
    ...overflowingTexts.map((text) => `overflow: ${describe(text)}`),
  ];
}

test.use({ viewport: NARROWEST_PHONE });

for (const [name, state] of Object.entries(SCREEN_STATES)) {
  test(`${name} has named 44 pt controls, readable contrast and no overflow`, async ({
    app,
    page,
  }) => {
    await showScreenState(app, state);
    const { violations } = await new AxeBuilder({ page })
      .withRules(AXE_RULES)
      .setLegacyMode()
      .analyze();
    expect(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ).toEqual([]);
    expect(await page.evaluate(findLayoutFaults)).toEqual([]);

    await page.setViewportSize(NARROWEST_TABLET);
    await page.waitForTimeout(300);
    await expect.poll(() => page.evaluate(findLayoutFaults), { timeout: 5000 }).toEqual([]);
  });
}
