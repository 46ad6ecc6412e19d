// Firestore settles a clash of transactions by letting one go first. The emulator lets both wait two
// seconds and then tries them again, so a busy chat never recovers. Here the workers take turns.
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

/** In the run's own process. Answers with the function that admits a worker. */
export function anUmpire() {
  const lastTurns = new Map<string, Promise<unknown>>();
  const finished = new EventEmitter().setMaxListeners(Infinity);

  return (worker: ChildProcess) =>
    worker.on('message', async ({ ticket, wants }) => {
      if (!wants) return finished.emit(ticket);
      const turnBefore = lastTurns.get(wants);
      lastTurns.set(wants, once(finished, ticket));
      await turnBefore;
      worker.send(ticket, () => {});
    });
}

/** A chat and its messages are one subject. Any other document is its own. */
const subjectOf = ({ path = 'a query' }) => path.split('/').slice(0, 4).join('/');

/** In a worker. A transaction waits for its turn on what it reads, and keeps that to its end. */
export function takingTurns(runTransaction: Firestore['runTransaction']) {
  const granted = new EventEmitter().setMaxListeners(Infinity);
  process.on('message', (ticket) => granted.emit(ticket));

  return (work) => {
    const tickets = new Map<string, string>();
    let lastWait = Promise.resolve();

    async function waitForTurn(wants: string) {
      if (tickets.has(wants)) return;
      const ticket = randomUUID();
      tickets.set(wants, ticket);
      process.send({ ticket, wants });
      await once(granted, ticket);
    }

    /** Turns are asked for one by one, or two transactions could each hold what the other wants. */
    function get(transaction: Transaction, method: string) {
      if (method !== 'get' && method !== 'getAll') return transaction[method];
      return async (target, ...more) => {
        await (lastWait = lastWait.then(() => waitForTurn(subjectOf(target))));
        return transaction[method](target, ...more);
      };
    }

    return runTransaction((transaction) => work(new Proxy(transaction, { get }))).finally(() =>
      lastWait.then(() => tickets.forEach((ticket) => process.send({ ticket }))),
    );
  };
}
