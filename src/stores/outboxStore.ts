// The one queue of replies, photos and notes that the server has not stored yet. Each is saved on
// the phone under its own key, and outboxWorker.ts empties it.
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { SECOND_MS } from '../../domain/durations';
import { idSchema, instantSchema, orNull } from '../../domain/fields';
import { languageSchema } from '../../domain/language';
import { bodySchema } from '../../domain/message';
import type { PhotoFolder } from '../services/photos';
import type { DeviceCache } from './deviceCache';

const KEY_PREFIX = 'outbox/';
const LISTENER_LAG_MS = 10 * SECOND_MS;

const reasonSchema = z.enum(['not_holder', 'window_closed', 'closed', 'upload_failed', 'refused']);
export type OutboxReason = z.infer<typeof reasonSchema>;

const entrySchema = z.object({
  /** The id that the message or note has on the server, however often it is sent. */
  id: idSchema,
  conversationId: idSchema,
  kind: z.enum(['reply', 'photo', 'note']),
  body: orNull(bodySchema),
  language: languageSchema,
  /** Decides the order, which the phone's clock cannot be trusted with. */
  position: z.int(),
  queuedAt: instantSchema,
  /** How many of the customer's messages the thread had shown. A reply answers no later one. */
  seenArrivals: orNull(z.int()),
  /** Set once a photo is uploaded. */
  imageUrl: orNull(z.string()),
  /** Why it failed. Null while it waits its turn. */
  reason: orNull(reasonSchema),
});
export type OutboxEntry = z.infer<typeof entrySchema>;

export type Content = { kind: 'reply' | 'note'; body: string } | { kind: 'photo'; uri: string };
type NewEntry = Pick<OutboxEntry, 'id' | 'conversationId' | 'language' | 'seenArrivals'> & Content;

export interface OutboxState {
  /** Oldest first. */
  entries: OutboxEntry[];
  /** Stored moments ago. A thread goes on showing these until its listener has them. */
  justStored: OutboxEntry[];
  /** How far each upload under way has come, from 0 to 1, by entry id. */
  progress: Record<string, number>;
  /** Resolves once the entry is saved on the phone. If it rejects, nothing was queued. */
  queue: (entry: NewEntry) => Promise<void>;
  change: (id: string, fields: Partial<Pick<OutboxEntry, 'imageUrl' | 'reason'>>) => Promise<void>;
  remove: (id: string, because: 'stored' | 'discarded') => Promise<void>;
  setProgress: (id: string, fraction: number | null) => void;
}

export type OutboxStore = StoreApi<OutboxState>;

export function photoNameOf({ id }: OutboxEntry): string {
  return `${id}.jpg`;
}

export function inQueueOrder(entries: OutboxEntry[]): OutboxEntry[] {
  return [...entries].sort((a, b) => a.position - b.position);
}

export function createOutboxStore(cache: DeviceCache, folder: PhotoFolder): OutboxStore {
  const saved = inQueueOrder(
    cache.keys(KEY_PREFIX).flatMap((key) => cache.read(key, entrySchema) ?? []),
  );
  let lastPosition = saved.at(-1)?.position ?? 0;

  async function erase(entry: OutboxEntry): Promise<void> {
    await cache.remove(KEY_PREFIX + entry.id);
    if (entry.kind === 'photo') folder.remove(photoNameOf(entry));
  }

  return createStore<OutboxState>((set, get) => ({
    entries: saved,
    justStored: [],
    progress: {},

    async queue(given) {
      lastPosition += 1;
      const entry = entrySchema.parse({ ...given, position: lastPosition, queuedAt: new Date() });
      try {
        if (given.kind === 'photo') await folder.add(photoNameOf(entry), given.uri);
        await cache.keep(KEY_PREFIX + entry.id, entry);
      } catch (error) {
        // Half a save must not go out at the next launch, after the user has sent it again.
        await erase(entry);
        throw error;
      }
      set({ entries: inQueueOrder([...get().entries, entry]) });
    },

    async change(id, fields) {
      const entry = get().entries.find((queued) => queued.id === id);
      if (!entry) return;
      const changed = { ...entry, ...fields };
      set({ entries: get().entries.map((queued) => (queued === entry ? changed : queued)) });
      await cache.keep(KEY_PREFIX + id, changed);
    },

    async remove(id, because) {
      const entry = get().entries.find((queued) => queued.id === id);
      if (!entry) return;
      const without = (list: OutboxEntry[]): OutboxEntry[] =>
        list.filter((other) => other !== entry);
      if (because === 'stored') {
        set({ entries: without(get().entries), justStored: [...get().justStored, entry] });
        setTimeout(() => set({ justStored: without(get().justStored) }), LISTENER_LAG_MS);
      } else {
        set({ entries: without(get().entries) });
      }
      await erase(entry);
    },

    setProgress(id, fraction) {
      const { [id]: replaced, ...others } = get().progress;
      set({ progress: fraction === null ? others : { ...others, [id]: fraction } });
    },
  }));
}
