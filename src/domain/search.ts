import { parseNationalNumber } from './phoneNumber';

/** Letters that Unicode does not decompose into a base letter and a combining mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  þ: 'th',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const PUNCTUATION_PATTERN = /[\p{P}\p{Cf}+`´ʼʻ]/gu;
/** Includes `and`, because a couple's names are as often stored with `&`. */
const WORD_SEPARATOR_PATTERN = /[\p{Pd}.,;/&+]|\sand\s/giu;
const TRUNK_PREFIX_PATTERN = /^0(?=\d{4}|\d+ \d)/;

/** Removes case, accents and punctuation, and collapses whitespace. */
export function normalizeText(text: string): string {
  return text
    .replace(PUNCTUATION_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Returns the normalised words of `query`; a record matches when it contains all of them. A phone
 * number loses its country code and trunk prefix, so that it matches however it was stored.
 */
export function parseSearchTerms(query: string, regionCode: string | null): string[] {
  const nationalNumber = parseNationalNumber(query, regionCode);
  if (nationalNumber !== null) return [nationalNumber];
  const words = normalizeText(query.replace(WORD_SEPARATOR_PATTERN, ' '));
  return words.replace(TRUNK_PREFIX_PATTERN, '').split(' ').filter(Boolean);
}

/** `searchText` must already be normalised with `normalizeText`. */
export function matchesSearchTerms(searchText: string, terms: string[]): boolean {
  return terms.every((term) => searchText.includes(term));
}
