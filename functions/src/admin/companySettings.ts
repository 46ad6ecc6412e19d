// The fields of the company's own document that an administrator may set. Paid features are not
// among them.
import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { Asked } from '../../../domain/admin/requests';
import { DONE, type ChangeResult } from '../../../domain/admin/results';
import { tenantSchema } from '../../../domain/company';
import { parseDocument } from '../../../domain/fields';
import { paths } from '../../../domain/paths';
import { suitsReactivation } from '../../../domain/template';
import { readTenant } from '../company';
import type { Server } from '../server';
import { readTemplates } from './templates';

export async function saveAgent(
  { db }: Server,
  tenantId: string,
  { settings }: Asked<'saveAgent'>,
): Promise<ChangeResult> {
  await db.doc(paths.tenant(tenantId)).update(settings);
  return DONE;
}

export function allowSite(
  { db }: Server,
  tenantId: string,
  { site }: Asked<'allowSite'>,
): Promise<ChangeResult> {
  const ref = db.doc(paths.tenant(tenantId));
  return db.runTransaction<ChangeResult>(async (transaction) => {
    const tenant = parseDocument(tenantSchema, await transaction.get(ref));
    const allowedSites = [...new Set([...tenant.allowedSites, site])];
    if (!tenantSchema.safeParse({ ...tenant, allowedSites }).success) return { status: 'too_many' };
    transaction.update(ref, { allowedSites });
    return DONE;
  });
}

export async function removeSite(
  { db }: Server,
  tenantId: string,
  { site }: Asked<'removeSite'>,
): Promise<ChangeResult> {
  await db.doc(paths.tenant(tenantId)).update({ allowedSites: FieldValue.arrayRemove(site) });
  return DONE;
}

export async function saveReactivation(
  server: Server,
  tenantId: string,
  { reactivation }: Asked<'saveReactivation'>,
): Promise<ChangeResult> {
  if (reactivation) {
    const { paidFeatures } = await readTenant(server, tenantId);
    if (!paidFeatures.reactivation) {
      throw new HttpsError('permission-denied', "Reactivation is not part of this company's plan.");
    }
    const suitable = (await readTemplates(server, tenantId)).filter(suitsReactivation);
    if (!suitable.some(({ name }) => name === reactivation.templateName)) {
      return { status: 'template_unsuitable' };
    }
  }
  await server.db.doc(paths.tenant(tenantId)).update({ reactivation });
  return DONE;
}
