import type { Strings } from '../../../domain/strings/catalogue';

export const search = {
  title: { en: 'Search', ar: 'بحث' },
  field: { en: 'Name or phone number', ar: 'الاسم أو رقم الهاتف' },
  clear: { en: 'Clear', ar: 'مسح' },
  hint: {
    en: 'Find any customer’s chat, open or closed.',
    ar: 'ابحث عن محادثة أي عميل، مفتوحة كانت أو مغلقة.',
  },
  nothingFound: {
    en: 'Nobody matches. Try the start of a name, or a number’s last four digits.',
    ar: 'لا توجد نتائج. جرّب بداية الاسم أو آخر أربعة أرقام من الهاتف.',
  },
  onlyLatest: {
    en: 'These are the latest matches. Type more to find older ones.',
    ar: 'هذه أحدث النتائج. اكتب المزيد للوصول إلى الأقدم.',
  },
  offline: {
    en: 'Search will work again when you are back online.',
    ar: 'سيعمل البحث عند عودة الاتصال.',
  },
} as const satisfies Strings;
