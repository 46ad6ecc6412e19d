// Stores a WhatsApp customer's message in their thread, once.
import type { Transaction } from 'firebase-admin/firestore';

import { detectLanguage } from '../../../domain/language';
import type { Message } from '../../../domain/message';
import { paths, type ChatKey } from '../../../domain/paths';
import { isPlainOptOut } from '../agent/understand/optOut';
import { marketingFields } from '../conversations/consent';
import { storeCustomerMessage } from '../conversations/intake';
import { keyedHash } from '../hashing';
import { readTogether } from '../readTogether';
import type { Server } from '../server';
import {
  identityRefsOf,
  linkAddress,
  senderFrom,
  type Address,
  type KnownSender,
} from '../whatsapp/identity';
import { queueCopy } from '../whatsapp/mediaCopies';
import {
  keyOf,
  marksOf,
  readRecord,
  recordFrom,
  recordRefOf,
  saveRecord,
  type MessageRecord,
} from '../whatsapp/messageRecords';
import type { WhatsAppNumber } from '../whatsapp/numbers';
import { applyEdit } from './amend';
import type { UpdateOf } from './updates';

interface Arrival {
  number: WhatsAppNumber;
  update: UpdateOf<'message' | 'edit'>;
  sender: KnownSender | null;
  record: MessageRecord;
  envelope: Pick<Message, 'sentAt' | 'forwarded' | 'quotedMessageId'>;
}

/** An edit that overtook its message holds all of its content, and so is stored in its place. */
export function receiveMessage(
  server: Server,
  number: WhatsAppNumber,
  update: Arrival['update'],
): Promise<void> {
  const { wamid, quotedWamid, forwarded, at } = update;
  const { tenantId } = number;
  return server.db.runTransaction(async (transaction) => {
    const [recorded, ...identities] = await readTogether(
      server,
      [
        recordRefOf(server, tenantId, wamid).path,
        ...identityRefsOf(server, number, update.address).map(({ path }) => path),
      ],
      transaction,
    );
    const record = recordFrom(recorded, tenantId);
    const sender = senderFrom(identities, tenantId, at);
    const quoted = quotedWamid
      ? await readRecord(server, tenantId, quotedWamid, transaction)
      : null;
    // A customer's message takes its record's id, so one that is still on its way can be quoted.
    const envelope = {
      sentAt: at,
      forwarded,
      quotedMessageId: quoted && (quoted.messageId ?? quoted.id),
    };
    const stored = keyOf(record);

    if (!stored) {
      await storeNew(server, transaction, { number, update, sender, record, envelope });
    } else if (update.kind === 'edit') {
      await applyEdit(server, transaction, stored, update);
    } else if (record.awaitsOriginal) {
      transaction.update(server.db.doc(paths.message(stored)), envelope);
      saveRecord(server, transaction, { ...record, awaitsOriginal: false });
    }
  });
}

async function storeNew(
  server: Server,
  transaction: Transaction,
  { number: { tenantId, locationId }, update, sender, record, envelope }: Arrival,
): Promise<void> {
  const { address, at } = update;
  const { mediaId, ...content } = update.content;
  const chat = sender?.chat ?? newChat(server, tenantId);
  const key = { ...chat, messageId: record.id };
  const isCurrent = sender?.standing !== 'former';

  const asksToStop = [content.body, content.choiceId].some((text) => text && isPlainOptOut(text));
  const optOut = asksToStop
    ? await marketingFields(server, transaction, chat, { choice: 'opted_out', at })
    : null;

  await storeCustomerMessage(server, transaction, {
    chat,
    opening: {
      locationId,
      channel: 'whatsapp',
      customerHandle: keyedHash(server, tenantId, address.whatsappUserId ?? address.phone ?? ''),
      language: detectLanguage(update.name) ?? 'en',
    },
    customerName: update.name,
    customer: {
      ...(isCurrent && givenPartOf(address)),
      ...optOut,
      lastWhatsappMessageId: update.wamid,
    },
    referral: update.referral,
    message: {
      id: record.id,
      ...content,
      ...envelope,
      editedAt: update.kind === 'edit' ? at : null,
      ...marksOf(record),
    },
  });

  saveRecord(server, transaction, { ...record, ...key, awaitsOriginal: update.kind === 'edit' });
  if (!sender || sender.standing === 'partly_new') {
    linkAddress(server, transaction, { tenantId, locationId, id: chat.conversationId }, address);
  }
  if (mediaId && !record.deletedAt) queueCopy(server, transaction, key, mediaId);
}

function newChat(server: Server, tenantId: string): ChatKey {
  return { tenantId, conversationId: server.db.collection(paths.conversations(tenantId)).doc().id };
}

/** WhatsApp may leave out a half that it gave before, which then still holds. */
function givenPartOf({ phone, whatsappUserId }: Address): Partial<Address> {
  return { ...(phone && { phone }), ...(whatsappUserId && { whatsappUserId }) };
}
