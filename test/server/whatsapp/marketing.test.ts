import { preferenceWebhook } from '../../../dev/standIns/whatsapp/webhooks';
import { minutesBefore, NOW } from '../../support/builders';
import { aChannelWithQuestion, META } from './channel';

const OFFER = { name: 'still_interested', languageCode: 'en', values: { 1: 'Nadia', 2: 'Patrol' } };
const APOLOGY = { name: 'sorry_for_the_wait', languageCode: 'en', values: { 1: 'Nadia' } };

it.each([
  ["WhatsApp's own setting", { kind: 'marketing', value: 'stop' }],
  ["a template's button", { kind: 'template_button', choiceId: 'b2', text: 'Stop promotions' }],
  ['a typed STOP', 'STOP'],
  ['a typed إيقاف', 'إيقاف'],
])('records an opt-out by %s while a person holds the chat', async (_, act) => {
  const { company, chat, nadiaSends, customer } = await aChannelWithQuestion();
  await company.changeChat(await chat(), { state: 'human', assigneeId: company.sara.id });

  await nadiaSends(act);

  expect(await customer()).toMatchObject({ marketing: 'opted_out' });
});

it('does not take "stop" inside a sentence for an opt-out', async () => {
  const { nadiaSends, customer } = await aChannelWithQuestion();

  await nadiaSends('Can I stop by the showroom tomorrow?');

  expect(await customer()).toMatchObject({ marketing: 'unknown' });
});

it('records an opt-out that WhatsApp reports by refusing a template', async () => {
  const { whatsapp, reply, replies, customer } = await aChannelWithQuestion();
  whatsapp.faults.sends.push({ kind: 'fail_later', code: META.optedOut });
  await reply({ template: OFFER });

  await whatsapp.receipts.release();

  expect(await replies()).toMatchObject([{ failure: 'opted_out' }]);
  expect(await customer()).toMatchObject({ marketing: 'opted_out' });
});

it("keeps the customer's latest choice when an older one comes late", async () => {
  const { post, nadia, customer } = await aChannelWithQuestion();

  await post(preferenceWebhook(nadia, 'resume', NOW));
  await post(preferenceWebhook(nadia, 'stop', minutesBefore(NOW, 5)));

  expect(await customer()).toMatchObject({ marketing: 'opted_in' });
});

it('holds back marketing that was queued before the opt-out, and nothing else', async () => {
  const { queue, nadiaSends, deliver, replies } = await aChannelWithQuestion();
  await queue({ template: OFFER });
  await queue({ template: APOLOGY });
  await nadiaSends({ kind: 'marketing', value: 'stop' });

  await deliver();

  expect(await replies()).toMatchObject([{ failure: 'opted_out' }, { deliveryState: 'sent' }]);
});
