import { screen } from '@testing-library/react-native';

import { paths } from '../../domain/paths';
import { anOpenChat, CLOSED_WITH_REPLY_OWED, replyInput, sendReply } from '../support/app/composer';
import { tap, typeInto } from '../support/app/gestures';
import { live } from '../support/liveCompany';

describe('a template', () => {
  const CAR_READY = 'Hello Nadia, your Patrol is ready to collect.';

  async function chooseCarReady() {
    await tap('Use a template');
    await tap(/is ready to collect/);
  }

  async function fillCarReady() {
    await chooseCarReady();
    await typeInto('Name', 'Nadia');
    await typeInto('Vehicle', 'Patrol');
  }

  it('is previewed, and reaches a customer who must write first', async () => {
    const { expectReplies, expectOnWhatsApp } = await anOpenChat(CLOSED_WITH_REPLY_OWED);
    expect(screen.getByText('Customer must write first')).toBeOnTheScreen();

    await fillCarReady();
    expect(screen.getByText(CAR_READY)).toBeOnTheScreen();
    await tap('Send template');

    await expectReplies({ body: CAR_READY });
    await expectOnWhatsApp({ template: { name: 'car_ready' } });
  });

  it('is not sent with an empty blank', async () => {
    const { expectReplies } = await anOpenChat(CLOSED_WITH_REPLY_OWED);
    await chooseCarReady();
    await typeInto('Name', 'Nadia');

    await tap('Send template');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
    await expectReplies();
  });

  it.each([
    ['is paused', { status: 'paused' }],
    ['belongs to another location', { locationIds: ['riyadh'] }],
  ])('is not offered when it %s', async (_why, fields) => {
    const { company } = await anOpenChat(CLOSED_WITH_REPLY_OWED);
    await live.db.collection(paths.templates(company.tenantId)).doc('car_ready_en').update(fields);

    await tap('Use a template');

    expect(await screen.findByText(/we missed your message/)).toBeOnTheScreen();
    expect(screen.queryByText(/is ready to collect/)).toBeNull();
  });

  it('keeps its values when the form is closed', async () => {
    await anOpenChat(CLOSED_WITH_REPLY_OWED);
    await fillCarReady();

    await tap('Close');
    await tap(/is ready to collect/);

    expect(screen.getByText(CAR_READY)).toBeOnTheScreen();
  });

  it('goes once when it is sent again after a lost answer', async () => {
    const { phone, expectReplies } = await anOpenChat(CLOSED_WITH_REPLY_OWED);
    await fillCarReady();
    phone.loseAnswers();
    await tap('Send template');
    await expectReplies({ body: CAR_READY });
    await phone.goOnline();

    await tap('Send template');

    await screen.findByText('Customer must write first');
    await expectReplies({ body: CAR_READY });
  });
});

describe('text to a closed web chat', () => {
  const CLOSED_WEB_CHAT = { ...CLOSED_WITH_REPLY_OWED, channel: 'webchat' };

  it('is sent by anyone, and the chat remembers who', async () => {
    const { company, chat, expectReplies } = await anOpenChat(CLOSED_WEB_CHAT);

    await sendReply('Sorry for the wait');

    await expectReplies({ body: 'Sorry for the wait' });
    expect(await company.readChat(chat)).toMatchObject({
      state: 'closed',
      reachedOutBy: company.sara.id,
    });
  });

  it('can be the same words twice on purpose', async () => {
    const { expectReplies } = await anOpenChat(CLOSED_WEB_CHAT);

    await sendReply('Hello?');
    await sendReply('Hello?');

    await expectReplies({ body: 'Hello?' }, { body: 'Hello?' });
  });

  it('stays in the composer when there is no connection', async () => {
    const { phone } = await anOpenChat(CLOSED_WEB_CHAT);
    await phone.goOffline();
    await typeInto('Reply', 'Sorry');

    await tap('Send');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(replyInput()).toHaveDisplayValue('Sorry');
  });
});
