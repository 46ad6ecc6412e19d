// What the three outcome forms accept: the domain's own rules, after reading numbers as typed.
import { z } from 'zod';

import {
  appointmentFieldsSchema,
  leadFieldsSchema,
  valuationFieldsSchema,
} from '../../domain/outcome';
import { toLatinDigits, withoutDirectionMarks } from '../../domain/text';

/** Groups of three under any separator, or plain digits; then up to two decimals. */
const TYPED_NUMBER = /^(\d{1,3}(?:[,.'٬،\s]\d{3})+|\d+)(?:[.٫](\d{1,2}))?$/;

/** Null for an empty field. What is no number is NaN, which every number schema refuses. */
function readNumber(typed: string): number | null {
  const text = toLatinDigits(withoutDirectionMarks(typed)).trim();
  if (text === '') return null;
  const [, whole, decimals = '0'] = TYPED_NUMBER.exec(text) ?? [];
  return whole ? Number(`${whole.replace(/\D/g, '')}.${decimals}`) : NaN;
}

const typedNumber = z.string().transform((typed): unknown => readNumber(typed));

export const leadFormSchema = leadFieldsSchema.extend({
  budget: typedNumber.pipe(leadFieldsSchema.shape.budget),
});

/** The time stays ISO text, which is how the server takes it. */
export const appointmentFormSchema = appointmentFieldsSchema.extend({ startsAt: z.iso.datetime() });

export const valuationFormSchema = valuationFieldsSchema.extend({
  year: typedNumber.pipe(valuationFieldsSchema.shape.year),
  mileage: typedNumber.pipe(valuationFieldsSchema.shape.mileage),
});
