// Who holds a chat: the agent, the team, one colleague, or nobody once it has closed.
import {
  NO_CHANGE,
  prioritySchema,
  type Change,
  type Conversation,
  type HandoverReason,
  type Priority,
} from './conversation';
import { DAY_MS } from './durations';
import type { ThreadEvent } from './message';
import type { User } from './user';

export const CLOSE_AFTER_MS = DAY_MS;

export type Colleague = Pick<User, 'id' | 'displayName'>;

export type OwnershipRefusal =
  { status: 'already_taken'; holderName: string } | { status: 'closed' | 'not_holder' };

export function holds(conversation: Conversation, userId: string): boolean {
  return conversation.state === 'human' && conversation.assigneeId === userId;
}

export function eventBy(actor: Colleague, kind: ThreadEvent['kind']): ThreadEvent {
  return { kind, actorId: actor.id, actorName: actor.displayName };
}

function assignedTo(
  colleague: Colleague | null,
): Pick<Conversation, 'assigneeId' | 'assigneeName'> {
  return { assigneeId: colleague?.id ?? null, assigneeName: colleague?.displayName ?? null };
}

function higher(a: Priority, b: Priority): Priority {
  return prioritySchema.options.indexOf(a) >= prioritySchema.options.indexOf(b) ? a : b;
}

/** The agent stops and asks for a person. It never lowers a priority that staff have set. */
export function handOver(
  conversation: Conversation,
  reason: HandoverReason,
  priority: Priority,
): Change {
  if (conversation.state !== 'agent') return NO_CHANGE;
  return {
    fields: {
      state: 'needs_human',
      handoverReason: reason,
      priority: higher(conversation.priority, priority),
      agentDueAt: null,
    },
    event: { kind: 'handed_over' },
  };
}

export function takeOver(conversation: Conversation, user: Colleague): Change | OwnershipRefusal {
  if (conversation.state === 'closed') return { status: 'closed' };
  if (holds(conversation, user.id)) return NO_CHANGE;
  if (conversation.assigneeId !== null && conversation.assigneeId !== user.id) {
    return { status: 'already_taken', holderName: conversation.assigneeName ?? '' };
  }
  return {
    fields: { state: 'human', ...assignedTo(user), agentDueAt: null },
    event: eventBy(user, 'taken_over'),
  };
}

export function handBack(
  conversation: Conversation,
  user: Colleague,
  now: Date,
): Change | OwnershipRefusal {
  if (!holds(conversation, user.id)) return { status: 'not_holder' };
  return {
    fields: { state: 'agent', ...assignedTo(null), handoverReason: null, agentDueAt: now },
    event: eventBy(user, 'handed_back'),
  };
}

/** The chat waits for the assignee, who takes it over when they start on it. */
export function assign(
  conversation: Conversation,
  assignee: Colleague,
  lead: Colleague,
): Change | OwnershipRefusal {
  if (conversation.state === 'closed') return { status: 'closed' };
  if (conversation.assigneeId === assignee.id) return NO_CHANGE;
  return {
    fields: {
      state: 'needs_human',
      ...assignedTo(assignee),
      handoverReason: conversation.handoverReason ?? 'assigned',
      agentDueAt: null,
    },
    event: { ...eventBy(lead, 'assigned'), ...assignedTo(assignee) },
  };
}

/** Frees an assigned chat for anyone to take. */
export function returnToTeam(conversation: Conversation, actor: Colleague): Change {
  if (conversation.assigneeId === null) return NO_CHANGE;
  return {
    fields: { state: 'needs_human', ...assignedTo(null) },
    event: eventBy(actor, 'returned'),
  };
}

/** A customer who is still waiting keeps their wait, reason and priority: a reply is owed. */
export function closeIfQuiet(conversation: Conversation, now: Date): Change {
  const quietMs = now.getTime() - conversation.lastCustomerMessageAt.getTime();
  if (conversation.state === 'closed' || quietMs <= CLOSE_AFTER_MS) return NO_CHANGE;
  const settled = conversation.waitingSince === null;
  return {
    fields: {
      state: 'closed',
      ...assignedTo(null),
      source: conversation.channel,
      agentDueAt: null,
      handoverReason: settled ? null : conversation.handoverReason,
      priority: settled ? 'normal' : conversation.priority,
    },
    event: { kind: 'closed' },
  };
}

/**
 * A customer writes to a closed chat.
 * `outreacher` is the colleague in `reachedOutBy`, or null if there is none or they have left.
 */
export function reopen(conversation: Conversation, outreacher: Colleague | null): Change {
  if (conversation.state !== 'closed') return NO_CHANGE;
  if (conversation.reachedOutBy !== null) {
    return {
      fields: {
        state: 'needs_human',
        ...assignedTo(outreacher),
        handoverReason: 'answered_outreach',
        reachedOutBy: null,
      },
      event: { kind: 'reopened', ...assignedTo(outreacher) },
    };
  }
  if (conversation.waitingSince !== null) {
    return {
      fields: { state: 'needs_human', handoverReason: conversation.handoverReason ?? 'reply_owed' },
      event: { kind: 'reopened' },
    };
  }
  return { fields: { state: 'agent', handoverReason: null, priority: 'normal' } };
}
