// Matches a customer's wish for a day and time to the workshop's free slots.
import type { Location } from '../../../../domain/company';
import { HOUR_MS } from '../../../../domain/durations';
import { localDate, localTime } from '../../../../domain/localTime';
import type { DayPart, Details } from '../dialogue';
import type { Remark } from './decision';

/** With "Another day" and "Talk to a person", they fill WhatsApp's list of ten. */
const SLOTS_OF_A_DAY = 8;
const NEAREST_SLOTS = 4;

const MIDDLE_OF: Record<DayPart, string> = {
  earliest: '00:00',
  morning: '09:30',
  noon: '12:00',
  afternoon: '14:30',
  lateAfternoon: '16:00',
  evening: '19:00',
};
const DAY_PART_REACH_MS = 2 * HOUR_MS;

type Match = { startsAt: Date } | { offers: Date[]; remark: Remark | null };

/** `free` holds the free slots of the first days with room from the wished date on, in order. */
export function matchWish(
  { date, time, dayPart }: Details,
  free: [Date, ...Date[]],
  { timeZone }: Location,
): Match {
  const firstDate = localDate(free[0], timeZone);
  const onFirstDate = free.filter((slot) => localDate(slot, timeZone) === firstDate);
  const isDayUnavailable = date !== null && date !== firstDate;
  const clock = time ?? (dayPart && MIDDLE_OF[dayPart]);
  if (!clock) {
    return { offers: spread(onFirstDate), remark: isDayUnavailable ? 'dayUnavailable' : null };
  }

  const distanceMs = (slot: Date): number =>
    Math.abs(sinceMidnightMs(localTime(slot, timeZone)) - sinceMidnightMs(clock));
  const nearestFirst = (slots: Date[]): Date[] =>
    [...slots].sort((a, b) => distanceMs(a) - distanceMs(b));
  const suits = (slot: Date): boolean =>
    time ? distanceMs(slot) === 0 : dayPart === 'earliest' || distanceMs(slot) <= DAY_PART_REACH_MS;

  const startsAt =
    nearestFirst(onFirstDate).find(suits) ?? (date ? undefined : nearestFirst(free).find(suits));
  if (startsAt && !isDayUnavailable) return { startsAt };

  const nearest = nearestFirst(onFirstDate).slice(0, NEAREST_SLOTS);
  return {
    offers: onFirstDate.filter((slot) => nearest.includes(slot)),
    remark: isDayUnavailable ? 'dayUnavailable' : 'timeUnavailable',
  };
}

function spread(slots: Date[]): Date[] {
  const step = Math.ceil(slots.length / SLOTS_OF_A_DAY);
  return slots.filter((_, index) => index % step === 0);
}

function sinceMidnightMs(time: string): number {
  return Date.parse(`1970-01-01T${time}:00Z`);
}
