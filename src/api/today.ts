// The figures that the server keeps for each day. A date is the location's own, as `YYYY-MM-DD`.
import { paths, type UserKey } from '../../domain/paths';
import {
  dailyStatsSchema,
  userPaceSchema,
  type DailyStats,
  type UserPace,
} from '../../domain/stats';
import type { Location } from '../../domain/company';
import type { Backend } from './backend';
import { documentSource, type LiveSource } from './liveSource';

export function dailyStatsSource(
  backend: Backend,
  { tenantId, id }: Location,
  date: string,
): LiveSource<DailyStats | null> {
  return documentSource(backend, paths.dailyStats(tenantId, id, date), dailyStatsSchema);
}

export function paceSource(
  backend: Backend,
  user: UserKey,
  date: string,
): LiveSource<UserPace | null> {
  return documentSource(backend, paths.userPace(user, date), userPaceSchema);
}
