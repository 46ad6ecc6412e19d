import type { Strings } from '../../../../domain/strings/catalogue';
import { outcomeTerms } from '../../../../domain/strings/outcomeTerms';

export const outcomes = {
  ...outcomeTerms,
  title: { en: 'Outcomes', ar: 'النتائج' },
  intro: {
    en: 'The leads, service bookings and valuation requests that chats produced.',
    ar: 'ما أثمرته المحادثات من عملاء محتملين وحجوزات صيانة وطلبات تقييم.',
  },
  export: { en: 'Export CSV', ar: 'تصدير CSV' },
  badDates: {
    en: 'Choose a first and a last day, in that order.',
    ar: 'اختر اليوم الأول ثم اليوم الأخير.',
  },
  empty: {
    en: 'Nothing on these days. Try other dates.',
    ar: 'لا شيء في هذه الأيام. جرّب تواريخ أخرى.',
  },
  markDone: { en: 'Mark done', ar: 'تحديد كمكتمل' },
  markDoneQuestion: { en: 'Mark this as done?', ar: 'تحديد هذه النتيجة كمكتملة؟' },
  markDoneEffect: {
    en: 'The team sees it as done, and a lead is not contacted again. This cannot be undone.',
    ar: 'يراها الفريق مكتملة، ولا يُعاد التواصل مع العميل المحتمل. لا يمكن التراجع عن ذلك.',
  },
  column: {
    createdAt: { en: 'Created', ar: 'تاريخ الإنشاء' },
    location: { en: 'Location', ar: 'الفرع' },
    type: { en: 'Type', ar: 'النوع' },
    status: { en: 'Status', ar: 'الحالة' },
    customer: { en: 'Customer', ar: 'العميل' },
    name: { en: 'Name given', ar: 'الاسم المذكور' },
    interest: { en: 'Interest', ar: 'الاهتمام' },
    make: { en: 'Make', ar: 'الماركة' },
    model: { en: 'Model', ar: 'الطراز' },
    budget: { en: 'Budget', ar: 'الميزانية' },
    currency: { en: 'Currency', ar: 'العملة' },
    vehicle: { en: 'Vehicle', ar: 'السيارة' },
    serviceType: { en: 'Service', ar: 'الخدمة' },
    startsAt: { en: 'Appointment', ar: 'الموعد' },
    year: { en: 'Year', ar: 'سنة الصنع' },
    mileage: { en: 'Mileage (km)', ar: 'المسافة (كم)' },
  },
} as const satisfies Strings;
