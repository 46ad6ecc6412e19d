// Reads a staff list as a spreadsheet saves it.
import Papa, { type ParseResult } from 'papaparse';

import { withoutDirectionMarks } from '../../../domain/text';
import { columnNamed, type Column } from './peopleWords';
import { readPerson, type NamedLocation, type PersonRow, type Typed } from './personRow';

export const MAX_FILE_BYTES = 2 * 1024 * 1024;
export const MAX_PEOPLE = 2000;

const SEPARATORS = [',', ';', '\t', '|'];

interface FileProblem {
  problem:
    | 'too_large'
    | 'not_utf8'
    | 'no_header'
    | 'no_people'
    | 'too_many_people'
    | 'repeated_column'
    | 'broken_quotes';
  /** Where the fault lies, if it lies in one row. */
  row?: number;
}

export type PeopleFile = { rows: PersonRow[] } | FileProblem;

function decode(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

function isHeader(cells: string[]): boolean {
  const columns = cells.map(columnNamed);
  return columns.includes('email') && (columns.includes('name') || columns.includes('firstName'));
}

/** A title above the header misleads a guess at the separator. The right one reveals the header. */
function splitIntoCells(text: string): ParseResult<string[]> | null {
  const lines = text.replace(/\r\n?/g, '\n');
  for (const delimiter of SEPARATORS) {
    const table = Papa.parse<string[]>(lines, { delimiter, newline: '\n' });
    if (table.data.some(isHeader)) return table;
  }
  return null;
}

function typedIn(cells: string[], columns: (Column | undefined)[]): Typed {
  const cell = (column: Column): string =>
    withoutDirectionMarks(cells[columns.indexOf(column)] ?? '')
      .normalize()
      .replace(/\s+/g, ' ')
      .trim();
  return {
    name: cell('name') || `${cell('firstName')} ${cell('lastName')}`.trim(),
    email: cell('email'),
    role: cell('role'),
    location: cell('location'),
  };
}

function withRepeatsRefused(rows: PersonRow[]): PersonRow[] {
  const seen = new Set<string>();
  return rows.map((entry) => {
    if (!('person' in entry)) return entry;
    const { row, typed, person } = entry;
    if (seen.has(person.email)) return { row, typed, problem: 'repeated_email' };
    seen.add(person.email);
    return entry;
  });
}

export function readPeopleFile(bytes: Uint8Array, locations: NamedLocation[]): PeopleFile {
  if (bytes.length > MAX_FILE_BYTES) return { problem: 'too_large' };
  const text = decode(bytes);
  if (text === null) return { problem: 'not_utf8' };
  const table = splitIntoCells(text);
  if (!table) return { problem: 'no_header' };
  const [fault] = table.errors;
  if (fault) return { problem: 'broken_quotes', row: (fault.row ?? 0) + 1 };

  // A list in sections repeats its header, and each header rules the rows below it.
  let columns: (Column | undefined)[] = [];
  const filled: Pick<PersonRow, 'row' | 'typed'>[] = [];
  for (const [index, cells] of table.data.entries()) {
    const row = index + 1;
    if (isHeader(cells)) {
      columns = cells.map(columnNamed);
      const known = columns.filter(Boolean);
      if (new Set(known).size < known.length) return { problem: 'repeated_column', row };
    } else {
      const typed = typedIn(cells, columns);
      if (Object.values(typed).some(Boolean)) filled.push({ row, typed });
    }
    if (filled.length > MAX_PEOPLE) return { problem: 'too_many_people' };
  }
  if (filled.length === 0) return { problem: 'no_people' };

  const rows = filled.map((entry) => ({ ...entry, ...readPerson(entry.typed, locations) }));
  return { rows: withRepeatsRefused(rows) };
}
