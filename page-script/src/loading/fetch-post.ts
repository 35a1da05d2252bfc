import { decodePage, type DecodedPage } from '../../page-encoding';
import type { PageMessageOf } from '../../protocol';

export interface Post extends DecodedPage {
  type: 'post';
  /** After redirects. */
  url: string;
  /** The site's Content-Security-Policy header. */
  policy: string | null;
}

type Outcome = Post | PageMessageOf<'fallback' | 'failed'>;

const CHALLENGE_STATUSES = [401, 403, 429, 503];
/** For these the site's own page says best what became of the post. */
const GONE_STATUSES = [404, 410];

async function readResponse(response: Response): Promise<Outcome> {
  const { headers, status, url } = response;
  if (headers.has('cf-mitigated') || CHALLENGE_STATUSES.includes(status)) {
    return { type: 'fallback', reason: 'challenge' };
  }
  const contentType = headers.get('content-type');
  const isHtml = /^text\/html/i.test(contentType ?? '');
  if (!response.ok && !(isHtml && GONE_STATUSES.includes(status))) return { type: 'failed', status };
  if (!isHtml) return { type: 'fallback', reason: 'not-html' };

  const page = decodePage(new Uint8Array(await response.arrayBuffer()), contentType);
  return { type: 'post', url, policy: headers.get('content-security-policy'), ...page };
}

/** A redirect to another origin fails just as a dead network does, until it is asked for unfollowed. */
function redirectsAway(url: string): Promise<boolean> {
  return fetch(url, { redirect: 'manual' }).then(
    (response) => response.type === 'opaqueredirect',
    () => false,
  );
}

/** Gets the post with the web view's own cookies, since the shell has the post's origin. */
export async function fetchPost(url: string): Promise<Outcome> {
  try {
    return await readResponse(
      await fetch(url, { mode: 'same-origin', headers: { Accept: 'text/html,*/*;q=0.8' } }),
    );
  } catch (error) {
    // The web view may yet make sense of an encoding that has no standard name.
    if (error instanceof RangeError) return { type: 'fallback', reason: 'not-html' };
    return (await redirectsAway(url))
      ? { type: 'fallback', reason: 'redirect' }
      : { type: 'failed', status: null };
  }
}
