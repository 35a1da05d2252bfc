/** `failing` is the site's fault; `busy` and `broken` are the relay's. */
export type Trouble = 'offline' | 'failing' | 'busy' | 'broken';

export function troubleOf(code: string | undefined): Exclude<Trouble, 'failing'> {
  // What answers in the relay's place is usually a Wi-Fi sign-in page.
  if (code === 'unreachable' || code === 'bad_reply') return 'offline';
  return code === 'rate_limited' ? 'busy' : 'broken';
}
