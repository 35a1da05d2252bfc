import { z } from 'zod';

import type { Unsubscribe } from '@/lib/app-events';
import { newId } from '@/lib/new-id';
import { oneAtATime } from '@/lib/one-at-a-time';
import { report } from '@/lib/report';

import { readSecret, writeSecret } from './vault';

const identitySchema = z.object({ deviceId: z.string(), secret: z.string(), pushToken: z.string() });
export type Identity = z.infer<typeof identitySchema>;

// One record, so that no crash can start a new identity yet forget to erase the old one.
const recordSchema = identitySchema.extend({ awaitingErasure: z.array(identitySchema) });
type IdentityRecord = z.infer<typeof recordSchema>;

const KEY = 'kkachi.identity';

const takeTurn = oneAtATime();
const listeners = new Set<(identity: Identity) => void>();

async function write(record: IdentityRecord): Promise<IdentityRecord> {
  await writeSecret(KEY, JSON.stringify(record));
  return record;
}

function create(awaitingErasure: Identity[]): Promise<IdentityRecord> {
  return write({ deviceId: newId(), secret: newId(), pushToken: newId(), awaitingErasure });
}

// Never cached: another browser tab may have retired the identity, and using it would revive it.
async function load(): Promise<IdentityRecord> {
  const text = await readSecret(KEY);
  try {
    if (text !== null) return recordSchema.parse(JSON.parse(text));
  } catch (error) {
    report('The stored identity is beyond use', error instanceof Error ? error.name : error);
  }
  return create([]);
}

function renew(toErase: (old: Identity) => Identity[]): Promise<Identity> {
  return takeTurn(async () => {
    const { awaitingErasure, ...old } = await load();
    const identity = await create([...awaitingErasure, ...toErase(old)]);
    listeners.forEach((listener) => listener(identity));
    return identity;
  });
}

/** A failed read rejects: making a new identity then would orphan the rules on the relay. */
export function getIdentity(): Promise<Identity> {
  return takeTurn(load);
}

/** For an id that the relay holds under another secret, which this phone cannot erase either. */
export function abandonIdentity(): Promise<Identity> {
  return renew(() => []);
}

/** Starts a new identity, and keeps the old one only until the relay confirms its erasure. */
export function retireIdentity(): Promise<Identity> {
  return renew((old) => [old]);
}

export async function listAwaitingErasure(): Promise<Identity[]> {
  return (await takeTurn(load)).awaitingErasure;
}

export function confirmErasure({ deviceId }: Identity): Promise<void> {
  return takeTurn(async () => {
    const record = await load();
    await write({
      ...record,
      awaitingErasure: record.awaitingErasure.filter((old) => old.deviceId !== deviceId),
    });
  });
}

export function onIdentityChange(listener: (identity: Identity) => void): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
