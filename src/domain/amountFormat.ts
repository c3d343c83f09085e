import type { Amount } from './records';

const currencyFormatters = new Map<string, Intl.NumberFormat>();

/** A currency without minor units, such as JPY, shows decimals only when `amount` has them. */
export function formatAmount(amount: Amount, currency: string, languageTag: string): string {
  const fractionDigits = amount % 100 === 0 ? undefined : getFractionDigits(currency, languageTag);
  return getCurrencyFormatter(currency, languageTag, fractionDigits).format(amount / 100);
}

function getFractionDigits(currency: string, languageTag: string): number {
  const { maximumFractionDigits = 2 } = getCurrencyFormatter(
    currency,
    languageTag,
  ).resolvedOptions();
  return Math.max(maximumFractionDigits, 2);
}

function getCurrencyFormatter(
  currency: string,
  languageTag: string,
  fractionDigits?: number,
): Intl.NumberFormat {
  const cacheKey = `${languageTag} ${currency} ${fractionDigits}`;
  const formatter =
    currencyFormatters.get(cacheKey) ??
    new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  currencyFormatters.set(cacheKey, formatter);
  return formatter;
}
