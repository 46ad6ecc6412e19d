import {
  aConversation,
  aLocation,
  aMessage,
  inDubai,
  minutesAfter,
  minutesBefore,
  NOW,
} from '../test/support/builders';
import {
  afterCustomerMessage,
  afterReplyFailed,
  afterReplySent,
  dismissWait,
  isOverdue,
  noteCall,
} from './waiting';

const SARA = { id: 'sara', displayName: 'Sara' };
const ASKED_AT = minutesBefore(NOW, 10);
const waiting = aConversation({
  state: 'human',
  assigneeId: 'sara',
  waitingSince: ASKED_AT,
  arrivals: 1,
});

const aReply = (facts = {}) => aMessage({ id: 'reply', author: 'staff', ...facts });
const sent = (chat, reply, unseen = null) => ({
  ...chat,
  ...afterReplySent(chat, reply, unseen).fields,
});
const failed = (chat, reply) => ({ ...chat, ...afterReplyFailed(chat, reply).fields });

describe('a customer message', () => {
  it('leaves the wait at the oldest unanswered one', () => {
    expect(afterCustomerMessage(waiting, aMessage(), null, NOW).fields.waitingSince).toEqual(
      ASKED_AT,
    );
  });

  it('never moves the time of their last message back', () => {
    const late = aMessage({ sentAt: minutesBefore(NOW, 60) });

    expect(afterCustomerMessage(waiting, late, null, NOW).fields.lastCustomerMessageAt).toEqual(
      NOW,
    );
  });

  it('gives the agent no turn in a held chat', () => {
    expect(afterCustomerMessage(waiting, aMessage(), null, NOW).fields.agentDueAt).toBeNull();
  });
});

describe('a reply', () => {
  it('ends the wait', () => {
    expect(sent(waiting, aReply()).waitingSince).toBeNull();
  });

  it('does not end it when it is only a notice', () => {
    expect(sent(waiting, aReply({ isNotice: true })).waitingSince).toEqual(ASKED_AT);
  });

  it('does not answer what arrived after it was written', () => {
    const next = aMessage({ arrival: 2, sentAt: minutesAfter(NOW, 1) });

    expect(sent({ ...waiting, arrivals: 2 }, aReply(), next).waitingSince).toEqual(next.sentAt);
  });

  it('shows in the inbox when it was written before the thread had loaded', () => {
    const answeredLongAgo = aMessage({ arrival: 1, sentAt: ASKED_AT });

    expect(sent(aConversation(), aReply(), answeredLongAgo).preview.messageId).toBe('reply');
  });

  it('resumes the wait when it fails after being accepted', () => {
    expect(failed(sent(waiting, aReply()), aReply()).waitingSince).toEqual(ASKED_AT);
  });

  it('leaves its question open for the agent when it fails after being accepted', () => {
    expect(failed(sent(waiting, aReply()), aReply()).handledArrivals).toBe(0);
  });

  it('resumes a wait that was stored without its count of arrivals', () => {
    const lastAnswer = { waitingSince: ASKED_AT, messageIds: ['reply'] };

    expect(failed(aConversation({ handledArrivals: 1, lastAnswer }), aReply())).toMatchObject({
      waitingSince: ASKED_AT,
      handledArrivals: 1,
    });
  });

  it('resumes no wait when it fails but the next one got through', () => {
    const answeredTwice = sent(sent(waiting, aReply()), aReply({ id: 'second' }));

    expect(failed(answeredTwice, aReply()).waitingSince).toBeNull();
  });

  it('that is accepted late does not stand in for a failed answer to a newer question', () => {
    const question = aMessage({ arrival: 1, sentAt: ASKED_AT });
    const afterLateReceipt = sent(sent(waiting, aReply()), aReply({ id: 'older' }), question);

    expect(failed(afterLateReceipt, aReply()).waitingSince).toEqual(ASKED_AT);
  });

  it('from the agent hands the chat over when it fails', () => {
    expect(failed(aConversation(), aReply({ author: 'agent' }))).toMatchObject({
      state: 'needs_human',
      handoverReason: 'undeliverable',
    });
  });
});

it('gives a lead no second template when the one that failed turns out to have arrived', () => {
  const template = { name: 'still_interested', languageCode: 'en', values: {} };
  const offer = aReply({ author: 'agent', isNotice: true, template, failure: 'whatsapp_busy' });
  const afterFailure = failed(aConversation({ state: 'closed' }), offer);

  expect(afterFailure.reactivateAgainAt).not.toBeNull();
  expect(sent(afterFailure, offer).reactivateAgainAt).toBeNull();
});

describe('overdue', () => {
  const askedOnThursdayNight = { ...waiting, waitingSince: inDubai('2027-01-07 23:00') };

  it('starts past the reply target', () => {
    expect(isOverdue(waiting, aLocation(), NOW)).toBe(true);
  });

  it("follows the location's own target", () => {
    expect(isOverdue(waiting, aLocation({ replyTargetMinutes: 15 }), NOW)).toBe(false);
  });

  it('does not count closed hours', () => {
    expect(isOverdue(askedOnThursdayNight, aLocation(), inDubai('2027-01-09 09:04'))).toBe(false);
  });

  it('counts from the reopening', () => {
    expect(isOverdue(askedOnThursdayNight, aLocation(), inDubai('2027-01-09 09:06'))).toBe(true);
  });
});

it('lets only the holder say that an open chat needs no reply', () => {
  expect(dismissWait(waiting, { id: 'omar', displayName: 'Omar' })).toEqual({
    status: 'not_holder',
  });
});

it('settles an owed reply by a call, and remembers the caller', () => {
  const owed = aConversation({ state: 'closed', waitingSince: ASKED_AT });

  expect(noteCall(owed, SARA)).toMatchObject({
    fields: { waitingSince: null, reachedOutBy: 'sara' },
  });
});
