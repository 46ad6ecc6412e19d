import type { Strings } from '../../../../domain/strings/catalogue';

export const locations = {
  title: { en: 'Locations', ar: 'الفروع' },
  intro: {
    en: 'Each location has its own hours, workshop and channels.',
    ar: 'لكل فرع ساعات عمله وورشته وقنواته.',
  },
  add: { en: 'Add location', ar: 'إضافة فرع' },
  deleteEffect: {
    en: 'Its hours are deleted with it, and its web chat snippet stops working.',
    ar: 'تُحذف معه ساعات عمله، وتتوقف دردشة الموقع الخاصة به.',
  },
  details: { en: 'Details', ar: 'البيانات' },
  name: { en: 'Name', ar: 'الاسم' },
  address: { en: 'Address', ar: 'العنوان' },
  timeZone: { en: 'Time zone', ar: 'المنطقة الزمنية' },
  country: { en: 'Country', ar: 'الدولة' },
  currency: { en: 'Currency', ar: 'العملة' },
  serviceSlotMinutes: { en: 'Service slot, in minutes', ar: 'مدة موعد الصيانة بالدقائق' },
  serviceCapacity: { en: 'Cars in each service slot', ar: 'عدد السيارات في كل موعد' },
  serviceCapacityHint: { en: 'Enter 0 if there is no workshop.', ar: 'أدخل 0 إن لم توجد ورشة.' },
  replyTargetMinutes: { en: 'Reply target, in minutes', ar: 'مهلة الرد بالدقائق' },
  replyTargetHint: {
    en: 'A customer who waits longer during opening hours shows as overdue.',
    ar: 'من ينتظر أطول منها خلال ساعات العمل تظهر محادثته متأخرة.',
  },
} as const satisfies Strings;

export const hours = {
  weekly: { en: 'Opening hours', ar: 'ساعات العمل' },
  weeklyHint: {
    en: 'A shift may run past midnight, as from 21:00 to 01:00.',
    ar: 'يمكن أن تمتد الفترة بعد منتصف الليل، كأن تكون من 21:00 إلى 01:00.',
  },
  copySunday: {
    en: "Use Sunday's hours on every open day",
    ar: 'تطبيق ساعات الأحد على كل أيام العمل',
  },
  closed: { en: 'Closed', ar: 'مغلق' },
  shift: { en: '{{opens}} to {{closes}}', ar: '{{opens}} إلى {{closes}}' },
  opens: { en: 'Opens', ar: 'يفتح' },
  closes: { en: 'Closes', ar: 'يغلق' },
  addShift: { en: 'Add hours', ar: 'إضافة فترة' },
  removeShift: { en: 'Remove these hours', ar: 'إزالة هذه الفترة' },
  exceptions: { en: 'Holidays and special hours', ar: 'العطلات والساعات الخاصة' },
  addException: { en: 'Add dates', ar: 'إضافة تواريخ' },
  noExceptions: {
    en: 'Add Ramadan or a holiday, so that the agent gives the right hours.',
    ar: 'أضف رمضان أو عطلة ليذكر المساعد الساعات الصحيحة.',
  },
  occasion: { en: 'Occasion', ar: 'المناسبة' },
  from: { en: 'From', ar: 'من' },
  to: { en: 'To', ar: 'إلى' },
  badLastDay: { en: 'Choose the same day or a later one.', ar: 'اختر اليوم نفسه أو يوماً بعده.' },
  onTheseDays: { en: 'Hours on each of these days', ar: 'الساعات في كل يوم من هذه الأيام' },
  deleteExceptionEffect: {
    en: 'The usual opening hours apply on these days again.',
    ar: 'تعود ساعات العمل المعتادة في هذه الأيام.',
  },
  day: {
    sun: { en: 'Sunday', ar: 'الأحد' },
    mon: { en: 'Monday', ar: 'الاثنين' },
    tue: { en: 'Tuesday', ar: 'الثلاثاء' },
    wed: { en: 'Wednesday', ar: 'الأربعاء' },
    thu: { en: 'Thursday', ar: 'الخميس' },
    fri: { en: 'Friday', ar: 'الجمعة' },
    sat: { en: 'Saturday', ar: 'السبت' },
  },
} as const satisfies Strings;
