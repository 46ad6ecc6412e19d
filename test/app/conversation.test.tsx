import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { chatKeyOf } from '../../domain/conversation';
import { paths } from '../../domain/paths';
import { anOpenChat, CLOSED_WITH_REPLY_OWED } from '../support/app/composer';
import { tap } from '../support/app/gestures';
import { openChat } from '../support/app/inbox';
import { launchApp } from '../support/app/phone';
import { chooseAction, expectStored } from '../support/app/thread';
import { aLiveCompany, live } from '../support/liveCompany';

const WANTS_A_PATROL = [{ type: 'lead', fields: { model: 'Patrol', budget: 180_000 } }];

describe('the head of a conversation', () => {
  it('names the channel, the language and the time left to reply', async () => {
    await anOpenChat({ holder: null, minutesAgo: 20.5 * 60 });

    expect(screen.getByText('WhatsApp · English · 3 h left')).toBeOnTheScreen();
  });

  it('gives web chat no time limit', async () => {
    await anOpenChat({ holder: null, channel: 'webchat' });

    expect(screen.getByText('Web chat · English')).toBeOnTheScreen();
  });

  it('briefs an English reader in English about an Arabic chat', async () => {
    await anOpenChat({ holder: null, language: 'ar', brief: WANTS_A_PATROL });

    expect(screen.getByText('Asked for a person')).toBeOnTheScreen();
    expect(screen.getByText('Wants a car: Patrol · budget AED 180,000')).toBeOnTheScreen();
  });

  it('briefs an Arabic reader in Arabic about an English chat', async () => {
    const company = await aLiveCompany();
    await company.addWaitingChat({ brief: WANTS_A_PATROL });
    await launchApp(company.sara, { language: 'ar' });

    await openChat();

    expect(await screen.findByText('طلب التحدث مع موظف')).toBeOnTheScreen();
    expect(screen.getByText(/يبحث عن سيارة: Patrol .* الميزانية AED 180,000/)).toBeOnTheScreen();
  });

  it('keeps the brief one tap away once the chat is taken', async () => {
    await anOpenChat({ brief: WANTS_A_PATROL });
    expect(screen.queryByText(/Wants a car/)).toBeNull();

    await tap('Asked for a person');

    expect(screen.getByText(/Wants a car/)).toBeOnTheScreen();
  });

  it('opens the advert that brought the customer', async () => {
    const { company, chat } = await anOpenChat();
    await company.changeChat(chat, {
      referral: { headline: 'Patrol week', url: 'https://dune.example/ad' },
    });

    await tap(/Patrol week/, 'link');

    expect(Linking.openURL).toHaveBeenLastCalledWith('https://dune.example/ad');
  });

  it('makes no link of an advert address that is not a web page', async () => {
    const { company, chat } = await anOpenChat();

    await company.changeChat(chat, { referral: { headline: 'Patrol week', url: 'tel:900' } });

    expect(await screen.findByText('Patrol week')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });
});

it('says so when the open chat is erased', async () => {
  const { chat } = await anOpenChat();

  await live.db.recursiveDelete(live.db.doc(paths.conversation(chatKeyOf(chat))));

  expect(await screen.findByText('This conversation no longer exists.')).toBeOnTheScreen();
});

it('dismisses an owed reply after a question', async () => {
  const open = await anOpenChat(CLOSED_WITH_REPLY_OWED);

  await tap('Dismiss');
  await screen.findByText('Dismiss the owed reply?');
  await tap('Dismiss');

  await expectStored(open, { state: 'closed', waitingSince: null });
});

describe('the sheet of actions', () => {
  it('adds one label and removes another', async () => {
    const open = await anOpenChat({ labels: ['service'] });

    await chooseAction(/Labels/, 'Sales', 'Service');

    await expectStored(open, { labels: ['sales'] });
  });

  it('sets the priority', async () => {
    const open = await anOpenChat();

    await chooseAction(/Priority/, 'Urgent');

    await expectStored(open, { priority: 'urgent' });
  });

  it('says that a label needs a connection', async () => {
    const { phone } = await anOpenChat();
    await phone.goOffline();

    await chooseAction(/Labels/, 'Sales');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });

  it('lets a lead assign the chat to someone at another location', async () => {
    const company = await aLiveCompany();
    const chat = await company.addChat();
    await launchApp(company.lead);
    await openChat();

    await chooseAction(/Assign/, 'Riyadh showroom', /Faisal/);

    await expectStored({ company, chat }, { state: 'needs_human', assigneeId: company.faisal.id });
  });

  it('offers staff only labels and priority in a colleague’s chat', async () => {
    await anOpenChat({ holder: 'yousef' });

    await chooseAction();

    expect(screen.getAllByRole('button', { name: /Labels|Priority/ })).toHaveLength(2);
    expect(
      screen.queryByRole('button', { name: /Assign|Return|Call|Record|Needs no reply/ }),
    ).toBeNull();
  });

  it('returns one’s own chat to the team', async () => {
    const open = await anOpenChat();

    await chooseAction('Return to the team');

    await expectStored(open, { state: 'needs_human', assigneeId: null });
  });

  it('ends the wait for a message that needs no reply', async () => {
    const open = await anOpenChat();

    await chooseAction('Needs no reply');

    await expectStored(open, { state: 'human', waitingSince: null });
  });

  it('keeps the wait when the customer wrote again behind the sheet', async () => {
    const { company, chat } = await anOpenChat();
    await chooseAction();
    await company.changeChat(chat, { arrivals: chat.arrivals + 1, priority: 'high' });
    await screen.findByText('High');

    await tap('Needs no reply');

    expect(await screen.findByText(/The customer has written again/)).toBeOnTheScreen();
  });

  it('dials the customer and notes the call in the thread', async () => {
    await anOpenChat({ phone: '+971500000123' });

    await chooseAction('Call');

    await waitFor(() => expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+971500000123'));
    expect(await screen.findByText('Sara Khalil called the customer')).toBeOnTheScreen();
  });
});

it.each([
  ['waits for a person', { holder: null }],
  ['is held', { holder: 'sara' }],
  ['has closed', CLOSED_WITH_REPLY_OWED],
])('asks for the messages in its first round trip, in a chat that %s', async (_state, facts) => {
  const send = jest.spyOn(XMLHttpRequest.prototype, 'send');

  const { chat } = await anOpenChat(facts);

  const requests = send.mock.calls.map(([body]) => decodeURIComponent(String(body)));
  expect(requests.find((body) => body.includes(chat.id))).toContain('"collectionId":"messages"');
});
