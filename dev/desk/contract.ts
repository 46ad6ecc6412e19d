// What the desk's page and server say to each other. It imports nothing that needs Node.
import type { Location } from '../../domain/company';
import type { Choice } from '../../domain/message';
import type { User } from '../../domain/user';

export interface DemoTenant {
  id: string;
  name: string;
  users: Pick<User, 'id' | 'email' | 'displayName' | 'role' | 'locationId'>[];
  locations: (Pick<Location, 'id' | 'name' | 'timeZone'> & { phoneNumberId?: string | null })[];
}

/** A message on the customer's phone, as JSON carries it. */
export interface Bubble {
  /** WhatsApp's id, by which the customer quotes, reacts, edits and deletes. */
  id: string;
  from: 'customer' | 'business';
  kind: string;
  text: string;
  at: string;
  mediaId?: string | null;
  choices?: Choice[];
  quote?: string;
  reaction?: string;
  edited?: boolean;
  deleted?: boolean;
  /** The other side has read it. */
  read?: boolean;
}

/** The server checks the fields of each kind with the stand-in's `customerActSchema`. */
export interface CustomerAct {
  kind: string;
  [field: string]: unknown;
}
