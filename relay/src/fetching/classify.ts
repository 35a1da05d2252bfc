import { DAY_MS } from '@kkachi/contract/limits';

import type { PageBody } from '../sites/read-list';
import type { Download, SiteResponse } from './download';

export interface Copy<Content> {
  kind: 'content';
  content: Content;
  /** Request headers that ask whether it has changed. */
  conditions: Record<string, string>;
}

export interface Setback {
  /** The site will not show the page, cannot just now, or points where the relay does not go. */
  kind: 'denied' | 'broken' | 'astray';
  cause: string;
  /** How long the whole site is to be left alone. */
  retryAfterMs?: number;
}

export type Answer<Content> = Copy<Content> | Setback | { kind: 'redirect'; location: string };

/** Walls that answer 200 are found here, since they hold nothing to read. */
export type BodyReader<Content> = (body: PageBody) => { content: Content } | { cause: string };

interface Circumstances<Content> {
  read: BodyReader<Content>;
  /** The copy that the request was conditional on. */
  earlier: Copy<Content> | undefined;
  now: number;
  restMs: number;
}

const REDIRECTS = new Set([301, 302, 303, 307, 308]);

function readRetryAfter(headers: Headers, now: number): number | undefined {
  const value = headers.get('Retry-After') ?? '';
  // A date is measured against the site's own clock, which may differ from ours.
  const siteNow = Date.parse(headers.get('Date') ?? '') || now;
  const ms = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - siteNow;
  return ms > 0 ? Math.min(ms, DAY_MS) : undefined;
}

function conditionsOf(headers: Headers): Record<string, string> {
  const etag = headers.get('ETag');
  const stamp = headers.get('Last-Modified');
  // Stamps count whole seconds. A page sent in the second of its change can change again under the same one.
  const modified = stamp !== headers.get('Date') && stamp;
  return { ...(etag && { 'If-None-Match': etag }), ...(modified && { 'If-Modified-Since': modified }) };
}

function describeRefusal({ status, headers }: SiteResponse): string {
  if (headers.get('cf-mitigated') === 'challenge')
    return 'the site sets a challenge that is meant for browsers';
  if (status === 429) return 'the site asks for fewer requests';
  if (status === 401 || status === 403) return 'the site refuses this server';
  if (status === 404 || status === 410) return 'the site has no such page';
  return status >= 500 ? 'the site is in trouble' : 'the site sent no page';
}

/** The one place that decides what a site's response means. */
export function classify<Content>(
  response: Download,
  { read, earlier, now, restMs }: Circumstances<Content>,
): Answer<Content> {
  if (response.status === null) return { kind: 'broken', cause: response.fault };

  const { status, headers, bytes, bodyFault } = response;
  const location = headers.get('Location');
  if (REDIRECTS.has(status) && location) return { kind: 'redirect', location };
  if (status === 304 && earlier) return earlier;
  if (status !== 200) {
    return {
      kind: status >= 500 || status === 408 || status === 429 ? 'broken' : 'denied',
      cause: `${describeRefusal(response)} (HTTP ${status})`,
      retryAfterMs: readRetryAfter(headers, now) ?? (status === 429 ? restMs : undefined),
    };
  }
  if (bodyFault) return { kind: 'broken', cause: bodyFault };

  const charset = /charset="?([\w.:-]+)/i.exec(headers.get('Content-Type') ?? '')?.[1];
  const reading = read({ bytes, charset });
  if ('cause' in reading) return { kind: 'denied', cause: reading.cause };
  return { kind: 'content', content: reading.content, conditions: conditionsOf(headers) };
}
