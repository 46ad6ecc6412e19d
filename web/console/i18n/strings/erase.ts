import type { Strings } from '../../../../domain/strings/catalogue';

export const erase = {
  title: { en: 'Erase a customer', ar: 'محو بيانات عميل' },
  intro: {
    en: 'When a customer asks to be forgotten, erase each of their chats. They have one for each channel and location.',
    ar: 'إذا طلب عميل حذف بياناته فامحُ كل محادثاته. له محادثة في كل قناة وفرع.',
  },
  search: { en: "Customer's name or phone number", ar: 'اسم العميل أو رقم هاتفه' },
  find: { en: 'Find', ar: 'بحث' },
  start: {
    en: 'Find the customer by name or phone number.',
    ar: 'ابحث عن العميل بالاسم أو رقم الهاتف.',
  },
  noMatch: {
    en: 'No customer matches. Try another spelling or their number, or “visitor” for a web chat without a name.',
    ar: 'لا يوجد عميل مطابق. جرّب تهجئة أخرى أو رقم هاتفه، أو «زائر» لمحادثات الموقع التي بلا اسم.',
  },
  onlyLatest: {
    en: 'Only those who wrote last are shown. Search by phone number to narrow it down.',
    ar: 'يظهر آخر من راسلوا فقط. ابحث برقم الهاتف لتضييق النتائج.',
  },
  lastWrote: { en: 'Last wrote {{time}}', ar: 'آخر رسالة {{time}}' },
  erase: { en: 'Erase', ar: 'محو' },
  confirm: { en: 'Erase for good', ar: 'محو نهائي' },
  question: { en: 'Erase {{name}}?', ar: 'محو بيانات {{name}}؟' },
  effect: {
    en: "This chat's messages, notes, photos and files, its leads, bookings and valuation requests, and the customer's number are deleted. This cannot be undone.",
    ar: 'تُحذف رسائل هذه المحادثة وملاحظاتها وصورها وملفاتها، وما نتج عنها من طلبات وحجوزات، ورقم العميل. لا يمكن التراجع عن ذلك.',
  },
} as const satisfies Strings;
