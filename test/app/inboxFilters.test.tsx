import { screen } from '@testing-library/react-native';

import { paths } from '../../domain/paths';
import { tap } from '../support/app/gestures';
import { expectRows, findRow, launchAtInbox, openInbox } from '../support/app/inbox';
import type { Company } from '../support/company';
import { aLiveCompany, live } from '../support/liveCompany';

let company: Company;
beforeAll(async () => {
  company = await aLiveCompany();
  const { sara, yousef, addWaitingChat, addChatHeldBy } = company;
  const labels = ['sales'];
  await Promise.all([
    addWaitingChat({ customerName: 'Amal', minutesAgo: 6, labels }),
    addWaitingChat({ customerName: 'Badr', minutesAgo: 5 }),
    addWaitingChat({ customerName: 'Carl', minutesAgo: 4, labels, locationId: 'riyadh' }),
    addChatHeldBy(sara, { customerName: 'Dina', minutesAgo: 3, labels }),
    addChatHeldBy(sara, { customerName: 'Emad', minutesAgo: 2, locationId: 'riyadh' }),
    addChatHeldBy(yousef, { customerName: 'Fadi', minutesAgo: 1, labels }),
  ]);
});

const SALES = ['Label', 'Sales'];
const EVERYWHERE = ['Dubai showroom', 'All locations'];

async function tapEach(buttons: string[]) {
  for (const button of buttons) await tap(button);
}

// Every query that the filters can make, so that the check for missing indexes sees each of them.
it.each([
  { taps: ['All'], rows: ['Amal', 'Badr', 'Dina', 'Fadi'] },
  { taps: [...SALES], rows: ['Amal', 'Dina', 'Fadi'] },
  { taps: [...EVERYWHERE], rows: ['Amal', 'Badr', 'Carl', 'Dina', 'Emad', 'Fadi'] },
  { taps: [...EVERYWHERE, ...SALES], rows: ['Amal', 'Carl', 'Dina', 'Fadi'] },
  { taps: ['Unassigned'], rows: ['Amal', 'Badr'] },
  { taps: ['Unassigned', ...SALES], rows: ['Amal'] },
  { taps: ['Unassigned', ...EVERYWHERE], rows: ['Amal', 'Badr', 'Carl'] },
  { taps: ['Unassigned', ...EVERYWHERE, ...SALES], rows: ['Amal', 'Carl'] },
  { taps: ['Mine'], rows: ['Dina', 'Emad'] },
  { taps: ['Mine', ...SALES], rows: ['Dina'] },
])('lists $rows after tapping $taps', async ({ taps, rows }) => {
  await launchAtInbox(company.sara);

  await tapEach(taps);

  await expectRows(...rows);
});

it('starts at the user’s own location', async () => {
  await launchAtInbox(company.faisal);

  await expectRows('Carl', 'Emad');
});

it('remembers the chosen location after a restart', async () => {
  const phone = await launchAtInbox(company.sara);
  await tapEach(['Dubai showroom', 'Riyadh showroom']);

  await phone.restart();
  await openInbox();

  await expectRows('Carl', 'Emad');
});

it('names the location of a chat that is not at the user’s own', async () => {
  await launchAtInbox(company.sara);

  await tap('Mine');

  expect((await findRow('Emad')).getByText('Riyadh showroom')).toBeOnTheScreen();
});

it('blames the filter for an empty list, and offers the way back to every chat', async () => {
  await launchAtInbox(company.maria);
  await tap('Mine');
  await screen.findByText('No chats are with you.');

  await tap('Show all chats');

  await expectRows('Amal', 'Badr', 'Dina', 'Fadi');
});

it('drops a chosen label that the administrator deletes', async () => {
  const { tenantId, sara, addChat } = await aLiveCompany();
  await addChat();
  await launchAtInbox(sara);
  await tapEach(SALES);
  await screen.findByText('No chats here have this label.');

  await live.db.collection(paths.labels(tenantId)).doc('sales').delete();

  await expectRows('Nadia Karim');
});

it('has no location filter in a company with one location', async () => {
  const { tenantId, sara } = await aLiveCompany();
  await live.db.doc(paths.location(tenantId, 'riyadh')).delete();

  await launchAtInbox(sara);

  expect(screen.queryByRole('button', { name: 'Dubai showroom' })).toBeNull();
});
