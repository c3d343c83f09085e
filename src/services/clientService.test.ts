import { createTestDevice } from '../../dev/node/createTestDevice';
import { buildClientFields, getRecord, updateRecord } from '../../dev/testing/recordHelpers';
import { MAYA } from '../../dev/testing/testScenarios';
import { deleteClient, findMatchingClients, saveClient } from './clientService';

const CLIENT = {
  ...MAYA,
  contactRef: 'contact-1',
  secondaryContact: { name: 'Daniel Osei', phone: '+44 20 7946 0958' },
};

async function createContext(scenario = {}) {
  return (await createTestDevice({ scenario: { clients: [CLIENT], ...scenario } })).context;
}

describe('findMatchingClients', () => {
  test.each([
    { phone: '+1 503 555 0142' },
    { phone: '+44 (0)20 7946 0958' },
    { email: ' MAYA@example.com' },
    { name: 'maya  lindqvist' },
    { contactRef: 'contact-1' },
  ])('matches %j', async (criteria) => {
    expect(Object.keys(await findMatchingClients(await createContext(), criteria))).toEqual(
      Object.keys(criteria),
    );
  });

  test.each([
    { phone: '0142' },
    { email: 'aya@example.com' },
    { name: 'Maya' },
    { name: '', phone: 'none', email: null },
  ])('does not match %j', async (criteria) => {
    expect(await findMatchingClients(await createContext(), criteria)).toEqual({});
  });

  test('excludes the client being edited', async () => {
    expect(await findMatchingClients(await createContext(), MAYA, 'client-1')).toEqual({});
  });

  test('excludes a deleted client', async () => {
    expect(
      await findMatchingClients(
        await createContext({ clients: [{ ...MAYA, deleted: true }] }),
        MAYA,
      ),
    ).toEqual({});
  });
});

describe('deleteClient', () => {
  test.each([
    ['a cancelled session', false, { status: 'cancelled' }],
    ['only a deleted session', true, { deleted: true }],
  ])('for a client with %s returns %s', async (_name, expected, session) => {
    expect(await deleteClient(await createContext({ sessions: [session] }), 'client-1')).toBe(
      expected,
    );
  });
});

describe('saveClient', () => {
  test('keeps a concurrent change to a field that the editor did not change', async () => {
    const context = await createContext({ clients: [MAYA] });
    const original = await getRecord(context, 'client', 'client-1');
    await updateRecord(context, 'client', 'client-1', { phone: '555-0199' });
    expect(
      await saveClient(context, original, buildClientFields({ ...MAYA, notes: 'Twins' })),
    ).toMatchObject({ phone: '555-0199', notes: 'Twins' });
  });
});
