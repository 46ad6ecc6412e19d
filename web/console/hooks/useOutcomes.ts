import {
  useInfiniteQuery,
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { OutcomeFilter } from '../../../domain/admin/inputs';
import type { Location } from '../../../domain/company';
import type { Outcome } from '../../../domain/outcome';
import { readAllOutcomes, readOutcomePage } from '../api/calls';
import { downloadCsv } from '../csv/download';
import { outcomesFile } from '../csv/outcomesFile';
import { useConnection } from './useConnection';
import { COMPANY_DATA } from './useSetUp';

export interface OutcomeSelection {
  filter: OutcomeFilter;
  location: Location;
}

export function useOutcomePages(filter: OutcomeFilter): UseInfiniteQueryResult<Outcome[]> {
  const connection = useConnection();
  return useInfiniteQuery({
    queryKey: [COMPANY_DATA, 'outcomes', filter],
    queryFn: ({ pageParam }) => readOutcomePage(connection, filter, pageParam),
    initialPageParam: undefined as Outcome | undefined,
    getNextPageParam: ({ outcomes, hasMore }) => (hasMore ? outcomes.at(-1) : undefined),
    select: ({ pages }) => pages.flatMap(({ outcomes }) => outcomes),
  });
}

/** Saves every outcome of the selection, not only those on screen. */
export function useOutcomeExport(): UseMutationResult<void, Error, OutcomeSelection> {
  const { t } = useTranslation();
  const connection = useConnection();
  return useMutation({
    async mutationFn({ filter, location }) {
      const outcomes = await readAllOutcomes(connection, filter);
      downloadCsv(
        `${location.name} ${filter.from} ${filter.to}.csv`,
        outcomesFile(t, outcomes, location),
      );
    },
  });
}
