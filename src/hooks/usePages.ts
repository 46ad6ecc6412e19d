// A live list that grows backwards a page at a time. Each page has a listener of its own, so
// none is read twice.
import { useEffect, useMemo, useState } from 'react';

import { THREAD_PAGE_SIZE, type PageSource } from '../api/thread';
import { reportProblem } from '../reportProblem';
import { useLive, type Live } from './useLive';

interface Page<Item> {
  items: Item[];
  /** How many documents were left out because they cannot be read. */
  unreadable: number;
}

/** Each older page, under the id of the item that it follows. Null while it loads. */
type OlderPages<Item> = Record<string, Page<Item> | null | undefined>;

export type OlderState = 'none' | 'more' | 'loading';

interface Joined<Item> extends Page<Item> {
  older: OlderState;
}

interface Pages<Item> extends Pick<Live<Item[]>, 'error' | 'refresh'> {
  /** Newest first. Undefined until there is a saved copy or an answer. */
  items: Item[] | undefined;
  unreadable: number;
  older: OlderState;
  loadOlder: () => void;
}

function join<Item extends { id: string }>(
  page: Page<Item>,
  olderPages: OlderPages<Item>,
): Joined<Item> {
  const last = page.items.at(-1);
  const isFull = page.items.length + page.unreadable >= THREAD_PAGE_SIZE;
  if (!last || !isFull) return { ...page, older: 'none' };
  const next = olderPages[last.id];
  if (!next) return { ...page, older: next === null ? 'loading' : 'more' };
  const rest = join(next, olderPages);
  return {
    items: [...page.items, ...rest.items],
    unreadable: page.unreadable + rest.unreadable,
    older: rest.older,
  };
}

/** The latest page is saved on the phone under `saveAs`. */
export function usePages<Item extends { id: string }>(
  pageSource: PageSource<Item>,
  saveAs: string,
): Pages<Item> {
  const { data, unreadable, error, refresh } = useLive(pageSource(null), {
    saveAs,
    trim: (items) => items.slice(0, THREAD_PAGE_SIZE),
  });
  const [olderPages, setOlderPages] = useState<OlderPages<Item>>({});
  const [listeners] = useState(() => new Set<() => void>());
  useEffect(() => () => listeners.forEach((stop) => stop()), [listeners]);

  const joined = useMemo(
    () => data && join({ items: data, unreadable }, olderPages),
    [data, unreadable, olderPages],
  );

  function loadOlder(): void {
    const oldest = joined?.items.at(-1);
    if (!oldest || joined?.older !== 'more') return;
    const setPage = (page: Page<Item> | null | undefined): void =>
      setOlderPages((pages) => ({ ...pages, [oldest.id]: page }));
    setPage(null);
    const stop = pageSource(oldest).watch({
      onData: (items, _isLive, leftOut) => setPage({ items, unreadable: leftOut }),
      onError(problem) {
        reportProblem('loading an older page', problem);
        setPage(undefined);
      },
    });
    listeners.add(stop);
  }

  return {
    items: joined?.items,
    unreadable: joined?.unreadable ?? 0,
    older: joined?.older ?? 'none',
    loadOlder,
    error,
    refresh,
  };
}
