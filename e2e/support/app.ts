import { test as base, expect, type Page } from '@playwright/test';

import type { Scenario } from '../../dev/scenarios/scenario';

/** Wednesday, 9 June 2027, 9:41 in New York. */
const DEFAULT_NOW = '2027-06-09T09:41:00-04:00';

export interface OpenOptions {
  scenario?: 'sample' | 'empty' | Scenario;
  /** Query parameters for the fakes. */
  options?: Record<string, string>;
  now?: string;
}

/** Drives the preview by roles and accessible names. A string name must match exactly. */
export class App {
  tapCount = 0;

  constructor(readonly page: Page) {}

  async open({ scenario = 'sample', options = {}, now = DEFAULT_NOW }: OpenOptions = {}) {
    await this.page.clock.install({ time: new Date(now) });
    if (typeof scenario === 'object') {
      await this.page.addInitScript((value) => (globalThis.devScenario = value), scenario);
    }
    const parameters = typeof scenario === 'string' ? { scenario, ...options } : options;
    await this.page.goto(`/?${new URLSearchParams(parameters)}`);
  }

  getControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getField(label: string) {
    return this.page.getByLabel(label, { exact: true }).last();
  }

  /** Ignores the screens underneath the focused one. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *):visible'));
  }

  getSheet() {
    return this.page.getByRole('dialog');
  }

  getDay(dateKey: string) {
    return this.page.getByTestId(`calendar-day-${dateKey}`);
  }

  /** Taps each button in turn. */
  async tap(...names: (string | RegExp)[]) {
    for (const name of names) await this.tapControl(name, 'button');
  }

  async tapControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0]) {
    this.tapCount += 1;
    await this.getControl(name, role).first().click();
  }

  async openTab(name: string | RegExp) {
    await this.tapControl(name, 'tab');
  }

  async fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
  }

  async chooseDuration(presetLabel: string) {
    await this.tap(/^Duration/);
    await this.tapControl(presetLabel, 'radio');
    await expect(this.page.locator('[aria-modal]')).toBeHidden();
  }

  getOpenedUrls() {
    return this.page.evaluate(() => devFakes.links.openedUrls);
  }
}

/** Fails a test when the page throws or logs an error. */
export const test = base.extend<{ app: App }>({
  app: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await runTest(new App(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
