import type { Strings } from '../../../../domain/strings/catalogue';

export const people = {
  title: { en: 'People', ar: 'الفريق' },
  intro: {
    en: 'Everyone here signs in to the app with a code sent to their work email.',
    ar: 'يدخل كل من هنا إلى التطبيق برمز يصل إلى بريد عمله.',
  },
  add: { en: 'Add person', ar: 'إضافة شخص' },
  search: { en: 'Search by name or email', ar: 'ابحث بالاسم أو البريد' },
  noMatch: { en: 'Nobody matches. Try part of a name.', ar: 'لا توجد نتائج. جرّب جزءاً من الاسم.' },
  name: { en: 'Name', ar: 'الاسم' },
  addressHint: {
    en: 'Changing the address signs them out on every device.',
    ar: 'عند تغيير البريد يُسجَّل خروج صاحب الحساب من كل أجهزته.',
  },
  role: { en: 'Role', ar: 'الدور' },
  roleHint: {
    en: 'Team leads can also assign chats. Administrators can also use this console.',
    ar: 'يستطيع قائد الفريق إسناد المحادثات، ويستطيع المسؤول أيضاً استخدام هذه اللوحة.',
  },
  roles: {
    staff: { en: 'Staff', ar: 'موظف' },
    lead: { en: 'Team lead', ar: 'قائد فريق' },
    admin: { en: 'Administrator', ar: 'مسؤول' },
  },
  deactivated: { en: 'Deactivated', ar: 'معطّل' },
  deactivate: { en: 'Deactivate', ar: 'تعطيل' },
  deactivateNamed: { en: 'Deactivate {{name}}', ar: 'تعطيل حساب {{name}}' },
  deactivateQuestion: { en: 'Deactivate {{name}}?', ar: 'تعطيل حساب {{name}}؟' },
  deactivateEffect: {
    en: 'Their access and notifications end at once, and their chats go back to the team. You can restore them later.',
    ar: 'يتوقف الدخول والإشعارات فوراً، وتعود المحادثات إلى الفريق. يمكنك إعادة التفعيل لاحقاً.',
  },
  restore: { en: 'Restore', ar: 'إعادة التفعيل' },
  restoreNamed: { en: 'Restore {{name}}', ar: 'إعادة تفعيل حساب {{name}}' },
  restoreQuestion: { en: 'Restore {{name}}?', ar: 'إعادة تفعيل حساب {{name}}؟' },
  restoreEffect: {
    en: 'They can sign in again, with the role that they had.',
    ar: 'يعود الدخول متاحاً بالدور السابق نفسه.',
  },
} as const satisfies Strings;
