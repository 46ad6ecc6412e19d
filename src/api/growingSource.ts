// A new item pushes the oldest out of a limited query. This keeps that item, so that the page still
// meets the next one, and watches it by itself, so that a reply which fails later still says so.
import type { LiveSource } from './liveSource';

/** Newest first. If a whole page comes at once there may be a gap, so it starts afresh. */
export function growingSource<Item extends { id: string }>(
  source: LiveSource<Item[]>,
  sourceOfItem: (id: string) => LiveSource<Item | null>,
): LiveSource<Item[]> {
  return {
    ...source,
    watch({ onData, onError }) {
      let page: Item[] = [];
      let status = { isLive: false, unreadable: 0 };
      const stopsById = new Map<string, () => void>();

      function show(items: Item[]): void {
        page = items;
        onData(page, status.isLive, status.unreadable);
      }

      function replace(changed: Item | null): void {
        const shown = page.find(({ id }) => id === changed?.id);
        // A listener starts by repeating what is known, which must not draw the row again.
        if (!changed || JSON.stringify(changed) === JSON.stringify(shown)) return;
        show(page.map((item) => (item === shown ? changed : item)));
      }

      function follow({ id }: Item): void {
        if (!stopsById.has(id))
          stopsById.set(id, sourceOfItem(id).watch({ onData: replace, onError }));
      }

      const stopPage = source.watch({
        onData(latest, isLive, unreadable) {
          const overlapAt = page.findIndex(({ id }) => id === latest.at(-1)?.id);
          const pushedOut = overlapAt === -1 ? [] : page.slice(overlapAt + 1);
          status = { isLive, unreadable };
          show([...latest, ...pushedOut]);
          pushedOut.forEach(follow);
        },
        onError,
      });
      return () => [stopPage, ...stopsById.values()].forEach((stop) => stop());
    },
  };
}
