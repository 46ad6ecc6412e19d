// The whole path on the running back end: Meta's webhook, the triggers, the agent and delivery.
import { WEBHOOK_URL } from '../../../dev/addresses';
import { messageWebhook, postWebhook } from '../../../dev/standIns/whatsapp/webhooks';
import { chatKeyOf, type Conversation } from '../../../domain/conversation';
import { paths } from '../../../domain/paths';
import { aLiveCompany, live } from '../../support/liveCompany';

function untilAgentHasSent(count: number, chat: Conversation) {
  const replies = live.db
    .collection(paths.messages(chatKeyOf(chat)))
    .where('author', '==', 'agent');
  return new Promise<void>((resolve, reject) => {
    const stop = replies.onSnapshot(({ docs }) => {
      const sent = docs.filter((doc) => !['pending', 'failed'].includes(doc.get('deliveryState')));
      if (sent.length < count) return;
      stop();
      resolve();
    }, reject);
  });
}

it('books a service for a customer who writes in Gulf dialect on WhatsApp', async () => {
  const company = await aLiveCompany();
  const customer = {
    phoneNumberId: company.location.phoneNumberId,
    name: 'بو راشد',
    phone: '+971501230001',
  };

  for (const [index, text] of ['هلا، أبي أبدل زيت الباترول', 'السبت ٤ العصر', 'هيه'].entries()) {
    await postWebhook(WEBHOOK_URL, messageWebhook(customer, text));
    const [chat] = await company.readChats();
    await untilAgentHasSent(index + 1, chat);
  }

  expect(await company.readOutcomes()).toMatchObject([
    { type: 'appointment', fields: { vehicle: 'Nissan Patrol', serviceType: 'oil_change' } },
  ]);
});
