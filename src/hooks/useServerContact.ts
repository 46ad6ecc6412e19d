// Keeps in touch with the server, and says whether that is working.
import { useEffect, useState } from 'react';

import { SECOND_MS } from '../../domain/durations';
import { reconnect } from '../api/backend';
import { useServices } from '../services';
import { useOnline } from './useOnline';
import { useOnReturn } from './useOnReturn';

/** Connecting takes a moment at every launch, which is no reason to say "offline". */
const PATIENCE_MS = 6 * SECOND_MS;

/** `isLive` is the state of a listener that is always open. */
export function useServerContact(isLive: boolean): boolean {
  const { backend, network } = useServices();
  const isOnline = useOnline();
  const [hasWaitedTooLong, setWaitedTooLong] = useState(false);

  useEffect(() => network.onChange(() => reconnect(backend)), [backend, network]);
  useOnReturn(() => reconnect(backend));

  useEffect(() => {
    if (isLive) return;
    const timer = setTimeout(() => setWaitedTooLong(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setWaitedTooLong(false);
    };
  }, [isLive]);

  return isOnline && !hasWaitedTooLong;
}
