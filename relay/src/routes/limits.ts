import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import type { Settings } from '../settings';
import type { Call } from './api';
import { clientAddress } from './client-address';
import { Refusal } from './refusal';

// A mobile carrier puts thousands of phones behind one address.
export const ADDRESS_RATES = {
  registrations: { calls: 3000, seconds: 600 },
  searches: { calls: 300, seconds: 60 },
  requests: { calls: 60, seconds: 600 },
  'saved rules': { calls: 20_000, seconds: 600 },
};
export const DEVICE_RATES = {
  'rule changes': { calls: 300, seconds: 60 },
  'test alerts': { calls: 20, seconds: 60 },
};
export const HELD_CONNECTIONS = { device: 10, address: 10_000, process: 50_000 };

/** Each throws `rate_limited` past its limit. The counts are each process's own, and never stored. */
export interface Limits {
  countAddress(rate: keyof typeof ADDRESS_RATES, c: Call): Promise<void>;
  countDevice(rate: keyof typeof DEVICE_RATES, deviceKey: number): Promise<void>;
  /** Returns the function that gives the place back. */
  holdConnection(c: Call, deviceKey: number): () => void;
}

export function createLimits({
  limitScale,
  trustedProxies,
}: Pick<Settings, 'limitScale' | 'trustedProxies'>): Limits {
  const scaled = (limit: number): number => Math.ceil(limit * limitScale);
  const addressOf = (c: Call): string => clientAddress(c.env.incoming, trustedProxies);

  const limiters = new Map(
    Object.entries({ ...ADDRESS_RATES, ...DEVICE_RATES }).map(([rate, { calls, seconds }]) => [
      rate,
      new RateLimiterMemory({ points: scaled(calls), duration: seconds }),
    ]),
  );
  async function count(rate: string, caller: string | number): Promise<void> {
    await limiters
      .get(rate)!
      .consume(caller)
      .catch(({ msBeforeNext }: RateLimiterRes) => {
        throw new Refusal('rate_limited', `Too many ${rate}. Try again later.`, msBeforeNext);
      });
  }

  const held = new Map<string | number, number>();
  const isFull = (holder: string | number, limit: number): boolean =>
    (held.get(holder) ?? 0) >= scaled(limit);
  function changeHeld(holders: (string | number)[], change: 1 | -1): void {
    for (const holder of holders) {
      const connections = (held.get(holder) ?? 0) + change;
      if (connections > 0) held.set(holder, connections);
      else held.delete(holder);
    }
  }

  return {
    countAddress: (rate, c) => count(rate, addressOf(c)),
    countDevice: count,
    holdConnection(c, deviceKey) {
      const address = addressOf(c);
      if (
        isFull(deviceKey, HELD_CONNECTIONS.device) ||
        isFull(address, HELD_CONNECTIONS.address) ||
        isFull('process', HELD_CONNECTIONS.process)
      ) {
        throw new Refusal('rate_limited', 'Too many calls are waiting for alerts', 10_000);
      }
      const holders = [deviceKey, address, 'process'];
      changeHeld(holders, 1);
      return () => changeHeld(holders, -1);
    },
  };
}
