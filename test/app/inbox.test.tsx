import { screen, waitFor } from '@testing-library/react-native';

import { PAGE_SIZE } from '../../src/hooks/useInbox';
import { tap } from '../support/app/gestures';
import {
  expectRows,
  findRow,
  launchAtInbox,
  openInbox,
  pullToRefresh,
  scrollToRow,
} from '../support/app/inbox';
import { launchApp } from '../support/app/phone';
import type { Company } from '../support/company';
import { customerWrites } from '../support/customer';
import { aLiveCompany, live } from '../support/liveCompany';

let company: Company;
beforeEach(async () => {
  company = await aLiveCompany();
});

/** "Customer 1" has waited longest. */
function addWaitingChats(count: number) {
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      company.addWaitingChat({ customerName: `Customer ${index + 1}`, minutesAgo: count - index }),
    ),
  );
}

describe('the order', () => {
  it('acceptance 2: lists the chat that needs a person above two that the agent holds', async () => {
    await company.addChat({ customerName: 'Anna', minutesAgo: 1 });
    await company.addWaitingChat({ customerName: 'Layla', minutesAgo: 2 });
    await company.addChat({ customerName: 'Omar', minutesAgo: 3 });

    await launchAtInbox(company.sara);

    await expectRows('Layla', 'Anna', 'Omar');
  });

  it('goes by priority, and then by the longest wait', async () => {
    await company.addWaitingChat({ customerName: 'Recent', minutesAgo: 2 });
    await company.addWaitingChat({ customerName: 'Patient', minutesAgo: 30 });
    await company.addWaitingChat({ customerName: 'Urgent', priority: 'urgent' });

    await launchAtInbox(company.sara);

    await expectRows('Urgent', 'Patient', 'Recent');
  });

  it('moves a chat to the top as soon as it needs a person', async () => {
    await company.addChat({ customerName: 'Anna' });
    const omar = await company.addChat({ customerName: 'Omar', minutesAgo: 3 });
    await launchAtInbox(company.sara);
    await expectRows('Anna', 'Omar');

    await company.changeChat(omar, { state: 'needs_human' });

    await expectRows('Omar', 'Anna');
  });
});

it('says that the agent is handling everything once the last chat has closed', async () => {
  await company.addChat({ minutesAgo: 25 * 60 });

  await launchAtInbox(company.sara);

  expect(await screen.findByText('The agent is handling everything.')).toBeOnTheScreen();
});

it('loads the next page at the end of the first', async () => {
  await addWaitingChats(PAGE_SIZE + 1);
  await launchAtInbox(company.sara);
  await screen.findByText('Customer 1');

  await scrollToRow(PAGE_SIZE);

  expect(await screen.findByText(`Customer ${PAGE_SIZE + 1}`)).toBeOnTheScreen();
});

it('shows on return a message that arrived while the app was in the background', async () => {
  const chat = await company.addWaitingChat();
  const phone = await launchAtInbox(company.sara);
  await findRow();
  await phone.leaveApp();
  phone.loseSignal();
  await customerWrites(live, chat, 'Is anyone there?');

  phone.regainSignal();
  await phone.returnToApp();

  expect(await screen.findByText('Is anyone there?')).toBeOnTheScreen();
});

describe('the badge on the tab', () => {
  it('counts the chats at this location that need a person', async () => {
    await addWaitingChats(2);
    await company.addChat();
    await company.addWaitingChat({ locationId: 'riyadh' });

    await launchApp(company.sara);

    expect(await screen.findByLabelText('Waiting for a person: 2')).toBeOnTheScreen();
  });

  it('stops counting after nine', async () => {
    await addWaitingChats(10);

    await launchApp(company.sara);

    expect(await screen.findByLabelText('Waiting for a person: 9+')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function syncThenRelaunchOffline(shownOnceSynced: string) {
    const phone = await launchAtInbox(company.sara);
    await screen.findByText(shownOnceSynced);
    await waitFor(() => expect([...phone.storage.items.keys()].join()).toContain('inbox/mine'));
    await phone.goOffline();
    await phone.restart();
    await openInbox();
    return phone;
  }

  it('keeps the saved list through a relaunch and a pull to refresh', async () => {
    await company.addWaitingChat();
    await syncThenRelaunchOffline('Nadia Karim');

    await pullToRefresh('chat-list');

    expect(screen.getByText('Nadia Karim')).toBeOnTheScreen();
    expect(screen.getByText('Offline, showing last sync')).toBeOnTheScreen();
  });

  it('has the user’s own chats, though Mine was never opened', async () => {
    await company.addWaitingChat();
    await company.addChatHeldBy(company.sara, { customerName: 'Priya' });
    await syncThenRelaunchOffline('Priya');

    await tap('Mine');

    await expectRows('Priya');
  });

  it('does not claim from a saved copy that the agent is handling everything', async () => {
    await syncThenRelaunchOffline('The agent is handling everything.');

    expect(await screen.findByText(/No chats are saved in this list/)).toBeOnTheScreen();
  });

  it('catches up when the connection returns', async () => {
    await company.addChat();
    const phone = await syncThenRelaunchOffline('Nadia Karim');
    await company.addWaitingChat({ customerName: 'Layla' });

    await phone.goOnline();

    await expectRows('Layla', 'Nadia Karim');
    expect(screen.queryByText('Offline, showing last sync')).toBeNull();
  });
});
