// The words of each push, in both languages.
import type { Conversation, Preview } from '../../../domain/conversation';
import type { Language } from '../../../domain/language';

export type Occasion = 'message' | 'needs_person' | 'assigned' | 'overdue';

interface Words {
  title: string;
  body: string;
}

interface Texts {
  appName: string;
  customer: string;
  summary(count: number): string;
  occasions: Record<Exclude<Occasion, 'message'>, string>;
  kinds: Record<Preview['kind'], string>;
}

const TEXTS: Record<Language, Texts> = {
  en: {
    appName: 'Miftah',
    customer: 'Customer',
    summary: (count) => `${count} new messages`,
    occasions: {
      needs_person: 'Needs a person',
      assigned: 'Assigned to you',
      overdue: 'Your reply is overdue',
    },
    kinds: {
      text: 'Message',
      image: 'Photo',
      sticker: 'Sticker',
      audio: 'Voice note',
      video: 'Video',
      document: 'Document',
      place: 'Location',
      unsupported: 'Message',
      deleted: 'Deleted message',
    },
  },
  ar: {
    appName: 'مفتاح',
    customer: 'عميل',
    summary: (count) => `رسائل جديدة: ${count}`,
    occasions: {
      needs_person: 'محادثة تحتاج موظفاً',
      assigned: 'أُسندت إليك محادثة',
      overdue: 'تأخّر ردّك',
    },
    kinds: {
      text: 'رسالة',
      image: 'صورة',
      sticker: 'ملصق',
      audio: 'رسالة صوتية',
      video: 'فيديو',
      document: 'مستند',
      place: 'موقع',
      unsupported: 'رسالة',
      deleted: 'رسالة محذوفة',
    },
  },
};

export function wordsOfChat(
  language: Language,
  occasion: Occasion,
  { customerName, preview }: Conversation,
): Words {
  const texts = TEXTS[language];
  const name = customerName || texts.customer;
  return {
    title: occasion === 'message' ? name : `${texts.occasions[occasion]}: ${name}`,
    body: preview?.text || texts.kinds[preview?.kind ?? 'text'],
  };
}

export function wordsOfSummary(language: Language, count: number): Words {
  return { title: TEXTS[language].appName, body: TEXTS[language].summary(count) };
}
