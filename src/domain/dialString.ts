import { parseDigits, parsePhoneNumberFromString } from 'libphonenumber-js';

import { normalizeDigits } from './digits';

export interface DialString {
  number: string;
  extension: string | null;
}

const KEYPAD_LETTERS = ['', '', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];
/** A number such as `1-800-FLOWERS`: too few digits to dial, continued by capital letters. */
const VANITY_NUMBER_PATTERN = /^[+(]?(?:\d[\s().-]*){3,7}[.-][A-Z][A-Z\d-]{3,}$/;
/** A remark such as `(2nd line)`, whose digits are not part of the number. */
const REMARK_PATTERN = /\((?!ext|x\s*\d)[^()]*\p{L}[^()]*\)/giu;
/** An optional service code such as `#31#`, then digits and their usual separators. */
const NUMBER_PATTERN = /(?:[*#]+\d+#)?\(?[+*]?[\s(]*\d[\d\s()./\p{Pd}−ー·]*/gu;
const EXTENSION_PATTERN = /^(?:[,;]?\s*(?:ext[a-z]*[.:=]?|x|#)\s*|[,;]+)(\d{1,6})(?![\d\s-]*\d)/i;
const MIN_COMPLETE_NUMBER_DIGITS = 7;

function convertVanityLetters(text: string): string {
  if (!VANITY_NUMBER_PATTERN.test(text)) return text;
  return text.replace(/[A-Z]/g, (letter) =>
    String(KEYPAD_LETTERS.findIndex((letters) => letters.includes(letter))),
  );
}

function isCompleteNumber(text: string): boolean {
  return parseDigits(text).length >= MIN_COMPLETE_NUMBER_DIGITS;
}

/** A slash separates either an area code (`030/1234567`) or two complete numbers. */
function selectFirstAlternative(text: string): string {
  const [first = '', second = ''] = text.split('/');
  const isAreaCode = first.includes('+') && !parsePhoneNumberFromString(first)?.isValid();
  return isCompleteNumber(first) && isCompleteNumber(second) && !isAreaCode ? first : text;
}

/**
 * Extracts the first number from free text such as `Mum: (503) 555-0142 ext. 12`. A national
 * number stays national, because the dialler knows the SIM's country and the app does not.
 */
export function parseDialString(phone: string): DialString | null {
  const text = convertVanityLetters(normalizeDigits(phone).replace(REMARK_PATTERN, '|').trim());
  const matches = [...text.matchAll(NUMBER_PATTERN)];
  const match = matches.find(([candidate]) => isCompleteNumber(candidate)) ?? matches[0];
  if (!match) return null;

  const typedNumber = selectFirstAlternative(match[0]).replace(/[^\d+*#]/g, '');
  // Parsing removes a trunk prefix after the country code, as in `+44 (0)20`.
  const international = parsePhoneNumberFromString(typedNumber);
  const remainder = text.slice(match.index + match[0].length);
  return {
    number: international?.isPossible() ? international.number : typedNumber,
    extension: EXTENSION_PATTERN.exec(remainder)?.[1] ?? null,
  };
}
