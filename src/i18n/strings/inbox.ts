import type { Strings } from '../../../domain/strings/catalogue';

export const inbox = {
  title: { en: 'Inbox', ar: 'الوارد' },
  badge: { en: 'Waiting for a person: {{total}}', ar: 'بانتظار موظف: {{total}}' },
  scope: {
    mine: { en: 'Mine', ar: 'محادثاتي' },
    unassigned: { en: 'Unassigned', ar: 'غير مسندة' },
    all: { en: 'All', ar: 'الكل' },
    waiting: { en: 'Waiting', ar: 'في الانتظار' },
    overdue: { en: 'Overdue', ar: 'متأخرة' },
    owed: { en: 'Reply owed', ar: 'رد مستحق' },
  },
  label: { en: 'Label', ar: 'تصنيف' },
  anyLabel: { en: 'Any label', ar: 'كل التصنيفات' },
  location: { en: 'Location', ar: 'الفرع' },
  allLocations: { en: 'All locations', ar: 'كل الفروع' },
  empty: {
    all: { en: 'The agent is handling everything.', ar: 'المساعد يتولى كل شيء.' },
    mine: { en: 'No chats are with you.', ar: 'لا توجد محادثات معك.' },
    unassigned: { en: 'No chats are unassigned.', ar: 'لا توجد محادثات غير مسندة.' },
    waiting: { en: 'No open chat is waiting for a reply.', ar: 'لا توجد محادثة مفتوحة تنتظر رداً.' },
    overdue: { en: 'No reply is overdue.', ar: 'لا توجد ردود متأخرة.' },
    owed: { en: 'No reply is owed.', ar: 'لا توجد ردود مستحقة.' },
    label: { en: 'No chats here have this label.', ar: 'لا توجد هنا محادثات بهذا التصنيف.' },
  },
  unreadable: { en: 'Some chats cannot be shown', ar: 'تعذّر عرض بعض المحادثات' },
  unsent: { en: 'A message of yours was not sent', ar: 'إحدى رسائلك لم تُرسل' },
  showAll: { en: 'Show all chats', ar: 'عرض كل المحادثات' },
  notSaved: {
    en: 'No chats are saved in this list. It will update when you are back online.',
    ar: 'لا توجد محادثات محفوظة في هذه القائمة. ستُحدَّث عند عودة الاتصال.',
  },
  moreNotSaved: {
    en: 'The rest will load when you are back online.',
    ar: 'ستظهر البقية عند عودة الاتصال.',
  },
  unnamed: {
    whatsapp: { en: 'WhatsApp customer', ar: 'عميل واتساب' },
    webchat: { en: 'Website visitor', ar: 'زائر الموقع' },
  },
  languageMark: {
    en: { en: 'EN', ar: 'EN' },
    ar: { en: 'AR', ar: 'ع' },
  },
  unread: { en: 'Unread', ar: 'غير مقروءة' },
  priority: {
    high: { en: 'High priority', ar: 'أولوية مرتفعة' },
    urgent: { en: 'Urgent priority', ar: 'أولوية عاجلة' },
  },
  waitingFor: { en: 'waiting {{duration}}', ar: 'تنتظر منذ {{duration}}' },
  holderAway: { en: '{{name}} is Away', ar: 'حالة {{name}}: غائب' },
  state: {
    needsPerson: { en: 'Needs a person', ar: 'تحتاج موظفاً' },
    needsYou: { en: 'Needs you', ar: 'بانتظارك' },
    withYou: { en: 'With you', ar: 'معك' },
    with: { en: 'With {{name}}', ar: 'مع {{name}}' },
    closed: { en: 'Closed', ar: 'مغلقة' },
  },
  author: {
    you: { en: 'You', ar: 'أنت' },
    team: { en: 'Team', ar: 'الفريق' },
  },
  kind: {
    image: { en: 'Photo', ar: 'صورة' },
    sticker: { en: 'Sticker', ar: 'ملصق' },
    audio: { en: 'Voice note', ar: 'رسالة صوتية' },
    video: { en: 'Video', ar: 'فيديو' },
    document: { en: 'Document', ar: 'مستند' },
    place: { en: 'Location pin', ar: 'موقع على الخريطة' },
    unsupported: { en: 'Unsupported message', ar: 'رسالة غير مدعومة' },
    deleted: { en: 'Deleted message', ar: 'رسالة محذوفة' },
  },
} as const satisfies Strings;
