const SESSION_LINK_PREFIX = 'safelight://session/';

export function buildSessionLink(sessionId: string): string {
  return `${SESSION_LINK_PREFIX}${sessionId}`;
}

/** Returns the session id, or `null` when `url` is not a session link. */
export function parseSessionLink(url: string | null): string | null {
  if (!url?.startsWith(SESSION_LINK_PREFIX)) return null;
  return url.slice(SESSION_LINK_PREFIX.length).split(/[/?#]/)[0] || null;
}
