// Reads one row of a staff list into a person, or says why it cannot.
import { newPersonSchema, type NewPerson } from '../../../domain/admin/inputs';
import type { Location } from '../../../domain/company';
import { roleNamed, wordsOf } from './peopleWords';

export type NamedLocation = Pick<Location, 'id' | 'name' | 'address'>;

export type RowProblem =
  | 'no_name'
  | 'long_name'
  | 'no_email'
  | 'bad_email'
  | 'repeated_email'
  | 'unknown_role'
  | 'no_location'
  | 'unknown_location';

/** A row's cells as they were typed. */
export type Typed = Record<'name' | 'email' | 'role' | 'location', string>;

type Reading = { person: NewPerson } | { problem: RowProblem };

/** `row` is the number that a spreadsheet shows beside it. */
export type PersonRow = { row: number; typed: Typed } & Reading;

/** A mail program copies an address as `Sara <sara@…>`, and a link as `mailto:sara@…`. */
function bareAddress(typed: string): string {
  return typed
    .replace(/^[^<]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/i, '')
    .trim();
}

/** The last part of the address, in both languages, so that دبي finds "Dubai showroom". */
function citiesOf({ address }: NamedLocation): string[] {
  const lines = address ? [address.en, address.ar] : [];
  return lines.map((line) => line.split(/[,،]/).at(-1) ?? '');
}

function onlyOne<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

/** By its whole name, or by words that fit no other. An empty cell fits a company's only one. */
function findLocation(typed: string, locations: NamedLocation[]): NamedLocation | undefined {
  const words = wordsOf(typed);
  const named = locations.filter(({ name }) => wordsOf(name).join('') === words.join(''));
  if (named.length > 0) return onlyOne(named);
  return onlyOne(
    locations.filter((location) => {
      const known = [location.name, ...citiesOf(location)].flatMap(wordsOf);
      return words.every((word) => known.includes(word));
    }),
  );
}

export function readPerson(typed: Typed, locations: NamedLocation[]): Reading {
  if (!typed.email) return { problem: 'no_email' };
  const address = bareAddress(typed.email);
  const email = newPersonSchema.shape.email.safeParse(address).data;
  // Sign-in forgives a space inside an address. Here that would make an account for a stranger.
  if (!email || address.includes(' ')) return { problem: 'bad_email' };

  const displayName = newPersonSchema.shape.displayName.safeParse(typed.name).data;
  if (!displayName) return { problem: typed.name ? 'long_name' : 'no_name' };

  const role = typed.role ? roleNamed(typed.role) : 'staff';
  if (!role) return { problem: 'unknown_role' };

  const location = findLocation(typed.location, locations);
  if (!location) return { problem: typed.location ? 'unknown_location' : 'no_location' };

  return { person: { displayName, email, role, locationId: location.id } };
}
