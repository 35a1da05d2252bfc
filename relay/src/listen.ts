import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

import { rootCause } from './logger';
import type { Stoppable } from './repeat';
import { SettingError } from './settings';

export interface Listener extends Stoppable {
  url: string;
}

interface Place {
  host: string;
  port: number;
  /** The settings to name when it cannot be had. */
  setBy: string;
}

// Longer than a proxy keeps an idle connection, so the proxy never writes to one that is being closed.
const KEEP_ALIVE_MS = 125_000;
const SLOWEST_REQUEST_MS = 15_000;
// After a restart every device connects again at once.
const BACKLOG = 4096;
const STOP_GRACE_MS = 3000;

export async function listen(handler: RequestListener, { host, port, setBy }: Place): Promise<Listener> {
  const server = createServer(
    {
      keepAliveTimeout: KEEP_ALIVE_MS,
      requestTimeout: SLOWEST_REQUEST_MS,
      connectionsCheckingInterval: 5000,
    },
    handler,
  );
  await once(server.listen({ host, port, backlog: BACKLOG }), 'listening').catch((error: unknown) => {
    throw new SettingError(`${setBy} cannot be used: ${rootCause(error).message}`);
  });

  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      const closing = setInterval(() => server.closeIdleConnections(), 20);
      const deadline = setTimeout(() => server.closeAllConnections(), STOP_GRACE_MS);
      await once(server.close(), 'close');
      clearInterval(closing);
      clearTimeout(deadline);
    },
  };
}
