import { parseDialString } from './dialString';

export type LinkPlatform = 'ios' | 'android';

const MAPS_LINK_PATTERN =
  /^https:\/\/(maps\.apple\.com|maps\.app\.goo\.gl|maps\.google\.com|(www\.)?google\.com\/maps)[/?]\S*$/i;

/** Also encodes parentheses, which a `geo:` query would read as a label. */
function encodeText(text: string): string {
  return encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

function encodeNumber(number: string): string {
  return number.replace(/#/g, '%23');
}

/** Returns `null` when `phone` contains no number. A comma makes the dialler pause. */
export function buildCallUrl(phone: string, regionCode: string | null): string | null {
  const dialString = parseDialString(phone, regionCode);
  if (!dialString) return null;
  const { number, extension } = dialString;
  return `tel:${encodeNumber(number)}${extension ? `,${extension}` : ''}`;
}

/** Returns `null` when `phone` contains no number. */
export function buildMessageUrl(
  phone: string,
  regionCode: string | null,
  platform: LinkPlatform,
  body?: string,
): string | null {
  const dialString = parseDialString(phone, regionCode);
  if (!dialString) return null;
  const separator = platform === 'android' ? '?' : '&';
  const query = body ? `${separator}body=${encodeText(body)}` : '';
  return `sms:${encodeNumber(dialString.number)}${query}`;
}

export interface MessageDraft {
  subject: string;
  body: string;
}

export function buildEmailUrl(email: string, draft?: MessageDraft): string {
  const query = draft ? `?subject=${encodeText(draft.subject)}&body=${encodeText(draft.body)}` : '';
  return `mailto:${encodeText(email).replace('%40', '@')}${query}`;
}

/** A pasted link to Apple Maps or Google Maps is opened itself; any other text is a query. */
export function buildMapsUrl(location: string, platform: LinkPlatform): string {
  const query = location.replace(/\s+/g, ' ').trim();
  if (MAPS_LINK_PATTERN.test(query)) return query;
  const baseUrl = platform === 'android' ? 'geo:0,0' : 'https://maps.apple.com/';
  return `${baseUrl}?q=${encodeText(query)}`;
}
