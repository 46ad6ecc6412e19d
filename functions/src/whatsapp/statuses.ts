// What WhatsApp reports of a reply that we sent.
import { applyReceipt } from '../delivery/receipts';
import type { Server } from '../server';
import { failureOf, type Fault } from './errors';
import { recordOptOut } from './marketing';
import { keyOf, readRecord } from './messageRecords';
import { noteFault, type WhatsAppNumber } from './numbers';
import { readTracking, type Attempt } from './tracking';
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

/** WhatsApp refused a reply, in its answer to the send or in a later receipt. */
export async function failAttempt(
  server: Server,
  number: WhatsAppNumber,
  tried: Attempt,
  { fault, at }: { fault: Fault; at: Date },
): Promise<void> {
  const failure = failureOf(fault);
  await applyReceipt(server, tried, { status: 'failed', failure, at, attempt: tried.attempt });
  if (failure === 'opted_out') await recordOptOut(server, tried, at);
  await noteFault(server, number, fault);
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
