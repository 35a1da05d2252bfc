import { USER_AGENT } from './manners';

export interface SiteResponse {
  status: number;
  headers: Headers;
  bytes: Buffer;
  /** Why the body is incomplete, if it is. The status and headers count all the same. */
  bodyFault?: string;
}

export type Download = SiteResponse | { status: null; fault: string };

const HEADERS = {
  'User-Agent': USER_AGENT,
  Accept: 'text/html, application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.8',
  // Sites that translate their dates must write them as the readers expect.
  'Accept-Language': 'ko, en;q=0.8',
  // Left out, fetch marks a conditional request `no-cache`, and some servers then never answer 304.
  'Cache-Control': 'max-age=0',
};

/** Gives the error's code and never its message, which can quote an address with search text in it. */
function describeFault(error: unknown, signal: AbortSignal, what: string): string {
  if (signal.aborted) return 'the site took too long to answer';
  const { name, cause } = error as Error & { cause?: NodeJS.ErrnoException };
  return `${what} (${cause?.code ?? name})`;
}

async function readBody(
  body: AsyncIterable<Uint8Array> | null,
  maxBytes: number,
  signal: AbortSignal,
): Promise<Pick<SiteResponse, 'bytes' | 'bodyFault'>> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  try {
    // Chunks are inflated as they are read, so leaving the loop also defuses a compression bomb.
    for await (const chunk of body ?? []) {
      size += chunk.length;
      if (size > maxBytes) {
        return { bytes: Buffer.alloc(0), bodyFault: `the page is larger than ${maxBytes / 2 ** 20} MB` };
      }
      chunks.push(chunk);
    }
    return { bytes: Buffer.concat(chunks) };
  } catch (error) {
    return { bytes: Buffer.alloc(0), bodyFault: describeFault(error, signal, 'the page arrived damaged') };
  }
}

/** One request, bounded in size by `maxBytes` and in time by `signal`. It follows no redirect. */
export async function download(
  address: string,
  headers: Record<string, string>,
  maxBytes: number,
  signal: AbortSignal,
): Promise<Download> {
  try {
    const response = await fetch(address, {
      headers: { ...HEADERS, ...headers },
      redirect: 'manual',
      signal,
    });
    return {
      status: response.status,
      headers: response.headers,
      ...(await readBody(response.body, maxBytes, signal)),
    };
  } catch (error) {
    return { status: null, fault: describeFault(error, signal, 'the site cannot be reached') };
  }
}
