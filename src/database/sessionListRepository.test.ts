import { createTestDevice, DEFAULT_NOW } from '../../dev/node/createTestDevice';
import { listSessionPage } from './sessionListRepository';

const SCENARIO = {
  clients: [{ name: 'Lucía Álvarez' }, { name: 'Ken Ito' }],
  sessions: [
    { id: 'older', start: '2027-05-01T10:00', totalPrice: 100 },
    { id: 'ongoing', start: '2027-06-08T22:00', durationMin: 720, totalPrice: 100 },
    { id: 'ended', start: '2027-06-09T08:41', totalPrice: 100, clientId: 'client-2' },
    { id: 'future', start: '2027-06-12T10:00', totalPrice: 100, title: 'Rose garden' },
    { id: 'unpriced', start: '2027-06-13T10:00', typeName: 'Wedding', clientId: 'client-2' },
    { id: 'cancelled', start: '2027-07-01T10:00', totalPrice: 100, status: 'cancelled' },
    { id: 'deleted', start: '2027-07-02T10:00', totalPrice: 100, deleted: true },
  ],
  payments: [{ sessionId: 'older', amount: 100 }],
};

async function listAllIds(scenario, listName, searchTerms = []) {
  const { context } = await createTestDevice({ scenario });
  const filter = { listName, searchTerms, now: Date.parse(DEFAULT_NOW) };
  const sessions = [];
  for (;;) {
    const page = await context.database.read((executor) =>
      listSessionPage(executor, filter, sessions.at(-1) ?? null),
    );
    if (page.length === 0) return sessions.map(({ id }) => id);
    sessions.push(...page);
  }
}

test.each([
  ['upcoming', ['ongoing', 'future', 'unpriced']],
  ['past', ['cancelled', 'ended', 'older']],
  ['outstanding', ['ended', 'ongoing', 'future']],
  ['paid', ['older']],
  ['all', ['cancelled', 'unpriced', 'future', 'ended', 'ongoing', 'older']],
])('the %s list is %j', async (listName, ids) => {
  expect(await listAllIds(SCENARIO, listName)).toEqual(ids);
});

test.each([
  [['garden', 'alvarez'], ['future']],
  [['wedding'], ['unpriced']],
  [['%'], []],
])('the terms %j match %j', async (terms, ids) => {
  expect(await listAllIds(SCENARIO, 'upcoming', terms)).toEqual(ids);
});

test.each(['upcoming', 'outstanding', 'all'])(
  'paging the %s list returns each of many simultaneous sessions once',
  async (listName) => {
    const ids = await listAllIds(
      { sessions: Array(95).fill({ start: '2027-07-01T10:00', totalPrice: 1 }) },
      listName,
    );
    expect([ids.length, new Set(ids).size]).toEqual([95, 95]);
  },
);
