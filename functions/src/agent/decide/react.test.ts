import { rehearse } from '../../../../bench/agent/rehearsal';

const BRAKES = 'brakes for my Patrol tomorrow at 4pm';

async function lastResponseTo(...messages) {
  const chat = rehearse();
  for (const message of messages.slice(0, -1)) await chat.write(message);
  return chat.write(messages.at(-1));
}

it('repeats the time that it booked', async () => {
  const { reply } = await lastResponseTo(BRAKES, 'yes', 'when is my appointment?');

  expect(reply.body).toBe('We booked you in for Tuesday 12 Jan at 4:00 pm.');
});

it('keeps the first kind of work when a second is added, and says so', async () => {
  const { reply } = await lastResponseTo(BRAKES, 'and an oil change too');

  expect(reply.body).toMatch(/one kind of work.*Work: Brakes/s);
});

it('books nothing on a yes that takes the work to be free', async () => {
  expect((await lastResponseTo(BRAKES, 'so it’s free, right?', 'yes')).outcome).toBeNull();
});

it('takes the answer to its open question after offering a colleague', async () => {
  const { reply } = await lastResponseTo(
    'brakes for my Patrol tomorrow',
    'how long does it take?',
    '11',
  );

  expect(reply.body).toContain('Tuesday 12 Jan at 11:00 am');
});

it('keeps the chat when an OK comes with another model', async () => {
  expect((await lastResponseTo('how much is the Tahoe?', 'ok the Prado then')).handover).toBeNull();
});

it('takes the second car of a trade-in for the one that is wanted', async () => {
  const { dialogue } = await lastResponseTo('أبي أبدل التيما ٢٠١٨ بباترول');

  expect(dialogue).toMatchObject({
    jobs: ['valuation', 'lead'],
    details: { model: 'Altima', wantedModel: 'Patrol' },
  });
});

it('takes two digits for the year that it asked for', async () => {
  expect((await lastResponseTo('sell my Camry', '19')).dialogue.details.year).toBe(2019);
});

it('quotes no new car to someone who asks what their own will fetch', async () => {
  const { reply } = await lastResponseTo('sell my Camry', 'how much will I get?');

  expect(reply.body).toMatch(/^Our team can give you a figure/);
});

it('lists only the models within a budget', async () => {
  const { reply } = await lastResponseTo('anything under 70k?');

  expect(reply.body.match(/.*: from .*/g)).toEqual([expect.stringContaining('Nissan Sunny')]);
});

it('takes a name that is also the word for a human', async () => {
  expect((await lastResponseTo('أبي أجرب الباترول', 'بشرى')).handover).toBeNull();
});

it('lets the first words set the language, not a photo before them', async () => {
  const photo = { attachment: { kind: 'image', state: 'copying', mimeType: 'image/jpeg' } };

  expect((await lastResponseTo(photo, 'كم تسوى')).reply.language).toBe('ar');
});

it('puts an emergency one tap away when it has not understood', async () => {
  const chat = rehearse();
  await chat.write('zxcv');

  expect((await chat.tap('Accident, breakdown')).handover.priority).toBe('urgent');
});
