import { parseDigits } from 'libphonenumber-js';

/**
 * Converts full-width and Arabic digits to ASCII, and removes invisible direction marks.
 * Superscripts stay as they are, because `350⁰⁰` is not 35000.
 */
export function normalizeDigits(text: string): string {
  return text
    .replace(/\P{No}+/gu, (part) => part.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => parseDigits(digit));
}
