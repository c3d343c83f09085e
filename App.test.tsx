import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import {
  expectNoText,
  expectText,
  fillFields,
  getControl,
  pickDateTime,
  renderApp,
  runAndSettle,
  tap,
} from './dev/testing/renderApp';
import { WEDDING_SCENARIO } from './dev/testing/testScenarios';

describe('main flows', () => {
  test('books a session for a client created from the editor', async () => {
    await renderApp();
    await tap('Add session');
    await fillFields({ Title: 'Garden wedding' });
    await tap(/^Client,/, 'New client');
    await fillFields({ Name: 'Robin Vale' });
    await tap('Save', 'Save', 'Back');
    expect(getControl(/^Garden wedding, Robin Vale/)).toBeOnTheScreen();
  });

  test('saves a conflicting session after "Save anyway"', async () => {
    await renderApp({ scenario: WEDDING_SCENARIO });
    await tap(/^Saturday, June 12/, 'Add session', /^Client,/, /^Maya Lindqvist/);
    await pickDateTime('Start time', '2027-06-12T13:00');
    await tap('Save', 'Save anyway');
    expectText('Clashes with Maya & Daniel');
  });

  test('records a deposit', async () => {
    await renderApp({ scenario: WEDDING_SCENARIO });
    await tap('Payments', /^Maya Lindqvist/, 'Record payment', 'Save');
    expectText('Deposit paid');
  });

  test("opens a location in the platform's maps app", async () => {
    const { fakes } = await renderApp({ scenario: WEDDING_SCENARIO });
    await tap('Sessions', /^Maya & Daniel/, 'Open in Maps');
    const baseUrl = Platform.select({ ios: 'https://maps.apple.com/', android: 'geo:0,0' });
    expect(fakes.links.openedUrls).toEqual([`${baseUrl}?q=Willow%20Barn`]);
  });

  test('asks before the hardware back button discards changes', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp();
    await tap('Add session');
    await fillFields({ Title: 'Draft' });
    await runAndSettle(addListener.mock.lastCall[1]);
    expectText('Discard changes?');
  });

  test('closes the editor after "Discard"', async () => {
    await renderApp();
    await tap('Add session');
    await fillFields({ Title: 'Draft' });
    await tap('Cancel', 'Discard');
    expectNoText('New session');
  });

  test("resolves the device's NativeWind styles to a 44 pt target", async () => {
    await renderApp();
    expect(getControl('Add session')).toHaveStyle({ minHeight: 44, minWidth: 44 });
  });
});

describe('failure states', () => {
  async function fillNewClient() {
    await tap('Clients', 'Add client', 'New client');
    await fillFields({ Name: 'Robin Vale' });
  }

  test('keeps the form and reports a failed save', async () => {
    const { fakes } = await renderApp();
    await fillNewClient();
    fakes.storage.state = 'full';
    await tap('Save');
    expectText("Couldn't save");
    expect(screen.getByDisplayValue('Robin Vale')).toBeOnTheScreen();
  });

  test('saves on a retry after a failed save', async () => {
    const { fakes } = await renderApp();
    await fillNewClient();
    fakes.storage.state = 'full';
    await tap('Save');
    fakes.storage.state = 'available';
    await tap('Save');
    expect(screen.getByRole('heading', { name: 'Robin Vale' })).toBeOnTheScreen();
  });

  test('creates one record for a double tap on Save', async () => {
    await renderApp();
    await fillNewClient();
    const { onClick } = getControl('Save').props;
    await act(() => [onClick({}), onClick({})]);
    await runAndSettle();
    await tap('Back');
    expect(screen.getAllByText('Robin Vale')).toHaveLength(1);
  });

  test('opens the same data on a retry after the database failed to open', async () => {
    const { fakes } = await renderApp({
      scenario: WEDDING_SCENARIO,
      options: { storage: 'unopenable' },
    });
    expectText("Couldn't open your data");
    fakes.storage.state = 'available';
    await tap('Try again');
    expect(getControl('Saturday, June 12, 1 session')).toBeOnTheScreen();
  });

  test('asks for an update when the schema is newer than the app', async () => {
    await renderApp({ options: { storage: 'newer' } });
    expectText('Update Safelight to open your data');
  });

  test('recovers from a render error', async () => {
    function DateTimePicker() {
      throw new Error('render failed');
    }
    await renderApp({ overrides: { DateTimePicker } });
    jest.mocked(console.error).mockImplementation(() => undefined);
    await tap('Add session');
    expectText('Something went wrong');
    await tap('Try again');
    expectText('No sessions this month');
  });

  test('loads a list on a retry after a failed read', async () => {
    const { fakes } = await renderApp({ scenario: WEDDING_SCENARIO });
    fakes.storage.state = 'unreadable';
    await tap('Clients');
    fakes.storage.state = 'available';
    await tap('Try again');
    expectText('Maya Lindqvist');
  });
});
