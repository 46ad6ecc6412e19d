import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { paths } from '../../domain/paths';
import { userSchema, type User } from '../../domain/user';
import type { Backend } from './backend';
import { querySource, type LiveSource } from './liveSource';

const MOST_AT_ONE_LOCATION = 200;

/** The active people of one location, by name. */
export function teamSource(
  { firestore }: Backend,
  tenantId: string,
  locationId: string,
): LiveSource<User[]> {
  const path = paths.users(tenantId);
  const team = query(
    collection(firestore, path),
    where('locationId', '==', locationId),
    where('active', '==', true),
    orderBy('displayName'),
    limit(MOST_AT_ONE_LOCATION),
  );
  return querySource(`${path}?location=${locationId}`, team, userSchema);
}
