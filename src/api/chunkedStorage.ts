// Fits any key and value into secure storage, which takes only plain keys and small values.

/** The part of expo-secure-store that the app uses. */
export interface Keychain {
  getItemAsync: (key: string) => Promise<string | null>;
  setItemAsync: (key: string, value: string) => Promise<void>;
  deleteItemAsync: (key: string) => Promise<void>;
}

interface TextStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Some iOS versions refuse over 2,048 bytes, and a character takes up to four. */
const CHUNK = /[^]{1,500}/gu;

function legalKey(key: string): string {
  return key.replace(/[^a-z0-9-]/gi, (character) => `_${character.charCodeAt(0)}_`);
}

/** Under the key itself lies the list of its chunks' keys. */
export function chunkedStorage(keychain: Keychain): TextStorage {
  async function chunkKeysOf(key: string): Promise<string[]> {
    const list = await keychain.getItemAsync(legalKey(key));
    return list ? list.split(' ') : [];
  }

  async function deleteAll(chunkKeys: string[]): Promise<void> {
    await Promise.all(chunkKeys.map((chunkKey) => keychain.deleteItemAsync(chunkKey)));
  }

  return {
    async getItem(key) {
      const chunkKeys = await chunkKeysOf(key);
      const chunks = await Promise.all(
        chunkKeys.map((chunkKey) => keychain.getItemAsync(chunkKey)),
      );
      return chunks.length === 0 || chunks.includes(null) ? null : chunks.join('');
    },

    // New chunks go beside the old ones and the list changes last, so a write that is cut short
    // leaves the old value whole.
    async setItem(key, value) {
      const oldKeys = await chunkKeysOf(key);
      const side = oldKeys[0]?.endsWith('.a0') ? 'b' : 'a';
      const newKeys: string[] = [];
      for (const chunk of value.match(CHUNK) ?? ['']) {
        const chunkKey = `${legalKey(key)}.${side}${newKeys.length}`;
        await keychain.setItemAsync(chunkKey, chunk);
        newKeys.push(chunkKey);
      }
      await keychain.setItemAsync(legalKey(key), newKeys.join(' '));
      await deleteAll(oldKeys);
    },

    async removeItem(key) {
      const chunkKeys = await chunkKeysOf(key);
      await keychain.deleteItemAsync(legalKey(key));
      await deleteAll(chunkKeys);
    },
  };
}
