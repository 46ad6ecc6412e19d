// The times at which a location's workshop takes cars, whether or not they are booked.
import type { Location } from './company';
import { addMs, MINUTE_MS } from './durations';
import { openPeriodsOn } from './hours';
import { addDays, localDate } from './localTime';

/** Every slot of the shifts that open on `date`. A slot ends by closing time. */
export function serviceSlotsOn(location: Location, date: string): Date[] {
  if (location.serviceCapacity === 0) return [];
  const slotMs = location.serviceSlotMinutes * MINUTE_MS;
  return openPeriodsOn(location, date).flatMap(({ opensAt, closesAt }) => {
    const length = Math.floor((closesAt.getTime() - opensAt.getTime()) / slotMs);
    return Array.from({ length }, (_, index) => addMs(opensAt, index * slotMs));
  });
}

export function isServiceSlot(location: Location, startsAt: Date): boolean {
  const date = localDate(startsAt, location.timeZone);
  // The day before too, as its late shift may run past midnight.
  return [addDays(date, -1), date]
    .flatMap((day) => serviceSlotsOn(location, day))
    .some((slot) => slot.getTime() === startsAt.getTime());
}
