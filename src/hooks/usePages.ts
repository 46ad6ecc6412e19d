// A live list that grows backwards a page at a time. Each page has a listener of its own, so
// none is read twice.
import { useEffect, useMemo, useState } from 'react';

import { THREAD_PAGE_SIZE, type PageSource } from '../api/thread';
import { reportProblem } from '../reportProblem';
import { useLive, type Live } from './useLive';

/** Each older page, under the id of the item that it follows. Null while it loads. */
type OlderPages<Item> = Record<string, Item[] | null | undefined>;

export type OlderState = 'none' | 'more' | 'loading';

interface Joined<Item> {
  items: Item[];
  older: OlderState;
}

interface Pages<Item> extends Pick<Live<Item[]>, 'error' | 'refresh'> {
  /** Newest first. Undefined until there is a saved copy or an answer. */
  items: Item[] | undefined;
  older: OlderState;
  loadOlder: () => void;
}

function join<Item extends { id: string }>(
  page: Item[],
  olderPages: OlderPages<Item>,
): Joined<Item> {
  const last = page.at(-1);
  if (!last || page.length < THREAD_PAGE_SIZE) return { items: page, older: 'none' };
  const next = olderPages[last.id];
  if (!next) return { items: page, older: next === null ? 'loading' : 'more' };
  const rest = join(next, olderPages);
  return { items: [...page, ...rest.items], older: rest.older };
}

/** The latest page is saved on the phone under `saveAs`. */
export function usePages<Item extends { id: string }>(
  pageSource: PageSource<Item>,
  saveAs: string,
): Pages<Item> {
  const { data, error, refresh } = useLive(pageSource(null), {
    saveAs,
    trim: (items) => items.slice(0, THREAD_PAGE_SIZE),
  });
  const [olderPages, setOlderPages] = useState<OlderPages<Item>>({});
  const [listeners] = useState(() => new Set<() => void>());
  useEffect(() => () => listeners.forEach((stop) => stop()), [listeners]);

  const joined = useMemo(() => data && join(data, olderPages), [data, olderPages]);

  function loadOlder(): void {
    const oldest = joined?.items.at(-1);
    if (!oldest || joined?.older !== 'more') return;
    const setPage = (page: Item[] | null | undefined): void =>
      setOlderPages((pages) => ({ ...pages, [oldest.id]: page }));
    setPage(null);
    const stop = pageSource(oldest).watch({
      onData: setPage,
      onError(problem) {
        reportProblem('loading an older page', problem);
        setPage(undefined);
      },
    });
    listeners.add(stop);
  }

  return { items: joined?.items, older: joined?.older ?? 'none', loadOlder, error, refresh };
}
