import { aConversation, hoursBefore, NOW } from '../test/support/builders';
import { isReplyWindowOpen } from './replyWindow';

it.each([
  ['whatsapp', 24, true],
  ['whatsapp', 24.01, false],
  ['webchat', 100, true],
] as const)('on %s, %d hours after the customer wrote, is open: %s', (channel, hours, open) => {
  const chat = aConversation({ channel, lastCustomerMessageAt: hoursBefore(NOW, hours) });

  expect(isReplyWindowOpen(chat, NOW)).toBe(open);
});
