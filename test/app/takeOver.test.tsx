import { screen, waitFor } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';

import { actOnConversation } from '../../functions/src/actions/act';
import { anOpenChat, CLOSED_WITH_REPLY_OWED, replyInput, sendReply } from '../support/app/composer';
import { tap } from '../support/app/gestures';
import { expectStored } from '../support/app/thread';
import { live } from '../support/liveCompany';

const WITH_THE_AGENT = {
  holder: null,
  steps: [{ customer: 'Can I talk to a person?' }, { agent: 'What is it about?' }],
};

const takeOverElsewhere = (user, chat) =>
  actOnConversation(live, user, { conversationId: chat.id, action: 'takeOver' });

it('acceptance 3: the composer is disabled in an agent chat until Take over assigns it to oneself', async () => {
  const open = await anOpenChat(WITH_THE_AGENT);
  expect(replyInput()).toBeDisabled();

  await tap('Take over');

  await waitFor(() => expect(replyInput()).toBeEnabled());
  await expectStored(open, { state: 'human', assigneeId: open.company.sara.id });
});

it('acceptance 4: of two people who take over at once, one succeeds and the other is told who', async () => {
  const { company, chat } = await anOpenChat({ holder: null });
  const send = globalThis.fetch;
  // Yousef's request gets in while Sara's is on its way.
  const slowLink = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    if (String(url).endsWith('/actOnConversation')) await takeOverElsewhere(company.yousef, chat);
    return send(url, options);
  });

  await tap('Take over');

  // Once as the call's answer, and once to stay, above the composer.
  await waitFor(() =>
    expect(screen.getAllByText('Already taken by Yousef Nasser')).toHaveLength(2),
  );
  expect(replyInput()).toBeDisabled();
  expect(await company.readChat(chat)).toMatchObject({
    state: 'human',
    assigneeId: company.yousef.id,
  });
  slowLink.mockRestore();
});

it('opens the composer on the call’s answer, without waiting for the listener', async () => {
  const services = jest.fn(() => ({}));
  await anOpenChat({ holder: null }, { services });
  await disableNetwork(services.mock.lastCall[0].backend.firestore);

  await tap('Take over');

  await waitFor(() => expect(replyInput()).toBeEnabled());
});

it('opens a colleague’s chat read-only', async () => {
  await anOpenChat({ holder: 'yousef' });

  expect(screen.getByText('Already taken by Yousef Nasser')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Take over|Hand back/ })).toBeNull();
});

it('offers no Take over in a closed chat', async () => {
  await anOpenChat(CLOSED_WITH_REPLY_OWED);

  expect(screen.queryByRole('button', { name: 'Take over' })).toBeNull();
});

it('says that Take over needs a connection', async () => {
  const { phone } = await anOpenChat({ holder: null });
  await phone.goOffline();

  await tap('Take over');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
});

describe('Hand back', () => {
  it('gives the chat to the agent, and says so in the thread', async () => {
    const open = await anOpenChat();

    await tap('Hand back');

    expect(await screen.findByText('Sara Khalil handed back to Noor')).toBeOnTheScreen();
    await expectStored(open, { state: 'agent', assigneeId: null });
  });

  it('waits for the reply that was just written', async () => {
    const open = await anOpenChat();
    await sendReply('See you at five');

    await tap('Hand back');

    await expectStored(open, { state: 'agent' });
    await open.expectReplies({ body: 'See you at five' });
  });

  it('says that it needs a connection while a reply waits offline', async () => {
    const { phone } = await anOpenChat();
    await phone.goOffline();
    await sendReply('See you at five');

    await tap('Hand back');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });
});
