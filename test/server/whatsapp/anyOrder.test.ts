import * as fc from 'fast-check';

import { contentOf } from '../../../dev/standIns/whatsapp/customerActs';
import { messageWebhook, statusWebhook } from '../../../dev/standIns/whatsapp/webhooks';
import { chatKeyOf } from '../../../domain/conversation';
import { deliverPending } from '../../../functions/src/delivery/deliver';
import { minutesBefore, NOW } from '../../support/builders';
import { aChannel, META } from './channel';

/** By the minutes ago at which each was sent. A `target` or `quote` names another by its minute. */
const ACTS = {
  20: { kind: 'text', text: 'Patrol 2012' },
  19: { kind: 'edit', target: 20, text: 'Patrol 2020' },
  18: { kind: 'edit', target: 20, text: 'Patrol 2021' },
  17: { kind: 'image', text: 'Wrong photo' },
  16: { kind: 'delete', target: 17 },
  15: { kind: 'text', text: 'That one', quote: 20 },
  14: { kind: 'reaction', target: 15, text: '😮' },
  13: { kind: 'reaction', target: 15, text: '👍' },
};
const RECEIPTS = [
  ['sent', 'delivered', 'read'],
  ['sent', 'failed'],
];

const positions = [...Array(Object.keys(ACTS).length + RECEIPTS.flat().length).keys()];
const anyOrderWithRepeats = fc
  .array(fc.constantFrom(...positions), { maxLength: 6 })
  .chain((repeats) => {
    const all = [...positions, ...repeats];
    return fc.shuffledSubarray(all, { minLength: all.length });
  });

function webhooksOf(customer, replies) {
  const wamid = (minute) => minute && `wamid.${customer.phone}/${minute}`;
  const messages = Object.entries(ACTS).map(([minute, act]) => {
    const content = contentOf(
      customer,
      { ...act, target: wamid(act.target), quote: wamid(act.quote) },
      '1',
    );
    return messageWebhook(customer, content, { id: wamid(minute), at: minutesBefore(NOW, minute) });
  });
  const receipts = replies.flatMap(({ id, tracking }, index) =>
    RECEIPTS[index].map((status) =>
      statusWebhook(customer, { id, tracking, status, at: NOW, errorCode: META.unreachable }),
    ),
  );
  return [...messages, ...receipts];
}

it('stores the same messages and delivery states for any order and repetition of webhooks', async () => {
  const { server, company, whatsapp, nadia, post } = await aChannel();
  let runs = 0;

  async function aChatWithTwoReplies() {
    const customer = { ...nadia, name: `Run ${++runs}`, phone: `+97150111${runs}` };
    await post(messageWebhook(customer, 'Hello', { at: minutesBefore(NOW, 30) }));
    const chat = (await company.readChats()).find(
      ({ customerName }) => customerName === customer.name,
    );
    for (const body of ['First', 'Second'])
      await company.addMessage(chat, { author: 'agent', body });
    await deliverPending(server, chatKeyOf(chat));
    return { chat, webhooks: webhooksOf(customer, whatsapp.chatOf(customer)) };
  }

  const endsTheSame = fc.asyncProperty(anyOrderWithRepeats, async (order) => {
    const { chat, webhooks } = await aChatWithTwoReplies();

    for (const position of order) await post(webhooks[position]);

    const thread = (await company.readThread(chat)).filter(({ author }) => author !== 'system');
    expect(thread).toMatchObject([
      { body: 'Hello' },
      { body: 'Patrol 2021', sentAt: minutesBefore(NOW, 20), editedAt: minutesBefore(NOW, 18) },
      { body: null, attachment: null, deletedAt: minutesBefore(NOW, 16) },
      { body: 'That one', quotedMessageId: thread[1].id, reaction: '👍' },
      { body: 'First', deliveryState: 'delivered', readAt: NOW },
      { body: 'Second', deliveryState: 'failed', failure: 'unreachable' },
    ]);
  });

  await fc.assert(endsTheSame, { seed: 4, numRuns: 20 });
});
