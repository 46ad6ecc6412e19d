// One fault run: sets the stage, plays the chats through every kind of fault, and lets it all settle.
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp } from 'firebase-admin/app';
import { setLogLevel } from 'firebase/firestore';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';

import { BACKEND_PORTS, LOOPBACK } from '../../../dev/addresses';
import { postWebhook } from '../../../dev/standIns/whatsapp/webhooks';
import { MINUTE_MS } from '../../../domain/durations';
import { seedCompany } from '../../support/company';
import { atLeastOnce } from './atLeastOnce';
import { playChat, type Dealer, type PlayedChat } from './chat';
import type { World } from './customers';
import { diceFor } from '../dice';
import { gatherEvidence } from './evidence';
import { startMeta } from './meta';
import { aPhone } from './phone';
import { aStage, type Plan, type Stage } from './stage';
import { triggersOn } from './triggers';
import { startWorkers } from './workers';

const TRIGGERS_EVERY_MS = 300;
const SWEEP_EVERY_MS = 3000;

/** A receipt can race its own send, or come after that has timed out. */
const RECEIPT_DELAYS_MS = [0, 4000];

/** At the end the clock jumps this often, each time past every claim, backoff and grace. */
const LAST_SWEEPS = 6;
const JUMP_MS = 5 * MINUTE_MS;

async function aDealer(stage: Stage, name: string): Promise<Dealer> {
  const company = await seedCompany(stage, { tenant: { name } });
  const { sara, yousef, maria, faisal, admin } = company;
  const staff = [sara, yousef, maria, faisal, admin];
  await Promise.all(staff.map(company.addDevice));
  return { ...company, phones: await Promise.all(staff.map((user) => aPhone(stage, user))) };
}

async function playChats(world: World, dealers: Dealer[]) {
  const { chats, chatsAtOnce, kills } = world.stage.plan;
  const played: PlayedChat[] = [];
  let started = 0;

  async function playOneAfterAnother() {
    while (started < chats) {
      const index = started++;
      if (index % (chats / kills) === 0) world.stage.meanwhile(world.workers.killOldest());
      const dealer = dealers[index % dealers.length];
      played.push(await playChat(world, dealer, Math.floor(index / dealers.length)));
    }
  }
  await Promise.all(Array.from({ length: chatsAtOnce }, playOneAfterAnother));
  return played;
}

async function playAndSettle(world: World, dealers: Dealer[]) {
  const { stage, workers, meta } = world;
  const triggers = triggersOn(stage, workers);
  const dice = diceFor(stage.plan.seed, 'receipts');

  function postReceipts() {
    const delayMs = dice.pick(RECEIPT_DELAYS_MS);
    for (const receipt of meta.receipts.take()) {
      const post = () => workers.call((url) => postWebhook(`${url}/whatsappWebhook`, receipt));
      const deliver = () => atLeastOnce(stage, dice, 'webhooks repeated', post);
      stage.meanwhile(stage.holdUp(delayMs).then(deliver));
    }
  }

  async function whilePlaying(job: () => unknown, everyMs: number) {
    while (stage.isPlaying()) await stage.pause(everyMs).then(job);
  }

  async function settle() {
    do {
      await stage.until(stage.isIdle);
      await triggers.fireAll();
      postReceipts();
    } while (!stage.isIdle());
  }

  stage.meanwhile(whilePlaying(postReceipts, TRIGGERS_EVERY_MS));
  stage.meanwhile(whilePlaying(triggers.fireRecent, TRIGGERS_EVERY_MS));
  stage.meanwhile(whilePlaying(() => stage.meanwhile(triggers.sweep()), SWEEP_EVERY_MS));
  const played = await playChats(world, dealers);
  stage.stopPlaying();

  await settle();
  for (let sweeps = 0; sweeps < LAST_SWEEPS; sweeps++) {
    await workers.advanceClock(JUMP_MS);
    await triggers.sweep();
    await settle();
  }
  meta.countFaults();
  return gatherEvidence(stage, played);
}

export async function runFaults(plan: Plan) {
  // The client logs each lost link and each refusal, and here they are the point.
  setLogLevel('silent');
  const stage = aStage(plan);
  const rules = readFileSync('firestore.rules', 'utf8');
  const database = await initializeTestEnvironment({
    projectId: stage.projectId,
    firestore: { host: LOOPBACK, port: BACKEND_PORTS.firestore, rules },
  });
  const meta = await startMeta(stage);
  const dealers = await Promise.all([aDealer(stage, 'Dune Motors'), aDealer(stage, 'Pearl Auto')]);

  try {
    const world = { stage, meta, workers: await startWorkers(stage, meta.url) };
    const cutShort = once(stage.signal, 'abort').then(() => stage.signal.throwIfAborted());
    const evidence = await Promise.race([cutShort, playAndSettle(world, dealers)]);
    await database.clearFirestore();
    return evidence;
  } finally {
    stage.end();
    await Promise.all(dealers.flatMap(({ phones }) => phones.map((phone) => phone.switchOff())));
    await meta.close();
    await deleteApp(stage.app);
  }
}
