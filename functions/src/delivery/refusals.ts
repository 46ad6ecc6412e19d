// WhatsApp refused a reply, in its answer to the send or in a later receipt.
import { saveMarketingChoice } from '../conversations/consent';
import type { Server } from '../server';
import { failureOf, type Fault } from '../whatsapp/errors';
import { noteFault, type WhatsAppNumber } from '../whatsapp/numbers';
import type { Attempt } from '../whatsapp/tracking';
import { applyReceipt } from './receipts';

/** Fails the reply, and keeps what the refusal tells us about its customer or the number. */
export async function failAttempt(
  server: Server,
  number: WhatsAppNumber,
  tried: Attempt,
  { fault, at }: { fault: Fault; at: Date },
): Promise<void> {
  const failure = failureOf(fault);
  await applyReceipt(server, tried, { status: 'failed', failure, at, attempt: tried.attempt });
  if (failure === 'opted_out') {
    await server.db.runTransaction((transaction) =>
      saveMarketingChoice(server, transaction, tried, { choice: 'opted_out', at }),
    );
  }
  await noteFault(server, number, fault);
}
