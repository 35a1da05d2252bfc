import type { IncomingMessage } from 'node:http';

import { Refusal } from './refusal';

const utf8 = new TextDecoder('utf-8', { fatal: true });

/** Reads Node's own stream: wrapping it in a web Request costs more than all the rest of a small call. */
export async function readJson(incoming: IncomingMessage, maxKilobytes: number): Promise<unknown> {
  const chunks: Buffer[] = [];
  let size = 0;
  try {
    // The stream is left open, because a refusal still has to travel back over it.
    for await (const chunk of incoming.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      size += chunk.length;
      if (size > maxKilobytes * 1024)
        throw new Refusal('body_too_large', `This body can have at most ${maxKilobytes} KB`);
      chunks.push(chunk);
    }
    return JSON.parse(utf8.decode(Buffer.concat(chunks)));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('invalid_request', 'The body must be JSON in UTF-8');
  }
}
