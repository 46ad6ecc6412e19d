// A WhatsApp template as a person reads it.
import { blanksOf, fillTemplate, templateValueSchema, type Template } from '../../domain/template';

/** WhatsApp's `car_ready` becomes "Car ready". */
export function wordsOf(name: string): string {
  return name.replace(/_+/g, ' ').replace(/^./, (first) => first.toUpperCase());
}

/** Pairs each blank with the value at its place. One that has none shows as [its name]. */
export function valuesByBlank({ body }: Template, values: string[]): Record<string, string> {
  return Object.fromEntries(
    blanksOf(body).map((blank, place) => [
      blank,
      templateValueSchema.safeParse(values[place]).data ?? `[${wordsOf(blank)}]`,
    ]),
  );
}

export function previewTemplate(template: Template, values: string[]): string {
  return fillTemplate(template.body, valuesByBlank(template, values));
}
