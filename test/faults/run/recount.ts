// Today's figures, counted afresh from the threads and outcomes.
import { SECOND_MS } from '../../../domain/durations';
import { localDate } from '../../../domain/localTime';
import { paths } from '../../../domain/paths';
import { median } from '../../../functions/src/stats/median';
import type { Chat } from './evidence';

/** Each fact belongs to the document at its `path`, and `sum` turns them into that document. */
function tally(facts: { path: string }[], sum) {
  return [...new Set(facts.map(({ path }) => path))].map((path) => {
    const own = facts.filter((fact) => fact.path === path);
    const count = (...kinds: string[]) => own.filter(({ kind }) => kinds.includes(kind)).length;
    return { ...sum(count, own), path };
  });
}

export function recountDays(chats: Chat[]) {
  const facts = chats.flatMap(({ location, customer, thread, outcomes }) => {
    const dayOf = (time: Date) =>
      paths.dailyStats(location.tenantId, location.id, localDate(time, location.timeZone));
    const written = thread.filter(({ author }) => author === 'customer');
    const days = new Set(written.map(({ sentAt }) => dayOf(sentAt)));
    return [
      ...[...days].map((path) => ({ path, kind: customer.channel })),
      ...outcomes.map(({ type, createdAt }) => ({ path: dayOf(createdAt), kind: type })),
    ];
  });
  return tally(facts, (count) => ({
    conversations: count('whatsapp', 'webchat'),
    leads: count('lead'),
    appointments: count('appointment'),
    valuations: count('valuation'),
    bySource: { whatsapp: count('whatsapp'), webchat: count('webchat'), reactivation: 0 },
  }));
}

/** In the run, a chat is taken over once, so all its lines and replies are its holder's. */
export function recountPaces(chats: Chat[]) {
  const facts = chats.flatMap(({ dealer, holder: { user }, thread }) => {
    const { timeZone } = [dealer.location, dealer.riyadh].find(({ id }) => id === user.locationId);
    const key = { tenantId: user.tenantId, userId: user.id };
    const firstReply = thread.find(({ author }) => author === 'staff');
    return thread
      .filter(({ event }) => event?.actorId === user.id)
      .map(({ event, sentAt }) => ({
        path: paths.userPace(key, localDate(sentAt, timeZone)),
        kind: event.kind,
        replySec: firstReply && Math.round((firstReply.sentAt - sentAt) / SECOND_MS),
      }));
  });
  return tally(facts, (count, own) => {
    const timed = own.filter(({ kind, replySec }) => kind === 'taken_over' && replySec >= 0);
    const seconds = timed.map(({ replySec }) => replySec);
    return {
      takenOver: count('taken_over'),
      handedBack: count('handed_back'),
      medianFirstReplySec: seconds.length > 0 ? Math.round(median(seconds)) : null,
    };
  });
}
