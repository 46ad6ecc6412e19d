import { DEV_SETTINGS } from '../../../dev/settings';
import { messageWebhook, signatureOf } from '../../../dev/standIns/whatsapp/webhooks';
import { HOUR_MS } from '../../../domain/durations';
import { replyWindowLeftMs } from '../../../domain/replyWindow';
import { MAX_WEBHOOK_BYTES } from '../../../functions/src/webhook/webhook';
import { hoursBefore, NOW } from '../../support/builders';
import { aChannel } from './channel';

function postRaw(url, body, signature = signatureOf(body)) {
  const headers = { 'Content-Type': 'application/json', 'X-Hub-Signature-256': signature };
  return fetch(url, { method: 'POST', headers, body });
}

const messagesIn = (webhook) => webhook.entry[0].changes[0].value.messages;

describe('the handshake', () => {
  const shake = (url, token) =>
    fetch(`${url}?hub.mode=subscribe&hub.verify_token=${token}&hub.challenge=<b>42</b>`);

  it('echoes the challenge as plain text', async () => {
    const { webhookUrl } = await aChannel();

    const response = await shake(webhookUrl, DEV_SETTINGS.whatsapp.verifyToken);

    expect(await response.text()).toBe('<b>42</b>');
    expect(response.headers.get('content-type')).toMatch('text/plain');
  });

  it('refuses another token', async () => {
    const { webhookUrl } = await aChannel();

    expect((await shake(webhookUrl, 'another')).status).toBe(403);
  });
});

describe('a call that is refused', () => {
  it.each([
    ['a signature of another body', signatureOf('{}')],
    ['no signature', ''],
  ])('stores nothing when it has %s', async (_, signature) => {
    const { webhookUrl, nadia, company } = await aChannel();

    const response = await postRaw(
      webhookUrl,
      JSON.stringify(messageWebhook(nadia, 'Hi')),
      signature,
    );

    expect(response.status).toBe(401);
    expect(await company.readChats()).toEqual([]);
  });

  it.each(['{"entry":', '[]', '{"object":"page","entry":[]}'])(
    'gets a 400 for the body %s',
    async (body) => {
      const { webhookUrl } = await aChannel();

      expect((await postRaw(webhookUrl, body)).status).toBe(400);
    },
  );

  it('gets a 413 from one byte over 3 MB', async () => {
    const { webhookUrl } = await aChannel();
    const largest = '{"object":"whatsapp_business_account","entry":[]}'.padEnd(MAX_WEBHOOK_BYTES);

    expect((await postRaw(webhookUrl, largest)).status).toBe(200);
    expect((await postRaw(webhookUrl, `${largest} `)).status).toBe(413);
  });
});

it("opens a chat at the number's location, in the customer's language", async () => {
  const { whatsapp, nadia, company, chat, thread } = await aChannel();

  await whatsapp.customerSends(
    { ...nadia, phoneNumberId: company.riyadh.phoneNumberId },
    'السلام عليكم 👋',
  );

  expect(await chat()).toMatchObject({
    locationId: 'riyadh',
    channel: 'whatsapp',
    customerName: 'Nadia Karim',
    language: 'ar',
    state: 'agent',
  });
  expect(await thread()).toMatchObject([{ author: 'customer', body: 'السلام عليكم 👋' }]);
});

it('opens a chat with a placeholder when the first message cannot be shown', async () => {
  const { nadiaSends, chat, thread } = await aChannel();

  await nadiaSends({ kind: 'poll' });

  expect(await thread()).toMatchObject([{ unsupported: 'poll_creation' }]);
  expect(await chat()).toMatchObject({ preview: { kind: 'unsupported' }, waitingSince: NOW });
});

it("keeps the phone number and WhatsApp's ids out of what staff can read", async () => {
  const { nadiaSends, nadia, whatsapp, reply, chat, thread } = await aChannel();
  await nadiaSends({ kind: 'image' });
  await reply();

  const readable = JSON.stringify([await chat(), await thread()]);

  const [photo, answer] = whatsapp.chatOf(nadia);
  for (const secret of ['500000101', photo.id, photo.mediaId, answer.id]) {
    expect(readable).not.toContain(secret);
  }
});

it('makes one message, one agent turn and one push of the same webhook twice at once', async () => {
  const { post, nadia, company, settle, thread, whatsapp, pushes } = await aChannel();
  await company.addDevice(company.sara);
  const webhook = messageWebhook(nadia, 'I want to talk to a person', { at: NOW });

  const responses = await Promise.all([post(webhook), post(webhook)]);
  await settle();

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  expect(await company.readChats()).toHaveLength(1);
  expect((await thread()).map(({ author }) => author)).toEqual(['customer', 'agent', 'system']);
  expect(whatsapp.accepted).toHaveLength(1);
  expect(pushes).toHaveLength(1);
});

it('applies the three good items of a batch whose fourth is malformed', async () => {
  const { post, nadia, company } = await aChannel();
  const inRiyadh = { ...nadia, phoneNumberId: company.riyadh.phoneNumberId };
  const [first, second] = [messageWebhook(nadia, 'one'), messageWebhook(inRiyadh, 'two')];
  messagesIn(first).unshift({ type: 'text', text: 7 });
  messagesIn(second).push(...messagesIn(messageWebhook(inRiyadh, 'three')));

  const response = await post({ ...first, entry: [...first.entry, ...second.entry] });

  const arrivals = (await company.readChats()).map((chat) => [chat.locationId, chat.arrivals]);
  expect(response.status).toBe(200);
  expect(Object.fromEntries(arrivals)).toEqual({ dubai: 1, riyadh: 2 });
});

it('dates a message that comes six hours late by when it was sent, and still flags it as new', async () => {
  const { post, nadia, chat, thread } = await aChannel();
  const sentAt = hoursBefore(NOW, 6);

  await post(messageWebhook(nadia, 'Good morning', { at: sentAt }));

  expect(await thread()).toMatchObject([{ sentAt }]);
  expect(replyWindowLeftMs(await chat(), NOW)).toBe(18 * HOUR_MS);
  expect(await chat()).toMatchObject({ arrivals: 1, handledArrivals: 0, waitingSince: sentAt });
});

it('does not move the window back for an older message that comes later', async () => {
  const { post, nadia, chat } = await aChannel();
  await post(messageWebhook(nadia, 'Anyone there?', { at: NOW }));

  await post(messageWebhook(nadia, 'Good morning', { at: hoursBefore(NOW, 6) }));

  expect(await chat()).toMatchObject({ lastCustomerMessageAt: NOW, arrivals: 2 });
});

it('answers 200 for a number that no company has, so that Meta stops resending', async () => {
  const { post, nadia, company } = await aChannel();

  const response = await post(messageWebhook({ ...nadia, phoneNumberId: '404' }, 'Hello'));

  expect(response.status).toBe(200);
  expect(await company.readChats()).toEqual([]);
});

it('answers 500 when a message cannot be stored, so that Meta resends it', async () => {
  const { post, nadia, server } = await aChannel();
  jest.spyOn(server.db, 'runTransaction').mockRejectedValueOnce(new Error('Firestore is away'));

  expect((await post(messageWebhook(nadia, 'Hello'))).status).toBe(500);
});
