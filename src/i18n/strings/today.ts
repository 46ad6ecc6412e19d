import type { Strings } from '../../../domain/strings/catalogue';

export const today = {
  title: { en: 'Today', ar: 'اليوم' },
  empty: { en: 'Nothing yet today.', ar: 'لا نشاط اليوم حتى الآن.' },
  notSaved: {
    en: 'Today’s figures will load when you are back online.',
    ar: 'ستظهر أرقام اليوم عند عودة الاتصال.',
  },
  count: {
    conversations: { en: 'Conversations', ar: 'المحادثات' },
    leads: { en: 'Leads', ar: 'فرص البيع' },
    appointments: { en: 'Service bookings', ar: 'حجوزات الصيانة' },
    valuations: { en: 'Valuation requests', ar: 'طلبات التقييم' },
  },
  customersNow: { en: 'Customers right now', ar: 'العملاء الآن' },
  bySource: { en: 'By source', ar: 'حسب المصدر' },
  pace: {
    title: { en: 'Your pace', ar: 'وتيرتك' },
    takenOver: { en: 'Taken over', ar: 'استلمتها' },
    firstReply: { en: 'Median first reply', ar: 'وسيط زمن أول رد' },
    handedBack: { en: 'Handed back', ar: 'أعدتها' },
  },
} as const satisfies Strings;
