// One user's saved data on this phone. It is read whole at launch, so a screen can draw its saved
// copy in its first frame. Copies of server data make room for newer ones; the user's own work,
// such as the outbox and drafts, is never evicted.
import { z } from 'zod';

import type { UserKey } from '../../domain/paths';
import { reportProblem } from '../reportProblem';
import type { KeyValueStorage } from '../services/storage';

/** Raise it when a copy's meaning changes. Copies in another format are dropped at launch. */
const FORMAT_VERSION = 1;
const KEY_PREFIX = 'saved/';
const MAX_SAVED_BYTES = 1_800_000;

/** In the order of eviction. */
const kindSchema = z.enum(['copy', 'pinnedCopy', 'work']);

const storedSchema = z.object({
  version: z.int(),
  kind: kindSchema,
  savedAtMs: z.number(),
  value: z.unknown(),
});

type Entry = z.infer<typeof storedSchema> & { bytes: number };

export interface DeviceCache {
  /** Undefined when nothing readable is saved. A zod schema serves as the parser. */
  read: <Value>(key: string, parser: { parse: (saved: unknown) => Value }) => Value | undefined;
  /** The keys in use that start with `prefix`. */
  keys: (prefix: string) => string[];
  /** Saves the user's own work, and rejects if the phone could not. */
  keep: (key: string, value: unknown) => Promise<void>;
  /** Saves a copy of server data. A pinned one is evicted only after all the others. */
  saveCopy: (key: string, value: unknown, pinned?: boolean) => void;
  remove: (key: string) => Promise<void>;
  /** Ends the session's use of the cache. Later writes are ignored. */
  close: (erase: 'copies' | 'everything') => Promise<void>;
}

function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

function entryFrom(text: string): Entry | null {
  try {
    return { ...storedSchema.parse(JSON.parse(text)), bytes: byteLength(text) };
  } catch (error) {
    reportProblem('reading saved data', error);
    return null;
  }
}

/** Each entry is read by itself, so that one which the phone cannot read costs only that one. */
async function loadEntries(storage: KeyValueStorage, prefix: string): Promise<Map<string, Entry>> {
  const entries = new Map<string, Entry>();
  async function load(storageKey: string): Promise<void> {
    const entry = entryFrom((await storage.getItem(storageKey)) ?? '');
    if (entry && (entry.kind === 'work' || entry.version === FORMAT_VERSION)) {
      entries.set(storageKey.slice(prefix.length), entry);
    } else {
      await storage.removeItem(storageKey);
    }
  }
  const storageKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  await Promise.all(
    storageKeys.map((key) => load(key).catch((error) => reportProblem(`loading ${key}`, error))),
  );
  return entries;
}

/** The copies that must go for the rest to fit, the longest unchanged first. */
function keysToEvict(entries: Map<string, Entry>): string[] {
  const rank = (entry: Entry): number => kindSchema.options.indexOf(entry.kind);
  const copies = [...entries]
    .filter(([, entry]) => entry.kind !== 'work')
    .sort(([, a], [, b]) => rank(a) - rank(b) || a.savedAtMs - b.savedAtMs);
  let totalBytes = [...entries.values()].reduce((sum, entry) => sum + entry.bytes, 0);
  const evicted: string[] = [];
  for (const [key, entry] of copies) {
    if (totalBytes <= MAX_SAVED_BYTES) break;
    evicted.push(key);
    totalBytes -= entry.bytes;
  }
  return evicted;
}

export async function openDeviceCache(
  storage: KeyValueStorage,
  user: UserKey,
): Promise<DeviceCache> {
  const prefix = `${KEY_PREFIX}${user.tenantId}/${user.userId}/`;
  const entries = await loadEntries(storage, prefix);
  let isClosed = false;

  async function erase(key: string): Promise<void> {
    entries.delete(key);
    await storage.removeItem(prefix + key);
  }

  async function write(key: string, value: unknown, kind: Entry['kind']): Promise<void> {
    if (isClosed) return;
    const stored = { version: FORMAT_VERSION, kind, savedAtMs: Date.now(), value };
    const text = JSON.stringify(stored);
    const bytes = byteLength(text);
    // A copy that could never fit would only push every other one out.
    if (kind !== 'work' && bytes > MAX_SAVED_BYTES) return erase(key);

    entries.set(key, { ...stored, bytes });
    const evictions = keysToEvict(entries).map(erase);
    await Promise.all([...evictions, entries.has(key) && storage.setItem(prefix + key, text)]);
  }

  return {
    read(key, parser) {
      const entry = entries.get(key);
      try {
        return entry && parser.parse(entry.value);
      } catch (error) {
        reportProblem(`reading the saved ${key}`, error);
        return undefined;
      }
    },
    keys: (keyPrefix) => [...entries.keys()].filter((key) => key.startsWith(keyPrefix)),
    keep: (key, value) => write(key, value, 'work'),
    saveCopy(key, value, pinned = false) {
      write(key, value, pinned ? 'pinnedCopy' : 'copy').catch((error) =>
        reportProblem(`saving ${key}`, error),
      );
    },
    async remove(key) {
      if (!isClosed) await erase(key);
    },
    async close(what) {
      isClosed = true;
      const doomed = [...entries].filter(
        ([, { kind }]) => what === 'everything' || kind !== 'work',
      );
      await Promise.all(doomed.map(([key]) => erase(key)));
    },
  };
}
