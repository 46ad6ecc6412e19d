// The session's outbox, as screens see it.
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createOutboxApi } from '../api/outbox';
import { reportProblem } from '../reportProblem';
import type { PhotoFolder } from '../services/photos';
import {
  createOutboxStore,
  inQueueOrder,
  photoNameOf,
  type OutboxEntry,
  type OutboxState,
} from '../stores/outboxStore';
import { createOutboxWorker, type OutboxWorker } from '../stores/outboxWorker';
import { perSession } from './useSession';

export interface QueuedEntry extends Pick<
  OutboxEntry,
  'id' | 'kind' | 'body' | 'language' | 'queuedAt' | 'reason'
> {
  state: 'pending' | 'failed';
  /** A photo's file on this phone. */
  photoUri: string | null;
  /** These two are for an entry that has failed. */
  retry: () => void;
  discard: () => void;
}

export const useOutbox = perSession((session, { backend, network, photos }) => {
  const folder = photos.folderOf(session);
  const outbox = createOutboxStore(session.cache, folder);
  const worker = createOutboxWorker({
    user: session,
    outbox,
    api: createOutboxApi(backend, session),
    network,
    mediaStore: photos.mediaStore,
    folder,
  });
  return { outbox, worker, folder };
});

function reportUnsaved(error: unknown): void {
  reportProblem('saving the outbox', error);
}

/** An unchanged entry keeps its identity, so that its row is not drawn again. */
const shownEntries = new WeakMap<OutboxEntry, QueuedEntry>();

function show(entry: OutboxEntry, outbox: OutboxState, folder: PhotoFolder): QueuedEntry {
  const shown: QueuedEntry = shownEntries.get(entry) ?? {
    ...entry,
    state: entry.reason ? 'failed' : 'pending',
    photoUri: entry.kind === 'photo' ? folder.uriOf(photoNameOf(entry)) : null,
    retry: () => void outbox.change(entry.id, { reason: null }).catch(reportUnsaved),
    discard: () => void outbox.remove(entry.id, 'discarded').catch(reportUnsaved),
  };
  shownEntries.set(entry, shown);
  return shown;
}

/** Oldest first. An entry stays a little after it is stored, so prefer a message with its id. */
export function useQueuedEntries(conversationId: string): QueuedEntry[] {
  const { outbox, folder } = useOutbox();
  return useStore(
    outbox,
    useShallow((state) =>
      inQueueOrder([...state.justStored, ...state.entries])
        .filter((entry) => entry.conversationId === conversationId)
        .map((entry) => show(entry, state, folder)),
    ),
  );
}

export function useHasFailedEntry(conversationId: string): boolean {
  return useStore(useOutbox().outbox, ({ entries }) =>
    entries.some((entry) => entry.conversationId === conversationId && entry.reason !== null),
  );
}

/** The id of the chat that holds the oldest failed entry, if any has failed. */
export function useChatWithFailedEntry(): string | undefined {
  return useStore(
    useOutbox().outbox,
    ({ entries }) => entries.find((entry) => entry.reason !== null)?.conversationId,
  );
}

/** How many messages signing out would lose. */
export function useUnsentCount(): number {
  return useStore(useOutbox().outbox, ({ entries }) => entries.length);
}

/** From 0 to 1, or null while that photo is not being uploaded. */
export function useUploadProgress(entryId: string): number | null {
  return useStore(useOutbox().outbox, ({ progress }) => progress[entryId] ?? null);
}

/** Hand back awaits this, since the rules would refuse a reply that came after it. */
export function useOutboxDrained(): OutboxWorker['drain'] {
  return useOutbox().worker.drain;
}
