import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { chatKeyOf } from '../../domain/conversation';
import { MINUTE_MS } from '../../domain/durations';
import { paths } from '../../domain/paths';
import {
  anOpenChat,
  chooseFromMenu,
  CLOSED_WITH_REPLY_OWED,
  replyInput,
  sendReply,
} from '../support/app/composer';
import { tap, typeInto } from '../support/app/gestures';
import { openChat } from '../support/app/inbox';
import { controlClock, passTime } from '../support/app/system';
import { live } from '../support/liveCompany';

describe('language', () => {
  it('acceptance 6: toggling Arabic turns the composer right-to-left and sends in ar', async () => {
    const { expectReplies } = await anOpenChat();
    expect(replyInput()).toHaveStyle({ writingDirection: 'ltr', textAlign: 'left' });

    await tap('Write in Arabic');
    await sendReply('أهلاً');

    expect(replyInput()).toHaveStyle({ writingDirection: 'rtl', textAlign: 'right' });
    await expectReplies({ body: 'أهلاً', language: 'ar' });
  });

  it('starts at the conversation’s language', async () => {
    await anOpenChat({ steps: [{ customer: 'أبغى أكلم موظف' }] });
    await tap('Take over');

    expect(await screen.findByRole('button', { name: 'Write in Arabic' })).toBeSelected();
  });
});

describe('length', () => {
  it('does not send spaces alone', async () => {
    await anOpenChat();

    await typeInto('Reply', '  ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('sends 4,096 characters', async () => {
    const { expectReplies } = await anOpenChat();

    await userEvent.paste(replyInput(), 'a'.repeat(4096));
    await tap('Send');

    await expectReplies({ body: 'a'.repeat(4096) });
  });

  it('keeps a longer paste whole, and says that it is too long', async () => {
    await anOpenChat();

    await userEvent.paste(replyInput(), 'a'.repeat(4097));

    expect(replyInput()).toHaveDisplayValue('a'.repeat(4097));
    expect(screen.getByText('Too long: 4,097 of 4,096 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('a draft', () => {
  it('stays with its own chat', async () => {
    const { company } = await anOpenChat();
    await company.addChatHeldBy(company.sara, { customerName: 'Omar Haddad' });
    await typeInto('Reply', '185,000');

    await tap('Back');
    await openChat('Omar Haddad');
    expect(await screen.findByLabelText('Reply')).toHaveDisplayValue('');

    await tap('Back');
    await openChat();
    expect(await screen.findByLabelText('Reply')).toHaveDisplayValue('185,000');
  });

  it('survives a restart, with its language', async () => {
    const { phone } = await anOpenChat();
    await tap('Write in Arabic');
    await typeInto('Reply', 'أهلاً');

    await phone.restart();
    await openChat();

    expect(await screen.findByDisplayValue('أهلاً')).toHaveStyle({ writingDirection: 'rtl' });
  });

  it('is kept, and locked, when the chat goes to a colleague', async () => {
    const { company, chat } = await anOpenChat();
    await typeInto('Reply', '185,000');

    await company.changeChat(chat, { assigneeId: company.yousef.id });

    await waitFor(() => expect(replyInput()).toBeDisabled());
    expect(replyInput()).toHaveDisplayValue('185,000');
  });
});

it('draws neither the thread nor the top bar again for a keystroke', async () => {
  const { phone } = await anOpenChat();
  await phone.goOffline();
  await typeInto('Reply', 'Hello');
  // React gives an element new props each time that it is drawn.
  const drawn = (words: string) => screen.getByText(words).props;
  const before = { message: drawn('Can I talk to a person?'), title: drawn('Nadia Karim') };

  await fireEvent.changeText(replyInput(), 'Hello!');

  expect(drawn('Can I talk to a person?')).toBe(before.message);
  expect(drawn('Nadia Karim')).toBe(before.title);
});

it('locks when the 24-hour window shuts with the chat open', async () => {
  controlClock();
  await anOpenChat({ minutesAgo: 23 * 60 + 55 });
  expect(replyInput()).toBeEnabled();

  await passTime(6 * MINUTE_MS);

  expect(await screen.findByText('Customer must write first')).toBeOnTheScreen();
  expect(replyInput()).toBeDisabled();
});

describe('a saved reply', () => {
  it('goes into the composer in the composer’s language', async () => {
    await anOpenChat();
    await tap('Write in Arabic');

    await chooseFromMenu('Saved replies');
    await tap(/Anything else/);

    expect(replyInput()).toHaveDisplayValue('هل أقدر أساعدك في شيء آخر؟');
  });

  it('is added under what was typed', async () => {
    await anOpenChat();
    await typeInto('Reply', 'Done.');

    await chooseFromMenu('Saved replies');
    await tap(/Anything else/);

    expect(replyInput().props.value).toBe('Done.\nIs there anything else I can help with?');
  });
});

describe('a private note', () => {
  const NOTE_FIELD = 'The customer never sees this';

  it.each([
    ['one’s own', {}],
    ['a colleague’s', { holder: 'yousef' }],
    ['a closed', CLOSED_WITH_REPLY_OWED],
  ])('in %s chat is stored as a note and as no message', async (_whose, facts) => {
    const { company, chat, expectReplies } = await anOpenChat(facts);

    await chooseFromMenu('Private note');
    await typeInto(NOTE_FIELD, 'Floor is 178k');
    await tap('Save for the team');

    await waitFor(async () => {
      const { docs } = await live.db.collection(paths.notes(chatKeyOf(chat))).get();
      expect(docs.map((doc) => doc.data())).toMatchObject([
        { body: 'Floor is 178k', staffId: company.sara.id },
      ]);
    });
    await expectReplies();
  });

  it('is kept when its sheet closes, and never in the reply', async () => {
    await anOpenChat();
    await chooseFromMenu('Private note');
    await typeInto(NOTE_FIELD, 'Floor is 178k');

    await tap('Close');
    expect(replyInput()).toHaveDisplayValue('');

    await chooseFromMenu('Private note');
    expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue('Floor is 178k');
  });
});
