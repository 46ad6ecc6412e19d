// Gives a location its WhatsApp number. The number alone decides whose inbox a message reaches.
import type { Asked } from '../../../domain/admin/requests';
import { DONE, type AdminRefusal, type ChangeResult } from '../../../domain/admin/results';
import { paths } from '../../../domain/paths';
import type { Server } from '../server';
import { serverPaths } from '../serverPaths';
import { asWhatsAppError, failureOf, problemOf } from '../whatsapp/errors';
import type { WhatsAppNumber } from '../whatsapp/numbers';
import { requireLocation } from './locations';
import { dropTemplatesAt, syncTemplatesOf } from './templates';

export async function connectWhatsApp(
  server: Server,
  tenantId: string,
  { locationId, connection }: Asked<'connectWhatsApp'>,
): Promise<ChangeResult> {
  const { phoneNumberId: id, ...access } = connection;
  const number = { id, tenantId, locationId, ...access, problem: null };
  const refusal = (await tryToken(server, number)) ?? (await claim(server, number));
  if (refusal) return { status: refusal };
  await syncTemplatesOf(server, number);
  return DONE;
}

export async function disconnectWhatsApp(
  server: Server,
  tenantId: string,
  { locationId }: Asked<'disconnectWhatsApp'>,
): Promise<ChangeResult> {
  const { db } = server;
  await db.runTransaction(async (transaction) => {
    const { phoneNumberId } = await requireLocation(server, tenantId, locationId, transaction);
    if (!phoneNumberId) return;
    transaction.delete(db.doc(serverPaths.whatsappNumber(phoneNumberId)));
    transaction.update(db.doc(paths.location(tenantId, locationId)), { phoneNumberId: null });
  });
  await dropTemplatesAt(server, tenantId, locationId);
  return DONE;
}

/** A number's id is no secret. A token that can use the number is the proof of owning it. */
async function tryToken(
  { whatsapp }: Server,
  number: WhatsAppNumber,
): Promise<AdminRefusal | null> {
  try {
    await Promise.all([whatsapp.checkNumber(number), whatsapp.listTemplates(number)]);
    return null;
  } catch (error) {
    const { fault } = asWhatsAppError(error);
    if (fault === 'unanswered' || failureOf(fault) === 'whatsapp_busy') {
      return 'whatsapp_unreachable';
    }
    const reason = problemOf(fault);
    return reason === 'token' || reason === 'permission' ? 'token_refused' : 'number_unknown';
  }
}

function claim(server: Server, { id, ...fields }: WhatsAppNumber): Promise<AdminRefusal | null> {
  const { db } = server;
  const { tenantId, locationId } = fields;
  return db.runTransaction(async (transaction) => {
    const { phoneNumberId: oldId } = await requireLocation(
      server,
      tenantId,
      locationId,
      transaction,
    );
    const claimed = await transaction.get(db.doc(serverPaths.whatsappNumber(id)));
    if (oldId !== id) {
      if (claimed.exists) return 'number_taken';
      if (oldId) transaction.delete(db.doc(serverPaths.whatsappNumber(oldId)));
      transaction.update(db.doc(paths.location(tenantId, locationId)), { phoneNumberId: id });
    }
    transaction.set(claimed.ref, fields);
    return null;
  });
}
