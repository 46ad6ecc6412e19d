import { aKeychain } from '../../test/support/app/storage';
import { chunkedStorage } from './chunkedStorage';

const FIREBASE_KEY = 'firebase:authUser:api-key:[DEFAULT]';
const LONG_VALUE = 'token سارة 🔑\n'.repeat(600);

it("gives back a long value stored under Firebase's key", async () => {
  const storage = chunkedStorage(aKeychain());

  await storage.setItem(FIREBASE_KEY, LONG_VALUE);

  expect(await storage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
});

it('gives null for a key that was never stored', async () => {
  expect(await chunkedStorage(aKeychain()).getItem(FIREBASE_KEY)).toBeNull();
});

it('leaves nothing behind after a value is replaced and removed', async () => {
  const keychain = aKeychain();
  const storage = chunkedStorage(keychain);
  await storage.setItem(FIREBASE_KEY, LONG_VALUE);
  await storage.setItem(FIREBASE_KEY, 'short');

  await storage.removeItem(FIREBASE_KEY);

  expect(keychain.items.size).toBe(0);
});

it('keeps the old value whole when a write is cut short', async () => {
  const keychain = aKeychain();
  const storage = chunkedStorage(keychain);
  await storage.setItem(FIREBASE_KEY, LONG_VALUE);
  keychain.setItemAsync = jest
    .fn()
    .mockImplementationOnce(keychain.setItemAsync)
    .mockRejectedValue(new Error('Killed'));

  await expect(storage.setItem(FIREBASE_KEY, 'new'.repeat(900))).rejects.toThrow('Killed');

  expect(await storage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
});
