// The customer has switched marketing on or off in WhatsApp itself.
import { saveMarketingChoice } from '../conversations/consent';
import type { Server } from '../server';
import { findSender } from '../whatsapp/identity';
import type { WhatsAppNumber } from '../whatsapp/numbers';
import type { UpdateOf } from './updates';

export function receivePreference(
  server: Server,
  number: WhatsAppNumber,
  update: UpdateOf<'marketing'>,
): Promise<void> {
  return server.db.runTransaction(async (transaction) => {
    const sender = await findSender(server, transaction, number, update);
    if (sender) await saveMarketingChoice(server, transaction, sender.chat, update);
  });
}
