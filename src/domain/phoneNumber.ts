import {
  isSupportedCountry,
  parseDigits,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js';

export const MIN_SUBSCRIBER_DIGITS = 7;

/** Returns `undefined` unless the whole of `text` is one phone number. */
export function parsePhone(text: string, regionCode: string | null): PhoneNumber | undefined {
  const defaultCountry = regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
  const visibleText = text.replace(/\p{Cf}/gu, '').trim();
  return parsePhoneNumberFromString(visibleText, { defaultCountry, extract: false });
}

/** Returns `phone` as typed when it is not a valid number. */
export function formatPhone(phone: string, regionCode: string | null): string {
  const parsed = parsePhone(phone, regionCode);
  if (!parsed?.isValid()) return phone;
  return parsed.country === regionCode ? parsed.formatNational() : parsed.formatInternational();
}

/** Returns the digits without country code or trunk prefix, or `null` for an incomplete number. */
export function parseNationalNumber(text: string, regionCode: string | null): string | null {
  if (parseDigits(text).length < MIN_SUBSCRIBER_DIGITS) return null;
  const parsed = parsePhone(text, regionCode);
  return parsed?.isPossible() ? parsed.nationalNumber : null;
}

/** Two spellings of one number return the same key. Text without digits returns ''. */
export function getPhoneComparisonKey(phone: string, regionCode: string | null): string {
  return parsePhone(phone, regionCode)?.number ?? parseDigits(phone);
}
