// What all the actors of one run share: its plan, its database, its deadline and its tally.
import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { connectAdmin } from '../../../dev/backend/environment';

export interface Plan {
  seed: number;
  chats: number;
  chatsAtOnce: number;
  fewestMessages: number;
  workers: number;
  kills: number;
  /** How often a webhook, trigger, send or round of replies meets a fault. */
  faultRate: number;
  deadlineMs: number;
}

export const FAULTS = [
  'webhooks repeated',
  'webhooks overtaken',
  'triggers repeated',
  'sends rate-limited',
  'sends met by an outage',
  'sends refused for good',
  'sends failed after a 200',
  'sends accepted and never answered',
  'workers killed',
  'calls cut off by a kill',
  'links lost',
  'phones restarted with replies queued',
  'replies stored whose answer was lost',
] as const;
export type Fault = (typeof FAULTS)[number];

const POLL_MS = 100;

export function aStage(plan: Plan) {
  const projectId = `demo-${randomUUID()}`;
  const faults = Object.fromEntries(FAULTS.map((fault) => [fault, 0]));
  const underWay = new Set<Promise<unknown>>();
  const ending = new AbortController();
  const signal = AbortSignal.any([ending.signal, AbortSignal.timeout(plan.deadlineMs)]);
  setMaxListeners(Infinity, signal);
  let isPlaying = true;

  /** Every loop pauses here, so all of them stop when the run ends. */
  const pause = (ms: number) => sleep(ms, undefined, { signal });

  return {
    ...connectAdmin(projectId),
    plan,
    projectId,
    faults,
    signal,
    pause,
    count: (fault: Fault, times = 1) => (faults[fault] += times),
    isPlaying: () => isPlaying,
    stopPlaying: () => (isPlaying = false),
    /** A delay that is a fault. Once the chats are over, it would only make the run longer. */
    holdUp: (ms: number) => pause(isPlaying ? ms : 0),
    end: () => ending.abort(),
    isIdle: () => underWay.size === 0,

    /** Lets a job run on by itself. An error in it ends the run. */
    meanwhile(job: Promise<unknown>) {
      underWay.add(job);
      job.catch((error) => ending.abort(error)).finally(() => underWay.delete(job));
    },

    /** Answers with the first truthy result of `look`. */
    async until<Found>(look: () => Found | Promise<Found>) {
      for (;;) {
        const found = await look();
        if (found) return found;
        await pause(POLL_MS);
      }
    },
  };
}

export type Stage = ReturnType<typeof aStage>;
