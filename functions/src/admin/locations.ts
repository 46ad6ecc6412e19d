import type { Query, Transaction } from 'firebase-admin/firestore';

import type { Asked } from '../../../domain/admin/requests';
import { DONE, type ChangeResult } from '../../../domain/admin/results';
import { locationSchema, type Location } from '../../../domain/company';
import { parseDocument } from '../../../domain/fields';
import { WEEKDAYS } from '../../../domain/hours';
import { paths } from '../../../domain/paths';
import type { Server } from '../server';
import { readNumber, type WhatsAppNumber } from '../whatsapp/numbers';
import { MAX_LIST_LENGTH, readAll, requireFound, saveNamedDocument } from './documents';

/** Saturday to Thursday, 9:00 to 21:00, until the administrator enters the real hours. */
const STARTING_HOURS = {
  weekly: Object.fromEntries(
    WEEKDAYS.map((day) => [day, day === 'fri' ? [] : [{ opens: '09:00', closes: '21:00' }]]),
  ),
  exceptions: [],
};

export interface LocationWithNumber {
  location: Location;
  number: WhatsAppNumber | null;
}

export async function readLocationsWithNumbers(
  server: Server,
  tenantId: string,
): Promise<LocationWithNumber[]> {
  const query = server.db.collection(paths.locations(tenantId)).orderBy('name');
  const locations = await readAll(locationSchema, query.limit(MAX_LIST_LENGTH));
  return Promise.all(
    locations.map(async (location) => ({
      location,
      number: location.phoneNumberId ? await readNumber(server, location.phoneNumberId) : null,
    })),
  );
}

/** For an id that came from outside, which may name no location of this company. */
export async function requireLocation(
  { db }: Pick<Server, 'db'>,
  tenantId: string,
  locationId: string,
  transaction?: Transaction,
): Promise<Location> {
  const ref = db.doc(paths.location(tenantId, locationId));
  const snapshot = await (transaction ? transaction.get(ref) : ref.get());
  return parseDocument(locationSchema, requireFound(snapshot, 'location'));
}

export function saveLocation(
  server: Pick<Server, 'db'>,
  tenantId: string,
  { locationId, details }: Omit<Asked<'saveLocation'>, 'action'>,
): Promise<ChangeResult> {
  return saveNamedDocument(server, {
    collection: paths.locations(tenantId),
    id: locationId,
    name: { field: 'name', value: details.name },
    fields: details,
    initial: { tenantId, hours: STARTING_HOURS, phoneNumberId: null },
  });
}

/** For one that was made by mistake. People and chats cannot do without their location. */
export function deleteLocation(
  { db }: Server,
  tenantId: string,
  { locationId }: Asked<'deleteLocation'>,
): Promise<ChangeResult> {
  const firstIn = (collection: string): Query =>
    db.collection(collection).where('locationId', '==', locationId).limit(1);

  return db.runTransaction<ChangeResult>(async (transaction) => {
    const [location, people, chats] = await Promise.all([
      transaction.get(db.doc(paths.location(tenantId, locationId))),
      transaction.get(firstIn(paths.users(tenantId))),
      transaction.get(firstIn(paths.conversations(tenantId))),
    ]);
    if (location.get('phoneNumberId') || !people.empty || !chats.empty) {
      return { status: 'location_in_use' };
    }
    transaction.delete(location.ref);
    return DONE;
  });
}

export async function saveWeeklyHours(
  server: Server,
  tenantId: string,
  { locationId, weekly }: Asked<'saveWeeklyHours'>,
): Promise<ChangeResult> {
  await requireLocation(server, tenantId, locationId);
  await server.db.doc(paths.location(tenantId, locationId)).update('hours.weekly', weekly);
  return DONE;
}
