// Writes once more to a lead who has gone quiet. Each message costs the company money.
import type { Query } from 'firebase-admin/firestore';

import { locationSchema, tenantSchema, type Tenant } from '../../../domain/company';
import { addMs, DAY_MS } from '../../../domain/durations';
import { parseDocument } from '../../../domain/fields';
import { isOpen } from '../../../domain/hours';
import { isReplyOwed } from '../../../domain/inbox';
import { outcomeSchema } from '../../../domain/outcome';
import { paths, type ChatKey } from '../../../domain/paths';
import { suitsReactivation, templateSchema, type Template } from '../../../domain/template';
import { readCustomer } from '../conversations/customer';
import { addMessage, readConversation, saveChange } from '../conversations/store';
import { templateContent } from '../conversations/templateContent';
import { runAll } from '../runAll';
import type { Server } from '../server';
import { updateIfUnchanged } from '../updateIfUnchanged';
import { leadValues } from './leadValues';

/** For each location and language, so that answers reach the team at a pace it can follow. */
const LEADS_A_RUN = 10;

export async function reactivateQuietLeads(server: Server): Promise<void> {
  const { docs } = await server.db
    .collection('tenants')
    .where('paidFeatures.reactivation', '==', true)
    .get();
  await runAll(docs.map(async (doc) => reactivateFor(server, parseDocument(tenantSchema, doc))));
}

async function reactivateFor(server: Server, tenant: Tenant): Promise<void> {
  const { id: tenantId, reactivation } = tenant;
  if (!reactivation) return;
  await requeueFailedLeads(server, tenantId);
  const quietLeads = quietLeadsOf(server, tenantId, reactivation.quietDays);
  if ((await quietLeads.limit(1).get()).empty) return;

  const [locations, templates] = await Promise.all([
    server.db.collection(paths.locations(tenantId)).get(),
    server.db
      .collection(paths.templates(tenantId))
      .where('name', '==', reactivation.templateName)
      .get(),
  ]);
  const openLocationIds = locations.docs
    .filter((doc) => isOpen(parseDocument(locationSchema, doc), server.now()))
    .map((doc) => doc.id);
  const usable = templates.docs
    .map((doc) => parseDocument(templateSchema, doc))
    .filter(suitsReactivation);

  for (const template of usable) {
    for (const locationId of template.locationIds.filter((id) => openLocationIds.includes(id))) {
      const { docs } = await quietLeads
        .where('locationId', '==', locationId)
        .where('language', '==', template.language)
        .limit(LEADS_A_RUN)
        .get();
      await runAll(
        docs.map(({ id }) => writeTo(server, { tenantId, conversationId: id }, template)),
      );
    }
  }
}

async function requeueFailedLeads(server: Server, tenantId: string): Promise<void> {
  const { docs } = await server.db
    .collection(paths.conversations(tenantId))
    .where('reactivateAgainAt', '<=', server.now())
    .limit(LEADS_A_RUN)
    .get();
  const requeued = { awaitsReactivation: true, reactivateAgainAt: null };
  await runAll(docs.map((doc) => updateIfUnchanged(doc, requeued)));
}

function quietLeadsOf(server: Server, tenantId: string, quietDays: number): Query {
  return server.db
    .collection(paths.conversations(tenantId))
    .where('awaitsReactivation', '==', true)
    .where('inInbox', '==', false)
    .where('lastCustomerMessageAt', '<=', addMs(server.now(), -quietDays * DAY_MS));
}

/** A lead gets the template only if nothing speaks against that. */
async function writeTo(server: Server, chat: ChatKey, template: Template): Promise<void> {
  const values = await valuesFor(server, chat, template);
  await server.db.runTransaction(async (transaction) => {
    const conversation = await readConversation(server, chat, transaction);
    if (!conversation?.awaitsReactivation) return;
    if (conversation.state !== 'closed' || isReplyOwed(conversation)) return;

    const { marketing } = await readCustomer(server, chat, transaction);
    const colleagueIsOnIt = conversation.reachedOutBy !== null;
    if (!values || marketing !== 'opted_in' || colleagueIsOnIt) {
      saveChange(server, transaction, conversation, { fields: { awaitsReactivation: false } });
      return;
    }
    addMessage(server, transaction, conversation, {
      author: 'agent',
      isNotice: true,
      ...templateContent(template, values),
    });
    saveChange(server, transaction, conversation, {
      fields: { awaitsReactivation: false, source: 'reactivation' },
    });
  });
}

/** The latest lead's name and model as the template's values; null once that lead is done. */
async function valuesFor(
  server: Server,
  chat: ChatKey,
  template: Template,
): Promise<Record<string, string> | null> {
  const { docs } = await server.db
    .collection(paths.outcomes(chat.tenantId))
    .where('conversationId', '==', chat.conversationId)
    .where('type', '==', 'lead')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .get();
  const [lead] = docs.map((doc) => parseDocument(outcomeSchema, doc));
  if (lead?.type !== 'lead' || lead.status === 'done') return null;
  return leadValues(template.body, lead.fields);
}
