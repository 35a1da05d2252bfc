import { z } from 'zod';

import { report } from '@/lib/report';

import { readText } from './rows';
import { STORAGE_PREFIX } from './stored-slice';
import { SLICE_NAMES, STORED_SLICES, type SliceName } from './stored-slices';

export interface LoadedSlices {
  states: Map<SliceName, object>;
  /** User data that is there but cannot be read. */
  unreadable: SliceName[];
}

const envelopeSchema = z.object({ version: z.int(), state: z.unknown() });

export function encodeSlice(name: SliceName, state: object): string {
  return JSON.stringify({ version: STORED_SLICES[name].version, state });
}

export function decodeSlice(name: SliceName, text: string): object {
  const { version, state } = envelopeSchema.parse(JSON.parse(text));
  const slice = STORED_SLICES[name];
  if (version !== slice.version) throw new Error(`Version ${version} is not ${slice.version}`);
  return slice.schema.parse(state);
}

export async function loadSlices(): Promise<LoadedSlices> {
  const loaded: LoadedSlices = { states: new Map(), unreadable: [] };
  await Promise.all(
    SLICE_NAMES.map(async (name) => {
      try {
        const text = await readText(STORAGE_PREFIX + name);
        if (text !== null) loaded.states.set(name, decodeSlice(name, text));
      } catch (error) {
        report(`Could not read stored ${name}`, error);
        if (STORED_SLICES[name].kind === 'user') loaded.unreadable.push(name);
      }
    }),
  );
  return loaded;
}
