import type { Strings } from './catalogue';

export const signIn = {
  tagline: { en: "Your showroom's team inbox", ar: 'صندوق الوارد لفريق معرضك' },
  email: { en: 'Work email', ar: 'بريد العمل' },
  badEmail: {
    en: 'Enter your whole address, such as name@company.com.',
    ar: 'أدخل عنوانك كاملاً، مثل name@company.com.',
  },
  sendCode: { en: 'Send code', ar: 'أرسل الرمز' },
  codeSentTo: { en: 'We emailed a code to', ar: 'أرسلنا رمزاً إلى' },
  code: { en: '6-digit code', ar: 'الرمز المكوّن من 6 أرقام' },
  badCode: {
    en: 'Enter the 6 digits from the email.',
    ar: 'أدخل الأرقام الستة الواردة في البريد.',
  },
  submit: { en: 'Sign in', ar: 'تسجيل الدخول' },
  resend: { en: 'Send a new code', ar: 'أرسل رمزاً جديداً' },
  resent: { en: 'A new code is on its way.', ar: 'رمز جديد في طريقه إليك.' },
  changeEmail: { en: 'Use another address', ar: 'استخدم عنواناً آخر' },
  sessionEnded: {
    en: 'Your session has ended. Sign in again to get back to your drafts.',
    ar: 'انتهت جلستك. سجّل الدخول مجدداً لتعود إلى مسوداتك.',
  },
  problem: {
    unknown_email: {
      en: 'No account for this address. Ask your company administrator.',
      ar: 'لا يوجد حساب لهذا العنوان. تواصل مع مسؤول شركتك.',
    },
    too_many_requests: {
      en: 'Too many codes were asked for. Wait a while, then try again.',
      ar: 'طُلبت رموز كثيرة. انتظر قليلاً ثم حاول مجدداً.',
    },
    wrong_code: {
      en: 'That code is not right. Check the latest email.',
      ar: 'الرمز غير صحيح. راجع آخر رسالة في بريدك.',
    },
    expired: {
      en: 'That code has expired. Ask for a new one.',
      ar: 'انتهت صلاحية الرمز. اطلب رمزاً جديداً.',
    },
    locked: {
      en: 'Too many wrong tries. Ask for a new code.',
      ar: 'محاولات خاطئة كثيرة. اطلب رمزاً جديداً.',
    },
    unreachable: {
      en: 'Miftah could not be reached. Check your connection and try again.',
      ar: 'تعذّر الوصول إلى مفتاح. تحقق من اتصالك وحاول مجدداً.',
    },
  },
} as const satisfies Strings;
