import { rehearse } from '../../../../bench/agent/rehearsal';
import { inDubai } from '../../../../test/support/builders';

const wishFor = (when: string, stage = {}) =>
  rehearse(stage).write(`oil change for my Patrol ${when}`);
const titlesOf = ({ reply }) => reply.choices.map(({ title }) => title);

it('offers the nearest free slots when the wanted one is full', async () => {
  const response = await wishFor('tomorrow 4pm', { fullSlots: [inDubai('2027-01-12 16:00')] });

  expect(titlesOf(response)).toEqual(['3:00 pm', '3:30 pm', '4:30 pm', '5:00 pm', 'Another day']);
});

it('offers the last slots of the day for a time after closing', async () => {
  expect(titlesOf(await wishFor('tomorrow 10pm'))).toEqual([
    '7:00 pm',
    '7:30 pm',
    '8:00 pm',
    '8:30 pm',
    'Another day',
  ]);
});

it('offers Saturday to a customer who asks for Friday', async () => {
  expect((await wishFor('on Friday at 10')).reply.body).toContain('free on Saturday 16 Jan');
});

it('takes a time that has passed today as tomorrow’s', async () => {
  expect((await wishFor('at 9am')).dialogue.details.startsAt).toEqual(inDubai('2027-01-12 09:00'));
});

it('proposes the next slot to a customer in a hurry', async () => {
  expect((await wishFor('asap')).dialogue.details.startsAt).toEqual(inDubai('2027-01-11 10:30'));
});

it('does not take yesterday’s date for next year’s', async () => {
  expect((await wishFor('on 10 January at 4pm')).dialogue.details.startsAt).toBeNull();
});
