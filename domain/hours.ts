// A location's opening hours: weekly shifts, and dated exceptions such as Ramadan or a holiday.
import { z } from 'zod';

import { addMs, later } from './durations';
import { addDays, instantAt, localDate } from './localTime';

export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

export const MAX_SHIFTS = 4;

const clockSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** A shift whose `closes` is not after its `opens` runs past midnight. */
const shiftsSchema = z.array(z.object({ opens: clockSchema, closes: clockSchema })).max(MAX_SHIFTS);
export type Shift = z.infer<typeof shiftsSchema>[number];

/** Replaces the weekly hours from one date to another, both included. No shifts means closed. */
export const exceptionSchema = z
  .object({
    name: z.string().trim().min(1).max(60),
    from: z.iso.date(),
    to: z.iso.date(),
    shifts: shiftsSchema,
  })
  .refine(({ from, to }) => from <= to, { path: ['to'] });
export type Exception = z.infer<typeof exceptionSchema>;

export const hoursSchema = z.object({
  weekly: z.record(z.enum(WEEKDAYS), shiftsSchema),
  exceptions: z.array(exceptionSchema).max(50),
});

export interface Schedule {
  timeZone: string;
  hours: z.infer<typeof hoursSchema>;
}

export interface OpenPeriod {
  opensAt: Date;
  closesAt: Date;
}

const LOOK_AHEAD_DAYS = 90;

function lengthOf(exception: Exception): number {
  return Date.parse(exception.to) - Date.parse(exception.from);
}

/** Where exceptions overlap the shortest wins, so that a holiday can fall inside Ramadan. */
export function shiftsOn({ hours }: Schedule, date: string): Shift[] {
  const [exception] = hours.exceptions
    .filter(({ from, to }) => from <= date && date <= to)
    .sort((a, b) => lengthOf(a) - lengthOf(b));
  const weekday = WEEKDAYS[new Date(date).getUTCDay()];
  const shifts = exception?.shifts ?? (weekday ? hours.weekly[weekday] : []);
  return [...shifts].sort((a, b) => a.opens.localeCompare(b.opens));
}

export function openPeriodsOn(schedule: Schedule, date: string): OpenPeriod[] {
  return shiftsOn(schedule, date).map(({ opens, closes }) => ({
    opensAt: instantAt(date, opens, schedule.timeZone),
    closesAt: instantAt(closes > opens ? date : addDays(date, 1), closes, schedule.timeZone),
  }));
}

/** Each stretch of opening that ends after `from`, in order. The first may already be running. */
function* openPeriods(schedule: Schedule, from: Date): Generator<OpenPeriod, undefined> {
  const today = localDate(from, schedule.timeZone);
  // Starts a day back, as yesterday's late shift may still be running.
  for (let day = -1; day <= LOOK_AHEAD_DAYS; day += 1) {
    yield* openPeriodsOn(schedule, addDays(today, day)).filter(({ closesAt }) => closesAt > from);
  }
}

/** The stretch of opening that is running now, or else the next one. */
export function nextOpenPeriod(schedule: Schedule, now: Date): OpenPeriod | null {
  return openPeriods(schedule, now).next().value ?? null;
}

export function isOpen(schedule: Schedule, now: Date): boolean {
  const period = nextOpenPeriod(schedule, now);
  return period !== null && period.opensAt <= now;
}

/** When `durationMs` of opening time will have passed since `from`; null if it never opens. */
export function addOpenTime(schedule: Schedule, from: Date, durationMs: number): Date | null {
  let countedUntil = from;
  let remainingMs = durationMs;
  for (const { opensAt, closesAt } of openPeriods(schedule, from)) {
    const start = later(opensAt, countedUntil);
    const openMs = Math.max(0, closesAt.getTime() - start.getTime());
    if (openMs >= remainingMs) return addMs(start, remainingMs);
    remainingMs -= openMs;
    countedUntil = later(closesAt, countedUntil);
  }
  return null;
}
