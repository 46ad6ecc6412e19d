// Random days in one chat, played through the real rules and checked against a plain account of
// who is still waiting.
import * as fc from 'fast-check';

import { aConversation, aLocation, aMessage, NOW } from '../test/support/builders';
import { addMs, MINUTE_MS } from './durations';
import { inboxFieldsOf } from './inbox';
import {
  assign,
  closeIfQuiet,
  handBack,
  handOver,
  holds,
  returnToTeam,
  takeOver,
} from './ownership';
import {
  afterCustomerMessage,
  afterReplyFailed,
  afterReplySent,
  dismissWait,
  isOverdue,
  mayReachOut,
} from './waiting';

const TEAM = ['sara', 'omar', 'huda'].map((id) => ({ id, displayName: id }));
const SHOWROOM = aLocation();

const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(
      'customerWrites',
      'customerWrites',
      'agentAnswers',
      'agentHandsOver',
      'takeOver',
      'handBack',
      'assign',
      'goAway',
      'staffReplies',
      'replyFails',
      'dismiss',
      'timePasses',
    ),
    person: fc.constantFrom(...TEAM),
    minutes: fc.constantFrom(1, 6, 600, 1500),
  }),
  { maxLength: 60, size: 'max' },
);

function newDay() {
  const day = {
    chat: aConversation(),
    now: NOW,
    /** Those whose Take over succeeded and who have not lost the chat since. */
    holders: new Set<string>(),
    agentSpokeOutOfTurn: false,
    hasQuestion: false,
    /** The replies to the customer's last message that still stand. */
    answers: [],
  };
  let replies = 0;

  function apply(decision) {
    if ('status' in decision) return false;
    day.chat = { ...day.chat, ...decision.fields };
    const endsHold = ['handed_back', 'assigned', 'returned', 'closed'].includes(
      decision.event?.kind,
    );
    if (endsHold) day.holders.clear();
    return true;
  }

  function reply(author) {
    const message = aMessage({ id: `reply${(replies += 1)}`, author, sentAt: day.now });
    apply(afterReplySent(day.chat, message, null));
    day.answers.push(message);
  }

  /** The agent here trusts `agentDueAt` alone, so a rule that leaves it set is caught. */
  function agentTurn(speak) {
    if (day.chat.agentDueAt === null) return;
    day.agentSpokeOutOfTurn ||= day.chat.state !== 'agent';
    apply({ fields: { agentDueAt: null } });
    speak();
  }

  const play = {
    customerWrites() {
      apply(afterCustomerMessage(day.chat, aMessage({ sentAt: day.now }), null, day.now));
      Object.assign(day, { hasQuestion: true, answers: [] });
    },
    agentAnswers: () => agentTurn(() => reply('agent')),
    agentHandsOver: () => agentTurn(() => apply(handOver(day.chat, 'asked_for_person', 'normal'))),
    takeOver: ({ person }) => apply(takeOver(day.chat, person)) && day.holders.add(person.id),
    handBack: ({ person }) => apply(handBack(day.chat, person, day.now)),
    assign: ({ person }) => apply(assign(day.chat, person, TEAM[2])),
    goAway: ({ person }) =>
      day.chat.assigneeId === person.id && apply(returnToTeam(day.chat, person)),
    staffReplies: ({ person }) => mayReachOut(day.chat, person.id) && reply('staff'),
    replyFails: () =>
      day.answers.length > 0 && apply(afterReplyFailed(day.chat, day.answers.shift())),
    dismiss({ person }) {
      const wasWaiting = day.answers.length === 0;
      if (apply(dismissWait(day.chat, person)) && wasWaiting) day.hasQuestion = false;
    },
    timePasses({ minutes }) {
      day.now = addMs(day.now, minutes * MINUTE_MS);
      apply(closeIfQuiet(day.chat, day.now));
      if (isOverdue(day.chat, SHOWROOM, day.now)) apply({ fields: { overdue: true } });
    },
  };
  return { day, play };
}

function afterEveryStep(check) {
  const property = fc.property(steps, (sequence) => {
    const { day, play } = newDay();
    for (const step of sequence) {
      play[step.kind](step);
      check(day);
    }
  });
  fc.assert(property, { seed: 20270107, numRuns: 300 });
}

it('keeps every unanswered customer either due for the agent or flagged in the inbox', () => {
  afterEveryStep(({ chat, hasQuestion, answers }) => {
    if (!hasQuestion || answers.length > 0) return;
    const { inInbox, attention } = inboxFieldsOf(chat);

    expect(chat.agentDueAt !== null || (inInbox && attention !== 'none')).toBe(true);
  });
});

it('gives a chat at most one holder', () => {
  afterEveryStep(({ chat, holders }) => {
    expect([...holders]).toEqual(TEAM.map(({ id }) => id).filter((id) => holds(chat, id)));
  });
});

it('never gives the agent a turn in a chat that it does not hold', () => {
  afterEveryStep(({ agentSpokeOutOfTurn }) => {
    expect(agentSpokeOutOfTurn).toBe(false);
  });
});
