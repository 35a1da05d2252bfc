import type { IncomingMessage } from 'node:http';

import ipaddr from 'ipaddr.js';

/**
 * Whom a limit counts against. It is kept in memory only. Each trusted proxy appends one entry to
 * X-Forwarded-For; whatever stands before those, the caller wrote.
 */
export function clientAddress(
  { headers, socket }: Pick<IncomingMessage, 'headers' | 'socket'>,
  trustedProxies: number,
): string {
  const forwarded =
    trustedProxies > 0
      ? headers['x-forwarded-for']?.toString().split(',').at(-trustedProxies)?.trim()
      : undefined;
  const text = forwarded && ipaddr.isValid(forwarded) ? forwarded : socket.remoteAddress;
  if (!text) return 'gone';

  // One IPv6 subscriber has a whole /64 to choose from.
  const address = ipaddr.process(text);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
