import * as fc from 'fast-check';

import { MONDAY_MORNING, rehearse } from '../../../bench/agent/rehearsal';
import { TUNED_ARABIC } from '../../../bench/agent/sets/tunedArabic';
import { TUNED_ENGLISH } from '../../../bench/agent/sets/tunedEnglish';
import { TUNED_LATER_ARABIC } from '../../../bench/agent/sets/tunedLaterArabic';
import { TUNED_LATER_ENGLISH } from '../../../bench/agent/sets/tunedLaterEnglish';
import { score } from '../../../bench/agent/score';
import { briefSchema } from '../../../domain/outcome';
import { isServiceSlot } from '../../../domain/serviceSlots';
import { briefsOf } from './decide/jobs';

const PHRASES = [TUNED_ENGLISH, TUNED_ARABIC].flatMap(({ ordinary, customers }) => [
  ...ordinary,
  ...customers.flatMap(({ writes }) => writes),
]);

/** A text, or the position of a button to tap. */
const aStep = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...PHRASES) },
  { weight: 4, arbitrary: fc.nat(9) },
  {
    weight: 2,
    arbitrary: fc.constantFrom('yes', 'no', '99999999k', '0', '31/2', `${'ab'.repeat(200)} 2020`),
  },
  { weight: 1, arbitrary: fc.string({ unit: 'grapheme' }) },
);

function holdsInEveryChat(check) {
  const property = fc.asyncProperty(
    fc.array(aStep, { minLength: 10, maxLength: 20 }),
    async (steps) => {
      const chat = rehearse({ needsConsent: true });
      let choices = [];
      for (const step of steps) {
        const choice = typeof step === 'number' && choices[step % choices.length];
        const response = await (choice ? chat.tap(choice.title) : chat.write(String(step)));
        check(response);
        choices = response.reply.choices;
      }
    },
  );
  return fc.assert(property, { seed: 7, numRuns: 40 });
}

it('keeps every reply within WhatsApp’s limits for buttons', () =>
  holdsInEveryChat(({ reply: { body, choices } }) => {
    expect(body.length).toBeGreaterThan(0);
    expect(body.length).toBeLessThanOrEqual(choices.length > 0 ? 1024 : 4096);
    expect(choices.length).toBeLessThanOrEqual(10);
    expect(choices.filter(({ title }) => title.length > 20)).toEqual([]);
    expect(new Set(choices.map(({ title }) => title)).size).toBe(choices.length);
    expect(new Set(choices.map(({ id }) => id)).size).toBe(choices.length);
  }));

it('never proposes a time at which the workshop takes no cars', () =>
  holdsInEveryChat(({ dialogue: { details } }) => {
    expect(
      details.startsAt === null || isServiceSlot(MONDAY_MORNING.location, details.startsAt),
    ).toBe(true);
  }));

it('always leaves a brief that the app can read', () =>
  holdsInEveryChat(({ dialogue }) => {
    expect(briefSchema.array().safeParse(briefsOf(dialogue)).error).toBeUndefined();
  }));

it.each([
  ['English', TUNED_ENGLISH],
  ['Arabic', TUNED_ARABIC],
  ['later English', TUNED_LATER_ENGLISH],
  ['later Arabic', TUNED_LATER_ARABIC],
])('still reads every %s sentence that it was tuned on', async (_language, sentences) => {
  const tallies = Object.values(await score(sentences));

  expect(tallies.flatMap(({ missed }) => missed)).toEqual([]);
});
