import {
  expectNoText,
  expectText,
  getControl,
  renderApp,
  runAndSettle,
  tap,
} from '../../../dev/testing/renderApp';
import { MAYA } from '../../../dev/testing/testScenarios';

const CONTACT = { id: 'contact-1', name: 'Robin Vale', phones: ['+1 503 555 0142'] };

async function openImport(scenario = {}, contactsState = 'granted') {
  const app = await renderApp({
    scenario: { contacts: [CONTACT], ...scenario },
    options: { contacts: contactsState },
  });
  await tap('Clients', 'Add client', 'Import from contacts');
  return app;
}

test('asks for permission and then lists the contacts', async () => {
  await openImport({}, 'undetermined');
  expectText('Robin Vale');
});

test('cancelling the editor leaves no client', async () => {
  await openImport();
  await tap(/^Robin/, 'Cancel', 'Cancel');
  expectText('No clients yet');
});

test('recovers when access was granted in the system settings', async () => {
  const { fakes } = await openImport({}, 'denied');
  await tap('Open Settings');
  fakes.contacts.permission = 'granted';
  await runAndSettle(() => fakes.appState.setActive(true));
  expectText('Robin Vale');
});

test('limited access offers to choose more contacts', async () => {
  await openImport(
    { contacts: ['Al', 'Bo', 'Cy', 'Di'].map((name) => ({ id: name, name })) },
    'limited',
  );
  expectNoText('Di');
  await tap('Choose more');
  expectText('Di');
});

test('an empty address book has its own state', async () => {
  await openImport({ contacts: [] });
  expectText('No contacts to import');
});

test('a contact that was imported before offers the existing client', async () => {
  await openImport({ clients: [{ name: 'The Vales', contactRef: CONTACT.id }] });
  await tap(/^Robin/, 'Open existing client');
  expectText('The Vales');
});

test('a contact that only shares a phone number can be imported', async () => {
  await openImport({ clients: [MAYA] });
  await tap(/^Robin/, 'Import anyway');
  expect(getControl('Name')).toHaveDisplayValue('Robin Vale');
});

test("importing from the Session Editor's picker selects the new client", async () => {
  await renderApp({ scenario: { contacts: [CONTACT] } });
  await tap('Add session', /^Client,/, 'Import from contacts', /^Robin/, 'Save');
  expect(getControl('Client, Robin Vale')).toBeOnTheScreen();
});

test('an unrelated contact whose id was reused can be imported', async () => {
  await openImport({ clients: [{ name: 'Ken Ito', contactRef: CONTACT.id }] });
  await tap(/^Robin/, 'Import anyway');
  expect(getControl('Name')).toHaveDisplayValue('Robin Vale');
});
