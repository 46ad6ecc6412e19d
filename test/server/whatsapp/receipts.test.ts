import { NOW } from '../../support/builders';
import { seedCompany } from '../../support/company';
import { statusWebhook } from '../../../dev/standIns/whatsapp/webhooks';
import { aChannelWithQuestion, META } from './channel';

it('stays at the furthest when receipts come as delivered, read, sent', async () => {
  const { reply, receipt, replies } = await aChannelWithQuestion();
  await reply();

  for (const status of ['delivered', 'read', 'sent']) await receipt(status);

  expect(await replies()).toMatchObject([{ deliveryState: 'delivered', readAt: NOW }]);
});

it('counts a reply that was read at once as delivered', async () => {
  const { reply, whatsapp, nadia, replies } = await aChannelWithQuestion();
  await reply();

  await whatsapp.customerReads(nadia);

  expect(await replies()).toMatchObject([{ deliveryState: 'delivered', readAt: NOW }]);
});

it('applies a receipt that comes before the send call has returned', async () => {
  const { whatsapp, reply, receipt, replies, chat } = await aChannelWithQuestion();
  whatsapp.faults.sends.push({ kind: 'answer_late', until: () => receipt('delivered') });

  await reply();

  expect(await replies()).toMatchObject([{ deliveryState: 'delivered' }]);
  expect(await chat()).toMatchObject({ waitingSince: null });
});

it('keeps a failure that comes before the send call has returned', async () => {
  const { whatsapp, reply, receipt, replies, chat } = await aChannelWithQuestion();
  const until = () => receipt('failed', { errorCode: META.unreachable });
  whatsapp.faults.sends.push({ kind: 'answer_late', until });

  await reply();

  expect(await replies()).toMatchObject([{ deliveryState: 'failed', failure: 'unreachable' }]);
  expect(await chat()).toMatchObject({ waitingSince: NOW });
});

it('makes the customer wait again when a failure follows a 200', async () => {
  const { whatsapp, reply, replies, chat } = await aChannelWithQuestion();
  whatsapp.faults.sends.push({ kind: 'fail_later', code: META.unreachable });
  await reply();

  await whatsapp.receipts.release();

  expect(await replies()).toMatchObject([{ deliveryState: 'failed', failure: 'unreachable' }]);
  expect(await chat()).toMatchObject({ waitingSince: NOW });
});

it("finds the reply by WhatsApp's id when a receipt has no tracking data", async () => {
  const { reply, receipt, replies } = await aChannelWithQuestion();
  await reply();

  await receipt('delivered', { tracking: undefined });

  expect(await replies()).toMatchObject([{ deliveryState: 'delivered' }]);
});

it('takes a receipt for a message that another tool sent, and changes nothing', async () => {
  const { reply, receipt, replies } = await aChannelWithQuestion();
  await reply();

  const response = await receipt('read', { id: 'wamid.other', tracking: 'campaign 7' });

  expect(response.status).toBe(200);
  expect(await replies()).toMatchObject([{ deliveryState: 'sent' }]);
});

it("ignores a receipt that comes on another company's number", async () => {
  const { server, reply, post, nadia, onHerPhone, replies } = await aChannelWithQuestion();
  const { phoneNumberId } = (await seedCompany(server)).location;
  await reply();

  await post(statusWebhook({ ...nadia, phoneNumberId }, { ...onHerPhone()[0], status: 'read' }));

  expect(await replies()).toMatchObject([{ deliveryState: 'sent' }]);
});
