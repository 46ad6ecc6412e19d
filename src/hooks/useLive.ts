// Joins a listener to its saved copy: the copy shows at once, and the server's word replaces it.
import { useEffect, useEffectEvent, useState } from 'react';

import type { LiveSource } from '../api/liveSource';
import { useSession } from './useSession';

interface Saving<Data> {
  /** While this stays the same, data stays on screen as the source changes, as in paging. */
  saveAs: string;
  /** Evicted last. For what the app opens on. */
  pinned?: boolean;
  /** Picks the part that is worth saving, such as the first page. */
  trim?: (data: Data) => Data;
}

export interface Live<Data> {
  /** Undefined until there is a saved copy or an answer. */
  data: Data | undefined;
  /** The data is the server's current word on this very source. */
  isLive: boolean;
  /** How many documents the list leaves out because they cannot be read. */
  unreadable: number;
  /** Why the listener stopped, if it did. */
  error: Error | null;
  /** Restarts a stopped listener. Resolves to whether the server answered. */
  refresh: () => Promise<boolean>;
}

interface Shown<Data> extends Pick<Live<Data>, 'data' | 'unreadable' | 'error'> {
  subject: string | undefined;
  /** The key of the source that is live, if one is. */
  liveKey: string | null;
}

/** The source may be built anew on each render: only a new key restarts the listener. */
export function useLive<Data>(source: LiveSource<Data> | null, saving?: Saving<Data>): Live<Data> {
  const { cache } = useSession();
  const sourceKey = source?.key;
  const subject = source ? (saving?.saveAs ?? sourceKey) : undefined;

  function fromSavedCopy(): Shown<Data> {
    const data = source && saving ? cache.read(saving.saveAs, source) : undefined;
    return { subject, data, unreadable: 0, liveKey: null, error: null };
  }

  const [stored, setShown] = useState(fromSavedCopy);
  const [attempt, setAttempt] = useState(0);
  const shown = stored.subject === subject ? stored : fromSavedCopy();
  if (shown !== stored) setShown(shown);

  const startWatching = useEffectEvent(() =>
    source?.watch({
      onData(data, isLive, unreadable) {
        setShown({ subject, data, unreadable, liveKey: isLive ? source.key : null, error: null });
        if (saving && isLive)
          cache.saveCopy(saving.saveAs, saving.trim?.(data) ?? data, saving.pinned);
      },
      onError: (error) => setShown((last) => ({ ...last, liveKey: null, error })),
    }),
  );
  useEffect(() => startWatching(), [sourceKey, subject, attempt]);

  async function refresh(): Promise<boolean> {
    if (shown.error) {
      setShown((last) => ({ ...last, error: null }));
      setAttempt((count) => count + 1);
    }
    try {
      await source?.sync();
      return true;
    } catch {
      return false;
    }
  }

  const { data, unreadable, liveKey, error } = shown;
  return { data, isLive: liveKey === sourceKey, unreadable, error, refresh };
}
