import { fireEvent, screen } from '@testing-library/react-native';

import * as searchApi from '../../src/api/search';
import { tap, typeInto } from '../support/app/gestures';
import { expectRows, findRow, launchAtInbox } from '../support/app/inbox';
import type { Phone } from '../support/app/phone';
import { controlClock, passTime, stopClock } from '../support/app/system';
import type { Company } from '../support/company';
import { aLiveCompany } from '../support/liveCompany';

const FIELD = 'Name or phone number';

let company: Company;
let phone: Phone;
let serverSearch: jest.SpyInstance;
beforeEach(async () => {
  serverSearch = jest.spyOn(searchApi, 'searchConversations').mockClear();
  company = await aLiveCompany();
  await company.addChat({ customerName: 'Nadia Karim', phone: '+971550000199' });
  phone = await launchAtInbox(company.sara);
  await tap('Search');
});

it('finds احمد when أحمد is typed', async () => {
  await company.addChat({ customerName: 'احمد سمير' });

  await typeInto(FIELD, 'أحمد');

  await expectRows('احمد سمير');
});

it('finds +97150 when 050 is typed', async () => {
  await company.addChat({ customerName: 'Omar', phone: '+971500000123' });

  await typeInto(FIELD, '050');

  await expectRows('Omar');
});

it('finds a chat that has closed', async () => {
  await company.addChat({ customerName: 'Daniel Reyes', minutesAgo: 72 * 60 });

  await typeInto(FIELD, 'reyes');

  expect((await findRow('Daniel Reyes')).getByText('Closed')).toBeOnTheScreen();
});

it('opens a result under its customer’s name without waiting for the server', async () => {
  await company.addChat({ customerName: 'Daniel Reyes', minutesAgo: 72 * 60 });
  await typeInto(FIELD, 'Daniel');
  await expectRows('Daniel Reyes');
  phone.loseSignal();

  await tap(/Daniel Reyes/);

  expect(screen.getByRole('heading', { name: 'Daniel Reyes' })).toBeOnTheScreen();
});

it('shows what has changed on the way back from a chat', async () => {
  const chat = await company.addChat({ customerName: 'Omar' });
  await typeInto(FIELD, 'Omar');
  await tap(/Omar/);
  await company.changeChat(chat, { labels: ['sales'] });

  await tap('Back');

  expect(await (await findRow('Omar')).findByText('Sales')).toBeOnTheScreen();
});

it('asks the server once for a name typed without a pause', async () => {
  serverSearch.mockResolvedValueOnce([]);
  controlClock();
  stopClock();

  for (const text of ['Na', 'Nad', 'Nadia']) {
    await fireEvent.changeText(screen.getByLabelText(FIELD), text);
    await passTime(100);
  }
  await passTime(1000);

  expect(serverSearch.mock.calls.map(([, request]) => request)).toEqual([{ text: 'Nadia' }]);
});

it('says what to try when nobody matches', async () => {
  await typeInto(FIELD, 'Zainab');

  expect(await screen.findByText(/Nobody matches/)).toBeOnTheScreen();
});

it('starts afresh when the field is cleared', async () => {
  await typeInto(FIELD, 'Nadia');
  await expectRows('Nadia Karim');

  await tap('Clear');

  expect(screen.getByText('Find any customer’s chat, open or closed.')).toBeOnTheScreen();
});

it('offers another try after a failure', async () => {
  serverSearch.mockRejectedValueOnce(new Error('The server is down.'));
  await fireEvent.changeText(screen.getByLabelText(FIELD), 'Nadia');

  await tap('Try again');

  await expectRows('Nadia Karim');
});

it('waits while offline, and searches once the connection returns', async () => {
  await phone.goOffline();
  await typeInto(FIELD, 'Nadia');
  await screen.findByText('Search will work again when you are back online.');

  await phone.goOnline();

  await expectRows('Nadia Karim');
});
