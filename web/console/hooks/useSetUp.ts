// The company's set-up is read once at the gate, and every page draws from that.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { SetUp } from '../../../domain/admin/results';
import { readSetUp } from '../api/calls';
import { useConnection } from './useConnection';

/** Opens the key of every query that a change makes stale and that signing out must forget. */
export const COMPANY_DATA = 'company';

export const SetUpContext = createContext<SetUp | null>(null);

export function useSetUpQuery(): UseQueryResult<SetUp> {
  const connection = useConnection();
  return useQuery({ queryKey: [COMPANY_DATA, 'setUp'], queryFn: () => readSetUp(connection) });
}

export function useSetUp(): SetUp {
  const setUp = use(SetUpContext);
  if (!setUp) throw new Error('The set-up has not been read yet.');
  return setUp;
}

export function useLocationName(): (locationId: string) => string {
  const { locations } = useSetUp();
  return (locationId) => locations.find(({ id }) => id === locationId)?.name ?? '';
}
