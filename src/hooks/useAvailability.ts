import { useEffect, useState } from 'react';

import { later } from '../../domain/durations';
import { isAvailable } from '../../domain/user';
import { useOnReturn } from './useOnReturn';
import { useMe } from './useWorkplace';

/** Whether the user is Available. It turns true the moment a timed Away ends, offline too. */
export function useAvailability(): boolean {
  const me = useMe();
  const { awayUntil } = me;
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    if (awayUntil === null || awayUntil <= now) return;
    const timer = setTimeout(
      () => setNow(later(awayUntil, new Date())),
      awayUntil.getTime() - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [awayUntil, now]);
  useOnReturn(() => setNow(new Date()));

  return isAvailable(me, now);
}
