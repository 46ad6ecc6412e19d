import { rehearse } from '../../../../bench/agent/rehearsal';

/** An opening that makes the agent ask for each detail. */
const OPENINGS = {
  wantedModel: 'I want to buy a car',
  budget: 'I want to buy a Camry',
  name: 'test drive the Prado',
  model: 'sell my Nissan',
  year: 'sell my Camry',
  mileage: 'sell my Camry 2019',
  serviceType: 'book my Camry in',
  date: 'oil change for my Camry',
};

const ANSWERS = {
  budget: ['Budget is about 210k', 'ballpark 200k dirhams', 'ميزانيتي ٢٠٠ ألف', 'في حدود ١١٠ الف'],
  name: ['Daniel Brooks', 'حمد الشامسي'],
  year: ['2019 I reckon', 'موديل ٢٠١٨'],
  mileage: ['it has done roughly 85000 km', 'ماشية ٩٠ الف'],
  serviceType: ['brakes mostly', 'تغيير زيت وبس'],
  date: ['Saturday ideally', 'on the 15th', 'باجر العصر يمديني'],
  unasked: ['reachable on 0501234567', 'sara@example.com', 'cash', 'في دبي'],
};

async function detailsAfter(opening, answer) {
  const chat = rehearse();
  await chat.write(opening);
  return (await chat.write(answer)).dialogue.details;
}

describe.each(Object.entries(OPENINGS))('asked for the %s', (detail, opening) => {
  const otherAnswers = Object.entries(ANSWERS).flatMap(([kind, answers]) =>
    kind === detail ? [] : answers,
  );

  it.each(otherAnswers)('does not take "%s" for it', async (answer) => {
    expect((await detailsAfter(opening, answer))[detail]).toBeNull();
  });
});

it.each([
  ['sure, thandiwe mokoena', 'Thandiwe Mokoena'],
  ['its Zbigniew thanks', 'Zbigniew'],
  ['Jun Dela Cruz', 'Jun Dela Cruz'],
  ['خميس المزروعي', 'خميس المزروعي'],
])('takes the name that it asked for from "%s"', async (answer, name) => {
  expect((await detailsAfter(OPENINGS.name, answer)).name).toBe(name);
});

it('takes no name from "I am on" in Arabic', async () => {
  expect((await detailsAfter(OPENINGS.budget, 'انا على وصول')).name).toBeNull();
});

it.each([
  ['nissan suny', 'Sunny'],
  ['honda civc', 'Civic'],
])('mends the short model name in "%s"', async (answer, model) => {
  expect((await detailsAfter('sell my car', answer)).model).toBe(model);
});
