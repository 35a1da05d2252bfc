import type { CookieJar } from 'tough-cookie';

// RFC 6265 asks a client to keep 50 cookies for a domain.
const MAX_COOKIES = 50;

export function cookieHeader(jar: CookieJar, address: URL): Record<string, string> {
  const cookies = jar.getCookieStringSync(address.href);
  return cookies ? { Cookie: cookies } : {};
}

export function keepCookies(jar: CookieJar, address: URL, headers: Headers): void {
  const cookies = headers.getSetCookie().slice(0, MAX_COOKIES);
  if (cookies.length === 0) return;
  // A site that names a new cookie on every visit would otherwise grow the jar for ever.
  if ((jar.serializeSync()?.cookies.length ?? 0) > MAX_COOKIES) jar.removeAllCookiesSync();
  for (const cookie of cookies) jar.setCookieSync(cookie, address.href, { ignoreError: true });
}
