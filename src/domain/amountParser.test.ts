import fc from 'fast-check';

import { formatAmount } from './amountFormat';
import { formatAmountInput, parseAmount } from './amountParser';

const POINT = { decimalSeparator: '.', groupingSeparator: ',' };
const COMMA = { decimalSeparator: ',', groupingSeparator: '.' };
const SPACE = { decimalSeparator: ',', groupingSeparator: '\u202f' };
const SWISS = { decimalSeparator: '.', groupingSeparator: '’' };

describe('parseAmount', () => {
  test.each([
    ['350,50', COMMA, 35050],
    ['1.234,56', COMMA, 123456],
    ['$1,234.56', POINT, 123456],
    [' € 1 234,5 ', SPACE, 123450],
    ['1,234', POINT, 123400],
    ['1.234', COMMA, 123400],
    ['350,50', POINT, 35050],
    ['350.50', COMMA, 35050],
    ['1,234.56', COMMA, 123456],
    ['1.234.567', POINT, 123456700],
    ['350,-', COMMA, 35000],
    ["CHF 1'250.–", SWISS, 125000],
    ['Fr. 50', SWISS, 5000],
    ['500 kr.', COMMA, 50000],
    ['₹1,23,456.70', POINT, 12345670],
    ['R$ 99', COMMA, 9900],
    ['300usd', POINT, 30000],
    ['.5', POINT, 50],
    ['$.50', POINT, 50],
    ['19.99', POINT, 1999],
    ['350.', POINT, 35000],
    ['１２００円', POINT, 120000],
    ['٣٥٠٫٥', POINT, 35050],
  ])('reads %j', (text, notation, amount) => {
    expect(parseAmount(text, notation)).toEqual({ amount });
  });

  test.each([
    ['1.234', POINT, /ambiguous/],
    ['1,234', COMMA, /ambiguous/],
    ['1.234', SPACE, /ambiguous/],
    ['0,350', POINT, /ambiguous/],
    ['350 50', POINT, /ambiguous/],
    ['1,23,4', POINT, /ambiguous/],
    ['1234,567', POINT, /ambiguous/],
    ['1.2345', POINT, /two decimals/],
    ['-50', POINT, /negative/],
    ['$−50', POINT, /negative/],
    ['(50)', POINT, /negative/],
    ['50-', POINT, /negative/],
    ['1.5k', POINT, /digits/],
    ['$350⁰⁰', POINT, /digits/],
    ['1e3', POINT, /digits/],
    ['50¢', POINT, /digits/],
    ['50%', POINT, /digits/],
    ['100-200', POINT, /digits/],
    ['abc', POINT, /digits/],
    ['1000000000', POINT, /too large/],
  ])('rejects %j and names the cause', (text, notation, cause) => {
    expect(parseAmount(text, notation)).toEqual({ error: expect.stringMatching(cause) });
  });

  const amounts = fc.integer({ min: 1, max: 2 ** 31 - 1 });

  test('reads back every value that a field starts with', () => {
    fc.assert(
      fc.property(amounts, fc.constantFrom(POINT, COMMA, SPACE), (amount, notation) => {
        expect(parseAmount(formatAmountInput(amount, notation), notation)).toEqual({ amount });
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  test.each([
    ['en-US', 'USD', POINT],
    ['en-NL', 'EUR', COMMA],
    ['de-DE', 'EUR', COMMA],
    ['fr-FR', 'EUR', SPACE],
    ['de-CH', 'CHF', SWISS],
    ['en-IN', 'INR', POINT],
    ['ja-JP', 'JPY', POINT],
    ['sv-SE', 'SEK', SPACE],
  ])('reads back every amount as %s displays it', (languageTag, currency, notation) => {
    fc.assert(
      fc.property(amounts, (amount) => {
        expect(parseAmount(formatAmount(amount, currency, languageTag), notation)).toEqual({
          amount,
        });
      }),
      { seed: 2 },
    );
  });
});

describe('formatAmount', () => {
  test.each([
    [123456, 'USD', 'en-US', '$1,234.56'],
    [123456, 'EUR', 'de-DE', '1.234,56\u00a0€'],
    [100000, 'JPY', 'en-US', '¥1,000'],
    [100050, 'JPY', 'en-US', '¥1,000.50'],
    [150, 'KWD', 'en-US', 'KWD\u00a01.500'],
  ])('formats %i in %s for %s', (amount, currency, languageTag, expected) => {
    expect(formatAmount(amount, currency, languageTag)).toBe(expected);
  });
});
