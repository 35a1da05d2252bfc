const WHEN_UNLOCKED = 5;
const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

/** The test's side of the secure store. */
export const keychain = {
  items: new Map<string, { value: string; accessible: number }>(),
  lock: 'unlocked' as 'unlocked' | 'locked' | 'notUnlockedSinceBoot',
  refusesWrites: false,
  reset() {
    this.items = new Map();
    this.lock = 'unlocked';
    this.refusesWrites = false;
  },
};

function ensureUsable(key: string, accessible = WHEN_UNLOCKED) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  if (keychain.lock === 'unlocked') return;
  if (keychain.lock === 'notUnlockedSinceBoot' || accessible === WHEN_UNLOCKED) {
    throw new Error('User interaction is not allowed');
  }
}

/** expo-secure-store as iOS has it: by default, an item cannot be read on a locked phone. */
export const secureStore = {
  WHEN_UNLOCKED,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  async getItemAsync(key: string) {
    const item = keychain.items.get(key);
    ensureUsable(key, item?.accessible);
    return item?.value ?? null;
  },
  async setItemAsync(key: string, value: string, { keychainAccessible = WHEN_UNLOCKED } = {}) {
    ensureUsable(key, keychainAccessible);
    if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore');
    if (keychain.refusesWrites) throw new Error('I/O error');
    keychain.items.set(key, { value, accessible: keychainAccessible });
  },
};
