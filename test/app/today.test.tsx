import { screen } from '@testing-library/react-native';

import { addMs, DAY_MS, MINUTE_MS } from '../../domain/durations';
import { addDays, instantAt, localDate } from '../../domain/localTime';
import { paths } from '../../domain/paths';
import { tap } from '../support/app/gestures';
import { expectRows, pullToRefresh } from '../support/app/inbox';
import { launchApp } from '../support/app/phone';
import { controlClock, passTime } from '../support/app/system';
import type { Company } from '../support/company';
import { NEVER_OPEN } from '../support/hours';
import { aLiveCompany, live } from '../support/liveCompany';

let company: Company;
beforeEach(async () => {
  // With no opening hours, the sweep makes no chat overdue behind a test's back.
  company = await aLiveCompany({ location: { hours: NEVER_OPEN } });
});

const dateInDubai = () => localDate(new Date(), 'Asia/Dubai');
const nextMidnightInDubai = () => instantAt(addDays(dateInDubai(), 1), '00:00', 'Asia/Dubai');

function storeStats(stats: object, date = dateInDubai()) {
  return live.db.doc(paths.dailyStats(company.tenantId, 'dubai', date)).set(stats);
}

describe('the pager', () => {
  it('opens on Today', async () => {
    await launchApp(company.sara);

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('moves the tab hint with a swipe', async () => {
    const phone = await launchApp(company.sara);

    await phone.swipeTo(1);

    expect(screen.getByRole('tab', { name: 'Inbox' })).toBeSelected();
  });
});

describe('the figures', () => {
  it('acceptance 12: a new appointment raises the bookings count by one after a refresh', async () => {
    await storeStats({ appointments: 6 });
    await launchApp(company.sara);
    await screen.findByLabelText('Service bookings: 6');
    const fields = {
      vehicle: 'Camry',
      serviceType: 'routine',
      startsAt: addMs(new Date(), DAY_MS),
    };

    await company.addChat({ steps: [{ outcome: { type: 'appointment', fields } }] });
    await pullToRefresh('today');

    expect(await screen.findByLabelText('Service bookings: 7')).toBeOnTheScreen();
  });

  it('are zeros on a day with nothing in it', async () => {
    await launchApp(company.sara);

    expect(await screen.findByText('Nothing yet today.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Conversations: 0')).toBeOnTheScreen();
  });

  it('give the location’s counts and their sources', async () => {
    await storeStats({
      conversations: 48,
      leads: 11,
      valuations: 3,
      bySource: { whatsapp: 44, reactivation: 4 },
    });

    await launchApp(company.sara);

    expect(await screen.findByLabelText('Conversations: 48')).toBeOnTheScreen();
    expect(screen.getByLabelText('Leads: 11')).toBeOnTheScreen();
    expect(screen.getByLabelText('Valuation requests: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('WhatsApp: 44')).toBeOnTheScreen();
    expect(screen.getByLabelText('Web chat: 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reactivation: 4')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing yet today.')).toBeNull();
  });

  it('give the user’s own pace', async () => {
    const pace = paths.userPace(
      { tenantId: company.tenantId, userId: company.sara.id },
      dateInDubai(),
    );
    await live.db.doc(pace).set({ takenOver: 9, handedBack: 6, medianFirstReplySec: 100 });

    await launchApp(company.sara);

    expect(await screen.findByLabelText('Taken over: 9')).toBeOnTheScreen();
    expect(screen.getByLabelText('Median first reply: 1m 40s')).toBeOnTheScreen();
    expect(screen.getByLabelText('Handed back: 6')).toBeOnTheScreen();
  });

  it('turn to the next day at the location’s midnight', async () => {
    await storeStats({ leads: 11 });
    await storeStats({ leads: 1 }, addDays(dateInDubai(), 1));
    controlClock();
    jest.setSystemTime(addMs(nextMidnightInDubai(), -MINUTE_MS));
    await launchApp(company.sara);
    await screen.findByLabelText('Leads: 11');

    await passTime(MINUTE_MS);

    expect(await screen.findByLabelText('Leads: 1')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function syncThenGoOffline() {
    await storeStats({ leads: 11 });
    controlClock();
    const phone = await launchApp(company.sara);
    await screen.findByLabelText('Leads: 11');
    await phone.goOffline();
    return phone;
  }

  it('shows the saved figures after a relaunch', async () => {
    const phone = await syncThenGoOffline();

    await phone.restart();

    expect(screen.getByLabelText('Leads: 11')).toBeOnTheScreen();
  });

  it('never shows yesterday’s saved figures as today’s', async () => {
    const phone = await syncThenGoOffline();
    jest.setSystemTime(nextMidnightInDubai());

    await phone.restart();

    expect(
      screen.getByText('Today’s figures will load when you are back online.'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Leads: 11')).toBeNull();
  });

  it('says so when a pull to refresh gets no answer', async () => {
    await syncThenGoOffline();

    await pullToRefresh('today');

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });
});

describe('waiting customers', () => {
  it.each([
    ['Waiting: 2', ['Fresh', 'Late']],
    ['Overdue: 1', ['Late']],
    ['Reply owed: 1', ['Owed']],
  ])('show a lead "%s", and a tap lists them', async (count, customers) => {
    await company.addChat({ customerName: 'Answered' });
    await company.addWaitingChat({ customerName: 'Elsewhere', locationId: 'riyadh' });
    await company.addWaitingChat({ customerName: 'Fresh' });
    await company.addWaitingChat({ customerName: 'Owed', minutesAgo: 36 * 60 });
    const late = await company.addChatHeldBy(company.sara, {
      customerName: 'Late',
      minutesAgo: 20,
    });
    await company.changeChat(late, { overdue: true });
    await launchApp(company.lead);

    await tap(count);

    await expectRows(...customers);
  });

  it('are counted as they come', async () => {
    await launchApp(company.lead);
    await screen.findByLabelText('Waiting: 0');

    await company.addWaitingChat();

    expect(await screen.findByLabelText('Waiting: 1')).toBeOnTheScreen();
  });

  it('are not counted for staff', async () => {
    await launchApp(company.sara);

    await screen.findByText('Your pace');
    expect(screen.queryByText('Customers right now')).toBeNull();
  });
});
