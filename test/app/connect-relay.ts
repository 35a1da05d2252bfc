import axios, { type AxiosStatic, type InternalAxiosRequestConfig } from 'axios';

import { startMemoryRelay, type MemoryRelay } from '../../dev/relay/memory-relay';

type CallHook = (call: string) => unknown;

/** Throw or wait in these to lose a call, such as `GET /health`, on its way there or back. */
export const wire: { beforeCall?: CallHook; afterCall?: CallHook } = {};

/** Points the app at the in-memory relay, over loopback, for every test of a file. Each starts it empty. */
export function connectRelay(): MemoryRelay {
  const relay = {} as MemoryRelay;
  // Jest gives the app axios's phone build, but has no XMLHttpRequest for it.
  const overHttp = jest.requireActual<AxiosStatic>('axios/dist/node/axios.cjs').getAdapter('http');

  async function adapter(config: InternalAxiosRequestConfig) {
    const call = `${config.method?.toUpperCase()} ${config.url}`;
    await wire.beforeCall?.(call);
    const response = await overHttp({ ...config, baseURL: relay.url, proxy: false });
    await wire.afterCall?.(call);
    return response;
  }

  beforeAll(async () => {
    Object.assign(relay, await startMemoryRelay());
    axios.defaults.adapter = adapter;
  });
  beforeEach(() => {
    relay.reset();
    wire.beforeCall = wire.afterCall = undefined;
  });
  afterAll(() => relay.close());
  return relay;
}
