import { contentOf } from '../../../dev/standIns/whatsapp/customerActs';
import { messageWebhook } from '../../../dev/standIns/whatsapp/webhooks';
import { minutesBefore, NOW } from '../../support/builders';
import { aChannel, aChannelWithQuestion } from './channel';

describe('a reaction', () => {
  it('attaches to our reply', async () => {
    const { reply, nadiaSends, onHerPhone, replies } = await aChannelWithQuestion();
    await reply();

    await nadiaSends({ kind: 'reaction', target: onHerPhone()[0].id, text: '👍' });

    expect(await replies()).toMatchObject([{ reaction: '👍' }]);
  });

  it('attaches to a reply whose send call has not returned yet', async () => {
    const { whatsapp, reply, nadiaSends, onHerPhone, replies } = await aChannelWithQuestion();
    const react = () => nadiaSends({ kind: 'reaction', target: onHerPhone()[0].id, text: '👍' });
    whatsapp.faults.sends.push({ kind: 'answer_late', until: react });

    await reply();

    expect(await replies()).toMatchObject([{ reaction: '👍' }]);
  });

  it('can be taken back', async () => {
    const { nadiaSends, thread } = await aChannel();
    const target = await nadiaSends('Hello');
    await nadiaSends({ kind: 'reaction', target, text: '👍' });

    await nadiaSends({ kind: 'reaction', target, text: '' });

    expect(await thread()).toMatchObject([{ reaction: null }]);
  });

  it('does not reopen a closed chat', async () => {
    const { nadiaSends, company, chat } = await aChannel();
    const target = await nadiaSends('Hello');
    await company.changeChat(await chat(), { state: 'closed' });

    await nadiaSends({ kind: 'reaction', target, text: '👍' });

    expect(await chat()).toMatchObject({ state: 'closed', arrivals: 1 });
  });
});

it('points a quote at the reply that it answers', async () => {
  const { reply, nadiaSends, onHerPhone, thread } = await aChannelWithQuestion();
  const { messageId } = await reply();

  await nadiaSends({ kind: 'text', text: 'In white?', quote: onHerPhone()[0].id });

  expect((await thread()).at(-1)).toMatchObject({ body: 'In white?', quotedMessageId: messageId });
});

it('shows an advert referral on the chat', async () => {
  const { nadiaSends, chat } = await aChannel();

  await nadiaSends({ kind: 'text', text: 'Tell me more', advert: 'Patrol week' });

  expect(await chat()).toMatchObject({ referral: { headline: 'Patrol week' } });
});

describe('an edit', () => {
  it('changes the message and the inbox row', async () => {
    const { nadiaSends, thread, chat } = await aChannel();
    const target = await nadiaSends('Patrol 2012');

    await nadiaSends({ kind: 'edit', target, text: 'Patrol 2021' });

    expect(await thread()).toMatchObject([{ body: 'Patrol 2021', editedAt: NOW }]);
    expect(await chat()).toMatchObject({ preview: { text: 'Patrol 2021' } });
  });

  it('stands when it comes before its message, which then gives the time', async () => {
    const { post, nadia, thread } = await aChannel();
    const sentAt = minutesBefore(NOW, 3);
    const edit = contentOf(nadia, { kind: 'edit', target: 'wamid.first', text: 'Patrol 2021' });

    await post(messageWebhook(nadia, edit, { at: NOW }));
    await post(messageWebhook(nadia, 'Patrol 2012', { id: 'wamid.first', at: sentAt }));

    expect(await thread()).toMatchObject([{ body: 'Patrol 2021', sentAt, editedAt: NOW }]);
  });
});

it('empties a deleted message and its inbox row', async () => {
  const { nadiaSends, thread, chat } = await aChannel();
  const target = await nadiaSends('Meant for someone else');

  await nadiaSends({ kind: 'delete', target });

  expect(await thread()).toMatchObject([{ body: null, deletedAt: NOW }]);
  expect(await chat()).toMatchObject({ preview: { kind: 'deleted', text: '' } });
});

it.each(['edit', 'delete'])('does not let a customer %s our reply', async (kind) => {
  const { reply, nadiaSends, onHerPhone, replies } = await aChannelWithQuestion();
  await reply({ body: 'AED 240,000' });

  await nadiaSends({ kind, target: onHerPhone()[0].id, text: 'AED 24,000' });

  expect(await replies()).toMatchObject([{ body: 'AED 240,000' }]);
});
