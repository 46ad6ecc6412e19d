// Today's figures at a location, by that location's calendar.
import { useEffect } from 'react';

import type { Location } from '../../domain/company';
import { localDate } from '../../domain/localTime';
import {
  dailyStatsSchema,
  userPaceSchema,
  type DailyStats,
  type UserPace,
} from '../../domain/stats';
import { dailyStatsSource, paceSource } from '../api/today';
import { reportProblem } from '../reportProblem';
import { useLive, type Live } from './useLive';
import { useSession } from './useSession';

const SAVED_DAYS = 'today/';
const NO_STATS = dailyStatsSchema.parse({});
const NO_PACE = userPaceSchema.parse({});

interface Figures {
  stats: DailyStats;
  pace: UserPace;
}

export function useToday(
  location: Location,
  now: Date,
): Pick<Live<Figures>, 'data' | 'error' | 'refresh'> {
  const session = useSession();
  const { backend, cache } = session;
  const date = localDate(now, location.timeZone);

  // A copy is saved under its date, so that yesterday's can never pass for today's.
  const savedDay = `${SAVED_DAYS}${date}/${location.id}/`;
  const stats = useLive(dailyStatsSource(backend, location, date), {
    saveAs: `${savedDay}stats`,
    pinned: true,
  });
  const pace = useLive(paceSource(backend, session, date), {
    saveAs: `${savedDay}pace`,
    pinned: true,
  });

  useEffect(() => {
    const outdated = cache.keys(SAVED_DAYS).filter((key) => !key.startsWith(savedDay));
    Promise.all(outdated.map(cache.remove)).catch((error) =>
      reportProblem('removing earlier days', error),
    );
  }, [cache, savedDay]);

  const isKnown = stats.data !== undefined && pace.data !== undefined;
  return {
    data: isKnown ? { stats: stats.data ?? NO_STATS, pace: pace.data ?? NO_PACE } : undefined,
    error: stats.error ?? pace.error,
    refresh: async () => (await Promise.all([stats.refresh(), pace.refresh()])).every(Boolean),
  };
}
