import type { Reducer, Store, UnknownAction } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor, type Storage } from 'redux-persist';

import { reportAs } from '@/lib/report';
import { settingsChanged } from '@/lib/settings/settings-slice';

import { loadSlices, type LoadedSlices } from './load-slices';
import { removeTexts } from './rows';
import { allDataDeleted, userDataReplaced } from './shared-actions';
import { createSliceWriter } from './slice-writer';
import { saveSettled, storeOpened, storeUnreadable } from './storage-slice';
import { STORAGE_PREFIX } from './stored-slice';
import {
  reduceStored,
  SLICE_NAMES,
  STORED_SLICES,
  type SliceName,
  type StoredReducers,
  type StoredState,
} from './stored-slices';
import type { UserData } from './user-data';

/**
 * Keeps the stored slices on the phone. Left alone, redux-persist answers a failed read by writing
 * defaults over it and hides failed writes. So it starts only once everything has been read, and
 * writes through a writer that reports refusals.
 */
export class Persistence {
  private readonly writer = createSliceWriter();
  private loaded: StoredState | undefined;
  private persistor: Persistor | undefined;
  private rehydrated: Promise<void> | undefined;
  private isWritable = false;

  private readonly storage: Storage = {
    getItem: async (name: SliceName) => this.loaded?.[name],
    setItem: async (name: SliceName, state: object) => {
      if (!this.isWritable) return;
      // A copy, because redux-persist hands over the same object each time.
      this.writer.stage(name, { ...state });
      this.save().catch(reportAs('Could not save'));
    },
    removeItem: (name: SliceName) => removeTexts([STORAGE_PREFIX + name]),
  };

  readonly reducers = Object.fromEntries(
    SLICE_NAMES.map((name) => [name, this.persisted(name)]),
  ) as StoredReducers;

  constructor(private readonly getStore: () => Store) {}

  /** Loads the store if nobody has yet. False when user data cannot be read; call again to retry. */
  async open(): Promise<boolean> {
    const loaded = this.rehydrated ? null : await loadSlices();
    if (loaded?.unreadable.length && !this.rehydrated) {
      // The explanation is drawn in the person's theme and text size, if those could be read.
      this.getStore().dispatch(settingsChanged(loaded.states.settings));
      this.getStore().dispatch(storeUnreadable(loaded.unreadable));
      return false;
    }
    if (loaded) this.rehydrated ??= this.rehydrate(loaded.states);
    await this.rehydrated;
    this.getStore().dispatch(storeOpened());
    return true;
  }

  /** Opens with whatever can be read, after the person has agreed to give up the rest. */
  async openAnyway(): Promise<void> {
    const { states, unreadable } = await loadSlices();
    await (this.rehydrated ??= this.rehydrate(states));
    for (const name of unreadable) void this.storage.setItem(name, this.getStore().getState()[name]);
    this.getStore().dispatch(storeOpened());
  }

  /**
   * Stores the planned data before the screens or the relay can see it, so a refusal rejects with nothing
   * changed. An unreadable store is planned from what can be read, and opens once the result is stored.
   */
  async replaceUserData<Plan extends { data: UserData }>(plan: (states: StoredState) => Plan): Promise<Plan> {
    const before: LoadedSlices = this.isWritable
      ? { states: this.getStore().getState(), unreadable: [] }
      : await loadSlices();
    const planned = plan(before.states);
    const action = userDataReplaced(planned.data);
    await this.writer.replace(before, reduceStored(before.states, action));
    await (this.rehydrated ??= this.rehydrate(before.states));
    this.getStore().dispatch(action);
    this.getStore().dispatch(storeOpened());
    // An older change may have been queued behind that write.
    await this.saveNow().catch(reportAs('Could not save'));
    return planned;
  }

  /** Resolves once all user data is in storage, and rejects if storage refuses it. */
  async saveNow(): Promise<void> {
    if (!this.isWritable) throw new Error('The store is not open');
    await this.persistor?.flush();
    await this.save();
  }

  /** Dispatches a change that is in storage already. Writing it back could undo a newer one. */
  withoutSaving(action: UnknownAction): void {
    if (!this.isWritable) return;
    void this.persistor?.flush();
    this.isWritable = false;
    this.getStore().dispatch(action);
    void this.persistor?.flush();
    this.isWritable = true;
  }

  private persisted(name: SliceName): Reducer {
    const reducer = STORED_SLICES[name].reducer as Reducer;
    const config = {
      key: name,
      keyPrefix: '',
      storage: this.storage,
      timeout: 0,
      serialize: false,
      deserialize: false,
    };
    return persistReducer(config, (state, action) =>
      reducer(allDataDeleted.match(action) ? undefined : state, action),
    );
  }

  private async rehydrate(states: StoredState): Promise<void> {
    this.loaded = states;
    await new Promise<void>((resolve) => {
      this.persistor = persistStore(this.getStore(), null, resolve);
    });
    this.loaded = undefined;
    // Discards redux-persist's rewrite of all that it has just read.
    await this.persistor?.flush();
    this.isWritable = true;
  }

  private async save(): Promise<void> {
    try {
      await this.writer.save();
      this.getStore().dispatch(saveSettled({ failed: false }));
    } catch (error) {
      this.getStore().dispatch(saveSettled({ failed: true }));
      throw error;
    }
  }
}
