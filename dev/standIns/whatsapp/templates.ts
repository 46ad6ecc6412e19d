// The templates that every account on the stand-in has.
import type { ListedTemplate } from '../../../functions/src/whatsapp/templates';
import { DEMO_TEMPLATES } from '../../demo/templates';

const anOffer = { category: 'marketing', language: 'en', languageCode: 'en' } as const;

export const TEMPLATES: ListedTemplate[] = [
  ...DEMO_TEMPLATES,
  {
    ...anOffer,
    name: 'summer_check',
    status: 'pending',
    body: 'Hello {{1}}, book a free air-conditioning check before the summer.',
  },
  {
    ...anOffer,
    name: 'last_chance',
    status: 'rejected',
    body: 'Last chance, {{1}}! Prices go up tonight.',
  },
];

/** Meta may give fewer than were asked for. Short pages make sure that we follow its cursor. */
const PAGE_SIZE = 5;

export function templatePage(start: number): object {
  const end = start + PAGE_SIZE;
  return {
    data: TEMPLATES.slice(start, end).map((template, index) => ({
      id: String(start + index + 1),
      name: template.name,
      language: template.languageCode,
      status: template.status.toUpperCase(),
      category: template.category.toUpperCase(),
      components: [{ type: 'BODY', text: template.body }],
    })),
    paging: {
      cursors: { before: String(start), after: String(end) },
      next: end < TEMPLATES.length ? `?after=${end}` : undefined,
    },
  };
}
