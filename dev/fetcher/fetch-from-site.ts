import { findSiteByHost } from '@kkachi/contract/catalogue';
import { HTTPException } from 'hono/http-exception';

const MAX_REDIRECTS = 5;
const TIMEOUT_MS = 15_000;
export const MAX_BYTES = 32 * 1024 * 1024;

export interface SiteRequest {
  url: URL;
  headers: Record<string, string>;
  mayFetch: (url: URL) => boolean;
  /** Sends `https://host/path?q` to `<sitesOrigin>/host/path?q`, as it does for the relay. */
  sitesOrigin: string | undefined;
}

export interface SiteReply {
  finalUrl: string;
  status: number;
  contentType: string;
  body: Buffer<ArrayBuffer>;
}

export function isCatalogueAddress(url: URL): boolean {
  return /^https?:$/.test(url.protocol) && url.port === '' && findSiteByHost(url.hostname) !== undefined;
}

function route(url: URL, sitesOrigin: string | undefined): string {
  return sitesOrigin ? `${sitesOrigin}/${url.host}${url.pathname}${url.search}` : url.href;
}

async function readBody(response: Response): Promise<Buffer<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > MAX_BYTES) throw new RangeError(`The reply is larger than ${MAX_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Follows redirects itself, so that a site cannot send the fetcher anywhere that it may not go. */
export async function fetchFromSite({
  url,
  headers,
  mayFetch,
  sitesOrigin,
}: SiteRequest): Promise<SiteReply> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  let current = url;
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects += 1) {
    if (!mayFetch(current))
      throw new HTTPException(403, { message: `${current.host} is not a catalogue site` });
    const response = await fetch(route(current, sitesOrigin), { headers, signal, redirect: 'manual' });
    const location = response.headers.get('Location');
    if (!location || response.ok) {
      return {
        finalUrl: current.href,
        status: response.status,
        contentType: response.headers.get('Content-Type') ?? 'application/octet-stream',
        body: await readBody(response),
      };
    }
    await response.body?.cancel();
    current = new URL(location, current);
  }
  throw new RangeError(`More than ${MAX_REDIRECTS} redirects`);
}
