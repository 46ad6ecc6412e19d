// Empties the outbox, one entry at a time for each chat. An entry leaves only when the server has
// it, and fails only when the server says that it does not; anything else is tried again.
import type { Conversation } from '../../domain/conversation';
import { SECOND_MS } from '../../domain/durations';
import { mediaPath } from '../../domain/media';
import { holds } from '../../domain/ownership';
import type { UserKey } from '../../domain/paths';
import { isReplyWindowOpen } from '../../domain/replyWindow';
import type { OutboxApi } from '../api/outbox';
import { reportProblem } from '../reportProblem';
import type { Network } from '../services';
import type { MediaStore, PhotoFolder } from '../services/photos';
import { photoNameOf, type OutboxEntry, type OutboxReason, type OutboxStore } from './outboxStore';

export const RETRY_AFTER_MS = 3 * SECOND_MS;

interface Parts {
  user: UserKey;
  outbox: OutboxStore;
  api: OutboxApi;
  network: Network;
  mediaStore: MediaStore;
  folder: PhotoFolder;
  now?: () => Date;
  retryAfterMs?: number;
}

export interface OutboxWorker {
  /** Returns the function that stops it. */
  start: () => () => void;
  /** Sends what waits in one chat now. Resolves to whether the server stored all of it. */
  drain: (conversationId: string) => Promise<boolean>;
}

function obstacleToReply(chat: Conversation, userId: string, now: Date): OutboxReason | null {
  if (!isReplyWindowOpen(chat, now)) return 'window_closed';
  if (chat.state === 'closed') return 'closed';
  return holds(chat, userId) ? null : 'not_holder';
}

export function createOutboxWorker({
  user,
  outbox,
  api,
  network,
  mediaStore,
  folder,
  now = () => new Date(),
  retryAfterMs = RETRY_AFTER_MS,
}: Parts): OutboxWorker {
  const { change, remove, setProgress } = outbox.getState();
  const runsByChat = new Map<string, Promise<void>>();
  let isStarted = false;

  function waitingIn(conversationId: string): OutboxEntry[] {
    const { entries } = outbox.getState();
    return entries.filter((entry) => entry.conversationId === conversationId && !entry.reason);
  }

  /** The rules refuse a second write of one id, so a refusal can mean that the first got through. */
  async function settleRefusal(entry: OutboxEntry, otherwise: OutboxReason): Promise<void> {
    const { isStored, conversation } = await api.lookUp(entry);
    if (isStored) return remove(entry.id, 'stored');
    const isReply = entry.kind !== 'note' && conversation !== null;
    const obstacle = isReply ? obstacleToReply(conversation, user.userId, now()) : null;
    await change(entry.id, { reason: obstacle ?? otherwise });
  }

  async function upload(entry: OutboxEntry): Promise<void> {
    const { id, conversationId } = entry;
    const path = mediaPath({ tenantId: user.tenantId, conversationId }, id);
    try {
      const file = { uri: folder.uriOf(photoNameOf(entry)), path };
      const imageUrl = await mediaStore.upload(file, (fraction) => setProgress(id, fraction));
      await change(id, { imageUrl });
    } catch (error) {
      reportProblem('uploading a photo', error);
      await settleRefusal(entry, 'upload_failed');
    } finally {
      setProgress(id, null);
    }
  }

  async function write(entry: OutboxEntry): Promise<void> {
    if ((await api.write(entry)) === 'stored') await remove(entry.id, 'stored');
    else await settleRefusal(entry, 'refused');
  }

  function nextToSend(conversationId: string): OutboxEntry | undefined {
    return isStarted && network.isOnline() ? waitingIn(conversationId)[0] : undefined;
  }

  async function sendInOrder(conversationId: string): Promise<void> {
    try {
      for (let entry = nextToSend(conversationId); entry; entry = nextToSend(conversationId)) {
        if (entry.kind === 'photo' && !entry.imageUrl) await upload(entry);
        else await write(entry);
      }
    } catch (error) {
      reportProblem('sending from the outbox', error);
    }
    runsByChat.delete(conversationId);
  }

  /** Joins the chat's run if one is under way. */
  async function run(conversationId: string): Promise<void> {
    if (!runsByChat.has(conversationId) && nextToSend(conversationId)) {
      runsByChat.set(conversationId, sendInOrder(conversationId));
    }
    await runsByChat.get(conversationId);
  }

  function runAll(): void {
    const waiting = outbox.getState().entries.filter((entry) => !entry.reason);
    waiting.forEach((entry) => void run(entry.conversationId));
  }

  return {
    start() {
      isStarted = true;
      const retries = setInterval(runAll, retryAfterMs);
      const stopWatchingNetwork = network.onChange(runAll);
      const stopWatchingOutbox = outbox.subscribe((state, before) => {
        if (state.entries !== before.entries) runAll();
      });
      runAll();
      return () => {
        isStarted = false;
        clearInterval(retries);
        stopWatchingNetwork();
        stopWatchingOutbox();
      };
    },

    async drain(conversationId) {
      const awaited = waitingIn(conversationId).map(({ id }) => id);
      await run(conversationId);
      return !outbox.getState().entries.some(({ id }) => awaited.includes(id));
    },
  };
}
