// Threads with what the demo lacks: every kind of message, and everything that can go wrong.
import { randomUUID } from 'node:crypto';

import { chatKeyOf, type Conversation } from '../../../domain/conversation';
import { addMs, HOUR_MS } from '../../../domain/durations';
import type { Language } from '../../../domain/language';
import { mediaPath } from '../../../domain/media';
import type { Attachment } from '../../../domain/message';
import { paths } from '../../../domain/paths';
import type { User } from '../../../domain/user';
import { addMessage, type NewMessage } from '../../../functions/src/conversations/store';
import { saveFile } from '../../../functions/src/media/store';
import { connectAdmin } from '../../backend/environment';
import { storeChat } from '../../demo/chat';
import { sampleFile } from '../../standIns/whatsapp/files';
import { storeQuietShowroom } from './showrooms';

export const CUSTOMER = { en: 'Alexandra Montgomery-Hughes', ar: 'عبدالرحمن بن عبدالعزيز الشامسي' };

type Say = (english: string, arabic: string) => string;
type Script = (say: Say, staffId: string) => NewMessage[];

const server = { ...connectAdmin(), now: () => new Date() };

function file(kind: Attachment['kind'], facts: Partial<Attachment> = {}): NewMessage {
  const { mimeType } = sampleFile(kind);
  return { id: kind, author: 'customer', attachment: { kind, mimeType, state: 'ready', ...facts } };
}

const SCRIPTS = {
  media: (say, staffId) => [
    { ...file('image'), body: say('This is the Prado.', 'هذي البرادو.') },
    file('audio', { durationSec: 14 }),
    {
      author: 'staff',
      staffId,
      body: say(
        'It looks well kept. Could you bring it in today?',
        'شكلها نظيفة. تقدر تجيبها اليوم؟',
      ),
      readAt: new Date(),
      reaction: '👍',
    },
  ],
  files: (say) => [
    file('sticker'),
    file('video', { bytes: 4_400_000 }),
    {
      ...file('document', {
        fileName: say('Registration card.pdf', 'ملكية السيارة.pdf'),
        bytes: 182_000,
      }),
      forwarded: true,
    },
    {
      author: 'customer',
      place: {
        latitude: 25.14,
        longitude: 55.23,
        name: say('Home', 'البيت'),
        address: say('Al Barsha 2, Dubai', 'البرشاء 2، دبي'),
      },
    },
  ],
  changes: (say) => [
    {
      id: 'question',
      author: 'agent',
      body: say('What can I do for you?', 'كيف أقدر أخدمك؟'),
      choices: [
        say('Buy a car', 'شراء سيارة'),
        say('Book a service', 'حجز صيانة'),
        say('Talk to a person', 'التحدث مع موظف'),
      ].map((title) => ({ id: title, title })),
    },
    {
      author: 'customer',
      quotedMessageId: 'question',
      body: say('A valuation, please.', 'أبغى تقييم.'),
      editedAt: new Date(),
    },
    { author: 'customer', deletedAt: new Date() },
    {
      author: 'customer',
      body: say('Are you open today?', 'فاتحين اليوم؟'),
      sentAt: addMs(new Date(), -6 * HOUR_MS),
      receivedAt: addMs(new Date(), 1000),
    },
  ],
  missing: () => [
    file('image', { state: 'copying' }),
    file('video', { state: 'too_large' }),
    file('audio', { state: 'failed' }),
    { author: 'customer', unsupported: 'poll_creation' },
  ],
  failures: (say, staffId) => [
    {
      author: 'staff',
      staffId,
      body: say('We have it in white.', 'متوفرة بالأبيض.'),
      deliveryState: 'sent',
    },
    {
      author: 'staff',
      staffId,
      body: say('And in black.', 'وبالأسود أيضاً.'),
      deliveryState: 'failed',
      failure: 'channel_down',
    },
    {
      author: 'staff',
      staffId,
      body: say('Shall I hold one for you?', 'أحجز لك واحدة؟'),
      deliveryState: 'failed',
      failure: 'maybe_sent',
    },
  ],
  unconfirmed: (say, staffId) => [
    {
      author: 'staff',
      staffId,
      body: say('It is ready.', 'السيارة جاهزة.'),
      deliveryState: 'failed',
      failure: 'maybe_sent',
    },
  ],
} satisfies Record<string, Script>;

export type ThreadName = keyof typeof SCRIPTS;

function storeOpening(lead: User, language: Language, say: Say): Promise<Conversation> {
  const { tenantId, locationId } = lead;
  const conversationId = randomUUID();
  const photos = [mediaPath({ tenantId, conversationId }, 'image')];
  const fields = { make: 'Toyota', model: 'Prado', year: 2019, mileage: 85_000, photos };
  return storeChat(server, {
    id: conversationId,
    tenantId,
    locationId,
    language,
    customerName: CUSTOMER[language],
    phone: '+971500000120',
    brief: [{ type: 'valuation', fields }],
    minutesAgo: 1,
    steps: [
      { customer: say('What would you give me for my Prado?', 'بكم تاخذون البرادو؟') },
      {
        agent: say('A colleague will reply here.', 'سيرد عليك أحد الزملاء هنا.'),
        handOver: 'asked_for_person',
      },
      { takeOver: lead },
      { outcome: { type: 'valuation', fields } },
    ],
  });
}

/** In a company of its own. Resolves to the lead who holds the chat. */
export async function storeFullThread(name: ThreadName, language: Language): Promise<User> {
  const say: Say = (english, arabic) => (language === 'ar' ? arabic : english);
  const lead = await storeQuietShowroom();
  const conversation = await storeOpening(lead, language, say);
  const chat = chatKeyOf(conversation);

  for (const message of SCRIPTS[name](say, lead.id)) {
    const { id, attachment } = await server.db.runTransaction((transaction) =>
      Promise.resolve(
        addMessage(server, transaction, conversation, { deliveryState: 'delivered', ...message }),
      ),
    );
    if (attachment)
      await saveFile(server, { ...chat, messageId: id }, sampleFile(attachment.kind), 'customer');
  }
  if (name === 'changes') {
    const headline = say(
      'Trade up to a new Patrol this winter',
      'بدّل سيارتك بباترول جديدة هذا الشتاء',
    );
    const body = say(
      'Offer up to 92,000 if it has no repaint.',
      'اعرض حتى 92,000 إذا كانت بلا صبغ.',
    );
    await server.db
      .doc(paths.conversation(chat))
      .update({ referral: { headline, url: 'https://dune.example' } });
    await server.db
      .collection(paths.notes(chat))
      .add({ staffId: lead.id, body, createdAt: server.now() });
  }
  return lead;
}
