import { screen, waitFor } from '@testing-library/react-native';

import { chatKeyOf } from '../../domain/conversation';
import { addMs, DAY_MS } from '../../domain/durations';
import { nextOpenPeriod } from '../../domain/hours';
import { mediaPath } from '../../domain/media';
import { anOpenChat } from '../support/app/composer';
import { tap, typeInto } from '../support/app/gestures';
import { openChat } from '../support/app/inbox';
import { arrives, chooseAction } from '../support/app/thread';
import { anAttachment } from '../support/attachments';
import { aLocation, inDubai, minutesAfter } from '../support/builders';

const LEAD = {
  type: 'lead',
  fields: { name: 'Nadia', interest: 'test_drive', model: 'RX', budget: 290_000 },
};
const PRADO = {
  type: 'valuation',
  fields: { make: 'Toyota', model: 'Prado', year: 2019, mileage: 85_000, photos: [] },
};
const aBooking = (startsAt) => ({
  type: 'appointment',
  fields: { vehicle: 'Camry', serviceType: 'oil_change', startsAt },
});

/** 09:00 in Dubai, a few days from now. */
const { opensAt: OPENING } = nextOpenPeriod(aLocation(), addMs(new Date(), 2 * DAY_MS));

const aChatThatProduced = (outcome) =>
  anOpenChat({
    holder: null,
    steps: [{ customer: 'Can I talk to a person?' }, { agent: 'Noted.' }, { outcome }],
  });

async function aFormFor(kind, facts = {}) {
  const open = await anOpenChat(facts);
  await chooseAction('Record an outcome', kind);
  const expectRecorded = (fields) =>
    waitFor(async () => {
      const outcomes = await open.company.readOutcomes();
      expect(
        outcomes.filter(({ conversationId }) => conversationId === open.chat.id),
      ).toMatchObject([{ fields }]);
    });
  return { ...open, expectRecorded };
}

describe('an outcome’s detail', () => {
  it.each([
    ['Sales lead', LEAD, ['Nadia', 'Test drive', 'RX', 'AED 290,000']],
    [
      'Service booking',
      aBooking(inDubai('2027-01-09 09:30')),
      ['Camry', 'Sat 9 Jan, 09:30', 'Oil change'],
    ],
    ['Valuation request', PRADO, ['Toyota', 'Prado', '2019', '85,000 km']],
  ])('opens from the card of a %s', async (kind, outcome, details) => {
    await aChatThatProduced(outcome);

    await tap(new RegExp(kind));

    for (const detail of [...details, 'New'])
      expect(await screen.findByText(detail)).toBeOnTheScreen();
  });

  it('opens from the saved thread with no connection', async () => {
    const { phone } = await aChatThatProduced(LEAD);
    await screen.findByText('Sales lead');
    await phone.goOffline();
    await phone.restart();
    await openChat();

    await tap(/Sales lead/);

    expect(await screen.findByText('AED 290,000')).toBeOnTheScreen();
  });
});

describe('recording a lead', () => {
  it('starts from what the agent has learned, and ends as a card in the thread', async () => {
    const { expectRecorded } = await aFormFor('Sales lead', { brief: [LEAD] });

    await tap('Save');

    await expectRecorded(LEAD.fields);
    expect(await screen.findByText('RX · Test drive · budget AED 290,000')).toBeOnTheScreen();
  });

  it('takes a budget in Arabic digits', async () => {
    const { expectRecorded } = await aFormFor('Sales lead');
    await typeInto('Model', 'Patrol');
    await typeInto(/Budget/, '١٨٥٬٠٠٠');

    await tap('Save');

    await expectRecorded({ name: 'Nadia Karim', model: 'Patrol', budget: 185_000 });
  });

  it('says beside each field what is wrong with it', async () => {
    await aFormFor('Sales lead');
    await typeInto(/Budget/, 'plenty');

    await tap('Save');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an amount, such as 185,000.')).toBeOnTheScreen();
  });

  it('keeps the entries when there is no connection', async () => {
    const { phone } = await aFormFor('Sales lead');
    await typeInto('Model', 'Patrol');
    await phone.goOffline();

    await tap('Save');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Model')).toHaveDisplayValue('Patrol');
  });

  it('asks before entries are left behind', async () => {
    await aFormFor('Sales lead');
    await typeInto('Model', 'Patrol');

    await tap('Back');
    await screen.findByText('Leave without saving?');
    await tap('Leave');

    expect(await screen.findByRole('button', { name: 'Hand back' })).toBeOnTheScreen();
  });
});

describe('recording an appointment', () => {
  it('books the time on the location’s clock', async () => {
    const { expectRecorded } = await aFormFor('Service booking', { brief: [aBooking(OPENING)] });
    await tap('Brakes');
    await tap('10:30');

    await tap('Save');

    await expectRecorded({ serviceType: 'brakes', startsAt: minutesAfter(OPENING, 90) });
  });

  it('asks for a time when the one that the agent heard has passed', async () => {
    await aFormFor('Service booking', { brief: [aBooking(addMs(OPENING, -7 * DAY_MS))] });

    await tap('Save');

    expect(await screen.findByText('Pick a time.')).toBeOnTheScreen();
  });

  it('offers the nearest free times when the slot is full', async () => {
    const { company, expectRecorded } = await aFormFor('Service booking', {
      brief: [aBooking(OPENING)],
    });
    const steps = Array(company.location.serviceCapacity).fill({ outcome: aBooking(OPENING) });
    await company.addChat({ customerName: 'Omar Haddad', steps });

    await tap('Save');
    await screen.findByText('That time is not free.');
    await tap(/, 09:30$/);
    await tap('Save');

    await expectRecorded({ startsAt: minutesAfter(OPENING, 30) });
  });
});

it('records a valuation with the photos that were ticked', async () => {
  const form = await aFormFor('Valuation request', { brief: [PRADO] });
  const attachment = anAttachment({ kind: 'image' });
  await arrives(form, { id: 'licence', arrival: 2, attachment });
  await arrives(form, { id: 'car', arrival: 3, attachment });
  await tap('Photo 2', 'checkbox');

  await tap('Save');

  await form.expectRecorded({ year: 2019, photos: [mediaPath(chatKeyOf(form.chat), 'car')] });
});
