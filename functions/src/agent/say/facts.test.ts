import { rehearse } from '../../../../bench/agent/rehearsal';
import { DUNE_MOTORS } from '../../../../dev/demo/duneMotors';
import { aLocation } from '../../../../test/support/builders';

const inRiyadh = { location: aLocation(DUNE_MOTORS.locations[1]) };
const answerTo = async (question: string, stage = {}) =>
  (await rehearse(stage).write(question)).reply.body;

it('gives both halves of a split shift', async () => {
  expect(await answerTo('opening hours?', inRiyadh)).toContain(
    'Saturday to Thursday: 9:00 am to 12:30 pm and 4:00 pm to 9:30 pm\nFriday: closed',
  );
});

it('lists the coming exceptions with the hours', async () => {
  expect(await answerTo('opening hours?', inRiyadh)).toContain(
    'Ramadan (8 Feb to 8 Mar): 10:00 am to 3:00 pm and 9:00 pm to 1:00 am',
  );
});

it('gives an exception’s dates without its name where that is in the other language', async () => {
  const answer = await answerTo('متى دوامكم؟', inRiyadh);

  expect(answer).toContain('8 فبراير');
  expect(answer).not.toContain('Ramadan');
});

it.each(['Will anyone be at the showroom at 9 on Saturday?', 'هلاقي حد يوم السبت الساعة ٩'])(
  'answers "%s" with the hours',
  async (question) => {
    expect(await answerTo(question)).toContain('9:00');
  },
);

it('says that a holiday is closed, and when the showroom opens next', async () => {
  expect(await answerTo('are you open on 22 February?', inRiyadh)).toContain(
    'closed on Monday 22 Feb. We open again on Tuesday 23 Feb at 10:00 am',
  );
});

it('gives the address in the customer’s language', async () => {
  expect(await answerTo('وين موقعكم')).toContain('14 شارع الصقر');
});

it('quotes the price in the location’s own currency', async () => {
  expect(await answerTo('how much is the Patrol', inRiyadh)).toContain(
    'Nissan Patrol: from SAR 255,900',
  );
});

it('quotes no price that is listed only in another currency', async () => {
  expect(await answerTo('how much is the Hilux', inRiyadh)).not.toMatch(/\d/);
});

it('says so when a model is not listed', async () => {
  expect(await answerTo('do you have the BMW X5?')).toContain(
    'BMW X5 isn’t among our listed models',
  );
});

it('gives the company’s own answer word for word', async () => {
  expect(await answerTo('فيه ضمان؟')).toContain(DUNE_MOTORS.facts.answers[0].answer.ar);
});

it('admits that it does not know what the company has not entered', async () => {
  expect(await answerTo('how much is an oil change?')).toContain('I don’t have that information');
});

it('passes such a question to the team on a yes', async () => {
  const chat = rehearse();
  await chat.write('does the Prado have a sunroof?');

  expect((await chat.write('yes')).handover.reason).toBe('not_in_facts');
});
