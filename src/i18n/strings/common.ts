import type { Strings } from '../../../domain/strings/catalogue';

export const common = {
  brand: { en: 'miftah', ar: 'مفتاح' },
  back: { en: 'Back', ar: 'رجوع' },
  close: { en: 'Close', ar: 'إغلاق' },
  cancel: { en: 'Cancel', ar: 'إلغاء' },
  tryAgain: { en: 'Try again', ar: 'حاول مجدداً' },
  loading: { en: 'Loading', ar: 'جارٍ التحميل' },
  settings: { en: 'Settings', ar: 'الإعدادات' },
  openSettings: { en: 'Open settings', ar: 'فتح الإعدادات' },
  offline: { en: 'Offline, showing last sync', ar: 'لا يوجد اتصال، تُعرض آخر مزامنة' },
  needsConnection: {
    en: 'This needs a connection. Try again when you are back online.',
    ar: 'هذا الإجراء يحتاج إلى اتصال. حاول مجدداً عند عودته.',
  },
  needsUpdate: {
    en: 'Update Miftah, or tell your administrator.',
    ar: 'حدّث تطبيق مفتاح أو أبلغ مسؤول الشركة.',
  },
  loadFailed: {
    en: 'This could not be loaded. Check your connection.',
    ar: 'تعذّر التحميل. تحقق من اتصالك.',
  },
  actionFailed: { en: 'That did not go through. Try again.', ar: 'لم يتم الإجراء. حاول مجدداً.' },
  crashed: {
    en: 'Something went wrong. Your drafts and unsent messages are safe.',
    ar: 'حدث خطأ. مسوداتك ورسائلك غير المرسلة محفوظة.',
  },
  language: {
    en: { en: 'English', ar: 'الإنجليزية' },
    ar: { en: 'Arabic', ar: 'العربية' },
  },
  source: {
    whatsapp: { en: 'WhatsApp', ar: 'واتساب' },
    webchat: { en: 'Web chat', ar: 'دردشة الموقع' },
    reactivation: { en: 'Reactivation', ar: 'إعادة التواصل' },
  },
  priority: {
    normal: { en: 'Normal', ar: 'عادية' },
    high: { en: 'High', ar: 'مرتفعة' },
    urgent: { en: 'Urgent', ar: 'عاجلة' },
  },
} as const satisfies Strings;
