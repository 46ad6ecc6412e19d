// The two steps of an import: read a file for its preview, then add the people who are new.
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { NewPerson } from '../../../domain/admin/inputs';
import { ADDRESSES_A_CHECK, PEOPLE_A_BATCH } from '../../../domain/admin/requests';
import type { Standing, Standings } from '../../../domain/admin/results';
import { checkAddresses, importPeople } from '../api/calls';
import { MAX_FILE_BYTES, readPeopleFile, type PeopleFile } from '../csv/peopleFile';
import type { PersonRow, RowProblem } from '../csv/personRow';
import { useConnection } from './useConnection';
import { COMPANY_DATA, useSetUp } from './useSetUp';

export type RowState = RowProblem | Standing | 'added';

export type PreviewRow = PersonRow & { state: RowState };

interface Import {
  reading: UseMutationResult<PeopleFile, Error, File>;
  adding: UseMutationResult<void, Error, NewPerson[]>;
  rows: PreviewRow[];
}

function inBatches<Item>(items: Item[], size: number): Item[][] {
  const length = Math.ceil(items.length / size);
  return Array.from({ length }, (_, index) => items.slice(index * size, (index + 1) * size));
}

function afterImport(standings: Standings): Record<string, RowState> {
  return Object.fromEntries(
    Object.entries(standings).map(([email, standing]) => [
      email,
      standing === 'new' ? 'added' : standing,
    ]),
  );
}

export function peopleIn(rows: PersonRow[]): NewPerson[] {
  return rows.flatMap((row) => ('person' in row ? [row.person] : []));
}

export function useImport(): Import {
  const connection = useConnection();
  const queryClient = useQueryClient();
  const { locations } = useSetUp();
  const [stateByEmail, setStateByEmail] = useState<Record<string, RowState>>({});

  const adding = useMutation({
    async mutationFn(people: NewPerson[]) {
      for (const batch of inBatches(people, PEOPLE_A_BATCH)) {
        const standings = await importPeople(connection, batch);
        setStateByEmail((known) => ({ ...known, ...afterImport(standings) }));
      }
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: [COMPANY_DATA] }),
  });

  const reading = useMutation({
    async mutationFn(chosen: File) {
      // One byte past the limit is enough to refuse a file, however large it is.
      const bytes = await chosen.slice(0, MAX_FILE_BYTES + 1).arrayBuffer();
      const file = readPeopleFile(new Uint8Array(bytes), locations);
      const emails = 'rows' in file ? peopleIn(file.rows).map(({ email }) => email) : [];
      for (const batch of inBatches(emails, ADDRESSES_A_CHECK)) {
        const standings = await checkAddresses(connection, batch);
        setStateByEmail((known) => ({ ...known, ...standings }));
      }
      return file;
    },
  });

  const stateOf = (row: PersonRow): RowState =>
    'person' in row ? (stateByEmail[row.person.email] ?? 'new') : row.problem;
  const rows = reading.data && 'rows' in reading.data ? reading.data.rows : [];
  return { reading, adding, rows: rows.map((row) => ({ ...row, state: stateOf(row) })) };
}
