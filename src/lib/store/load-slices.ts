import { z } from 'zod';

import { report } from '@/lib/report';

import { readText } from './rows';
import { STORAGE_PREFIX } from './stored-slice';
import { reduceStored, SLICE_NAMES, STORED_SLICES, type SliceName, type StoredState } from './stored-slices';

export interface LoadedSlices {
  /** With defaults for what is absent or unreadable. */
  states: StoredState;
  /** User data that is there but cannot be read. */
  unreadable: SliceName[];
}

const envelopeSchema = z.object({ version: z.int(), state: z.unknown() });

/** Leaves out the bookkeeping that redux-persist adds to a slice. */
export function encodeSlice(name: SliceName, state: object): string {
  return JSON.stringify({ version: STORED_SLICES[name].version, state: { ...state, _persist: undefined } });
}

export function decodeSlice(name: SliceName, text: string): object {
  const { version, state } = envelopeSchema.parse(JSON.parse(text));
  const slice = STORED_SLICES[name];
  if (version !== slice.version) throw new Error(`Version ${version} is not ${slice.version}`);
  return slice.schema.parse(state);
}

export async function loadSlices(): Promise<LoadedSlices> {
  const found: Partial<StoredState> = {};
  const unreadable: SliceName[] = [];
  await Promise.all(
    SLICE_NAMES.map(async (name) => {
      try {
        const text = await readText(STORAGE_PREFIX + name);
        if (text !== null) Object.assign(found, { [name]: decodeSlice(name, text) });
      } catch (error) {
        report(`Could not read stored ${name}`, error);
        if (STORED_SLICES[name].kind === 'user') unreadable.push(name);
      }
    }),
  );
  return { states: reduceStored(found, { type: 'store/loaded' }), unreadable };
}
