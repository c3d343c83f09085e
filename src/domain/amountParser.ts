import { z } from 'zod';

import { isCurrencyCode } from './currencies';
import type { DeviceLocale } from './deviceLocale';
import { normalizeDigits } from './digits';
import type { Amount } from './records';

export type AmountNotation = Pick<DeviceLocale, 'decimalSeparator' | 'groupingSeparator'>;

type AmountParseResult = { amount: Amount } | { error: string };

const MAX_INTEGER_DIGITS = 9;
/** `350,-` and `350.–` are whole amounts in Dutch, German and Swiss notation. */
const WHOLE_AMOUNT_SUFFIX_PATTERN = /(\d)[.,]\p{Pd}{1,2}(?!\d)/u;
const NEGATIVE_PATTERN = /^\D*[\p{Pd}−]|[\p{Pd}−]\D*$|^\(.*\)$/u;
const AFFIXED_NUMBER_PATTERN = /^(\p{L}+\.\s*|[^\d.,]*)([.,]?\d(?:[\d.,'’ ]*\d)?[.,]?)(\D*)$/u;
/** The cent sign is excluded: `50¢` must not be read as 50 whole units. */
const CURRENCY_SYMBOL_PATTERN = /^\p{L}{0,3}(?!¢)\p{Sc}$|^\$ ?[A-Z]{2,3}$/u;
const CURRENCY_ABBREVIATION_PATTERN =
  /^(kr|zł|kč|ft|s?fr|lei|r[smp]?|s\/|tl|руб|грн|лв|円|元|원)\.?$/iu;
/** Groups of three digits, or Indian grouping such as `1,23,456`. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,'’ ])\d{3}(\1\d{3})*$|^[1-9]\d?(,\d{2})+,\d{3}$/;

function isCurrencyAffix(affix: string): boolean {
  const text = affix.trim();
  return (
    text === '' ||
    CURRENCY_SYMBOL_PATTERN.test(text) ||
    CURRENCY_ABBREVIATION_PATTERN.test(text) ||
    isCurrencyCode(text)
  );
}

/** The last separator is decimal unless it repeats or is the region's thousands separator. */
function splitAtDecimalSeparator(number: string, notation: AmountNotation): [string, string] {
  const [, integer = number, separator, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  if (separator === undefined) return [number, ''];
  const isGrouping =
    integer.includes(separator) ||
    (separator === notation.groupingSeparator && fraction.length === 3);
  return isGrouping ? [number, ''] : [integer, fraction];
}

/** Parses typed or pasted text with integer arithmetic. Errors are shown to the user. */
export function parseAmount(input: string, notation: AmountNotation): AmountParseResult {
  const example = formatAmountInput(125050, notation);
  const text = normalizeDigits(input)
    .replace(/٫/g, '.')
    .replace(/٬/g, ' ')
    .replace(WHOLE_AMOUNT_SUFFIX_PATTERN, '$1')
    .trim();
  if (NEGATIVE_PATTERN.test(text)) return { error: "An amount can't be negative" };

  const [, prefix = '', number, suffix = ''] = AFFIXED_NUMBER_PATTERN.exec(text) ?? [];
  if (number === undefined || !isCurrencyAffix(prefix) || !isCurrencyAffix(suffix)) {
    return { error: `Enter the amount in digits, like ${example}` };
  }

  const [integer, fraction] = splitAtDecimalSeparator(number, notation);
  if (fraction.length > 3) return { error: `Use at most two decimals, like ${example}` };
  if (fraction.length === 3) {
    return { error: `${number} is ambiguous: thousands or decimals? Write it like ${example}` };
  }
  if (/\D/.test(integer) && !GROUPED_INTEGER_PATTERN.test(integer)) {
    return { error: `The separators in ${number} are ambiguous. Write it like ${example}` };
  }

  const integerDigits = integer.replace(/\D/g, '').replace(/^0+/, '');
  if (integerDigits.length > MAX_INTEGER_DIGITS) {
    return { error: 'That amount is too large. Keep it under a billion.' };
  }
  return { amount: Number.parseInt(integerDigits + fraction.padEnd(2, '0'), 10) };
}

/** Returns `amount` with two decimals and no grouping. */
export function formatPlainAmount(amount: Amount, notation: AmountNotation): string {
  const digits = String(amount).padStart(3, '0');
  return `${digits.slice(0, -2)}${notation.decimalSeparator}${digits.slice(-2)}`;
}

/** Returns the text that an amount field starts with. Zero is an empty field. */
export function formatAmountInput(amount: Amount, notation: AmountNotation): string {
  if (amount === 0) return '';
  return amount % 100 === 0 ? String(amount / 100) : formatPlainAmount(amount, notation);
}

/** An empty field is zero. */
export function createAmountSchema(notation: AmountNotation): z.ZodType<Amount, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return 0;
    const result = parseAmount(text, notation);
    if ('amount' in result) return result.amount;
    context.addIssue(result.error);
    return z.NEVER;
  });
}
