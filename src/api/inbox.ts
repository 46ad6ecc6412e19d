// The inbox's list and counts. Each mix of conditions in the list needs a composite index.
import { collection, limit, orderBy, query, where, type QueryConstraint } from 'firebase/firestore';
import { z } from 'zod';

import { conversationSchema, type Conversation } from '../../domain/conversation';
import type { Attention } from '../../domain/inbox';
import { paths, type UserKey } from '../../domain/paths';
import type { Backend } from './backend';
import { querySource, type LiveSource } from './liveSource';
import { WAITING } from './waitingChats';

/** A way in which a customer is kept waiting. `waiting` takes in the overdue ones. */
export type Wait = Exclude<Attention, 'none'>;
export type Scope = 'mine' | 'unassigned' | 'all' | Wait;

/** Null stands for any label, or every location. */
export interface InboxFilter {
  scope: Scope;
  labelId: string | null;
  locationId: string | null;
}

export type Counted = Wait | 'needsPerson';

function inGroup(group: Scope | Counted, userId: string): QueryConstraint[] {
  switch (group) {
    case 'all':
      return [];
    case 'mine':
      return [where('assigneeId', '==', userId)];
    case 'unassigned':
      return [where('assigneeId', '==', null)];
    case 'needsPerson':
      return [where('state', '==', 'needs_human')];
    case 'waiting':
      return [where('attention', 'in', WAITING)];
    case 'overdue':
    case 'owed':
      return [where('attention', '==', group)];
  }
}

function atLocation(locationId: string | null): QueryConstraint[] {
  return locationId === null ? [] : [where('locationId', '==', locationId)];
}

function withLabel(labelId: string | null): QueryConstraint[] {
  return labelId === null ? [] : [where('labels', 'array-contains', labelId)];
}

export function keyOfFilter({ scope, labelId, locationId }: InboxFilter): string {
  return `inbox/${scope}/${locationId ?? '*'}/${labelId ?? '*'}`;
}

export function inboxSource(
  { firestore }: Backend,
  { tenantId, userId }: UserKey,
  filter: InboxFilter,
  mostChats: number,
): LiveSource<Conversation[]> {
  const chats = query(
    collection(firestore, paths.conversations(tenantId)),
    where('inInbox', '==', true),
    ...inGroup(filter.scope, userId),
    ...atLocation(filter.locationId),
    ...withLabel(filter.labelId),
    orderBy('urgencyRank'),
    orderBy('waitRank'),
    limit(mostChats),
  );
  return querySource(`${keyOfFilter(filter)}/${mostChats}`, chats, conversationSchema);
}

/** Firestore cannot listen to a count, so this listens to the chats and keeps only their ids. */
export function countedChatsSource(
  { firestore }: Backend,
  { tenantId, userId }: UserKey,
  { counted, locationId }: { counted: Counted; locationId: string | null },
  mostChats: number,
): LiveSource<{ id: string }[]> {
  const chats = query(
    collection(firestore, paths.conversations(tenantId)),
    ...inGroup(counted, userId),
    ...atLocation(locationId),
    limit(mostChats),
  );
  const key = `count/${counted}/${locationId ?? '*'}/${mostChats}`;
  return querySource(key, chats, z.object({ id: z.string() }));
}
