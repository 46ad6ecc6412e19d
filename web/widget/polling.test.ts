import { HOUR_MS, SECOND_MS } from '../../domain/durations';
import { pollDelayMs, repeat } from './polling';

const CHATTING = { open: true, hidden: false, quietMs: 0 };

it.each([
  ['the panel is closed', { open: false }],
  ['the tab is hidden', { hidden: true }],
  ['the chat is idle', { quietMs: HOUR_MS }],
])('polls more slowly when %s', (_name, change) => {
  expect(pollDelayMs({ ...CHATTING, ...change })).toBeGreaterThan(pollDelayMs(CHATTING));
});

describe('repeat', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  const aRoundOfOneSecond = () =>
    jest.fn(() => new Promise<void>((done) => setTimeout(done, SECOND_MS)));

  it('starts no round while one is running', () => {
    const round = aRoundOfOneSecond();
    const wake = repeat(round, () => HOUR_MS);

    wake();
    wake();

    expect(round).toHaveBeenCalledTimes(1);
  });

  it('follows a round with one more when it was woken meanwhile', async () => {
    const round = aRoundOfOneSecond();
    const wake = repeat(round, () => HOUR_MS);

    wake();
    wake();
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS);

    expect(round).toHaveBeenCalledTimes(2);
  });
});
