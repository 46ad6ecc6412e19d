// `npm run test:faults -- <seed>...`: the fault run at full size, one seed after another.
import { runScript } from '../../dev/backend/cleanUp';
import { ensureBackend } from '../../dev/backend/start';
import { MINUTE_MS, SECOND_MS } from '../../domain/durations';
import { CHECKS } from './run/checks';
import { runFaults } from './run/faultRun';
import { summaryOf } from './run/summary';

const FULL_SIZE = {
  chats: 200,
  chatsAtOnce: 25,
  fewestMessages: 5000,
  workers: 3,
  kills: 10,
  faultRate: 0.1,
  deadlineMs: 10 * MINUTE_MS,
};

const BREACHES_SHOWN = 10;

async function passes(seed: number) {
  console.log(`\nSeed ${seed}`);
  const startedAt = Date.now();
  const evidence = await runFaults({ ...FULL_SIZE, seed });
  console.log(summaryOf(evidence));

  const verdicts = Object.entries(CHECKS).map(([name, check]) => {
    const breaches = check(evidence);
    console.log(breaches.length === 0 ? `   pass  ${name}` : `   FAIL  ${name}`);
    breaches.slice(0, BREACHES_SHOWN).forEach((breach) => console.log(`         ${breach}`));
    return breaches.length === 0;
  });
  console.log(`It took ${Math.round((Date.now() - startedAt) / SECOND_MS)} s.`);
  return verdicts.every(Boolean);
}

runScript(async () => {
  const seeds = process.argv.slice(2).map(Number);
  if (seeds.length === 0 || !seeds.every(Number.isInteger)) {
    throw new Error('Give one or more whole numbers as seeds: npm run test:faults -- 1 2');
  }
  await ensureBackend();
  // The outbox reports each write that a lost link cuts off.
  console.warn = () => {};

  const results = [];
  for (const seed of seeds) results.push(await passes(seed));
  return results.every(Boolean) ? 0 : 1;
});
