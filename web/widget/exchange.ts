// One round with the server: send what is unsent, fetch what is new, and say what has been read.
import { MESSAGES_A_PAGE } from '../../domain/webChat';
import { Refused, type Api } from './api';
import type { Store } from './state';
import type { ChatStorage, Unsent, Visitor } from './storage';

const TOO_MANY_REQUESTS = 429;

export interface Session {
  api: Api;
  storage: ChatStorage;
  store: Store;
}

/** It makes no call for someone who has neither opened the panel nor ever written. */
export async function exchange(session: Session): Promise<void> {
  const { api, storage, store } = session;
  try {
    const visitor = await storage.readVisitor();
    store.set({ outbox: visitor?.outbox ?? [] });
    if (store.get().open && !store.get().profile) store.set({ profile: await api.readProfile() });
    if (visitor) {
      // A photo that a weak signal cannot carry holds back later messages, but not the replies.
      await sendInOrder(session, visitor).finally(() => fetchNew(session, visitor.secret));
      await reportRead(session, visitor.secret);
    }
    store.set({ connection: 'online' });
  } catch (error) {
    showFailure(session, error);
  }
}

export async function fetchEarlier(session: Session): Promise<void> {
  const { api, storage, store } = session;
  const visitor = await storage.readVisitor();
  const [first] = store.get().messages;
  if (!visitor || !first) return;
  try {
    const { messages, hasMore } = await api.readMessages(visitor.secret, [
      'before',
      first.sequence,
    ]);
    const rest = store.get().messages.filter(({ sequence }) => sequence >= first.sequence);
    store.set({ messages: [...messages, ...rest], hasEarlier: hasMore });
  } catch (error) {
    showFailure(session, error);
  }
}

export async function changeOutbox(
  { storage, store }: Session,
  change: (outbox: Unsent[]) => Unsent[],
): Promise<void> {
  await storage.changeOutbox(change);
  store.set({ outbox: (await storage.readVisitor())?.outbox ?? [] });
}

export function setRefusal(
  session: Session,
  id: string,
  refusal: Unsent['refusal'],
): Promise<void> {
  return changeOutbox(session, (outbox) =>
    outbox.map((message) => (message.id === id ? { ...message, refusal } : message)),
  );
}

export function removeUnsent(session: Session, id: string): Promise<void> {
  return changeOutbox(session, (outbox) => outbox.filter((message) => message.id !== id));
}

async function sendInOrder(session: Session, { secret, outbox }: Visitor): Promise<void> {
  const waiting = outbox.filter(({ refusal }) => refusal === null);
  for (const message of waiting) await send(session, secret, message);
}

async function send(session: Session, secret: string, message: Unsent): Promise<void> {
  try {
    await session.api.send(secret, message);
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    const refusal = error.status === TOO_MANY_REQUESTS ? 'too_fast' : 'refused';
    return setRefusal(session, message.id, refusal);
  }
  // The stored message comes first, so that its bubble never leaves the screen.
  await fetchNew(session, secret);
  await removeUnsent(session, message.id);
}

async function fetchNew(session: Session, secret: string): Promise<void> {
  const { api, store } = session;
  const last = store.get().messages.at(-1);
  if (!last) {
    const { messages, hasMore } = await api.readMessages(secret);
    return store.set({ messages, hasEarlier: hasMore });
  }
  const { messages, hasMore } = await api.readMessages(secret, ['after', last.sequence]);
  store.set({ messages: [...store.get().messages, ...messages] });
  if (hasMore) await fetchNew(session, secret);
}

async function reportRead({ api, store }: Session, secret: string): Promise<void> {
  const { open, messages } = store.get();
  const ids = messages.flatMap(({ id, unread }) => (unread ? [id] : [])).slice(-MESSAGES_A_PAGE);
  if (!open || document.hidden || ids.length === 0) return;

  await api.markRead(secret, ids);
  store.set({
    messages: store
      .get()
      .messages.map((message) =>
        ids.includes(message.id) ? { ...message, unread: false } : message,
      ),
  });
}

function showFailure({ store }: Session, error: unknown): void {
  const connection = error instanceof Refused ? 'refused' : 'offline';
  // The visitor gets a plain line; the reason is for whoever looks after the page.
  if (connection !== store.get().connection) console.warn(error);
  store.set({ connection });
}
