// WhatsApp message templates: the only thing that may be sent outside the 24-hour window.
import { z } from 'zod';

import type { Conversation } from './conversation';
import { idSchema } from './fields';
import { languageSchema } from './language';

/** One template in one language, as last read from WhatsApp. */
export const templateSchema = z.object({
  id: idSchema,
  name: z.string(),
  language: languageSchema,
  /** WhatsApp's own code for the language, such as `en_US`. */
  languageCode: z.string(),
  category: z.enum(['marketing', 'utility']),
  /** `unsupported` needs more than its body's blanks filled, such as a header image. */
  status: z.enum(['approved', 'pending', 'rejected', 'paused', 'disabled', 'unsupported']),
  /** Blanks are written `{{1}}` or `{{name}}`. */
  body: z.string(),
  /** The locations whose WhatsApp account holds it. */
  locationIds: z.array(idSchema),
});
export type Template = z.infer<typeof templateSchema>;

/** WhatsApp refuses a value with a line break, a tab or a run of spaces. */
export const templateValueSchema = z
  .string()
  .overwrite((value) => value.replace(/\s+/g, ' ').trim())
  .min(1)
  .max(200);

const BLANK = /\{\{\s*(\w+)\s*\}\}/g;

/** The names of a template's blanks, each once, in order of appearance. */
export function blanksOf(body: string): string[] {
  return [...new Set(Array.from(body.matchAll(BLANK), ([, name]) => name ?? ''))];
}

/** A blank without a value stays as it is, so that a preview shows what is missing. */
export function fillTemplate(body: string, values: Record<string, string>): string {
  return body.replace(BLANK, (blank, name: string) => values[name] || blank);
}

export function canSendTemplate(
  template: Template,
  { channel, locationId }: Pick<Conversation, 'channel' | 'locationId'>,
): boolean {
  return (
    channel === 'whatsapp' &&
    template.status === 'approved' &&
    template.locationIds.includes(locationId)
  );
}

/** Reactivation fills a template by itself: the first blank is the name, the second the model. */
export function suitsReactivation(template: Template): boolean {
  return template.status === 'approved' && blanksOf(template.body).length <= 2;
}
