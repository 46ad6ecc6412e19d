import { sampleFile } from '../../../dev/standIns/whatsapp/files';
import { chatKeyOf } from '../../../domain/conversation';
import { DAY_MS, MINUTE_MS } from '../../../domain/durations';
import { mediaPath } from '../../../domain/media';
import { actOnConversation } from '../../../functions/src/actions/act';
import { deliverPending, resumeDeliveries } from '../../../functions/src/delivery/deliver';
import { saveFile } from '../../../functions/src/media/store';
import { routeMessage } from '../../../functions/src/messageTriggers';
import { aChannel, aChannelWithQuestion } from './channel';

const choices = (count) =>
  Array.from({ length: count }, (_, index) => ({ id: `slot:${index}`, title: `${9 + index}:00` }));

it('sends a reply to the customer and ends their wait', async () => {
  const { reply, replies, chat, whatsapp, nadia } = await aChannelWithQuestion();

  await reply({ body: 'نعم، متوفرة' });

  expect(whatsapp.accepted).toMatchObject([{ to: nadia.phone, text: { body: 'نعم، متوفرة' } }]);
  expect(await replies()).toMatchObject([{ deliveryState: 'sent' }]);
  expect(await chat()).toMatchObject({ waitingSince: null, preview: { text: 'نعم، متوفرة' } });
});

it('leaves the customer waiting when they wrote again after the reply was written', async () => {
  const { queue, nadiaSends, deliver, chat } = await aChannelWithQuestion();
  await queue();
  await nadiaSends('And in black?');

  await deliver();

  expect(await chat()).toMatchObject({ waitingSince: expect.any(Date), handledArrivals: 1 });
});

it('accepts a reply on web chat at once, without WhatsApp', async () => {
  const { company, server, queue, replies, whatsapp } = await aChannel();
  const chat = await company.addChatHeldBy(company.sara, { channel: 'webchat' });
  await queue();

  await deliverPending(server, chatKeyOf(chat));

  expect(await replies()).toMatchObject([{ deliveryState: 'sent' }]);
  expect(whatsapp.accepted).toEqual([]);
});

it('sends each reply once and in order when their triggers run side by side', async () => {
  const { queue, deliver, onHerPhone } = await aChannelWithQuestion();
  for (const body of ['One', 'Two', 'Three']) await queue({ body });

  await Promise.all([deliver(), deliver(), deliver(), deliver()]);

  expect(onHerPhone().map(({ text }) => text)).toEqual(['One', 'Two', 'Three']);
});

it('sends a reply that was written while the one before it was on its way', async () => {
  const { whatsapp, reply, onHerPhone } = await aChannelWithQuestion();
  whatsapp.faults.sends.push({ kind: 'answer_late', until: () => reply({ body: 'Two' }) });

  await reply({ body: 'One' });

  expect(onHerPhone().map(({ text }) => text)).toEqual(['One', 'Two']);
});

it('delivers once when the phone sends a stored reply again and its trigger repeats', async () => {
  const { server, queue, key, replies, onHerPhone } = await aChannelWithQuestion();
  const message = await queue({ id: 'made-on-the-phone' });
  await routeMessage(server, await key(), message);

  await expect(queue({ id: 'made-on-the-phone' })).rejects.toThrow('ALREADY_EXISTS');
  await routeMessage(server, await key(), message);

  expect(onHerPhone()).toHaveLength(1);
  expect(await replies()).toMatchObject([{ deliveryState: 'sent' }]);
});

it('sends a reply whose trigger was lost at the next sweep', async () => {
  const { server, queue, replies } = await aChannelWithQuestion();
  await queue();

  await resumeDeliveries(server);

  expect(await replies()).toMatchObject([{ deliveryState: 'sent' }]);
});

describe('the 24-hour window', () => {
  it('lets text through at 23 h 58 min', async () => {
    const { clock, reply, replies } = await aChannelWithQuestion();
    clock.advance(DAY_MS - 2 * MINUTE_MS);

    await reply();

    expect(await replies()).toMatchObject([{ deliveryState: 'sent' }]);
  });

  it('refuses text at 24 h 05 min, and keeps it', async () => {
    const { clock, reply, replies, whatsapp } = await aChannelWithQuestion();
    clock.advance(DAY_MS + 5 * MINUTE_MS);

    await reply({ body: 'Typed in the basement' });

    expect(await replies()).toMatchObject([
      { deliveryState: 'failed', failure: 'window_closed', body: 'Typed in the basement' },
    ]);
    expect(whatsapp.accepted).toEqual([]);
  });

  it.each([
    ['numbered', 'still_interested', { 2: 'Patrol', 1: 'Nadia' }, /^Hello Nadia, .* the Patrol\?/],
    ['named', 'car_ready', { vehicle: 'Patrol', name: 'Nadia' }, /^Hello Nadia, your Patrol/],
  ])('lets a template with %s blanks through afterwards', async (_, name, values, text) => {
    const { clock, reply, onHerPhone } = await aChannelWithQuestion();
    clock.advance(3 * DAY_MS);

    await reply({ template: { name, languageCode: 'en', values } });

    expect(onHerPhone()).toMatchObject([{ kind: 'template', text: expect.stringMatching(text) }]);
  });
});

it.each([
  [3, 'buttons'],
  [4, 'list'],
])('shows %i choices as %s', async (count, kind) => {
  const { reply, onHerPhone } = await aChannelWithQuestion();

  await reply({ author: 'agent', body: 'When?', choices: choices(count) });

  expect(onHerPhone()).toMatchObject([{ kind, text: 'When?', choices: choices(count) }]);
});

describe('a photo', () => {
  it('reaches the customer as an upload, with its caption', async () => {
    const { server, key, reply, onHerPhone, whatsapp } = await aChannelWithQuestion();
    await saveFile(server, { ...(await key()), messageId: 'photo' }, sampleFile('image'), 'sara');

    await reply({ id: 'photo', body: 'This one', imageUrl: mediaPath(await key(), 'photo') });

    expect(onHerPhone()).toMatchObject([{ kind: 'image', text: 'This one' }]);
    expect(whatsapp.files.get(onHerPhone()[0].mediaId)).toEqual(sampleFile('image'));
  });

  it('fails when its file was never uploaded', async () => {
    const { key, reply, replies } = await aChannelWithQuestion();

    await reply({ id: 'photo', body: null, imageUrl: mediaPath(await key(), 'photo') });

    expect(await replies()).toMatchObject([{ failure: 'media_refused' }]);
  });
});

describe('the customer sees their message as read', () => {
  it('when we reply', async () => {
    const { reply, whatsapp, nadia } = await aChannelWithQuestion();

    await reply();

    expect(whatsapp.chatOf(nadia)[0].read).toBe(true);
  });

  it('when a colleague takes the chat over', async () => {
    const { server, company, key, settle, whatsapp, nadia } = await aChannelWithQuestion();

    await actOnConversation(server, company.sara, { ...(await key()), action: 'takeOver' });
    await settle();

    expect(whatsapp.chatOf(nadia)).toMatchObject([{ read: true }]);
  });
});
