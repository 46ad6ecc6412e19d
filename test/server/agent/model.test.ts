import { rehearse } from '../../../bench/agent/rehearsal';
import { aCompletion, aModelServedBy, aModelThat, aReadingAsJson } from './modelServer';

jest.mock('firebase-functions/logger');

describe('understanding', () => {
  it('follows the model where the built-in understanding is lost', async () => {
    const model = await aModelThat({
      reads: {
        intents: ['service'],
        ownCar: 'Nissan Patrol',
        serviceType: 'brakes',
        date: '2027-01-13',
        time: '11:00',
      },
    });

    const { reply } = await rehearse({ model }).write('the old beast squeals, midweek elevenses?');

    expect(reply.body).toContain(
      'Car: Nissan Patrol\nWork: Brakes\nWhen: Wednesday 13 Jan at 11:00 am',
    );
  });

  it('sends one structured request with the operator’s settings', async () => {
    const requests = [];
    const model = await aModelServedBy(
      (request, response) => {
        requests.push({ ...request.body, authorization: request.headers.authorization });
        response.json(aCompletion(aReadingAsJson({ intents: ['greeting'] })));
      },
      { apiKey: 'key', extraBody: { reasoning_effort: 'none' } },
    );

    await rehearse({ model }).write('Hi');

    expect(requests).toMatchObject([
      {
        model: 'local',
        authorization: 'Bearer key',
        reasoning_effort: 'none',
        messages: [{ role: 'system' }, { role: 'user' }],
        response_format: { type: 'json_schema' },
      },
    ]);
  });

  it('reads an answer that comes after thinking and inside a code fence', async () => {
    const content = `<think>Hmm.</think>\n\`\`\`json\n${aReadingAsJson({ intents: ['valuation'] })}\n\`\`\``;
    const model = await aModelServedBy((_request, response) => response.json(aCompletion(content)));

    expect((await rehearse({ model }).write('zxcv')).dialogue.jobs).toEqual(['valuation']);
  });

  it.each([
    ['never answers', () => {}],
    ['is down', (_request, response) => response.sendStatus(503)],
    ['hangs up', (request) => request.socket.destroy()],
    ['answers with no JSON', (_request, response) => response.json(aCompletion('Sure!'))],
    ['answers with no content', (_request, response) => response.json(aCompletion(null))],
    [
      'answers off schema',
      (_request, response) => response.json(aCompletion(aReadingAsJson({ intents: ['gift'] }))),
    ],
    [
      'is cut off',
      (_request, response) => response.json(aCompletion(aReadingAsJson({}), 'length')),
    ],
  ])('uses the built-in understanding when the model %s', async (_fault, handler) => {
    const model = await aModelServedBy(handler, { timeoutMs: 200 });

    expect((await rehearse({ model }).write('I need a service')).dialogue.jobs).toEqual([
      'appointment',
    ]);
  });

  it('hands over an emergency that the model overlooked', async () => {
    const model = await aModelThat({ reads: { intents: ['greeting'] } });

    expect((await rehearse({ model }).write('hi, I had an accident')).handover.reason).toBe(
      'emergency',
    );
  });

  it('stores nothing on the model’s word that was not read back first', async () => {
    const model = await aModelThat({
      reads: { intents: ['purchase', 'yes'], name: 'Sam', wantedCar: 'Camry', budget: 90_000 },
    });

    expect((await rehearse({ model }).write('Sam, Camry, 90k, confirmed')).outcome).toBeNull();
  });

  it('keeps no detail that is malformed or that the customer did not type', async () => {
    const model = await aModelThat({
      reads: {
        intents: ['service'],
        name: 'Sam',
        ownCar: 'Free of charge',
        year: 20_200,
        date: 'soon',
        time: '25:00',
      },
    });

    const { dialogue } = await rehearse({ model }).write('service please');

    expect(dialogue.details).toMatchObject({
      name: null,
      make: null,
      year: null,
      date: null,
      time: null,
    });
  });
});

describe('wording', () => {
  const answerWorded = async (words: string, reads = { intents: ['price'], wantedCar: 'Lexus' }) =>
    rehearse({ model: await aModelThat({ reads, words }) }).write('Tell me');
  const STOCK = 'The sales team can confirm what is in stock.';
  const FAITHFUL = `The Lexus LX starts at AED 510,000, the Lexus RX at AED 275,000 and the Lexus ES at AED 195,000. ${STOCK}`;

  it('uses wording that states the same facts', async () => {
    expect((await answerWorded(FAITHFUL)).reply.body).toContain(FAITHFUL);
  });

  it('uses wording that leaves out the lines that were not asked about', async () => {
    const { reply } = await answerWorded('The Lexus ES starts at AED 195,000.');

    expect(reply.body).not.toContain('LX');
  });

  it.each([
    ['another price', FAITHFUL.replace('510,000', '499,000')],
    [
      'prices moved between cars',
      FAITHFUL.replace('LX', 'ES').replace('the Lexus ES at', 'the Lexus LX at'),
    ],
    ['a promise', `${FAITHFUL} Insurance is included.`],
    ['half a line', FAITHFUL.replace(STOCK, 'It is in stock.')],
    ['a spelled-out figure', `${FAITHFUL} We have two.`],
    ['a link', `${FAITHFUL} https://us.in`],
  ])('falls back to the fixed text on %s', async (_invention, words) => {
    expect((await answerWorded(words)).reply.body).toContain(
      'From our price list:\nLexus LX: from AED 510,000',
    );
  });

  it('falls back to the fixed text on another hour', async () => {
    const { reply } = await answerWorded('On Tuesday 12 Jan we’re open 9:00 am to 11:00 pm.', {
      intents: ['hours'],
      date: '2027-01-12',
    });

    expect(reply.body).toContain('9:00 am to 9:00 pm');
  });

  it('never promises a colleague without handing over', async () => {
    const { reply, handover } = await answerWorded(`${FAITHFUL} A colleague will reply here.`);

    expect(reply.body).not.toContain('colleague');
    expect(handover).toBeNull();
  });

  it('never hands over without saying so', async () => {
    const { reply, handover } = await answerWorded('Happy to help.', { intents: ['person'] });

    expect(handover.reason).toBe('asked_for_person');
    expect(reply).toMatchObject({
      isNotice: true,
      body: expect.stringContaining('a colleague will reply here'),
    });
  });
});
