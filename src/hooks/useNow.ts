import { useEffect, useState } from 'react';

import { SECOND_MS } from '../../domain/durations';
import { useOnReturn } from './useOnReturn';

/** The time, kept fresh. Each tick draws the caller again, so call it in a small component. */
export function useNow(everyMs: number = 15 * SECOND_MS): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  useOnReturn(() => setNow(new Date()));
  return now;
}
