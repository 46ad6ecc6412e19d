// Keeps the company's copy of its WhatsApp templates, which the app and reactivation read.
import { DONE, type ChangeResult } from '../../../domain/admin/results';
import { paths } from '../../../domain/paths';
import { templateSchema, type Template } from '../../../domain/template';
import { keyedHash } from '../hashing';
import type { Server } from '../server';
import { asWhatsAppError } from '../whatsapp/errors';
import { noteFault, type WhatsAppNumber } from '../whatsapp/numbers';
import type { ListedTemplate } from '../whatsapp/templates';
import { readAll } from './documents';
import { readLocationsWithNumbers } from './locations';

/** As many as Meta allows a business account. */
const MAX_TEMPLATES = 6000;

interface Holding {
  locationId: string;
  templates: ListedTemplate[];
  isFresh: boolean;
}

export function readTemplates({ db }: Server, tenantId: string): Promise<Template[]> {
  return readAll(
    templateSchema,
    db.collection(paths.templates(tenantId)).orderBy('name').limit(MAX_TEMPLATES),
  );
}

export async function syncTemplates(server: Server, tenantId: string): Promise<ChangeResult> {
  const [locations, stored] = await Promise.all([
    readLocationsWithNumbers(server, tenantId),
    readTemplates(server, tenantId),
  ]);
  const numbers = locations.flatMap(({ number }) => number ?? []);
  const holdings = await Promise.all(numbers.map((number) => holdingOf(server, number, stored)));
  const templates = merge(server, holdings);

  const collection = server.db.collection(paths.templates(tenantId));
  const batch = server.db.batch();
  for (const { id } of stored) if (!templates.has(id)) batch.delete(collection.doc(id));
  for (const [id, template] of templates) batch.set(collection.doc(id), template);
  await batch.commit();
  return holdings.every(({ isFresh }) => isFresh) ? DONE : { status: 'templates_unread' };
}

/** A location whose account does not answer keeps the templates that it had. */
async function holdingOf(
  server: Server,
  number: WhatsAppNumber,
  stored: Template[],
): Promise<Holding> {
  const { locationId } = number;
  try {
    return { locationId, templates: await server.whatsapp.listTemplates(number), isFresh: true };
  } catch (error) {
    await noteFault(server, number, asWhatsAppError(error).fault);
    const templates = stored.filter(({ locationIds }) => locationIds.includes(locationId));
    return { locationId, templates, isFresh: false };
  }
}

/** Two accounts may use one name for different texts, so only identical templates are merged. */
function merge(server: Server, holdings: Holding[]): Map<string, Omit<Template, 'id'>> {
  const byId = new Map<string, Omit<Template, 'id'>>();
  for (const { locationId, templates } of holdings) {
    for (const { name, language, languageCode, category, status, body } of templates) {
      const id = keyedHash(server, 'template', name, languageCode, category, status, body);
      const locationIds = [...(byId.get(id)?.locationIds ?? []), locationId];
      byId.set(id, { name, language, languageCode, category, status, body, locationIds });
    }
  }
  return byId;
}
