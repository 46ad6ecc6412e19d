// Writing to a customer when an ordinary reply cannot: a template, or text to a closed web chat.
import { HttpsError } from 'firebase-functions/https';

import type { ActionResult } from '../../../domain/actions';
import { chatKeyOf } from '../../../domain/conversation';
import { parseDocument } from '../../../domain/fields';
import { paths } from '../../../domain/paths';
import { blanksOf, canSendTemplate, templateSchema } from '../../../domain/template';
import { mayReachOut } from '../../../domain/waiting';
import { hasRefused } from '../conversations/consent';
import { readCustomer } from '../conversations/customer';
import { addMessage, saveChange, type NewMessage } from '../conversations/store';
import { templateContent } from '../conversations/templateContent';
import type { Act, ActionNamed } from './act';

export async function sendTemplate(
  act: Act,
  { messageId, templateId, values }: ActionNamed<'sendTemplate'>,
): Promise<ActionResult> {
  const { server, transaction, conversation } = act;
  const [snapshot, customer] = await Promise.all([
    server.db.collection(paths.templates(conversation.tenantId)).doc(templateId).get(),
    readCustomer(server, chatKeyOf(conversation), transaction),
  ]);
  const template = snapshot.exists ? parseDocument(templateSchema, snapshot) : null;
  if (!template || !canSendTemplate(template, conversation)) {
    return { status: 'template_unavailable' };
  }
  if (hasRefused(customer, template)) return { status: 'opted_out' };
  const unfilled = blanksOf(template.body).find((blank) => !Object.hasOwn(values, blank));
  if (unfilled) throw new HttpsError('invalid-argument', `The blank {{${unfilled}}} has no value.`);

  return addOutreach(act, { id: messageId, ...templateContent(template, values) });
}

export async function reachOutByText(
  act: Act,
  { messageId, body, language }: ActionNamed<'reachOut'>,
): Promise<ActionResult> {
  if (act.conversation.channel === 'whatsapp') return { status: 'window_closed' };
  return addOutreach(act, { id: messageId, body, language });
}

/** A closed chat stays closed, and remembers who wrote so that the answer goes to them. */
async function addOutreach(
  { server, transaction, caller, conversation }: Act,
  content: Omit<NewMessage, 'author'> & { id: string },
): Promise<ActionResult> {
  const path = paths.message({ ...chatKeyOf(conversation), messageId: content.id });
  const repeated = await transaction.get(server.db.doc(path));
  if (repeated.exists) return { status: 'done' };
  if (!mayReachOut(conversation, caller.id)) return { status: 'not_holder' };

  addMessage(server, transaction, conversation, {
    ...content,
    author: 'staff',
    staffId: caller.id,
  });
  if (conversation.state === 'closed') {
    saveChange(server, transaction, conversation, { fields: { reachedOutBy: caller.id } });
  }
  return { status: 'done' };
}
