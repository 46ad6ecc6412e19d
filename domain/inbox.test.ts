import { aConversation, minutesBefore, NOW } from '../test/support/builders';
import { inboxFieldsOf } from './inbox';

function comesFirst(first, second) {
  const [a, b] = [first, second].map((facts) => inboxFieldsOf(aConversation(facts)));
  return (a.urgencyRank - b.urgencyRank || a.waitRank - b.waitRank) < 0;
}

it('lists a chat that needs a person before an urgent one that has one', () => {
  expect(comesFirst({ state: 'needs_human' }, { state: 'human', priority: 'urgent' })).toBe(true);
});

it('lists a higher priority before a longer wait', () => {
  expect(
    comesFirst({ priority: 'high', waitingSince: NOW }, { waitingSince: minutesBefore(NOW, 60) }),
  ).toBe(true);
});

it('lists the longer wait first', () => {
  expect(comesFirst({ waitingSince: minutesBefore(NOW, 1) }, { waitingSince: NOW })).toBe(true);
});

it('lists a waiting customer before one who is not', () => {
  expect(comesFirst({ waitingSince: NOW }, { waitingSince: null })).toBe(true);
});

it('lists the latest first among those who are not waiting', () => {
  expect(comesFirst({ lastMessageAt: NOW }, { lastMessageAt: minutesBefore(NOW, 1) })).toBe(true);
});

it('drops a closed chat', () => {
  expect(inboxFieldsOf(aConversation({ state: 'closed' })).inInbox).toBe(false);
});

it('keeps a closed chat whose customer still waits, as owed', () => {
  const fields = inboxFieldsOf(aConversation({ state: 'closed', waitingSince: NOW }));

  expect(fields).toMatchObject({ inInbox: true, attention: 'owed' });
});
