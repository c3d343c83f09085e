import { fireEvent, screen } from '@testing-library/react-native';

import {
  expectNoText,
  expectText,
  fillFields,
  getControl,
  renderApp,
  runAndSettle,
  tap,
} from '../../../dev/testing/renderApp';
import { MAYA, WEDDING, WEDDING_SCENARIO } from '../../../dev/testing/testScenarios';

async function openClients(scenario, options) {
  const app = await renderApp({ scenario, options });
  await tap('Clients');
  return app;
}

async function openMaya(fields = {}, options = {}) {
  const app = await openClients({ clients: [{ ...MAYA, ...fields }] }, options);
  await tap(/^Maya/);
  return app;
}

describe('list', () => {
  test('a row shows the next session and the outstanding amount', async () => {
    await openClients(WEDDING_SCENARIO);
    expect(getControl('Maya Lindqvist, Wedding · Jun 12, $1,000.00 owed')).toBeOnTheScreen();
  });

  test('a row shows the last session when none is upcoming', async () => {
    await openClients({ clients: [MAYA], sessions: [{ start: '2027-03-02T10:00' }] });
    expectText('Last session Mar 2');
  });

  test('renders only a window of a long list', async () => {
    await openClients({ clients: Array(500).fill({}) });
    expect(screen.getAllByText(/^Client \d+$/).length).toBeLessThan(30);
  });

  test('a search without results offers to create that client', async () => {
    await openClients({ clients: [MAYA] });
    await fillFields({ 'Search clients': ' Robin Vale ' });
    await tap('Create “Robin Vale”');
    expect(getControl('Name')).toHaveDisplayValue('Robin Vale');
  });
});

describe('duplicates', () => {
  beforeEach(async () => {
    await openClients({ clients: [MAYA] });
    await tap('Add client', 'New client');
    await fillFields({ Name: 'Robin Vale', Phone: '+1 503 555 0142' });
  });

  test('the notice does not block Save', async () => {
    expectText('Maya Lindqvist has this number');
    await tap('Save');
    expect(screen.getByRole('heading', { name: 'Robin Vale' })).toBeOnTheScreen();
  });

  test('the notice opens the existing client after confirming the discard', async () => {
    await tap('Open', 'Discard');
    expect(screen.getByRole('heading', { name: 'Maya Lindqvist' })).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('asks which of two contacts to call', async () => {
    const { fakes } = await openMaya({
      secondaryContact: { name: 'Daniel', phone: '503 555 0199' },
    });
    await tap('Call', /^Daniel/);
    expect(fakes.links.openedUrls).toEqual(['tel:5035550199']);
  });

  test('a long press copies a field', async () => {
    const { fakes } = await openMaya();
    await fireEvent(getControl(/^E-mail,/), 'longPress');
    await runAndSettle();
    expect(fakes.clipboard.copiedTexts).toEqual(['maya@example.com']);
  });

  test.each(['Call', 'Message'])('disables %s without a phone number', async (label) => {
    await openMaya({ phone: null });
    expect(getControl(label)).toBeDisabled();
  });

  test('without telephony, Call says so and Message works', async () => {
    const { fakes } = await openMaya({}, { telephony: 'none' });
    await tap('Call', 'Message');
    expectText('Calling not available');
    expect(fakes.links.openedUrls).toEqual(['sms:5035550142']);
  });

  test('hides Maps without a location', async () => {
    await openMaya({ location: ' ' });
    expectNoText('Open in Maps');
  });

  test('reports a link that fails to open', async () => {
    await openMaya({}, { links: 'failing' });
    await tap('E-mail');
    expectText("Couldn't open an e-mail app");
  });

  test('blocks deletion and gives the session count', async () => {
    await openClients({ clients: [MAYA], sessions: [WEDDING, {}] });
    await tap(/^Maya/, 'More actions', 'Delete');
    expectText('Maya Lindqvist has 2 sessions. Delete them first.');
  });

  test('deletes after confirmation, until Undo', async () => {
    await openMaya();
    await tap('More actions', 'Delete', 'Delete client');
    expectText('No clients yet');
    await tap('Undo');
    expectText('Maya Lindqvist');
  });
});
