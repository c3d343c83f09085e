import { screen } from '@testing-library/react-native';

import { UK_LOCALE } from '../../../dev/node/testLocales';
import { getSummary } from '../../../dev/testing/recordHelpers';
import {
  expectNoText,
  expectText,
  fillFields,
  getControl,
  mountApp,
  renderApp,
  tap,
} from '../../../dev/testing/renderApp';
import { WEDDING_SCENARIO } from '../../../dev/testing/testScenarios';

async function openSettings(configuration = {}) {
  const app = await renderApp({ scenario: WEDDING_SCENARIO, ...configuration });
  await tap('Settings');
  return app;
}

describe('session types', () => {
  test('adds a type with its default duration', async () => {
    await openSettings();
    await tap('Session types', 'Add session type');
    await fillFields({ Name: 'Mini' });
    await tap(/^Default duration/, '20 min', 'Save');
    expect(getControl('Mini, 20 min')).toBeOnTheScreen();
  });

  test("a new name and colour apply to the type's sessions", async () => {
    const { context } = await openSettings();
    await tap('Session types', /^Wedding/, 'Teal');
    await fillFields({ Name: 'Elopement' });
    await tap('Save');
    expect(await getSummary(context)).toMatchObject({
      typeName: 'Elopement',
      typeColor: '#4FD8CB',
    });
  });

  test('refuses a name that differs only in case and spacing', async () => {
    await openSettings();
    await tap('Session types', 'Add session type');
    await fillFields({ Name: ' wedding ' });
    await tap('Save');
    expectText('You already have a type with this name');
  });

  test('reorders the types', async () => {
    await openSettings();
    await tap('Session types', 'Move Wedding down');
    expect(getControl('Move Family up')).toBeDisabled();
  });

  test('moves the sessions of a deleted type to the chosen type', async () => {
    const { context } = await openSettings();
    await tap('Session types', /^Wedding/, 'Delete type', 'Move to Other');
    expect(await getSummary(context)).toMatchObject({ typeName: 'Other' });
  });

  test('offers no deletion of the last type', async () => {
    await openSettings();
    await tap('Session types');
    for (const name of [/^Family/, /^Engagement/, /^Other/])
      await tap(name, 'Delete type', 'Delete');
    await tap(/^Wedding/);
    expectNoText('Delete type');
  });
});

describe('currency', () => {
  test("the list starts at the device's currency", async () => {
    await openSettings({ locale: UK_LOCALE });
    await tap('Currency, GBP');
    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Pound Sterling, GBP');
  });

  test('a change relabels amounts without converting them', async () => {
    await openSettings();
    await tap('Currency, USD');
    await fillFields({ 'Search currencies': 'japan' });
    await tap('Yen, JPY', 'Back', 'Payments');
    expectText('¥1,000');
  });
});

test.each([
  [/^Travel time/, 'Off', 'Travel time, Off'],
  [/^Default reminder/, '2 days before', 'Default reminder, 2 days before'],
  [/^Device calendar/, 'Studio, Gmail', 'Device calendar, Studio'],
])('%s shows the chosen option', async (page, option, expectedLabel) => {
  await openSettings();
  await tap(page, option, 'Back');
  expect(getControl(expectedLabel)).toBeOnTheScreen();
});

test('the crash report switch starts off and survives a restart', async () => {
  const { view, dependencies } = await openSettings();
  await tap('Crash reports');
  await view.unmount();
  await mountApp({ ...dependencies });
  await tap('Settings');
  expect(getControl('Crash reports')).toBeChecked();
});
