import { screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { chatKeyOf } from '../../domain/conversation';
import { paths } from '../../domain/paths';
import * as bidi from '../../domain/bidi';
import { anOpenChat, sendReply } from '../support/app/composer';
import { tap, typeInto } from '../support/app/gestures';
import { openChat } from '../support/app/inbox';
import { arrives } from '../support/app/thread';
import { live } from '../support/liveCompany';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const replyBy = (user, facts = {}) => ({
  author: 'staff',
  staffId: user.id,
  body: 'It is in stock',
  ...facts,
});

describe('who wrote what', () => {
  it('marks the agent with the company’s name for it', async () => {
    await anOpenChat();

    expect(screen.getByText('Noor')).toBeOnTheScreen();
  });

  it('marks a colleague’s reply with their name', async () => {
    const open = await anOpenChat();

    await arrives(open, replyBy(open.company.yousef));

    expect(await screen.findByText('Yousef Nasser')).toBeOnTheScreen();
  });

  it('marks a note as private', async () => {
    const { company, chat } = await anOpenChat();
    const note = {
      staffId: company.yousef.id,
      body: 'Bought from us in 2022',
      createdAt: new Date(),
    };

    await live.db.collection(paths.notes(chatKeyOf(chat))).add(note);

    expect(await screen.findByText('Bought from us in 2022')).toBeOnTheScreen();
    expect(screen.getByText('Private note')).toBeOnTheScreen();
  });

  it('lists the choices that the agent offered', async () => {
    const open = await anOpenChat();

    await arrives(open, {
      author: 'agent',
      body: 'Which?',
      choices: [{ id: 'buy', title: 'Buy a car' }],
    });

    expect(await screen.findByText('Buy a car')).toBeOnTheScreen();
  });
});

describe('mixed Arabic and Latin text', () => {
  it('runs right to left though it starts with a Latin word', async () => {
    await arrives(await anOpenChat(), { body: 'Patrol 2024 متوفرة عندكم؟', language: 'ar' });

    expect(await screen.findByText('\u200FPatrol 2024 متوفرة عندكم؟')).toHaveStyle({
      writingDirection: 'rtl',
    });
  });

  it('keeps the groups of a phone number in order', async () => {
    await arrives(await anOpenChat(), { body: 'رقمي +971 50 000 0123 شكراً', language: 'ar' });

    expect(await screen.findByText('رقمي \u2066+971 50 000 0123\u2069 شكراً')).toBeOnTheScreen();
  });

  it('is copied as it was written, without the marks that order it', async () => {
    await arrives(await anOpenChat(), { body: 'رقمي +971 50 000 0123', language: 'ar' });

    await userEvent.longPress(await screen.findByText(/رقمي/));

    expect(setStringAsync).toHaveBeenCalledWith('رقمي +971 50 000 0123');
  });
});

describe('delivery', () => {
  it.each([
    ['Sent', { deliveryState: 'sent' }],
    ['Delivered', { deliveryState: 'delivered' }],
    ['Read', { readAt: new Date() }],
  ])('shows a reply as %s', async (label, facts) => {
    const open = await anOpenChat();

    await arrives(open, replyBy(open.company.sara, facts));

    expect(await screen.findByRole('img', { name: label })).toBeOnTheScreen();
  });

  it('turns a queued reply into the stored one in the same bubble', async () => {
    const { phone } = await anOpenChat();
    await phone.goOffline();
    await sendReply('On my way');
    const queuedText = screen.getByText('On my way');

    await phone.goOnline();
    await screen.findByRole('img', { name: /Sent|Delivered|Read/ });

    expect(screen.getByText('On my way')).toBe(queuedText);
  });

  it('says why a reply failed, and delivers it on Retry', async () => {
    const open = await anOpenChat();
    await arrives(
      open,
      replyBy(open.company.sara, { deliveryState: 'failed', failure: 'whatsapp_busy' }),
    );
    await screen.findByText('WhatsApp was too busy to take it.');

    await tap('Retry');

    await open.expectOnWhatsApp({ text: { body: 'It is in stock' } });
  });

  it('asks before it repeats a reply that may have been sent', async () => {
    const open = await anOpenChat();
    await arrives(
      open,
      replyBy(open.company.sara, { deliveryState: 'failed', failure: 'maybe_sent' }),
    );

    await tap('Retry');
    await screen.findByText('Send it again?');
    await open.expectReplies({ deliveryState: 'failed' });
    await tap('Send again');

    await open.expectOnWhatsApp({ text: { body: 'It is in stock' } });
  });

  it('offers no Retry on a colleague’s failed reply', async () => {
    const open = await anOpenChat();

    await arrives(
      open,
      replyBy(open.company.yousef, { deliveryState: 'failed', failure: 'refused' }),
    );

    await screen.findByText('Not sent');
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

describe('away from the server', () => {
  it('shows a message that came while the app was in the background', async () => {
    const open = await anOpenChat();
    await open.phone.leaveApp();

    await arrives(open, { body: 'Are you still there?' });
    await open.phone.returnToApp();

    expect(await screen.findByText('Are you still there?')).toBeOnTheScreen();
  });

  it('shows a recently opened thread after a restart with no connection', async () => {
    const { phone } = await anOpenChat();
    await phone.goOffline();
    await phone.restart();

    await openChat();

    expect(await screen.findByText('A colleague will reply here.')).toBeOnTheScreen();
    expect(screen.getByText('Offline, showing last sync')).toBeOnTheScreen();
  });

  it('says that a thread which was never opened is not saved', async () => {
    const { company, phone } = await anOpenChat();
    await company.addChat({ customerName: 'Omar Haddad' });
    await tap('Back');
    await screen.findByText('Omar Haddad');
    await phone.goOffline();

    await openChat('Omar Haddad');

    expect(await screen.findByText(/not saved on this phone/)).toBeOnTheScreen();
  });
});

describe('drawing', () => {
  /** Every text passes through `inReadingOrder` each time that it is drawn. */
  function watchDrawsOf(...texts: string[]) {
    const draw = jest.spyOn(bidi, 'inReadingOrder').mockClear();
    return () => draw.mock.calls.map(([text]) => text).filter((text) => texts.includes(text));
  }

  it('draws just the new message when one arrives', async () => {
    const open = await anOpenChat();
    const drawn = watchDrawsOf('A colleague will reply here.', 'Handed to the team', 'Hello again');

    await arrives(open, { body: 'Hello again', arrival: 2 });
    await screen.findByText('Hello again');

    expect(drawn()).toEqual(['Hello again']);
  });

  it('draws no message for a keystroke', async () => {
    await anOpenChat();
    const drawn = watchDrawsOf('A colleague will reply here.', 'Handed to the team');

    await typeInto('Reply', 'Hello');

    expect(drawn()).toEqual([]);
  });
});
