import axios from 'axios';
import type { ZodType } from 'zod';

import { relayAddress } from './relay-address';
import { RelayFailure, toRelayFailure } from './relay-failure';

const TIMEOUT_MS = 15_000;

export interface RelayCall {
  method: 'GET' | 'PUT' | 'POST' | 'DELETE';
  path: string;
  deviceId: string;
  /** Only for `/devices/*`. */
  secret?: string;
  params?: Record<string, string | number | undefined>;
  body?: unknown;
  signal?: AbortSignal;
}

/** Every call to the relay. Rejects with a `RelayFailure`. */
export async function callRelay<Reply>(call: RelayCall, replySchema: ZodType<Reply>): Promise<Reply> {
  const reply = replySchema.safeParse(await send(call));
  if (!reply.success) throw new RelayFailure('bad_reply', 'The reply is not what the relay sends');
  return reply.data;
}

async function send({ method, path, deviceId, secret, params, body, signal }: RelayCall): Promise<unknown> {
  // axios's own timeout measures only silence on iOS, so a dripping reply would never end.
  const deadline = new AbortController();
  const abort = (): void => deadline.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    const response = await axios.request<unknown>({
      baseURL: relayAddress(),
      url: path,
      method,
      params,
      data: body,
      headers: { 'X-Device-Id': deviceId, ...(secret && { Authorization: `Bearer ${secret}` }) },
      signal: deadline.signal,
    });
    return response.data;
  } catch (error) {
    throw toRelayFailure(error);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
