// The fault run with few chats and many faults. `npm run test:faults` runs it at full size.
import { MINUTE_MS } from '../../domain/durations';
import { CHECKS } from './run/checks';
import { runFaults } from './run/faultRun';
import { summaryOf } from './run/summary';

const PLAN = {
  seed: 1,
  chats: 20,
  chatsAtOnce: 20,
  fewestMessages: 450,
  workers: 2,
  kills: 2,
  faultRate: 0.25,
  deadlineMs: 4 * MINUTE_MS,
};

let evidence;

beforeAll(async () => {
  // The outbox reports each write that a lost link cuts off.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  evidence = await runFaults(PLAN);
  process.stdout.write(`${summaryOf(evidence)}\n`);
}, PLAN.deadlineMs + MINUTE_MS);

it.each(Object.entries(CHECKS))('%s', (_name, check) => {
  expect(check(evidence)).toEqual([]);
});
