import { buildDirectory, getInitials } from './nameDirectory';

function listEntries(names, languageTag) {
  const entries = names.map((name) => ({ id: name, name, searchText: '' }));
  return buildDirectory(entries, languageTag).map(
    ({ sectionTitle, name }) => `${sectionTitle}:${name}`,
  );
}

test('files an accented or lower-case initial under its base letter', () => {
  expect(listEntries(['Zoë', 'Åsa', 'adam', 'Émile'], 'en-US')).toEqual([
    'A:adam',
    'A:Åsa',
    'E:Émile',
    'Z:Zoë',
  ]);
});

test('gives a letter its own section where the locale sorts it separately', () => {
  expect(listEntries(['Åsa', 'Zoë', 'Adam'], 'sv-SE')).toEqual(['A:Adam', 'Z:Zoë', 'Å:Åsa']);
});

test('gives other scripts their own sections', () => {
  expect(listEntries(['Борис', 'анна', 'Zed'], 'en-US')).toEqual(['Z:Zed', 'А:анна', 'Б:Борис']);
});

test('ignores leading symbols and lists digits last', () => {
  expect(listEntries(['3 Sisters', '“Bo”', 'Al'], 'en-US')).toEqual([
    'A:Al',
    'B:“Bo”',
    '#:3 Sisters',
  ]);
});

test.each([
  ['Lucía Álvarez', 'LÁ'],
  ['Fern & Co.', 'FC'],
  ['cher', 'C'],
  ['🌸 Mei', 'M'],
  ['555-0142', '#'],
])('the initials of %s are %s', (name, initials) => {
  expect(getInitials(name)).toBe(initials);
});
