// A customer who moves to a new phone number or user id keeps their thread.
import { paths } from '../../../domain/paths';
import { saveCustomer } from '../conversations/customer';
import { addMessage, readConversation, saveChange } from '../conversations/store';
import { keyedHash } from '../hashing';
import type { Server } from '../server';
import { findSender, linkAddress, type Address } from '../whatsapp/identity';
import type { WhatsAppNumber } from '../whatsapp/numbers';
import type { UpdateOf } from './updates';

export function receiveNumberChange(
  server: Server,
  number: WhatsAppNumber,
  { wamid, address, newAddress, at }: UpdateOf<'number_change'>,
): Promise<void> {
  return server.db.runTransaction(async (transaction) => {
    const [sender, atNewAddress] = await Promise.all([
      findSender(server, transaction, number, { address, at }),
      findSender(server, transaction, number, { address: newAddress, at }),
    ]);
    if (!sender) return;
    const messageId = keyedHash(server, number.tenantId, wamid);
    const [conversation, line] = await Promise.all([
      readConversation(server, sender.chat, transaction),
      transaction.get(server.db.doc(paths.message({ ...sender.chat, messageId }))),
    ]);
    if (!conversation || line.exists) return;

    linkAddress(server, transaction, conversation, replacedPart(address, newAddress), at);
    // A message that overtook this notice has opened a thread, and its dialogue goes on there.
    const hasOtherThread =
      atNewAddress !== null && atNewAddress.chat.conversationId !== conversation.id;
    if (!hasOtherThread) linkAddress(server, transaction, conversation, newAddress);

    // The two halves of an address change together, so a half that the notice omits is stale.
    saveCustomer(server, transaction, sender.chat, newAddress);
    saveChange(server, transaction, conversation, {
      fields: { hasPhone: newAddress.phone !== null },
    });
    addMessage(server, transaction, conversation, {
      id: messageId,
      author: 'system',
      event: { kind: 'number_changed' },
    });
  });
}

function replacedPart(address: Address, newAddress: Address): Address {
  return {
    phone: newAddress.phone && address.phone,
    whatsappUserId: newAddress.whatsappUserId && address.whatsappUserId,
  };
}
