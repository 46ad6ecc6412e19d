// The phone's two stores, in memory. Each refuses what the real one refuses.

const ANDROID_ENTRY_BYTES = 2 * 1024 * 1024;
const ANDROID_TOTAL_BYTES = 6 * 1024 * 1024;
const KEYCHAIN_VALUE_BYTES = 2048;

export function aStorage() {
  const items = new Map<string, string>();
  const bytes = () =>
    [...items].reduce((sum, [key, value]) => sum + Buffer.byteLength(key + value), 0);
  return {
    items,
    bytes,
    async getItem(key: string) {
      const value = items.get(key) ?? null;
      if (value && Buffer.byteLength(value) > ANDROID_ENTRY_BYTES) throw new Error('Row too big');
      return value;
    },
    async setItem(key: string, value: string) {
      if (bytes() + Buffer.byteLength(value) > ANDROID_TOTAL_BYTES)
        throw new Error('Database full');
      items.set(key, value);
    },
    removeItem: async (key: string) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

export function aKeychain() {
  const items = new Map<string, string>();
  function checked(key: string) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key: ${key}`);
    return key;
  }
  return {
    items,
    getItemAsync: async (key: string) => items.get(checked(key)) ?? null,
    async setItemAsync(key: string, value: string) {
      if (Buffer.byteLength(value) > KEYCHAIN_VALUE_BYTES) throw new Error('Value too large');
      items.set(checked(key), value);
    },
    deleteItemAsync: async (key: string) => void items.delete(checked(key)),
  };
}
