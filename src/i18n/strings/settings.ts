import type { Strings } from '../../../domain/strings/catalogue';

export const settings = {
  role: {
    staff: { en: 'Staff', ar: 'موظف' },
    lead: { en: 'Team lead', ar: 'قائد فريق' },
    admin: { en: 'Administrator', ar: 'مسؤول' },
  },
  language: { en: 'Language', ar: 'اللغة' },
  notifications: { en: 'Notifications', ar: 'الإشعارات' },
  push: { en: 'Push notifications', ar: 'الإشعارات الفورية' },
  pushDescription: {
    en: 'For your own chats, and for customers who need a person.',
    ar: 'لمحادثاتك، وللعملاء الذين يحتاجون موظفاً.',
  },
  burst: { en: 'Burst mode', ar: 'تجميع الإشعارات' },
  burstDescription: {
    en: 'One soft tick for a run of messages, not a buzz for each.',
    ar: 'نقرة خفيفة واحدة للرسائل المتتالية بدل اهتزاز لكل رسالة.',
  },
  denied: {
    en: "Notifications for Miftah are off in this phone's settings.",
    ar: 'إشعارات مفتاح متوقفة في إعدادات هذا الهاتف.',
  },
  signOut: { en: 'Sign out', ar: 'تسجيل الخروج' },
  signOutTitle: { en: 'Sign out?', ar: 'تسجيل الخروج؟' },
  signOutAnyway: { en: 'Sign out anyway', ar: 'تسجيل الخروج على أي حال' },
  signOutMessage: {
    en: 'Saved chats and drafts are removed from this phone, and notifications stop.',
    ar: 'ستُحذف المحادثات المحفوظة والمسودات من هذا الهاتف، وتتوقف الإشعارات.',
  },
  stillSignedIn: {
    en: 'You are still signed in. Signing out needs a connection, to stop notifications.',
    ar: 'لم يتم تسجيل الخروج، لأن إيقاف الإشعارات يحتاج إلى اتصال.',
  },
  unsent: {
    en: {
      one: '{{count}} message has not been sent. If you sign out now, it is lost.',
      other: '{{count}} messages have not been sent. If you sign out now, they are lost.',
    },
    ar: {
      zero: 'لا توجد رسائل غير مرسلة.',
      one: 'رسالة واحدة لم تُرسل بعد. إن خرجت الآن فستفقدها.',
      two: 'رسالتان لم تُرسلا بعد. إن خرجت الآن فستفقدهما.',
      few: '{{count}} رسائل لم تُرسل بعد. إن خرجت الآن فستفقدها.',
      many: '{{count}} رسالة لم تُرسل بعد. إن خرجت الآن فستفقدها.',
      other: '{{count}} رسالة لم تُرسل بعد. إن خرجت الآن فستفقدها.',
    },
  },
} as const satisfies Strings;
