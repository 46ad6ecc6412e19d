// Erases a customer at their request. What search finds them by goes last, so that after a crash
// the administrator can find them again and finish.
import type { Query } from 'firebase-admin/firestore';

import type { Asked } from '../../../domain/admin/requests';
import { DONE, type ChangeResult } from '../../../domain/admin/results';
import { paths, type ChatKey } from '../../../domain/paths';
import { runAll } from '../runAll';
import type { Server } from '../server';
import { serverPaths } from '../serverPaths';
import { eraseChannelData } from '../whatsapp/erase';
import { pagesOf } from './documents';

export async function eraseCustomer(
  server: Server,
  tenantId: string,
  { conversationId }: Asked<'eraseCustomer'>,
): Promise<ChangeResult> {
  const chat = { tenantId, conversationId };
  do {
    await eraseContents(server, chat);
  } while (!(await eraseIfEmpty(server, chat)));
  // A file may have been on its way in until the conversation was gone.
  await eraseChannelData(server, chat);
  return DONE;
}

function outcomesOf({ db }: Server, chat: ChatKey): Query {
  return db
    .collection(paths.outcomes(chat.tenantId))
    .where('conversationId', '==', chat.conversationId);
}

async function eraseContents(server: Server, chat: ChatKey): Promise<void> {
  await eraseChannelData(server, chat);
  for await (const outcomes of pagesOf(outcomesOf(server, chat))) {
    await runAll(outcomes.map(({ ref }) => ref.delete()));
  }
  const collections = await server.db.doc(paths.conversation(chat)).listCollections();
  await runAll(collections.map((collection) => server.db.recursiveDelete(collection)));
}

/** Answers false when something has arrived meanwhile, and would be left behind. */
function eraseIfEmpty(server: Server, chat: ChatKey): Promise<boolean> {
  const { db } = server;
  const contents = [
    db.collection(paths.messages(chat)),
    db.collection(paths.seenAtReplies(chat)),
    db.collection(paths.notes(chat)),
    db.collection(paths.suggestions(chat)),
    outcomesOf(server, chat),
  ];
  return db.runTransaction(async (transaction) => {
    const found = await Promise.all(contents.map((query) => transaction.get(query.limit(1))));
    if (found.some(({ empty }) => !empty)) return false;
    transaction.delete(db.doc(paths.conversation(chat)));
    transaction.delete(db.doc(serverPaths.customer(chat)));
    return true;
  });
}
