import type { Reducer } from '@reduxjs/toolkit';
import type { ZodType } from 'zod';

/** A slice that is kept on the phone under a key of its own. */
export interface StoredSlice<State extends object = object> {
  reducer: Reducer<State>;
  /** `user` data is never given up without asking. A `cache` is dropped when unreadable or in the way. */
  kind: 'user' | 'cache';
  version: number;
  /** Shape only, with a default for any field added later: stricter checks would lock people out. */
  schema: ZodType<State>;
}

export const STORAGE_PREFIX = 'kkachi:';
