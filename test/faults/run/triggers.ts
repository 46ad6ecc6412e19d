// Fires the triggers of each new message and outcome. The emulator's own never repeat or retry.
import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';

import { addMs, SECOND_MS } from '../../../domain/durations';
import { parseDocument } from '../../../domain/fields';
import { outcomeSchema } from '../../../domain/outcome';
import { messageAsCreated } from '../../support/asCreated';
import { diceFor } from '../dice';
import { postJson } from '../hosting';
import { atLeastOnce } from './atLeastOnce';
import type { Stage } from './stage';
import type { Workers } from './workers';

const RECENT_MS = 8 * SECOND_MS;

function eventOf(snapshot: DocumentSnapshot) {
  const [, tenantId, collection, conversationId] = snapshot.ref.path.split('/');
  if (collection === 'outcomes') {
    const document = parseDocument(outcomeSchema, snapshot);
    return { names: ['countOutcome'], params: { tenantId }, document };
  }
  const document = messageAsCreated(snapshot);
  const names = ['routeMessage', 'followMessage'];
  return { names, params: { tenantId, conversationId }, document };
}

/** It looks for new documents, because a listener would slow each of the emulator's writes. */
export function triggersOn(stage: Stage, workers: Workers) {
  const dice = diceFor(stage.plan.seed, 'triggers');
  const messages = stage.db.collectionGroup('messages');
  const outcomes = stage.db.collectionGroup('outcomes');
  const fired = new Set<string>();

  async function fireNewIn(...queries: Query[]) {
    const results = await Promise.all(queries.map((query) => query.select().get()));
    const found = results.flatMap(({ docs }) => docs.map(({ ref }) => ref));
    const created = found.filter(({ path }) => !fired.has(path));
    if (created.length === 0) return;
    created.forEach(({ path }) => fired.add(path));

    for (const { names, ...event } of (await stage.db.getAll(...created)).map(eventOf)) {
      for (const name of names) {
        const fire = () => workers.call((url) => postJson(`${url}/events/${name}`, event));
        stage.meanwhile(atLeastOnce(stage, dice, 'triggers repeated', fire));
      }
    }
  }

  return {
    fireRecent: () =>
      fireNewIn(messages.where('sentAt', '>', addMs(new Date(), -RECENT_MS)), outcomes),
    fireAll: () => fireNewIn(messages, outcomes),
    sweep: () => workers.call((url) => postJson(`${url}/events/sweep`, {})),
  };
}
