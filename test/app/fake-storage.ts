const ROW_BYTES = 2 * 1024 * 1024;
const TOTAL_BYTES = 6 * 1024 * 1024;

/** The test's side of the storage: what is in it, and how it misbehaves. */
export const phoneStorage = {
  rows: new Map<string, string>(),
  writes: 0,
  /** Throw or wait in these to fail or delay a call. */
  beforeRead: undefined as ((key: string) => unknown) | undefined,
  beforeWrite: undefined as ((keys: string[]) => unknown) | undefined,
  reset() {
    this.rows = new Map();
    this.writes = 0;
    this.beforeRead = undefined;
    this.beforeWrite = undefined;
  },
};

/** AsyncStorage as Android has it: UTF-8 rows, 6 MB in all, and rows over 2 MB that write but never read. */
export const asyncStorage = {
  async getItem(key: string) {
    await phoneStorage.beforeRead?.(key);
    const row = phoneStorage.rows.get(key) ?? null;
    if (row !== null && Buffer.byteLength(row) > ROW_BYTES)
      throw new Error('Row too big to fit into CursorWindow');
    return row;
  },
  async multiSet(pairs: [string, string][]) {
    if (pairs.length === 0) throw new Error('Expected a non-empty array of key-value pairs');
    await phoneStorage.beforeWrite?.(pairs.map(([key]) => key));
    const rows = new Map(phoneStorage.rows);
    for (const [key, value] of pairs) rows.set(key, Buffer.from(value).toString());
    const bytes = [...rows.values()].reduce((sum, row) => sum + Buffer.byteLength(row), 0);
    if (bytes > TOTAL_BYTES) throw new Error('database or disk is full');
    phoneStorage.rows = rows;
    phoneStorage.writes++;
  },
  async multiRemove(keys: string[]) {
    if (keys.length === 0) throw new Error('Invalid key');
    for (const key of keys) phoneStorage.rows.delete(key);
  },
  async getAllKeys() {
    return [...phoneStorage.rows.keys()];
  },
};
