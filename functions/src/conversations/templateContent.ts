import type { Message } from '../../../domain/message';
import { blanksOf, fillTemplate, type Template } from '../../../domain/template';

/** A template as a message: its filled text for the thread, and its values for WhatsApp. */
export function templateContent(
  { name, language, languageCode, body }: Template,
  given: Record<string, string>,
): Pick<Message, 'body' | 'language' | 'template'> {
  const values = Object.fromEntries(blanksOf(body).map((blank) => [blank, given[blank] ?? '']));
  return { body: fillTemplate(body, values), language, template: { name, languageCode, values } };
}
