import { z } from 'zod';

import { newId } from '@/lib/new-id';

import { readSecret, writeSecret } from './vault';

const identitySchema = z.object({ deviceId: z.string(), secret: z.string() });
export type Identity = z.infer<typeof identitySchema>;

const KEY = 'kkachi.identity';

let current: Promise<Identity> | undefined;

async function loadOrCreate(): Promise<Identity> {
  const stored = await readSecret(KEY);
  if (stored !== null) return identitySchema.parse(JSON.parse(stored));
  const identity = { deviceId: newId(), secret: newId() };
  await writeSecret(KEY, JSON.stringify(identity));
  return identity;
}

/** A failed read rejects: making a new identity then would orphan the rules on the relay. */
export function getIdentity(): Promise<Identity> {
  current ??= loadOrCreate().catch((error: unknown) => {
    current = undefined;
    throw error;
  });
  return current;
}
