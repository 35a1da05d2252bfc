import { createHash } from 'node:crypto';

import { eq, inArray, sql, type SQL } from 'drizzle-orm';

import { batched } from './batched';
import { toDay, type Database, type Queries } from './database';
import { alerts, devices } from './schema';

export interface Credentials {
  id: string;
  secret: string;
}

export type Identification = { kind: 'known'; key: number } | { kind: 'unknown_device' | 'wrong_secret' };

export interface DeviceStore {
  identify(credentials: Credentials): Promise<Identification>;
  /** The first call claims the id for its secret. False when another secret has. */
  register(credentials: Credentials, pushToken: string | null): Promise<boolean>;
  erase(deviceKey: number): Promise<void>;
}

// A secret is random, not chosen by a person, so a slow hash would add nothing.
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

/** Erases devices with all that is theirs, and counts them. Call it inside a transaction. */
export async function eraseDevices(queries: Queries, which: SQL): Promise<number> {
  const erased = await queries.delete(devices).where(which).returning({ key: devices.key });
  const keys = erased.map(({ key }) => key);
  await queries.delete(alerts).where(inArray(alerts.deviceKey, keys));
  return keys.length;
}

async function identifyAll(
  queries: Queries,
  callers: Credentials[],
  today: string,
): Promise<Identification[]> {
  const rows = await queries
    .select({ id: devices.id, key: devices.key, secretHash: devices.secretHash, seenOn: devices.seenOn })
    .from(devices)
    .where(sql`${devices.id} = any(${sql.param(callers.map(({ id }) => id))})`);
  const byId = new Map(rows.map((row) => [row.id, row]));

  const firstSeenToday: number[] = [];
  const results = callers.map(({ id, secret }): Identification => {
    const device = byId.get(id.toLowerCase());
    if (!device) return { kind: 'unknown_device' };
    if (device.secretHash !== hashSecret(secret)) return { kind: 'wrong_secret' };
    if (device.seenOn < today) firstSeenToday.push(device.key);
    return { kind: 'known', key: device.key };
  });

  if (firstSeenToday.length > 0) {
    await queries.update(devices).set({ seenOn: today }).where(inArray(devices.key, firstSeenToday));
  }
  return results;
}

export function createDeviceStore({ queries, transaction }: Database, now: () => number): DeviceStore {
  return {
    identify: batched(1000, (callers) => identifyAll(queries, callers, toDay(now()))),

    async register({ id, secret }, pushToken) {
      const secretHash = hashSecret(secret);
      const current = { pushToken, seenOn: toDay(now()) };
      const { rowCount } = await queries
        .insert(devices)
        .values({ id, secretHash, ...current })
        .onConflictDoUpdate({
          target: devices.id,
          set: current,
          setWhere: eq(devices.secretHash, secretHash),
        });
      return rowCount === 1;
    },

    async erase(deviceKey) {
      await transaction((inside) => eraseDevices(inside, eq(devices.key, deviceKey)));
    },
  };
}
