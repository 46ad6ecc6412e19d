// What the screens do with a list that is refused, or a document that they cannot read.
import { screen } from '@testing-library/react-native';

import { chatKeyOf } from '../../domain/conversation';
import { localDate } from '../../domain/localTime';
import { paths } from '../../domain/paths';
import * as inboxApi from '../../src/api/inbox';
import { THREAD_PAGE_SIZE } from '../../src/api/thread';
import { PAGE_SIZE } from '../../src/hooks/useInbox';
import { tap } from '../support/app/gestures';
import { expectRows, launchAtInbox, openChat, scrollToRow } from '../support/app/inbox';
import { launchApp } from '../support/app/phone';
import { addLines } from '../support/app/thread';
import type { Company } from '../support/company';
import { aLiveCompany, live } from '../support/liveCompany';

const LOAD_FAILED = /This could not be loaded/;
const ALL_HANDLED = 'The agent is handling everything.';
const FROM_A_NEWER_SERVER = { language: 'ur' };

let company: Company;
beforeEach(async () => {
  company = await aLiveCompany();
});

// The server's sweep goes through every company, and could not read these either.
afterEach(() => live.db.recursiveDelete(live.db.collection(paths.conversations(company.tenantId))));

/** It has no messages, as their triggers could not read it either. */
async function addUnreadableChat() {
  const chat = await company.addChat({ steps: [] });
  await live.db.doc(paths.conversation(chatKeyOf(chat))).update(FROM_A_NEWER_SERVER);
}

describe('an inbox that the server refuses', () => {
  const { inboxSource } = inboxApi;
  let refusal;
  beforeEach(() => {
    refusal = jest
      .spyOn(inboxApi, 'inboxSource')
      .mockImplementation((backend, user, ...rest) =>
        inboxSource(backend, { ...user, tenantId: 'not-ours' }, ...rest),
      );
  });
  afterEach(() => refusal.mockRestore());

  it('says that it failed, and not that all is handled', async () => {
    await launchAtInbox(company.sara);

    expect(await screen.findByText(LOAD_FAILED)).toBeOnTheScreen();
    expect(screen.queryByText(ALL_HANDLED)).toBeNull();
  });

  it('loads on Try again', async () => {
    await company.addWaitingChat();
    await launchAtInbox(company.sara);
    await screen.findByText(LOAD_FAILED);
    refusal.mockRestore();

    await tap('Try again');

    await expectRows('Nadia Karim');
  });
});

describe('a chat that cannot be read', () => {
  it('is owned up to, in place of saying that all is handled', async () => {
    await addUnreadableChat();

    await launchAtInbox(company.sara);

    expect(await screen.findByText('Some chats cannot be shown')).toBeOnTheScreen();
    expect(screen.queryByText(ALL_HANDLED)).toBeNull();
  });

  it('does not hide the next page', async () => {
    await addUnreadableChat();
    await Promise.all(
      Array.from({ length: PAGE_SIZE - 1 }, () => company.addChat({ minutesAgo: 5 })),
    );
    await company.addChat({ customerName: 'Last', minutesAgo: 9 });
    await launchAtInbox(company.sara);
    await screen.findAllByText('Nadia Karim');

    await scrollToRow(PAGE_SIZE);

    expect(await screen.findByText('Last')).toBeOnTheScreen();
  });
});

describe('a message that cannot be read', () => {
  beforeEach(async () => {
    const chat = await company.addWaitingChat({ minutesAgo: 5 });
    await addLines(chat, THREAD_PAGE_SIZE);
    await live.db
      .collection(paths.messages(chatKeyOf(chat)))
      .doc('line-0010')
      .update(FROM_A_NEWER_SERVER);
    await launchApp(company.sara);
    await openChat();
  });

  it('is owned up to', async () => {
    expect(await screen.findByText('Some messages cannot be shown')).toBeOnTheScreen();
  });

  it('does not hide the earlier ones', async () => {
    expect(await screen.findByText('Show earlier messages')).toBeOnTheScreen();
  });
});

it('does not pass off figures that cannot be read as an empty day', async () => {
  const today = localDate(new Date(), 'Asia/Dubai');
  await live.db.doc(paths.dailyStats(company.tenantId, 'dubai', today)).set({ leads: 'many' });

  await launchApp(company.sara);

  expect(await screen.findByText(LOAD_FAILED)).toBeOnTheScreen();
  expect(screen.queryByText('Nothing yet today.')).toBeNull();
});
