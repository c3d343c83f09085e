import { parseDigits } from 'libphonenumber-js';

import { normalizeDigits } from './digits';
import { MIN_SUBSCRIBER_DIGITS, parsePhone } from './phoneNumber';

export interface DialString {
  number: string;
  extension: string | null;
}

const KEYPAD_LETTERS = ['', '', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];
/** A number such as `1-800-FLOWERS`: too few digits to dial, continued by capital letters. */
const VANITY_NUMBER_PATTERN = /^[+(]?(?:\d[\s().-]*){3,7}[.-][A-Z][A-Z\d-]{3,}$/;
/** A remark such as `(2nd line)` or `9am`, whose digits are not part of the number. */
const REMARK_PATTERN = /\((?!ext|x\s*\d)[^()]*\p{L}[^()]*\)|\b\d{1,2}\s?[ap]m\b/giu;
/** The `(0)` of `+44 (0)20`, which must not be dialled after the country code. */
const OPTIONAL_TRUNK_PREFIX_PATTERN = /((?:\+|\b00)\d{1,3}\s*)\(0\)/;
/** An optional service code such as `#31#`, then digits and their usual separators. */
const NUMBER_PATTERN = /(?:[*#]+\d+#)?\(?[+*]?[\s(]*\d[\d\s()./\p{Pd}−ー·]*/gu;
const EXTENSION_PATTERN = /^(?:[,;]?\s*(?:ext[a-z]*[.:=]?|x|#)\s*|[,;]+)(\d{1,6})(?![\d\s-]*\d)/i;

function convertVanityLetters(text: string): string {
  if (!VANITY_NUMBER_PATTERN.test(text)) return text;
  return text.replace(/[A-Z]/g, (letter) =>
    String(KEYPAD_LETTERS.findIndex((letters) => letters.includes(letter))),
  );
}

function isCompleteNumber(text: string): boolean {
  return parseDigits(text).length >= MIN_SUBSCRIBER_DIGITS;
}

/** Drops the digit groups that follow a complete number, such as a second number. */
function selectFirstNumber(text: string, regionCode: string | null): string {
  if (parsePhone(text, regionCode)?.isPossible()) return text;
  const longestValidPrefix = [...text.matchAll(/\d+/g)]
    .map((group) => text.slice(0, group.index + group[0].length))
    .findLast((prefix) => parsePhone(prefix, regionCode)?.isValid());
  if (longestValidPrefix) return longestValidPrefix;
  // A slash separates either an area code, as in `030/1234567`, or two complete numbers.
  const [first = '', second = ''] = text.split('/');
  return isCompleteNumber(first) && isCompleteNumber(second) ? first : text;
}

/**
 * Extracts the first number from free text such as `Mum: (503) 555-0142 ext. 12`. A national
 * number stays national, because the dialler knows the SIM's country and the app does not.
 */
export function parseDialString(phone: string, regionCode: string | null): DialString | null {
  const text = convertVanityLetters(
    normalizeDigits(phone)
      .replace(REMARK_PATTERN, '|')
      .replace(OPTIONAL_TRUNK_PREFIX_PATTERN, '$1')
      .trim(),
  );
  const matches = [...text.matchAll(NUMBER_PATTERN)];
  const match = matches.find(([candidate]) => isCompleteNumber(candidate)) ?? matches[0];
  if (!match) return null;

  const typedNumber = selectFirstNumber(match[0], regionCode).replace(/[^\d+*#]/g, '');
  // Parsing also removes an unbracketed trunk prefix, as in `+44 020`.
  const international = parsePhone(typedNumber, null);
  const remainder = text.slice(match.index + match[0].length);
  return {
    number: international?.isPossible() ? international.number : typedNumber,
    extension: EXTENSION_PATTERN.exec(remainder)?.[1] ?? null,
  };
}
