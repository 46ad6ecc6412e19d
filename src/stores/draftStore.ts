// What the user has typed in each chat and not yet sent. Every change is saved on the phone.
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { orNull } from '../../domain/fields';
import { languageSchema } from '../../domain/language';
import { reportProblem } from '../reportProblem';
import type { DeviceCache } from './deviceCache';

const KEY_PREFIX = 'draft/';

const draftSchema = z.object({
  reply: z.string().default(''),
  /** Null until the user types or chooses. The conversation's language applies till then. */
  language: orNull(languageSchema),
  /** Kept apart from the reply, so that no slip can send it to the customer. */
  note: z.string().default(''),
  template: orNull(z.object({ id: z.string(), values: z.array(z.string()) })),
});
export type Draft = z.infer<typeof draftSchema>;

const NO_DRAFT = draftSchema.parse({});

interface DraftState {
  /** Those changed since launch, by conversation id. */
  changed: Record<string, Draft>;
  read: (conversationId: string) => Draft;
  change: (conversationId: string, fields: Partial<Draft>) => void;
}

export function createDraftStore(cache: DeviceCache): StoreApi<DraftState> {
  const saved = new Map(cache.keys(KEY_PREFIX).map((key) => [key, cache.read(key, draftSchema)]));

  return createStore<DraftState>((set, get) => ({
    changed: {},
    read: (conversationId) =>
      get().changed[conversationId] ?? saved.get(KEY_PREFIX + conversationId) ?? NO_DRAFT,

    change(conversationId, fields) {
      const draft = { ...get().read(conversationId), ...fields };
      set({ changed: { ...get().changed, [conversationId]: draft } });

      const key = KEY_PREFIX + conversationId;
      const isEmpty = !draft.reply && !draft.note && !draft.template;
      const saving = isEmpty ? cache.remove(key) : cache.keep(key, draft);
      saving.catch((error) => reportProblem('saving a draft', error));
    },
  }));
}
