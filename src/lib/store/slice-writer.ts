import { shallowEqual } from 'react-redux';

import { oneAtATime } from '@/lib/one-at-a-time';
import { report, reportAs } from '@/lib/report';

import { encodeSlice, type LoadedSlices } from './load-slices';
import { removeTexts, writeTexts } from './rows';
import { STORAGE_PREFIX } from './stored-slice';
import { SLICE_NAMES, STORED_SLICES, type SliceName, type StoredState } from './stored-slices';

export interface SliceWriter {
  stage(name: SliceName, state: object): void;
  /** Writes all that is staged. If user data is refused it rejects, and keeps it for the next call. */
  save(): Promise<void>;
  /** All or nothing: if any of it is refused it rejects, with storage as it was. */
  replace(before: LoadedSlices, after: StoredState): Promise<void>;
}

type Staged = [SliceName, object][];

function isCache(name: SliceName): boolean {
  return STORED_SLICES[name].kind === 'cache';
}

function isSameData(a: object, b?: object): boolean {
  return b !== undefined && shallowEqual({ ...a, _persist: undefined }, { ...b, _persist: undefined });
}

function write(slices: Staged): Promise<void> {
  return writeTexts(slices.map(([name, state]) => [STORAGE_PREFIX + name, encodeSlice(name, state)]));
}

async function writeMakingRoom(slices: Staged): Promise<void> {
  try {
    await write(slices);
  } catch (error) {
    report('Storage refused a write, so the caches make room', error);
    await removeTexts(SLICE_NAMES.filter(isCache).map((name) => STORAGE_PREFIX + name));
    await write(slices);
  }
}

/** Resolves with what it wrote. */
async function writeOrUndo({ states, unreadable }: LoadedSlices, after: StoredState): Promise<Staged> {
  const changed = SLICE_NAMES.filter((name) => after[name] !== states[name] && !unreadable.includes(name));
  try {
    await writeMakingRoom(changed.map((name) => [name, after[name]]));
    // Last, because what could not be read cannot be put back.
    await writeMakingRoom(unreadable.map((name) => [name, after[name]]));
    return [...changed, ...unreadable].map((name) => [name, after[name]]);
  } catch (error) {
    // Only Android writes several keys as one.
    await writeMakingRoom(changed.map((name) => [name, states[name]])).catch(
      reportAs('Could not undo a write'),
    );
    throw error;
  }
}

export function createSliceWriter(): SliceWriter {
  const staged = new Map<SliceName, object>();
  const takeTurn = oneAtATime();
  // The store stages a replacement again when it takes it in, which would write megabytes twice.
  let justReplaced = new Map<SliceName, object>();

  async function writeStaged(): Promise<void> {
    const batch = [...staged];
    const unwritten = batch.filter(([name, state]) => !isSameData(state, justReplaced.get(name)));
    justReplaced.clear();
    await writeMakingRoom(unwritten.filter(([name]) => !isCache(name)));
    await write(unwritten.filter(([name]) => isCache(name))).catch(reportAs('Could not store a cache'));
    for (const [name, state] of batch) {
      if (staged.get(name) === state) staged.delete(name);
    }
  }

  return {
    stage: (name, state) => void staged.set(name, state),
    save: () => takeTurn(writeStaged),
    replace: (before, after) =>
      takeTurn(async () => {
        justReplaced = new Map(await writeOrUndo(before, after));
      }),
  };
}
