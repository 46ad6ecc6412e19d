import { z } from 'zod';

/** Meta's codes for what the stand-in checks. */
export const CODES = {
  invalidParameter: 100,
  badToken: 190,
  unknownMedia: 131009,
  windowShut: 131047,
  badUpload: 131053,
  templateValueCount: 132000,
  templateMissing: 132001,
  templateTooLong: 132005,
  templateValueFormat: 132018,
};

/** A route throws it to answer as Meta does when it refuses. */
export class Refusal extends Error {
  constructor(
    readonly code: number,
    message: string,
  ) {
    super(message);
  }
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  body: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(body);
  if (!parsed.success) throw new Refusal(CODES.invalidParameter, z.prettifyError(parsed.error));
  return parsed.data;
}
