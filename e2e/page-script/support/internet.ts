import { once } from 'node:events';
import { createServer } from 'node:http';
import { createServer as createSecureServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';

import { getRequestListener } from '@hono/node-server';
import { generate } from 'selfsigned';

export type Answer = (url: URL, request: Request) => Response | undefined | Promise<Response | undefined>;

export interface Internet {
  /** `host:port` of the proxy. */
  proxy: string;
  /** Every address that has been asked for, in order. */
  received: string[];
  /** What it leaves unanswered is a 404, and `Response.error()` drops the connection. */
  answer: Answer;
  close(): void;
}

/** A loopback proxy that forwards nothing. It answers for every host itself, so it sees all that a page asks for. */
export async function startInternet(): Promise<Internet> {
  const listener = getRequestListener(
    async (request, { incoming }) => {
      internet.received.push(request.url);
      const response = await internet.answer(new URL(request.url), request);
      if (response?.type === 'error') incoming.socket.destroy();
      return response?.status ? response : new Response(null, { status: 404 });
    },
    { overrideGlobalObjects: false },
  );
  const { private: key, cert } = await generate([{ name: 'commonName', value: 'loopback' }], {
    algorithm: 'sha256',
  });
  const secure = createSecureServer({ key, cert }, listener);
  secure.on('upgrade', (request, socket) => {
    internet.received.push(`wss://${request.headers.host}${request.url}`);
    socket.destroy();
  });

  const tunnels = new Set<Duplex>();
  const proxy = createServer(listener);
  proxy.on('connect', (_, socket) => {
    tunnels.add(socket);
    socket.on('close', () => tunnels.delete(socket)).on('error', () => socket.destroy());
    socket.write('HTTP/1.1 200 Connection established\r\n\r\n');
    secure.emit('connection', socket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const internet: Internet = {
    proxy: `127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    received: [],
    answer: () => undefined,
    close() {
      for (const tunnel of tunnels) tunnel.destroy();
      proxy.close().closeAllConnections();
    },
  };
  return internet;
}

export function reply(type: string, body: string | Uint8Array, init: ResponseInit = {}): Response {
  const headers = new Headers(init.headers);
  headers.set('Content-Type', type);
  headers.set('Cache-Control', 'no-store');
  return new Response(typeof body === 'string' ? body : new Uint8Array(body), { ...init, headers });
}

export function replyHtml(html: string, init?: ResponseInit): Response {
  return reply('text/html; charset=utf-8', html, init);
}

export function replyPicture(width = 300, height = 200): Response {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" style="background:#fa0"/>`;
  return reply('image/svg+xml', svg);
}
