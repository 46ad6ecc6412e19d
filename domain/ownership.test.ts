import { aConversation, hoursBefore, NOW } from '../test/support/builders';
import { NO_CHANGE } from './conversation';
import { assign, closeIfQuiet, handBack, handOver, reopen, takeOver } from './ownership';

const SARA = { id: 'sara', displayName: 'Sara' };
const OMAR = { id: 'omar', displayName: 'Omar' };
const heldBySara = aConversation({ state: 'human', assigneeId: 'sara', assigneeName: 'Sara' });

describe('Take over', () => {
  it('gives a free chat to whoever takes it', () => {
    expect(takeOver(aConversation(), SARA)).toMatchObject({
      fields: { state: 'human', assigneeId: 'sara' },
    });
  });

  it('names the colleague who was first', () => {
    expect(takeOver(heldBySara, OMAR)).toEqual({ status: 'already_taken', holderName: 'Sara' });
  });

  it('changes nothing for the holder', () => {
    expect(takeOver(heldBySara, SARA)).toBe(NO_CHANGE);
  });

  it('refuses a closed chat', () => {
    expect(takeOver(aConversation({ state: 'closed' }), SARA)).toEqual({ status: 'closed' });
  });
});

describe('Hand back', () => {
  it('gives the agent the chat and a turn', () => {
    expect(handBack(heldBySara, SARA, NOW)).toMatchObject({
      fields: { state: 'agent', assigneeId: null, agentDueAt: NOW },
    });
  });

  it('is for the holder alone', () => {
    expect(handBack(heldBySara, OMAR, NOW)).toEqual({ status: 'not_holder' });
  });
});

describe('a handover', () => {
  it('keeps a higher priority that staff set', () => {
    expect(
      handOver(aConversation({ priority: 'urgent' }), 'complaint', 'high').fields.priority,
    ).toBe('urgent');
  });

  it('cannot take a chat from its holder', () => {
    expect(handOver(heldBySara, 'complaint', 'high')).toBe(NO_CHANGE);
  });
});

it('makes an assigned chat wait for its assignee', () => {
  expect(assign(aConversation(), SARA, OMAR)).toMatchObject({
    fields: { state: 'needs_human', assigneeId: 'sara' },
  });
});

describe('closing', () => {
  it('leaves a chat open for 24 hours', () => {
    expect(closeIfQuiet(aConversation({ lastCustomerMessageAt: hoursBefore(NOW, 24) }), NOW)).toBe(
      NO_CHANGE,
    );
  });

  it('closes a held chat after that, and clears its assignee', () => {
    const quiet = { ...heldBySara, lastCustomerMessageAt: hoursBefore(NOW, 25) };

    expect(closeIfQuiet(quiet, NOW).fields).toMatchObject({ state: 'closed', assigneeId: null });
  });
});

describe('reopening', () => {
  it('gives a settled chat to the agent', () => {
    expect(reopen(aConversation({ state: 'closed' }), null).fields.state).toBe('agent');
  });

  it('gives a chat with a reply owed to the team', () => {
    expect(reopen(aConversation({ state: 'closed', waitingSince: NOW }), null).fields.state).toBe(
      'needs_human',
    );
  });

  it('gives an answer to the colleague who reached out', () => {
    const { fields } = reopen(aConversation({ state: 'closed', reachedOutBy: 'sara' }), SARA);

    expect(fields).toMatchObject({ state: 'needs_human', assigneeId: 'sara' });
  });

  it('gives it to the team when that colleague has left', () => {
    const { fields } = reopen(aConversation({ state: 'closed', reachedOutBy: 'sara' }), null);

    expect(fields).toMatchObject({ state: 'needs_human', assigneeId: null });
  });
});
