// What WhatsApp reports of a reply that we sent.
import { applyReceipt } from '../delivery/receipts';
import { failAttempt } from '../delivery/refusals';
import type { Server } from '../server';
import { keyOf, readRecord } from '../whatsapp/messageRecords';
import type { WhatsAppNumber } from '../whatsapp/numbers';
import { readTracking, type Attempt } from '../whatsapp/tracking';
import type { UpdateOf } from './updates';

/** Meta's code for a refusal that it does not explain. */
const GENERIC_ERROR = 135000;

export async function receiveStatus(
  server: Server,
  number: WhatsAppNumber,
  { wamid, status, tracking, errorCode, at }: UpdateOf<'status'>,
): Promise<void> {
  const tried =
    readTracking(number.tenantId, tracking) ?? (await findAttempt(server, number.tenantId, wamid));
  if (!tried) return;
  if (status === 'failed')
    await failAttempt(server, number, tried, { fault: errorCode ?? GENERIC_ERROR, at });
  else await applyReceipt(server, tried, { status, at, wamid, attempt: tried.attempt });
}

async function findAttempt(
  server: Server,
  tenantId: string,
  wamid: string,
): Promise<Attempt | null> {
  const record = await readRecord(server, tenantId, wamid);
  const key = keyOf(record);
  return key && record.attempt !== null ? { ...key, attempt: record.attempt } : null;
}
