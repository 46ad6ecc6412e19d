// The rows of a thread, derived from what is stored and what is still queued.
import { MINUTE_MS } from '../../domain/durations';
import { inThreadOrder, threadPositionMs, type Message, type Note } from '../../domain/message';
import type { Outcome } from '../../domain/outcome';
import type { QueuedEntry } from '../hooks/useOutbox';

/** A queued entry has the id and kind of the row that it becomes, so one is redrawn as the other. */
export type Row = { id: string } & (
  | { kind: 'day'; midnightMs: number }
  | { kind: 'customer'; message: Message; quoted: Message | undefined }
  | { kind: 'agent' | 'system'; message: Message }
  | { kind: 'staff'; reply: Message | QueuedEntry }
  | { kind: 'note'; note: Note | QueuedEntry }
  | { kind: 'outcome'; outcome: Outcome }
);

export interface ThreadParts {
  /** An unbroken run up to the latest message, newest first. */
  messages: Message[];
  /** Whether there are messages before that run. */
  hasOlder: boolean;
  /** The customer's last messages to reach us. One that came late may belong before the run. */
  lastArrivals: Message[];
  notes: Note[];
  outcomes: Outcome[];
  queued: QueuedEntry[];
}

interface Placed {
  atMs: number;
  row: Row;
}

const LATE_AFTER_MS = 2 * MINUTE_MS;

export function isQueued(entry: Message | Note | QueuedEntry): entry is QueuedEntry {
  return 'queuedAt' in entry;
}

export function arrivedLate({ sentAt, receivedAt }: Message): boolean {
  return receivedAt !== null && receivedAt.getTime() - sentAt.getTime() > LATE_AFTER_MS;
}

/** The kind of picture that a message has ready to show, if any. */
export function pictureIn({
  attachment,
  imageUrl,
  deletedAt,
}: Message): 'image' | 'sticker' | null {
  if (deletedAt) return null;
  if (!attachment) return imageUrl ? 'image' : null;
  const { kind, state } = attachment;
  return state === 'ready' && (kind === 'image' || kind === 'sticker') ? kind : null;
}

/** How far into the customer's messages these rows go. A saved thread can lag behind its chat. */
export function lastArrivalIn(rows: Row[]): number {
  return Math.max(0, ...rows.map((row) => (row.kind === 'customer' && row.message.arrival) || 0));
}

/** The first of each id wins. */
function byId(messages: Message[]): Map<string, Message> {
  return new Map([...messages].reverse().map((message) => [message.id, message]));
}

function rowOf(message: Message, known: Map<string, Message>): Row {
  const { id, author, quotedMessageId } = message;
  if (author === 'staff') return { id, kind: author, reply: message };
  if (author !== 'customer') return { id, kind: author, message };
  return {
    id,
    kind: author,
    message,
    quoted: quotedMessageId ? known.get(quotedMessageId) : undefined,
  };
}

/** A late message goes under all that was there when it came. Further up, nobody would see it. */
function placeMessages(known: Map<string, Message>): Placed[] {
  const ordered = inThreadOrder([...known.values()]);
  const onTime = ordered
    .filter((message) => !arrivedLate(message))
    .map((message) => ({ atMs: threadPositionMs(message), row: rowOf(message, known) }));
  const late = ordered.filter(arrivedLate).map((message) => {
    const lastBefore = onTime.findLast(({ atMs }) => atMs <= Number(message.receivedAt));
    return {
      atMs: Math.max(threadPositionMs(message), lastBefore?.atMs ?? 0),
      row: rowOf(message, known),
    };
  });
  return [...onTime, ...late];
}

function placeNote(note: Note): Placed {
  return { atMs: note.createdAt.getTime(), row: { id: note.id, kind: 'note', note } };
}

function placeOutcome(outcome: Outcome): Placed {
  return {
    atMs: outcome.createdAt.getTime(),
    row: { id: `outcome/${outcome.id}`, kind: 'outcome', outcome },
  };
}

function placeQueued(entry: QueuedEntry): Placed {
  const { id, kind, queuedAt } = entry;
  const row: Row =
    kind === 'note' ? { id, kind, note: entry } : { id, kind: 'staff', reply: entry };
  return { atMs: queuedAt.getTime(), row };
}

function withDaySeparators(placed: Placed[]): Row[] {
  const rows: Row[] = [];
  let lastMidnightMs = -Infinity;
  for (const { atMs, row } of placed) {
    const midnightMs = new Date(atMs).setHours(0, 0, 0, 0);
    if (midnightMs > lastMidnightMs) {
      rows.push({ id: `day/${midnightMs}`, kind: 'day', midnightMs });
      lastMidnightMs = midnightMs;
    }
    rows.push(row);
  }
  return rows;
}

/** Oldest first. What is queued comes last, whatever the phone's clock says. */
export function threadRows({
  messages,
  hasOlder,
  lastArrivals,
  notes,
  outcomes,
  queued,
}: ThreadParts): Row[] {
  const oldest = messages.at(-1);
  const shownFromMs = hasOlder && oldest ? oldest.sentAt.getTime() : -Infinity;
  const stored = [
    ...placeMessages(byId([...messages, ...lastArrivals])),
    ...notes.map(placeNote),
    ...outcomes.map(placeOutcome),
  ]
    .filter(({ atMs }) => atMs >= shownFromMs)
    .sort((a, b) => a.atMs - b.atMs);
  const storedIds = new Set(stored.map(({ row }) => row.id));
  const unsent = queued.filter(({ id }) => !storedIds.has(id)).map(placeQueued);
  const rows = withDaySeparators([...stored, ...unsent]);
  // The list keeps its place by its top row. A separator there would ride up with an older page.
  return hasOlder ? rows.slice(1) : rows;
}
