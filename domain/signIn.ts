// The two calls of sign-in by emailed code, shared by the app, the console and the server.
import { z } from 'zod';

import { languageSchema } from './language';
import { toLatinDigits, withoutDirectionMarks } from './text';

export const CODE_LENGTH = 6;

function tidy(typed: string): string {
  return toLatinDigits(withoutDirectionMarks(typed)).replace(/\s/g, '');
}

export const emailSchema = z.string().overwrite(tidy).toLowerCase().max(254).pipe(z.email());

export const codeSchema = z
  .string()
  .overwrite((typed) => tidy(typed).replace(/-/g, ''))
  .length(CODE_LENGTH)
  .regex(/^\d+$/);

export const requestCodeSchema = z.object({
  email: emailSchema,
  /** The language of the email. Without it, the person's stored language. */
  language: languageSchema.nullish(),
});

export interface RequestCodeResult {
  status: 'sent' | 'unknown_email' | 'too_many_requests';
}

export const verifyCodeSchema = z.object({ email: emailSchema, code: codeSchema });

export type CodeRefusal = 'wrong_code' | 'expired' | 'locked';

export type VerifyCodeResult = { status: 'verified'; token: string } | { status: CodeRefusal };
