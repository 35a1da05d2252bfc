import type { DecodedPage } from '@page-script/page-encoding';
import { readResponse } from '@page-script/read-response';

import { pageAddress } from '@/lib/fetcher/addresses';
import { report } from '@/lib/report';

import { isSameSite, overHttps, siteAt, withoutFragment } from './addresses';
import type { PageEvent } from './session/session';

type Fetched = ({ type: 'post' } & DecodedPage) | PageEvent;

async function readReply(response: Response, url: string): Promise<Fetched> {
  const { headers, ok, status } = response;
  const finalUrl = headers.get('X-Final-Url');
  // Without that header, the refusal is the fetcher's own and not the site's.
  if (!ok && finalUrl === null)
    return status === 403 ? { type: 'left-site', url } : { type: 'failed', status: null };
  if (finalUrl !== null && withoutFragment(overHttps(finalUrl)) !== withoutFragment(url)) {
    return isSameSite(finalUrl, url) ? { type: 'redirect', url: finalUrl } : { type: 'left-site', url };
  }

  const read = await readResponse(response);
  if (read.type !== 'fallback') return read;
  // A browser has no direct load to fall back on.
  return read.reason === 'not-html' ? { type: 'left-site', url } : { type: 'failed', status };
}

/** Gets a post for the web build, whose sandboxed frame cannot fetch it as a phone's shell does. */
export async function fetchPage(url: string, signal: AbortSignal): Promise<Fetched> {
  if (!siteAt(url)) return { type: 'left-site', url };
  try {
    return await readReply(await fetch(pageAddress(withoutFragment(url)), { signal }), url);
  } catch (error) {
    if (!signal.aborted) report('Could not fetch a post', error);
    return { type: 'failed', status: null };
  }
}
