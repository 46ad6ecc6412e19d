// Keeps the company's copy of its WhatsApp templates, which the app and reactivation read.
import { DONE, type ChangeResult } from '../../../domain/admin/results';
import { paths } from '../../../domain/paths';
import { templateSchema, type Template } from '../../../domain/template';
import { keyedHash } from '../hashing';
import type { Server } from '../server';
import { asWhatsAppError } from '../whatsapp/errors';
import { noteFault, readNumbersOf, type WhatsAppNumber } from '../whatsapp/numbers';
import type { ListedTemplate } from '../whatsapp/templates';
import { readAll } from './documents';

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
  const [numbers, stored] = await Promise.all([
    readNumbersOf(server, tenantId),
    readTemplates(server, tenantId),
  ]);
  const holdings = await Promise.all(numbers.map((number) => holdingOf(server, number, stored)));
  await replaceTemplates(server, tenantId, stored, holdings);
  return holdings.every(({ isFresh }) => isFresh) ? DONE : { status: 'templates_unread' };
}

/** For a location whose number has changed, or with null has gone. The others keep what they have. */
export async function syncTemplatesAt(
  server: Server,
  { tenantId, locationId }: { tenantId: string; locationId: string },
  number: WhatsAppNumber | null,
): Promise<void> {
  const stored = await readTemplates(server, tenantId);
  const otherIds = new Set(stored.flatMap(({ locationIds }) => locationIds));
  otherIds.delete(locationId);

  const holdings = [...otherIds].map((id) => storedHoldingOf(id, stored));
  if (number) holdings.push(await holdingOf(server, number, stored));
  await replaceTemplates(server, tenantId, stored, holdings);
}

async function replaceTemplates(
  server: Server,
  tenantId: string,
  stored: Template[],
  holdings: Holding[],
): Promise<void> {
  const templates = merge(server, holdings);
  const collection = server.db.collection(paths.templates(tenantId));
  const batch = server.db.batch();
  for (const { id } of stored) if (!templates.has(id)) batch.delete(collection.doc(id));
  for (const [id, template] of templates) batch.set(collection.doc(id), template);
  await batch.commit();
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
    return storedHoldingOf(locationId, stored);
  }
}

function storedHoldingOf(locationId: string, stored: Template[]): Holding {
  const templates = stored.filter(({ locationIds }) => locationIds.includes(locationId));
  return { locationId, templates, isFresh: false };
}

/** Two accounts may use one name for different texts, so only identical templates are merged. */
function merge(server: Server, holdings: Holding[]): Map<string, Omit<Template, 'id'>> {
  const byId = new Map<string, Omit<Template, 'id'>>();
  for (const { locationId, templates } of holdings) {
    for (const { name, language, languageCode, category, status, body } of templates) {
      const id = keyedHash(server, 'template', name, languageCode, category, status, body);
      const locationIds = [...(byId.get(id)?.locationIds ?? []), locationId].sort();
      byId.set(id, { name, language, languageCode, category, status, body, locationIds });
    }
  }
  return byId;
}
