// The workshop's diary. Appointments themselves are its only record, so it cannot drift from them.
import type { Query, Transaction } from 'firebase-admin/firestore';

import type { Location } from '../../../domain/company';
import { addMs, later, MINUTE_MS } from '../../../domain/durations';
import { instantSchema } from '../../../domain/fields';
import { addDays, localDate } from '../../../domain/localTime';
import { paths } from '../../../domain/paths';
import { isServiceSlot, serviceSlotsOn } from '../../../domain/serviceSlots';
import type { Server } from '../server';

const SEARCH_DAYS = 30;

/** The appointments that start in any slot from `first` to `last`. */
function bookedIn(server: Server, location: Location, first: Date, last: Date): Query {
  return server.db
    .collection(paths.outcomes(location.tenantId))
    .where('locationId', '==', location.id)
    .where('fields.startsAt', '>=', first)
    .where('fields.startsAt', '<', addMs(last, location.serviceSlotMinutes * MINUTE_MS));
}

/** In the future, in opening hours, at the start of a slot, and with room left. */
export async function isSlotFree(
  server: Server,
  location: Location,
  startsAt: Date,
  transaction?: Transaction,
): Promise<boolean> {
  if (startsAt <= server.now() || !isServiceSlot(location, startsAt)) return false;
  const query = bookedIn(server, location, startsAt, startsAt).limit(location.serviceCapacity);
  const booked = await (transaction ? transaction.get(query) : query.get());
  return booked.size < location.serviceCapacity;
}

export async function freeSlotsOn(
  server: Server,
  location: Location,
  date: string,
): Promise<Date[]> {
  const slots = serviceSlotsOn(location, date).filter((slot) => slot > server.now());
  const [first, last] = [slots.at(0), slots.at(-1)];
  if (!first || !last) return [];

  const { docs } = await bookedIn(server, location, first, last).get();
  const bookings = docs.map((doc) => instantSchema.parse(doc.get('fields.startsAt')));
  return slots.filter((slot) => {
    const end = addMs(slot, location.serviceSlotMinutes * MINUTE_MS);
    const taken = bookings.filter((startsAt) => slot <= startsAt && startsAt < end);
    return taken.length < location.serviceCapacity;
  });
}

/** The free slots closest to `wanted`, on its day or a later one, earliest first. */
export async function nearestFreeSlots(
  server: Server,
  location: Location,
  wanted: Date,
  count: number,
): Promise<Date[]> {
  const firstDate = localDate(later(wanted, server.now()), location.timeZone);
  const free: Date[] = [];
  for (let day = 0; day < SEARCH_DAYS && free.length < count; day += 1) {
    free.push(...(await freeSlotsOn(server, location, addDays(firstDate, day))));
  }
  const distanceMs = (slot: Date): number => Math.abs(slot.getTime() - wanted.getTime());
  return free
    .sort((a, b) => distanceMs(a) - distanceMs(b))
    .slice(0, count)
    .sort((a, b) => a.getTime() - b.getTime());
}
