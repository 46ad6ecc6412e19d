import * as fc from 'fast-check';

import {
  aMessage,
  hoursBefore,
  minutesAfter,
  minutesBefore,
  NOW,
} from '../../test/support/builders';
import { threadRows } from './threadRows';

const NOTHING = {
  messages: [],
  hasOlder: false,
  lastArrivals: [],
  notes: [],
  outcomes: [],
  queued: [],
};

const rowsOf = (parts) => threadRows({ ...NOTHING, ...parts });
const entriesOf = (parts) => rowsOf(parts).filter(({ kind }) => kind !== 'day');
const idsOf = (parts) => entriesOf(parts).map(({ id }) => id);

const sent = (id, minutesAgo, facts = {}) =>
  aMessage({ id, sentAt: minutesBefore(NOW, minutesAgo), ...facts });
const made = (id, minutesAgo) => ({ id, createdAt: minutesBefore(NOW, minutesAgo) });
const aQueuedEntry = (facts = {}) => ({ id: 'queued', kind: 'reply', queuedAt: NOW, ...facts });

it('weaves messages, notes and outcomes together, oldest first', () => {
  const parts = {
    messages: [sent('last', 1), sent('first', 9)],
    notes: [made('note', 3)],
    outcomes: [made('lead', 6)],
  };

  expect(idsOf(parts)).toEqual(['first', 'outcome/lead', 'note', 'last']);
});

it('starts each day with a separator', () => {
  const messages = [sent('c', 0), sent('b', 0), sent('a', 24 * 60)];

  expect(rowsOf({ messages }).map(({ kind }) => kind)).toEqual([
    'day',
    'customer',
    'day',
    'customer',
    'customer',
  ]);
});

it('starts with a message while that day may have earlier ones', () => {
  expect(rowsOf({ messages: [sent('loaded', 0)], hasOlder: true })).toMatchObject([
    { id: 'loaded' },
  ]);
});

it('gives an answer the message that it quotes', () => {
  const question = sent('question', 5, { author: 'agent' });
  const messages = [sent('answer', 1, { quotedMessageId: 'question' }), question];

  expect(rowsOf({ messages }).at(-1)).toMatchObject({ quoted: question });
});

it('holds back a note from before the messages that are loaded', () => {
  const parts = { messages: [sent('loaded', 1)], notes: [made('note', 60)], hasOlder: true };

  expect(idsOf(parts)).toEqual(['loaded']);
});

describe('a queued entry', () => {
  it('comes last though the phone’s clock is behind', () => {
    const queued = [aQueuedEntry({ queuedAt: hoursBefore(NOW, 30) })];

    expect(idsOf({ messages: [sent('stored', 0)], queued })).toEqual(['stored', 'queued']);
  });

  it('becomes its stored message in the same row', () => {
    const queued = [aQueuedEntry({ id: 'reply' })];
    const stored = sent('reply', 0, { author: 'staff' });

    expect(entriesOf({ queued })).toEqual([{ id: 'reply', kind: 'staff', reply: queued[0] }]);
    expect(entriesOf({ queued, messages: [stored] })).toEqual([
      { id: 'reply', kind: 'staff', reply: stored },
    ]);
  });

  it('is never drawn as a reply when it is a note', () => {
    expect(entriesOf({ queued: [aQueuedEntry({ kind: 'note' })] })).toMatchObject([
      { kind: 'note' },
    ]);
  });
});

describe('a message that arrived late', () => {
  const late = sent('late', 6 * 60, { receivedAt: NOW });

  it('goes under what was there when it came', () => {
    const messages = [
      aMessage({ id: 'after', sentAt: minutesAfter(NOW, 1) }),
      sent('before', 30),
      late,
    ];

    expect(idsOf({ messages })).toEqual(['before', 'late', 'after']);
  });

  it('shows though it is older than every message that is loaded', () => {
    const parts = { messages: [sent('loaded', 30)], lastArrivals: [late], hasOlder: true };

    expect(idsOf(parts)).toEqual(['loaded', 'late']);
  });

  it('keeps the order of writing among others that were held up', () => {
    const earlier = sent('earlier', 7 * 60, { receivedAt: minutesAfter(NOW, 1) });

    expect(idsOf({ messages: [sent('before', 30), late, earlier] })).toEqual([
      'before',
      'earlier',
      'late',
    ]);
  });
});

it('shows every message exactly once, whatever its delay and however many sources hold it', () => {
  const timing = fc.record({
    minutesAgo: fc.nat(5000),
    delay: fc.nat(10),
    isAnArrivalToo: fc.boolean(),
  });
  const property = fc.property(fc.array(timing), (timings) => {
    const messages = timings.map(({ minutesAgo, delay }, index) =>
      sent(`m${index}`, minutesAgo, { receivedAt: minutesBefore(NOW, minutesAgo - delay) }),
    );
    const lastArrivals = messages.filter((_, index) => timings[index].isAnArrivalToo);

    expect(idsOf({ messages, lastArrivals }).sort()).toEqual(messages.map(({ id }) => id).sort());
  });

  fc.assert(property, { seed: 1 });
});
