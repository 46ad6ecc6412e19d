import { contentOf } from '../../../dev/standIns/whatsapp/customerActs';
import { messageWebhook } from '../../../dev/standIns/whatsapp/webhooks';
import { DAY_MS } from '../../../domain/durations';
import { minutesBefore, NOW } from '../../support/builders';
import { aChannel, aChannelWithQuestion } from './channel';

const USER_ID = 'AE.1000000000000001';
const NEW_USER_ID = 'AE.1000000000000002';
const NEW_PHONE = '+971500000202';

const withoutPhone = (customer, userId = USER_ID) => ({ ...customer, phone: undefined, userId });

it('answers a customer who has no phone number by their user id', async () => {
  const { whatsapp, nadia, reply, chat } = await aChannel();
  await whatsapp.customerSends(withoutPhone(nadia), 'Hello');

  await reply();

  expect(await chat()).toMatchObject({ customerName: 'Nadia Karim', hasPhone: false });
  expect(whatsapp.accepted).toMatchObject([{ recipient: USER_ID }]);
  expect(whatsapp.accepted[0]).not.toHaveProperty('to');
});

it('keeps one thread when WhatsApp first gives the phone, then both, then only the user id', async () => {
  const { whatsapp, nadia, company } = await aChannelWithQuestion();

  await whatsapp.customerSends({ ...nadia, userId: USER_ID }, 'Both');
  await whatsapp.customerSends(withoutPhone(nadia), 'Only the user id');

  expect(await company.readChats()).toMatchObject([{ arrivals: 3 }]);
});

it('keeps the phone number when a later message comes without it', async () => {
  const { whatsapp, nadia, customer } = await aChannel();
  await whatsapp.customerSends({ ...nadia, userId: USER_ID }, 'Both');

  await whatsapp.customerSends(withoutPhone(nadia), 'Only the user id');

  expect(await customer()).toMatchObject({ phone: nadia.phone, whatsappUserId: USER_ID });
});

it("gives a customer a thread with each of the company's numbers", async () => {
  const { whatsapp, nadia, company } = await aChannelWithQuestion();

  await whatsapp.customerSends({ ...nadia, phoneNumberId: company.riyadh.phoneNumberId }, 'Hello');

  expect(await company.readChats()).toHaveLength(2);
});

describe('after a change of number', () => {
  const change = { kind: 'change_number', phone: NEW_PHONE };

  it('the thread goes on', async () => {
    const { nadiaSends, whatsapp, nadia, company } = await aChannelWithQuestion();
    await nadiaSends(change);

    await whatsapp.customerSends({ ...nadia, phone: NEW_PHONE }, 'This is my new number');

    expect(await company.readChats()).toMatchObject([{ arrivals: 2 }]);
  });

  it('the thread goes on for a customer who has only a user id', async () => {
    const { whatsapp, nadia, company } = await aChannel();
    await whatsapp.customerSends(withoutPhone(nadia), 'Hello');
    await whatsapp.customerSends(withoutPhone(nadia), {
      kind: 'change_number',
      userId: NEW_USER_ID,
    });

    await whatsapp.customerSends(withoutPhone(nadia, NEW_USER_ID), 'Me again');

    expect(await company.readChats()).toMatchObject([{ arrivals: 2 }]);
  });

  it('the thread says so once, however often the notice comes', async () => {
    const { post, nadia, thread } = await aChannelWithQuestion();
    const notice = messageWebhook(nadia, contentOf(nadia, change), { at: NOW });

    await post(notice);
    await post(notice);

    expect(await thread()).toMatchObject([
      { author: 'customer' },
      { event: { kind: 'number_changed' } },
    ]);
  });

  it('replies go to the new number, even after a late message from the old one', async () => {
    const { nadiaSends, post, nadia, reply, whatsapp, company } = await aChannelWithQuestion();
    await nadiaSends(change);
    await post(messageWebhook(nadia, 'Sent before the change', { at: minutesBefore(NOW, 5) }));

    await reply();

    expect(await company.readChats()).toHaveLength(1);
    expect(whatsapp.accepted).toMatchObject([{ to: NEW_PHONE }]);
  });

  it("the old number's next owner gets a thread of their own", async () => {
    const { nadiaSends, whatsapp, nadia, clock, company } = await aChannelWithQuestion();
    await nadiaSends(change);
    clock.advance(90 * DAY_MS);

    await whatsapp.customerSends({ ...nadia, name: 'Omar' }, 'Hello');

    const names = (await company.readChats()).map(({ customerName }) => customerName);
    expect(names.sort()).toEqual(['Nadia Karim', 'Omar']);
  });
});
