import type { Evidence } from './evidence';

function countBy<Item>(items: Item[], nameOf: (item: Item) => string) {
  const names = items.map(nameOf);
  return [...new Set(names)]
    .sort()
    .map((name) => [name, names.filter((other) => other === name).length]);
}

/** What was written, what became of it, and how often each fault really happened. */
export function summaryOf({ messages, outcomes, chats, faults }: Evidence) {
  const unsent = new Set(chats.flatMap(({ outbox }) => outbox));
  const written = messages.filter(({ author }) => author !== 'system');
  const rows = [
    ['messages', written.length],
    ...countBy(
      written,
      ({ author, deliveryState, failure }) => `  ${author}, ${failure ?? deliveryState}`,
    ),
    ...countBy([...unsent], ({ reason }) => `replies kept on the phone, ${reason}`),
    ['outcomes', outcomes.length],
    ...Object.entries(faults),
  ];
  return rows.map(([name, count]) => `${String(count).padStart(7)}  ${name}`).join('\n');
}
