// Keeps the company's copy of its WhatsApp templates, which the app and reactivation read.
import type { Query } from 'firebase-admin/firestore';

import { DONE, type ChangeResult } from '../../../domain/admin/results';
import { parseDocument } from '../../../domain/fields';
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
}

function templatesOf({ db }: Server, tenantId: string): Query {
  return db.collection(paths.templates(tenantId)).orderBy('name').limit(MAX_TEMPLATES);
}

export function readTemplates(server: Server, tenantId: string): Promise<Template[]> {
  return readAll(templateSchema, templatesOf(server, tenantId));
}

/** A location whose account does not answer keeps the templates that it had. */
export async function syncTemplates(server: Server, tenantId: string): Promise<ChangeResult> {
  const numbers = await readNumbersOf(server, tenantId);
  const answers = await Promise.all(numbers.map((number) => askForHolding(server, number)));
  const holdings = answers.filter((holding) => holding !== null);
  await saveHoldings(server, tenantId, holdings);
  return holdings.length === numbers.length ? DONE : { status: 'templates_unread' };
}

export async function syncTemplatesOf(server: Server, number: WhatsAppNumber): Promise<void> {
  const holding = await askForHolding(server, number);
  if (holding) await saveHoldings(server, number.tenantId, [holding]);
}

export function dropTemplatesAt(
  server: Server,
  tenantId: string,
  locationId: string,
): Promise<void> {
  return saveHoldings(server, tenantId, [{ locationId, templates: [] }]);
}

async function askForHolding(server: Server, number: WhatsAppNumber): Promise<Holding | null> {
  try {
    return {
      locationId: number.locationId,
      templates: await server.whatsapp.listTemplates(number),
    };
  } catch (error) {
    await noteFault(server, number, asWhatsAppError(error).fault);
    return null;
  }
}

/** Replaces what these locations hold. The others keep theirs. */
function saveHoldings(server: Server, tenantId: string, changed: Holding[]): Promise<void> {
  const collection = server.db.collection(paths.templates(tenantId));
  const changedIds = changed.map(({ locationId }) => locationId);
  return server.db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(templatesOf(server, tenantId));
    const stored = holdingsIn(docs.map((doc) => parseDocument(templateSchema, doc)));
    const kept = stored.filter(({ locationId }) => !changedIds.includes(locationId));
    const templates = merge(server, [...kept, ...changed]);

    for (const { id, ref } of docs) if (!templates.has(id)) transaction.delete(ref);
    for (const [id, template] of templates) transaction.set(collection.doc(id), template);
  });
}

function holdingsIn(templates: Template[]): Holding[] {
  return [...new Set(templates.flatMap(({ locationIds }) => locationIds))].map((locationId) => ({
    locationId,
    templates: templates.filter(({ locationIds }) => locationIds.includes(locationId)),
  }));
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
