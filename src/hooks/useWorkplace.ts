// The signed-in user and their company, live and saved. Every screen behind sign-in has them.
import { createContext } from 'react';

import type { Label, Location, Tenant } from '../../domain/company';
import type { User } from '../../domain/user';
import { userSource } from '../api/users';
import { useLive } from './useLive';
import { useProvided } from './useProvided';
import { useSession } from './useSession';

export interface Company {
  tenant: Tenant;
  locations: Location[];
  labels: Label[];
}

export const MeContext = createContext<User | null>(null);
export const CompanyContext = createContext<Company | null>(null);
export const ServerInReachContext = createContext<boolean | null>(null);

export function useMe(): User {
  return useProvided(MeContext, 'Workplace');
}

export function useCompany(): Company {
  return useProvided(CompanyContext, 'Workplace');
}

export function useLocation(locationId: string): Location | undefined {
  return useCompany().locations.find(({ id }) => id === locationId);
}

/** Null while loading, and when there is no such person. */
export function useColleague(userId: string | null): User | null {
  const { backend, tenantId } = useSession();
  const source = userId === null ? null : userSource(backend, { tenantId, userId });
  return useLive(source, { saveAs: `colleague/${userId}` }).data ?? null;
}

/** False with no network, and also on a network that does not reach the server. */
export function useServerInReach(): boolean {
  return useProvided(ServerInReachContext, 'Workplace');
}
