import type { Strings } from '../../../domain/strings/catalogue';
import { outcomeTerms } from '../../../domain/strings/outcomeTerms';

export const outcome = {
  ...outcomeTerms,
  title: { en: 'Outcome', ar: 'النتيجة' },
  gone: { en: 'This outcome no longer exists.', ar: 'هذه النتيجة لم تعد موجودة.' },
  field: {
    name: { en: 'Name', ar: 'الاسم' },
    interest: { en: 'Interest', ar: 'الاهتمام' },
    model: { en: 'Model', ar: 'الطراز' },
    budget: { en: 'Budget', ar: 'الميزانية' },
    vehicle: { en: 'Vehicle', ar: 'السيارة' },
    serviceType: { en: 'Service type', ar: 'نوع الخدمة' },
    startsAt: { en: 'Date and time', ar: 'التاريخ والوقت' },
    make: { en: 'Make', ar: 'الشركة المصنّعة' },
    year: { en: 'Year', ar: 'سنة الصنع' },
    mileage: { en: 'Mileage', ar: 'المسافة المقطوعة' },
    photos: { en: 'Photos', ar: 'الصور' },
  },
  location: { en: 'Location', ar: 'الفرع' },
  notGiven: { en: 'Not given', ar: 'لم تُذكر' },
  recordedAt: { en: 'Recorded {{time}}', ar: 'سُجّل في {{time}}' },
  budgetOf: { en: 'budget {{amount}}', ar: 'الميزانية {{amount}}' },
  wants: {
    lead: { en: 'Wants a car', ar: 'يبحث عن سيارة' },
    appointment: { en: 'Wants a service', ar: 'يريد حجز صيانة' },
    valuation: { en: 'Has a car to value', ar: 'لديه سيارة للتقييم' },
  },

  form: {
    other: { en: 'Other', ar: 'غير ذلك' },
    ownWords: { en: 'In your own words', ar: 'بكلماتك' },
    budget: {
      en: 'Budget in {{currency}} (optional)',
      ar: 'الميزانية بعملة {{currency}} (اختياري)',
    },
    mileage: { en: 'Mileage in km', ar: 'المسافة المقطوعة بالكيلومتر' },
    day: { en: 'Day', ar: 'اليوم' },
    time: { en: 'Time at {{location}}', ar: 'الوقت في {{location}}' },
    earlierDays: { en: 'Earlier days', ar: 'الأيام السابقة' },
    laterDays: { en: 'Later days', ar: 'الأيام التالية' },
    noSlots: {
      en: 'The workshop takes no cars on these days.',
      ar: 'لا تستقبل الورشة سيارات في هذه الأيام.',
    },
    nearestFree: { en: 'Nearest free times', ar: 'أقرب المواعيد المتاحة' },
    photo: { en: 'Photo {{position}}', ar: 'الصورة {{position}}' },
    save: { en: 'Save', ar: 'حفظ' },
    leaveTitle: { en: 'Leave without saving?', ar: 'الخروج دون حفظ؟' },
    leaveMessage: { en: 'What you entered here will be lost.', ar: 'ستفقد ما أدخلته هنا.' },
    leave: { en: 'Leave', ar: 'خروج' },
    stay: { en: 'Keep editing', ar: 'متابعة التعديل' },
  },
  problem: {
    empty: { en: 'Fill this in.', ar: 'املأ هذا الحقل.' },
    tooLong: { en: 'This is too long. A few words will do.', ar: 'النص طويل. تكفي بضع كلمات.' },
    budget: { en: 'Enter an amount, such as 185,000.', ar: 'أدخل مبلغاً، مثل 185,000.' },
    year: { en: 'Enter a year, such as 2019.', ar: 'أدخل سنة، مثل 2019.' },
    mileage: {
      en: 'Enter whole kilometres, such as 85,000.',
      ar: 'أدخل عدد الكيلومترات، مثل 85,000.',
    },
    startsAt: { en: 'Pick a time.', ar: 'اختر وقتاً.' },
    photos: { en: 'That is too many photos. Untick some.', ar: 'عدد الصور كبير. ألغِ تحديد بعضها.' },
  },
} as const satisfies Strings;
