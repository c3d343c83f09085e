import { matchesSearchTerms, normalizeText } from './search';

/** A client or a device contact, as an alphabetical list needs it. */
export interface NamedEntry {
  id: string;
  name: string;
  searchText: string;
}

export type DirectoryEntry<Entry extends NamedEntry = NamedEntry> = Entry & {
  sectionTitle: string;
};

const OTHER_SECTION_TITLE = '#';
const LEADING_SYMBOLS_PATTERN = /^[^\p{L}\p{N}]+/u;
const LETTER_PATTERN = /\p{L}/u;
const HANGUL_SYLLABLE_PATTERN = /[\uac00-\ud7a3]/;

/** An accented initial joins its base letter unless the locale sorts it as a letter of its own. */
function getSectionTitle(initial: string, collator: Intl.Collator, languageTag: string): string {
  if (!LETTER_PATTERN.test(initial)) return OTHER_SECTION_TITLE;
  const [baseLetter = initial] = normalizeText(initial);
  const sortsWithBaseLetter =
    HANGUL_SYLLABLE_PATTERN.test(initial) ||
    collator.compare(initial, baseLetter) === 0 ||
    collator.compare(initial, normalizeText(initial)) === 0;
  return (sortsWithBaseLetter ? baseLetter : initial).toLocaleUpperCase(languageTag);
}

/** Sorts by the locale's collation. Each section is contiguous, and `#` is the last one. */
export function buildDirectory<Entry extends NamedEntry>(
  entries: Entry[],
  languageTag: string,
): DirectoryEntry<Entry>[] {
  const collator = new Intl.Collator(languageTag, { sensitivity: 'base', numeric: true });
  const sortedEntries = entries
    .map((entry) => ({ entry, key: entry.name.normalize().replace(LEADING_SYMBOLS_PATTERN, '') }))
    .sort((first, second) => collator.compare(first.key, second.key));

  const titlesByInitial = new Map<string, string>();
  const sections = new Map<string, DirectoryEntry<Entry>[]>();
  for (const { entry, key } of sortedEntries) {
    const [initial = ''] = key;
    const sectionTitle =
      titlesByInitial.get(initial) ?? getSectionTitle(initial, collator, languageTag);
    titlesByInitial.set(initial, sectionTitle);
    const section = sections.get(sectionTitle) ?? [];
    sections.set(sectionTitle, section);
    section.push({ ...entry, sectionTitle });
  }

  const otherSection = sections.get(OTHER_SECTION_TITLE) ?? [];
  sections.delete(OTHER_SECTION_TITLE);
  return [...sections.values(), otherSection].flat();
}

export function filterDirectory<Entry extends NamedEntry>(
  entries: Entry[],
  terms: string[],
): Entry[] {
  return entries.filter(({ searchText }) => matchesSearchTerms(searchText, terms));
}

/** Returns the first letters of the first and last words, or `#` for a name without letters. */
export function getInitials(name: string): string {
  const [first = OTHER_SECTION_TITLE, ...others] = name
    .normalize()
    .split(/\s+/)
    .flatMap((word) => LETTER_PATTERN.exec(word)?.[0] ?? []);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}
