import { decodePage, type DecodedPage } from './page-encoding';
import type { PageMessageOf } from './protocol';

export interface Post extends DecodedPage {
  type: 'post';
  /** After redirects. */
  url: string;
  /** The site's Content-Security-Policy header. */
  policy: string | null;
}

export type Outcome = Post | PageMessageOf<'fallback' | 'failed'>;

const CHALLENGE_STATUSES = [401, 403, 429, 503];
/** For these the site's own page says best what became of the post. */
const GONE_STATUSES = [404, 410];

/** What a site's reply means for the Post view. Throws as `decodePage` does. */
export async function readResponse(response: Response): Promise<Outcome> {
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
