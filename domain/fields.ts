// Field types that every stored document shares, and the one way to read a document.
import { z } from 'zod';

const firestoreTimestamp = z.custom<{ toDate(): Date }>(
  (value) =>
    typeof value === 'object' &&
    value !== null &&
    'toDate' in value &&
    typeof value.toDate === 'function',
);

/** A point in time as Firestore stores it, as JSON carries it, or already a Date. */
export const instantSchema = z.union([
  firestoreTimestamp.transform((timestamp) => timestamp.toDate()),
  z.date(),
  // Years 1000 to 2999, well inside what Firestore can store.
  z.iso
    .datetime({ offset: true })
    .regex(/^[12]/)
    .transform((text) => new Date(text)),
]);

/** Safe as one segment of a Firestore path or a URL. Firestore reserves ids that start with `__`. */
export const idSchema = z.string().regex(/^(?!__)[\w-]{1,128}$/);

/** A field that a document may leave out. It reads as null. */
export function orNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

interface DocumentSnapshot {
  id: string;
  data(): object | undefined;
}

/** Reads a snapshot from either Firestore SDK. The id comes from the path and is not stored. */
export function parseDocument<Schema extends z.ZodType>(
  schema: Schema,
  snapshot: DocumentSnapshot,
): z.output<Schema> {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}
