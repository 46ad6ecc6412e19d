// Changes to the people whom a company already has.
import { FieldPath, type Transaction } from 'firebase-admin/firestore';

import type { Asked } from '../../../domain/admin/requests';
import { DONE, type ChangeResult, type PeoplePage } from '../../../domain/admin/results';
import type { Change, Conversation } from '../../../domain/conversation';
import { parseDocument } from '../../../domain/fields';
import { returnToTeam } from '../../../domain/ownership';
import { paths, type UserKey } from '../../../domain/paths';
import { userSchema, type User } from '../../../domain/user';
import { readConversation, saveChange } from '../conversations/store';
import { runAll } from '../runAll';
import type { Server } from '../server';
import { endSessions, syncClaims } from '../signIn/sessions';
import { pagesOf, readAll, requireFound } from './documents';
import { requireLocation } from './locations';
import { checkAddresses, refusalIn } from './newPeople';

const PEOPLE_A_PAGE = 500;

export async function listPeople(
  { db }: Server,
  tenantId: string,
  { after }: Asked<'listPeople'>,
): Promise<PeoplePage> {
  const page = db
    .collection(paths.users(tenantId))
    .orderBy(FieldPath.documentId())
    .limit(PEOPLE_A_PAGE);
  const people = await readAll(userSchema, after ? page.startAfter(after) : page);
  return { people, hasMore: people.length === PEOPLE_A_PAGE };
}

export async function updatePerson(
  server: Server,
  tenantId: string,
  { userId, details }: Asked<'updatePerson'>,
): Promise<ChangeResult> {
  const key = { tenantId, userId };
  const before = await requireUser(server, key);
  // Whoever has the old address may have signed in with it.
  const isNewAddress = details.email !== before.email;
  const fields = isNewAddress ? { ...details, signedOutAt: server.now() } : details;
  const result = await changeUser(server, key, fields);
  if (result.status !== 'done') return result;

  if (isNewAddress) await signOutEverywhere(server, key);
  await runAll([
    syncClaims(server, { ...before, ...details }),
    changeChatsOf(server, key, () => ({ fields: { assigneeName: details.displayName } })),
  ]);
  return DONE;
}

/** Storing `active` is what ends access, as every rule and call reads it. The rest tidies up. */
export async function deactivatePerson(
  server: Server,
  caller: User,
  { userId }: Asked<'deactivatePerson'>,
): Promise<ChangeResult> {
  const key = { tenantId: caller.tenantId, userId };
  const result = await changeUser(server, key, { active: false });
  if (result.status !== 'done') return result;

  await runAll([
    signOutEverywhere(server, key),
    changeChatsOf(server, key, (conversation) => returnToTeam(conversation, caller)),
  ]);
  return DONE;
}

export function restorePerson(
  server: Server,
  tenantId: string,
  { userId }: Asked<'restorePerson'>,
): Promise<ChangeResult> {
  return changeUser(server, { tenantId, userId }, { active: true });
}

async function requireUser({ db }: Server, key: UserKey, transaction?: Transaction): Promise<User> {
  const ref = db.doc(paths.user(key));
  const snapshot = await (transaction ? transaction.get(ref) : ref.get());
  return parseDocument(userSchema, requireFound(snapshot, 'person'));
}

function administers({ active, role }: User): boolean {
  return active && role === 'admin';
}

/** In a transaction, so that two administrators who remove each other cannot both succeed. */
function changeUser(server: Server, key: UserKey, fields: Partial<User>): Promise<ChangeResult> {
  const { db } = server;
  const { tenantId } = key;
  const administrators = db
    .collection(paths.users(tenantId))
    .where('role', '==', 'admin')
    .where('active', '==', true);

  return db.runTransaction<ChangeResult>(async (transaction) => {
    const user = await requireUser(server, key, transaction);
    const changed = { ...user, ...fields };
    await requireLocation(server, tenantId, changed.locationId, transaction);
    if (changed.email !== user.email) {
      const standings = await checkAddresses(server, tenantId, [changed.email], transaction);
      const refusal = refusalIn(standings);
      if (refusal) return refusal;
    }
    if (administers(user) && !administers(changed)) {
      const { size } = await transaction.get(administrators.limit(2));
      if (size < 2) return { status: 'last_admin' };
    }
    transaction.update(db.doc(paths.user(key)), fields);
    return DONE;
  });
}

function signOutEverywhere(server: Server, key: UserKey): Promise<void> {
  return runAll([
    endSessions(server, key.userId),
    server.db.recursiveDelete(server.db.collection(paths.devices(key))),
  ]);
}

async function changeChatsOf(
  server: Server,
  { tenantId, userId }: UserKey,
  decide: (conversation: Conversation) => Change,
): Promise<void> {
  const changeChat = (conversationId: string): Promise<void> =>
    server.db.runTransaction(async (transaction) => {
      const conversation = await readConversation(
        server,
        { tenantId, conversationId },
        transaction,
      );
      if (conversation?.assigneeId !== userId) return;
      saveChange(server, transaction, conversation, decide(conversation));
    });

  const assigned = server.db
    .collection(paths.conversations(tenantId))
    .where('assigneeId', '==', userId);
  for await (const chats of pagesOf(assigned)) await runAll(chats.map(({ id }) => changeChat(id)));
}
