import type { AdFilter } from './ad-filter';
import { hookMethod, type Realm } from '../hooks';

/** Browsers refuse port 1 without connecting, so the caller gets the failure that it already handles. */
const REFUSED_SOCKET = 'wss://blocked.invalid:1/';
const REFUSED_ADDRESS = 'about:invalid';

function addressOf(input: unknown): string {
  return String(typeof input === 'object' && input !== null && 'url' in input ? input.url : input);
}

/** Requests that scripts make with no element. */
export function guardNetwork(realm: Realm, filter: AdFilter): void {
  hookMethod(realm, 'fetch', (_, args, proceed) =>
    filter.refuses(addressOf(args[0])) ? Promise.reject(new TypeError('Failed to fetch')) : proceed(...args),
  );
  hookMethod(realm.XMLHttpRequest.prototype, 'open', (_, [method, address, ...rest], proceed) =>
    proceed(method, filter.refuses(String(address)) ? REFUSED_ADDRESS : address, ...rest),
  );
  hookMethod(
    realm.Navigator.prototype,
    'sendBeacon',
    (_, args, proceed) => filter.refuses(String(args[0])) || proceed(...args),
  );

  for (const [name, refused] of [
    ['WebSocket', REFUSED_SOCKET],
    ['EventSource', REFUSED_ADDRESS],
    ['Audio', REFUSED_ADDRESS],
  ] as const) {
    const guarded = new Proxy(realm[name], {
      construct: (target, [address, ...rest]: unknown[], subclass): object =>
        Reflect.construct(
          target,
          [filter.refuses(String(address)) ? refused : address, ...rest],
          subclass,
        ) as object,
    });
    Reflect.set(realm, name, guarded);
  }
}
