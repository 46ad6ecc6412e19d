// A reply in the words of Meta's send call.
import type { Language } from '../../../domain/language';
import type { Message } from '../../../domain/message';
import type { Address } from './identity';

const MAX_BUTTONS = 3;
const OPEN_THE_LIST: Record<Language, string> = { en: 'Choose', ar: 'اختر' };

interface Parcel {
  address: Address;
  tracking: string;
  /** The reply's photo, once it is uploaded. */
  mediaId: string | null;
}

export function payloadOf(
  reply: Message,
  { address, tracking, mediaId }: Parcel,
): Record<string, unknown> {
  const [type, content] = contentOf(reply, mediaId);
  return {
    messaging_product: 'whatsapp',
    recipient_type: 'individual',
    // Meta accepts a user id in `to` as well, and then never delivers the message.
    ...(address.phone ? { to: address.phone } : { recipient: address.whatsappUserId }),
    biz_opaque_callback_data: tracking,
    type,
    [type]: content,
  };
}

function contentOf(reply: Message, mediaId: string | null): [type: string, content: object] {
  if (reply.template) return ['template', templateOf(reply.template)];
  if (mediaId) return ['image', { id: mediaId, caption: reply.body ?? undefined }];
  if (reply.choices.length > 0) return ['interactive', questionOf(reply)];
  return ['text', { body: reply.body }];
}

function questionOf({ body: text, choices, language }: Message): object {
  if (choices.length <= MAX_BUTTONS) {
    const buttons = choices.map((reply) => ({ type: 'reply', reply }));
    return { type: 'button', body: { text }, action: { buttons } };
  }
  const action = { button: OPEN_THE_LIST[language], sections: [{ rows: choices }] };
  return { type: 'list', body: { text }, action };
}

/** Numbered blanks go by position, and an object lists such keys in rising order. */
function templateOf({ name, languageCode, values }: NonNullable<Message['template']>): object {
  const parameters = Object.entries(values).map(([blank, text]) =>
    /^\d+$/.test(blank) ? { type: 'text', text } : { type: 'text', text, parameter_name: blank },
  );
  const components = parameters.length > 0 ? [{ type: 'body', parameters }] : undefined;
  return { name, language: { policy: 'deterministic', code: languageCode }, components };
}
