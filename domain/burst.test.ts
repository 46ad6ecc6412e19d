import { NOW } from '../test/support/builders';
import { planPush } from './burst';
import { addMs, SECOND_MS } from './durations';

/** The loudness of each push, given as its second and its chat. */
function loudnessOf(pushes: [number, string][], burstMode = true) {
  let history = [];
  return pushes.map(([second, chat]) => {
    const plan = planPush(history, chat, burstMode, addMs(NOW, second * SECOND_MS));
    history = plan.history;
    return plan.loudness;
  });
}

const inOneChat = (...seconds: number[]) =>
  seconds.map((second): [number, string] => [second, 'a']);

it('gives five messages in one chat one alert and one tick', () => {
  expect(loudnessOf(inOneChat(0, 5, 10, 15, 20))).toEqual([
    'alert',
    'silent',
    'silent',
    'tick',
    'silent',
  ]);
});

it('alerts for each of three chats and ticks for the fourth', () => {
  expect(
    loudnessOf([
      [0, 'a'],
      [1, 'b'],
      [2, 'c'],
      [3, 'd'],
    ]),
  ).toEqual(['alert', 'alert', 'alert', 'tick']);
});

it('ticks once a minute through a long burst', () => {
  const everyTenSeconds = Array.from({ length: 15 }, (_, index) => index * 10);

  expect(
    loudnessOf(inOneChat(...everyTenSeconds)).filter((loudness) => loudness === 'tick'),
  ).toHaveLength(2);
});

it('alerts again after a quiet minute', () => {
  expect(loudnessOf(inOneChat(0, 60))).toEqual(['alert', 'alert']);
});

it('alerts for every push with burst mode off', () => {
  expect(loudnessOf(inOneChat(0, 1, 2, 3), false)).toEqual(['alert', 'alert', 'alert', 'alert']);
});
