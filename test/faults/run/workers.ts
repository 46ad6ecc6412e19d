// The pool of function workers. Calls go to each in turn, and any of them can be killed.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import type { Stage } from './stage';
import { anUmpire } from './turns';

/** Long enough for a frozen worker to gather calls that are half done. */
const FROZEN_MS = 300;

type Call = (functionsUrl: string) => Promise<Response>;

export async function startWorkers(stage: Stage, whatsappUrl: string) {
  const admit = anUmpire();

  async function startWorker() {
    const child = fork(join(__dirname, 'worker.ts'), [stage.projectId, whatsappUrl], {
      execArgv: ['--import', 'tsx'],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    stage.signal.addEventListener('abort', () => child.kill('SIGKILL'));
    const [url] = await once(child, 'message', { signal: stage.signal });
    admit(child);
    return { child, url };
  }

  const pool = await Promise.all(Array.from({ length: stage.plan.workers }, startWorker));
  let calls = 0;

  async function callOnce(call: Call) {
    const { child, url } = pool[calls++ % pool.length];
    try {
      const response = await call(url);
      return { status: response.status, text: await response.text() };
    } catch (error) {
      if (child.killed) stage.count('calls cut off by a kill');
      return { status: 502, text: String(error) };
    }
  }

  return {
    callOnce,

    /** Calls again after a crash, as Meta, the widget and Google's triggers do. */
    async call(call: Call) {
      const { status, text } = await stage.until(async () => {
        const answer = await callOnce(call);
        return answer.status < 500 && answer;
      });
      if (status >= 400) throw new Error(`A sound call was refused with ${status}: ${text}`);
      return text;
    },

    async killOldest() {
      pool.push(await startWorker());
      const worker = pool.find(({ isDoomed }) => !isDoomed);
      worker.isDoomed = true;
      await fetch(`${worker.url}/freeze`, { method: 'POST' });
      await stage.pause(FROZEN_MS);
      worker.child.kill('SIGKILL');
      pool.splice(pool.indexOf(worker), 1);
      stage.count('workers killed');
    },

    advanceClock: (ms: number) =>
      Promise.all(pool.map(({ url }) => fetch(`${url}/advance/${ms}`, { method: 'POST' }))),
  };
}

export type Workers = Awaited<ReturnType<typeof startWorkers>>;
