import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../domain/durations';
import * as customerName from '../../src/i18n/customerName';
import { tap, typeInto } from '../support/app/gestures';
import { findRow, launchAtInbox, openChat } from '../support/app/inbox';
import { controlClock, passTime } from '../support/app/system';
import { ALWAYS_OPEN, NEVER_OPEN } from '../support/hours';
import { aLiveCompany } from '../support/liveCompany';

describe('a row', () => {
  it('shows the channel, language, priority, labels, state and assignee', async () => {
    const company = await aLiveCompany();
    await company.addChatHeldBy(company.yousef, { priority: 'urgent', labels: ['trade-in'] });

    await launchAtInbox(company.sara);

    const row = await findRow();
    expect(row.getByLabelText('WhatsApp')).toBeOnTheScreen();
    expect(row.getByText('EN')).toBeOnTheScreen();
    expect(row.getByLabelText('Urgent priority')).toBeOnTheScreen();
    expect(row.getByText('Trade-in')).toBeOnTheScreen();
    expect(row.getByText('With Yousef')).toBeOnTheScreen();
    expect(row.getByRole('img', { name: 'Yousef Nasser' })).toHaveTextContent('YN');
  });

  it('calls the agent by its Arabic name in Arabic', async () => {
    const company = await aLiveCompany();
    await company.addChat();

    await launchAtInbox(company.sara, { language: 'ar' });

    expect((await findRow()).getByText('مع نور')).toBeOnTheScreen();
  });

  it('gives a name to a web visitor who has none', async () => {
    const company = await aLiveCompany();
    await company.addChat({ channel: 'webchat', customerName: '' });

    await launchAtInbox(company.sara);

    expect(await screen.findByText('Website visitor')).toBeOnTheScreen();
  });

  it('says that a chat assigned to the user needs them', async () => {
    const { sara, addWaitingChat, changeChat } = await aLiveCompany();
    await changeChat(await addWaitingChat(), {
      assigneeId: sara.id,
      assigneeName: sara.displayName,
    });

    await launchAtInbox(sara);

    expect((await findRow()).getByText('Needs you')).toBeOnTheScreen();
  });

  it('stays as Reply owed when the chat closed on a waiting customer', async () => {
    const company = await aLiveCompany();
    await company.addWaitingChat({ minutesAgo: 36 * 60 });

    await launchAtInbox(company.sara);

    expect((await findRow()).getByText('Reply owed')).toBeOnTheScreen();
  });

  it('warns of a reply that was refused after the user had left the chat', async () => {
    const company = await aLiveCompany();
    const chat = await company.addChatHeldBy(company.sara);
    const phone = await launchAtInbox(company.sara);
    await openChat();
    await phone.goOffline();
    await typeInto('Reply', 'Yes');
    await tap('Send');
    await tap('Back');

    await company.changeChat(chat, { assigneeId: company.yousef.id });
    await phone.goOnline();

    expect(await (await findRow()).findByText('Not sent')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it.each([
    ['sara', 'You:'],
    ['yousef', 'Yousef:'],
  ] as const)('shows Sara a reply by %s under "%s"', async (author, marker) => {
    const company = await aLiveCompany();
    await company.addChat({
      steps: [{ customer: 'Hello' }, { takeOver: company[author] }, { staff: 'Welcome' }],
    });

    await launchAtInbox(company.sara);

    expect((await findRow()).getByText(marker)).toBeOnTheScreen();
  });

  it.each([
    ['audio', '', 'Voice note'],
    ['deleted', '', 'Deleted message'],
    ['image', 'The rear bumper', 'The rear bumper'],
  ] as const)('of kind %s with the text "%s" reads "%s"', async (kind, text, shown) => {
    const company = await aLiveCompany();
    const preview = { messageId: 'last', author: 'customer', staffId: null, kind, text } as const;
    await company.changeChat(await company.addChat(), { preview });

    await launchAtInbox(company.sara);

    expect((await findRow()).getByText(shown)).toBeOnTheScreen();
  });
});

describe('a wait', () => {
  it('runs on, and becomes overdue past the reply target', async () => {
    const company = await aLiveCompany({ location: { hours: ALWAYS_OPEN } });
    await company.addWaitingChat({ minutesAgo: 1.5 });
    controlClock();
    await launchAtInbox(company.sara);
    await screen.findByText('waiting 2 min');
    expect(screen.queryByText('Overdue')).toBeNull();

    await passTime(4 * MINUTE_MS);

    expect(screen.getByText('waiting 6 min')).toBeOnTheScreen();
    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });

  it('is not overdue while the showroom is closed', async () => {
    const company = await aLiveCompany({ location: { hours: NEVER_OPEN } });
    await company.addWaitingChat({ minutesAgo: 180 });

    await launchAtInbox(company.sara);

    expect(await screen.findByText('waiting 3 h')).toBeOnTheScreen();
    expect(screen.queryByText('Overdue')).toBeNull();
  });

  it('tells the team when it is overdue and its holder goes Away', async () => {
    const company = await aLiveCompany({ location: { hours: ALWAYS_OPEN } });
    await company.addChatHeldBy(company.yousef, { minutesAgo: 10 });
    await launchAtInbox(company.sara);
    await screen.findByText('Overdue');

    await company.changeUser(company.yousef, { status: 'away' });

    expect(await screen.findByText('Yousef is Away')).toBeOnTheScreen();
  });
});

describe('drawing', () => {
  /** A row looks up its customer's name each time it is drawn. */
  function watchRowsDrawn() {
    const lookUp = jest.spyOn(customerName, 'customerNameOf').mockClear();
    return () => lookUp.mock.calls.map(([conversation]) => conversation.customerName);
  }

  it('draws one row again when one conversation changes', async () => {
    const company = await aLiveCompany();
    await company.addWaitingChat();
    const anna = await company.addChat({ customerName: 'Anna' });
    await launchAtInbox(company.sara);
    await screen.findByLabelText('Unread');
    const rowsDrawn = watchRowsDrawn();

    await company.changeChat(anna, { labels: ['sales'] });

    await screen.findByText('Sales');
    expect(rowsDrawn()).toEqual(['Anna']);
  });

  it('draws no row again when the clock ticks', async () => {
    const company = await aLiveCompany();
    await company.addWaitingChat({ minutesAgo: 0.5 });
    controlClock();
    await launchAtInbox(company.sara);
    await screen.findByLabelText('Unread');
    const rowsDrawn = watchRowsDrawn();

    await passTime(MINUTE_MS);

    await screen.findByText('waiting 2 min');
    expect(rowsDrawn()).toEqual([]);
  });
});
