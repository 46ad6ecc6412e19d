import { screen, waitFor } from '@testing-library/react-native';

import { anOpenChat, replyInput, sendReply } from '../support/app/composer';
import { tap, typeInto } from '../support/app/gestures';
import { openChat } from '../support/app/inbox';
import { hoursBefore } from '../support/builders';

const text = (body: string) => ({ text: { body } });

it('acceptance 8: a reply written in airplane mode is pending, and sent on reconnecting', async () => {
  const { phone, expectOnWhatsApp } = await anOpenChat();
  await phone.goOffline();

  await sendReply('On my way');
  expect(await screen.findByLabelText('Pending')).toBeOnTheScreen();
  await phone.goOnline();

  await expectOnWhatsApp(text('On my way'));
  expect(await screen.findByLabelText(/^(Sent|Delivered)$/)).toBeOnTheScreen();
  expect(screen.getAllByText('On my way')).toHaveLength(1);
});

it('sends queued replies in order after a restart, with their chat unopened', async () => {
  const { phone, expectOnWhatsApp } = await anOpenChat();
  await phone.goOffline();
  await sendReply('One');
  await sendReply('Two');
  await sendReply('Three');

  await phone.restart();
  await phone.goOnline();

  await expectOnWhatsApp(text('One'), text('Two'), text('Three'));
});

it('leaves a customer waiting whose question came while the reply was queued offline', async () => {
  const { company, chat, phone, customerWrites, expectReplies } = await anOpenChat();
  await phone.goOffline();
  await sendReply('On my way');
  await customerWrites('Do you have it in white?');

  await phone.goOnline();

  await expectReplies({ deliveryState: 'delivered' });
  expect(await company.readChat(chat)).toMatchObject({
    waitingSince: expect.any(Date),
    preview: { text: 'Do you have it in white?' },
  });
});

it('leaves a customer waiting whose question the saved thread does not show', async () => {
  const { company, chat, phone, customerWrites, expectReplies } = await anOpenChat();
  await tap('Back');
  await waitFor(() => expect(screen.queryByTestId('thread', { hidden: true })).toBeNull());
  await customerWrites('Do you have it in white?');
  await screen.findByText(/Do you have it in white/);
  await phone.goOffline();
  await openChat();
  await sendReply('On my way');

  await phone.goOnline();

  await expectReplies({ deliveryState: 'delivered' });
  expect(await company.readChat(chat)).toMatchObject({ waitingSince: expect.any(Date) });
});

it('ends the wait for a question that was on the screen when the reply was written', async () => {
  const { company, chat, customerWrites, expectReplies } = await anOpenChat();
  await customerWrites('Do you have it in white?');
  await screen.findByText('Do you have it in white?');

  await sendReply('Yes, we do');

  await expectReplies({ deliveryState: 'delivered' });
  expect(await company.readChat(chat)).toMatchObject({ waitingSince: null });
});

it('delivers a reply once, and shows it as sent, when the acknowledgement was lost', async () => {
  const { phone, expectOnWhatsApp } = await anOpenChat();
  phone.loseAnswers();
  await sendReply('One');
  await expectOnWhatsApp(text('One'));

  await phone.goOnline();
  await sendReply('Two');

  await expectOnWhatsApp(text('One'), text('Two'));
  expect(screen.getAllByText('One')).toHaveLength(1);
  expect(screen.queryByText(/Not sent/)).toBeNull();
});

it('sends a reply after the next start when the app was killed during the send', async () => {
  const { phone, expectOnWhatsApp } = await anOpenChat();
  phone.loseSignal();
  await sendReply('On my way');

  await phone.kill();
  await phone.goOnline();
  await phone.launch();

  await expectOnWhatsApp(text('On my way'));
});

it('keeps a reply that missed the 24-hour window, and says why', async () => {
  const { company, chat, phone, expectReplies } = await anOpenChat({ minutesAgo: 23 * 60 + 57 });
  await phone.goOffline();
  await sendReply('It is 185,000');

  await company.changeChat(chat, {
    state: 'closed',
    assigneeId: null,
    lastCustomerMessageAt: hoursBefore(new Date(), 24.1),
  });
  await phone.goOnline();

  expect(await screen.findByRole('button', { name: /Retry/ })).toBeOnTheScreen();
  expect(screen.getByText('It is 185,000')).toBeOnTheScreen();
  expect(screen.getByText(/24 hours had passed/)).toBeOnTheScreen();
  await expectReplies();
});

it('leads from Home to a refused reply whose chat has left the inbox', async () => {
  const { company, chat, phone } = await anOpenChat();
  await phone.goOffline();
  await sendReply('It is 185,000');
  await company.changeChat(chat, { state: 'closed', assigneeId: null, waitingSince: null });
  await phone.restart();
  await phone.goOnline();

  await tap('A message of yours was not sent');

  expect(await screen.findByText('It is 185,000')).toBeOnTheScreen();
});

describe('a reply in a chat that was reassigned while the phone was offline', () => {
  async function aRefusedReply() {
    const open = await anOpenChat();
    await open.phone.goOffline();
    await sendReply('It is 185,000');
    await open.company.changeChat(open.chat, { assigneeId: open.company.yousef.id });
    return open;
  }

  it('is reported on whatever screen is open', async () => {
    const { phone } = await aRefusedReply();
    await tap('Back');

    await phone.goOnline();

    expect(await screen.findByText(/A message did not go out/)).toBeOnTheScreen();
  });

  it('goes out on Retry once the chat is back', async () => {
    const { company, chat, phone, expectOnWhatsApp } = await aRefusedReply();
    await phone.goOnline();
    await screen.findByText(/You no longer hold this chat/);

    await company.changeChat(chat, { assigneeId: company.sara.id });
    await tap(/Retry/);

    await expectOnWhatsApp(text('It is 185,000'));
  });
});

it('keeps the outbox and the draft through an expired session', async () => {
  const { company, phone, expectOnWhatsApp } = await anOpenChat();
  await phone.goOffline();
  await sendReply('Queued');
  await typeInto('Reply', 'Half written');
  await company.changeUser(company.sara, { active: false });
  await phone.goOnline();
  await screen.findByLabelText('Work email');

  await company.changeUser(company.sara, { active: true });
  await phone.kill();
  await phone.launch(company.sara);
  await openChat();

  await expectOnWhatsApp(text('Queued'));
  expect(await screen.findByDisplayValue('Half written')).toBeOnTheScreen();
});

it('leaves the text in the composer when the phone cannot save it', async () => {
  const { phone, expectReplies } = await anOpenChat();
  await typeInto('Reply', 'On my way');
  jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('Database full'));

  await tap('Send');

  expect(await screen.findByText(/this phone could not save it/)).toBeOnTheScreen();
  expect(replyInput()).toHaveDisplayValue('On my way');
  await expectReplies();
});

it('sends once when Send is tapped twice during a slow save', async () => {
  const { phone, expectReplies } = await anOpenChat();
  await typeInto('Reply', 'One');
  let finishSaving = () => {};
  const saving = new Promise<void>((resolve) => (finishSaving = resolve));
  jest.spyOn(phone.storage, 'setItem').mockReturnValue(saving);

  await tap('Send');
  await tap('Send');
  finishSaving();
  await screen.findByDisplayValue('');
  await sendReply('Two');

  await expectReplies({ body: 'One' }, { body: 'Two' });
});
