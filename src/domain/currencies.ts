import { data as isoCurrencies } from 'currency-codes';

import { normalizeText } from './search';

export interface Currency {
  /** ISO 4217 code. */
  id: string;
  name: string;
  searchText: string;
}

/** ISO 4217 also lists metals, bond units and test codes; their entities start with `Zz`. */
function isCirculating({ countries }: (typeof isoCurrencies)[number]): boolean {
  return !countries.some((country) => /^zz/i.test(country));
}

export function isCurrencyCode(text: string): boolean {
  return isoCurrencies.some(({ code }) => code === text.toUpperCase());
}

/** Returns `leadingCodes` first, even those that the list lacks, then the rest in code order. */
export function listCurrencies(leadingCodes: string[]): Currency[] {
  const currenciesByCode = new Map(
    isoCurrencies.filter(isCirculating).map((currency) => [currency.code, currency]),
  );
  return [...new Set([...leadingCodes, ...currenciesByCode.keys()])].map((code) => {
    const { currency: name = code, countries = [] } = currenciesByCode.get(code) ?? {};
    return { id: code, name, searchText: normalizeText([code, name, ...countries].join(' ')) };
  });
}
