// Turns a template as Meta lists it into ours.
import { z } from 'zod';

import { languageSchema } from '../../../domain/language';
import { blanksOf, templateSchema, type Template } from '../../../domain/template';

export type ListedTemplate = Omit<Template, 'id' | 'locationIds'>;

const componentSchema = z.object({
  type: z.string(),
  format: z.string().default('TEXT'),
  text: z.string().default(''),
  buttons: z.array(z.object({ type: z.string(), url: z.string().default('') })).default([]),
});

const metaTemplateSchema = z.object({
  name: z.string(),
  language: z.string(),
  status: z.string(),
  category: z.string().toLowerCase().pipe(templateSchema.shape.category),
  components: z.array(componentSchema),
});

const STATUSES: Record<string, Template['status']> = {
  APPROVED: 'approved',
  PENDING: 'pending',
  IN_APPEAL: 'pending',
  REJECTED: 'rejected',
  PAUSED: 'paused',
};

const PLAIN_BUTTONS = ['QUICK_REPLY', 'PHONE_NUMBER', 'URL'];

/** Null for a sign-in code template, or one in a language that Miftah does not speak. */
export function readTemplate(listed: unknown): ListedTemplate | null {
  const template = metaTemplateSchema.safeParse(listed).data;
  const language = languageSchema.safeParse(template?.language.split('_')[0]).data;
  if (!template || !language) return null;

  const { name, category, components } = template;
  const status = STATUSES[template.status] ?? 'disabled';
  return {
    name,
    category,
    language,
    languageCode: template.language,
    status: status === 'approved' && !components.every(isSupported) ? 'unsupported' : status,
    body: components.find(({ type }) => type === 'BODY')?.text ?? '',
  };
}

/** We fill the body's blanks and nothing else. */
function isSupported({ type, format, text, buttons }: z.infer<typeof componentSchema>): boolean {
  switch (type) {
    case 'BODY':
    case 'FOOTER':
      return true;
    case 'HEADER':
      return format === 'TEXT' && blanksOf(text).length === 0;
    case 'BUTTONS':
      return buttons.every(
        (button) => PLAIN_BUTTONS.includes(button.type) && blanksOf(button.url).length === 0,
      );
    default:
      return false;
  }
}
