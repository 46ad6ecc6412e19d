import { rehearse } from '../../../../bench/agent/rehearsal';
import { aLocation, inDubai } from '../../../../test/support/builders';

const A_PHOTO = { attachment: { kind: 'image', state: 'copying', mimeType: 'image/jpeg' } };
const OIL_CHANGE = 'oil change for my Patrol tomorrow at 4pm';
const A_LEAD = 'I’m Sara, I want to buy a Camry, budget 120k';

/** Plays the steps in turn and gives the last response. A step in square brackets is a tap. */
async function play(steps, stage = {}) {
  const chat = rehearse(stage);
  let response;
  for (const step of steps) {
    response = await (step[0] === '[' ? chat.tap(step.slice(1, -1)) : chat.write(step));
  }
  return response;
}

describe('by buttons and short answers alone', () => {
  it.each([
    ['English', 'Sara', ['Hi', '[Buy a car]', '[Nissan Patrol]', '250k', 'Sara', '[Yes, confirm]']],
    ['Arabic', 'سارة', ['مرحبا', '[شراء سيارة]', '[باترول]', '٢٥٠ ألف', 'سارة', '[نعم، أكّد]']],
  ])('stores a lead in %s', async (_language, name, steps) => {
    expect((await play(steps)).outcome).toEqual({
      type: 'lead',
      fields: { name, interest: 'purchase', model: 'Nissan Patrol', budget: 250_000 },
    });
  });

  it.each([
    [
      'English',
      [
        'Hi',
        '[Book a service]',
        'Camry 2020',
        '[Brakes]',
        '[Tuesday 12 Jan]',
        '[10:30 am]',
        '[Yes, confirm]',
      ],
    ],
    [
      'Arabic',
      [
        'هلا',
        '[حجز صيانة]',
        'Camry 2020',
        '[الفرامل]',
        '[الثلاثاء 12 يناير]',
        '[10:30 صباحاً]',
        '[نعم، أكّد]',
      ],
    ],
  ])('books a service in %s', async (_language, steps) => {
    expect((await play(steps)).outcome).toEqual({
      type: 'appointment',
      fields: {
        vehicle: 'Toyota Camry 2020',
        serviceType: 'brakes',
        startsAt: inDubai('2027-01-12 10:30'),
      },
    });
  });

  it.each([
    ['English', ['Hi', '[Value my car]', 'Accord', '2018', '90000', A_PHOTO, '[Yes, confirm]']],
    ['Arabic', ['هلا', '[تقييم سيارتي]', 'أكورد', '٢٠١٨', 'تسعين ألف', A_PHOTO, '[نعم، أكّد]']],
  ])('stores a valuation request in %s', async (_language, steps) => {
    expect((await play(steps)).outcome).toEqual({
      type: 'valuation',
      fields: {
        make: 'Honda',
        model: 'Accord',
        year: 2018,
        mileage: 90_000,
        photos: ['/media/dune/chat/m6'],
      },
    });
  });

  it('stores a test drive without asking for a budget', async () => {
    const { outcome } = await play(['Hi', '[Test drive]', '[Toyota Prado]', 'yes'], {
      customerName: 'Nadia',
    });

    expect(outcome.fields).toEqual({
      name: 'Nadia',
      interest: 'test_drive',
      model: 'Toyota Prado',
      budget: null,
    });
  });
});

describe('in free text', () => {
  it('books a service for a customer who writes in Gulf dialect at 23:00', async () => {
    const { outcome } = await play(['ابي احجز صيانة للباترول باجر العصر', 'ايه'], {
      now: inDubai('2027-01-11 23:00'),
    });

    expect(outcome.fields).toEqual({
      vehicle: 'Nissan Patrol',
      serviceType: 'routine',
      startsAt: inDubai('2027-01-12 16:00'),
    });
  });

  it('asks only for what is missing', async () => {
    expect((await play(['I want to sell my 2019 Prado'])).dialogue.asked).toBe('mileage');
  });

  it('asks for a name when the profile holds only an emoji', async () => {
    expect((await play(['test drive the Camry'], { customerName: '🌹' })).dialogue.asked).toBe(
      'name',
    );
  });

  it('answers a question in the middle of a job and keeps the job as it was', async () => {
    const { outcome } = await play([
      OIL_CHANGE,
      'how much is the Camry, and are you open on Sunday?',
      'yes',
    ]);

    expect(outcome.fields).toMatchObject({
      vehicle: 'Nissan Patrol',
      startsAt: inDubai('2027-01-12 16:00'),
    });
  });

  it('offers to go back to an interrupted job', async () => {
    const { reply } = await play(['I need a service', A_LEAD, 'yes']);

    expect(reply.body).toContain('go on with booking the service?');
  });

  it('drops a job when told to', async () => {
    expect((await play([OIL_CHANGE, 'never mind'])).dialogue.jobs).toEqual([]);
  });

  it('takes scratches and an old accident as part of a valuation', async () => {
    const response = await play(['sell my Camry 2018', 'it has scratches and one minor accident']);

    expect(response).toMatchObject({ handover: null, dialogue: { jobs: ['valuation'] } });
  });

  it('offers a colleague where there is no workshop', async () => {
    const { dialogue } = await play(['I need a service'], {
      location: aLocation({ serviceCapacity: 0 }),
    });

    expect(dialogue).toMatchObject({ jobs: [], asked: 'askTeam' });
  });
});

describe('the read-back', () => {
  it('shows every detail and stores nothing yet', async () => {
    const { reply, outcome } = await play([OIL_CHANGE]);

    expect(reply.body).toContain(
      'Car: Nissan Patrol\nWork: Oil change\nWhen: Tuesday 12 Jan at 4:00 pm',
    );
    expect(outcome).toBeNull();
  });

  it.each(['actually make it Sunday 10am', 'change the appointment to Sunday at 10'])(
    'takes the correction "%s"',
    async (correction) => {
      const { outcome } = await play([OIL_CHANGE, correction, 'yes']);

      expect(outcome.fields.startsAt).toEqual(inDubai('2027-01-17 10:00'));
    },
  );

  it.each(['no', 'not ok', 'yes but at 5', 'yes, but wait', 'ok how much is it?', 'are you sure?'])(
    'stores nothing on "%s"',
    async (answer) => {
      expect((await play([OIL_CHANGE, answer])).outcome).toBeNull();
    },
  );

  it('stores what was read back on "yes, book the service now"', async () => {
    const { outcome } = await play([OIL_CHANGE, 'yes, book the service now']);

    expect(outcome.fields).toMatchObject({
      serviceType: 'oil_change',
      startsAt: inDubai('2027-01-12 16:00'),
    });
  });

  it('asks again for the detail that the customer picks', async () => {
    const { outcome } = await play([A_LEAD, '[Change something]', '[Budget]', '140k', 'yes']);

    expect(outcome.fields.budget).toBe(140_000);
  });

  it('stores nothing more when its button is tapped a second time', async () => {
    expect((await play([OIL_CHANGE, 'yes', { choiceId: 'intent=confirm' }])).outcome).toBeNull();
  });
});

describe('a web visitor with no number', () => {
  it('is asked for one before the read-back', async () => {
    expect((await play([OIL_CHANGE], { isReachable: false })).dialogue.asked).toBe('phone');
  });

  it('can still book without giving one', async () => {
    expect((await play([OIL_CHANGE, '[Skip]', 'yes'], { isReachable: false })).outcome.type).toBe(
      'appointment',
    );
  });
});

describe('consent', () => {
  it.each([
    ['yes', 'opted_in'],
    ['no thanks', 'opted_out'],
    ['where are you?', null],
  ])('takes "%s" after a lead as %s', async (answer, marketing) => {
    const response = await play([A_LEAD, 'yes', answer], { needsConsent: true });

    expect(response.marketing?.choice ?? null).toBe(marketing);
  });

  it('is not asked for by a company that sends no follow-ups', async () => {
    expect((await play([A_LEAD, 'yes'])).dialogue.asked).toBeNull();
  });

  it('ends at once on STOP', async () => {
    expect((await play(['STOP'])).marketing.choice).toBe('opted_out');
  });

  it('is checked with the customer when the wish to stop is less plain', async () => {
    expect(await play(['leave me alone'])).toMatchObject({
      marketing: null,
      dialogue: { asked: 'optOut' },
    });
  });
});
