import { DEFAULT_SETTINGS } from '../../src/lib/settings/settings';
import { STORAGE_PREFIX } from '../../src/lib/store/stored-slice';
import type { StoredState } from '../../src/lib/store/stored-slices';

export type StoreSeed = Partial<Omit<StoredState, 'settings'>> & {
  settings?: Partial<StoredState['settings']>;
};

/** What the app would have stored, had it been in this state. It loads no React Native code. */
export function storageEntries(seed: StoreSeed): [key: string, value: string][] {
  return Object.entries(seed).map(([name, state]) => [
    STORAGE_PREFIX + name,
    JSON.stringify({ version: 1, state: name === 'settings' ? { ...DEFAULT_SETTINGS, ...state } : state }),
  ]);
}
