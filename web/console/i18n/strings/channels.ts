import type { Strings } from '../../../../domain/strings/catalogue';

export const whatsapp = {
  title: { en: 'WhatsApp', ar: 'واتساب' },
  connect: { en: 'Connect a number', ar: 'ربط رقم' },
  change: { en: 'Change number or token', ar: 'تغيير الرقم أو الرمز' },
  notConnected: {
    en: 'Connect a WhatsApp Business number, and the agent answers on it.',
    ar: 'اربط رقم واتساب للأعمال ليرد عليه المساعد.',
  },
  whereToFind: {
    en: 'Both IDs are in your Meta app, under WhatsApp, API Setup.',
    ar: 'تجد المعرّفين في تطبيقك لدى Meta، في قسم واتساب، صفحة إعداد الواجهة.',
  },
  phoneNumberId: { en: 'Phone number ID', ar: 'معرّف رقم الهاتف' },
  businessAccountId: { en: 'Business account ID', ar: 'معرّف حساب الأعمال' },
  badId: {
    en: 'Enter the ID that Meta shows, in digits alone. It is not the phone number.',
    ar: 'أدخل المعرّف كما تعرضه Meta، أرقاماً فقط. وهو ليس رقم الهاتف.',
  },
  accessToken: { en: 'Access token', ar: 'رمز الوصول' },
  accessTokenHint: {
    en: "Use a system user's token that never expires. It is never shown again.",
    ar: 'استخدم رمز مستخدم نظام لا تنتهي صلاحيته. لن يُعرض مرة أخرى.',
  },
  state: { en: 'State', ar: 'الحالة' },
  connected: { en: 'Connected', ar: 'متصل' },
  failing: { en: 'Failing', ar: 'متعطل' },
  failingAt: { en: 'WhatsApp is failing at {{location}}.', ar: 'واتساب متعطل في {{location}}.' },
  since: {
    en: "Since {{time}}. WhatsApp's error code is {{code}}.",
    ar: 'منذ {{time}}. رمز الخطأ لدى واتساب {{code}}.',
  },
  reason: {
    token: {
      en: 'The access token has expired or was revoked. Enter a new one.',
      ar: 'انتهت صلاحية رمز الوصول أو أُلغي. أدخل رمزاً جديداً.',
    },
    permission: {
      en: 'The token lacks permission for this number. Grant it at Meta, or enter another token.',
      ar: 'لا يملك الرمز إذناً على هذا الرقم. امنحه الإذن لدى Meta أو أدخل رمزاً آخر.',
    },
    blocked: {
      en: 'Meta has restricted this account. WhatsApp Manager says why.',
      ar: 'قيّدت Meta هذا الحساب. تجد السبب في مدير واتساب.',
    },
    payment: {
      en: "Meta could not take payment. Check the account's payment method.",
      ar: 'تعذّر على Meta تحصيل الدفع. راجع طريقة الدفع في الحساب.',
    },
    limit: {
      en: 'This number has reached a sending limit. Check its quality in WhatsApp Manager.',
      ar: 'بلغ هذا الرقم حد الإرسال. راجع تقييم جودته في مدير واتساب.',
    },
    not_registered: {
      en: 'This number is not registered for the Cloud API. Register it at Meta.',
      ar: 'هذا الرقم غير مسجّل في واجهة واتساب السحابية. سجّله لدى Meta.',
    },
  },
  disconnect: { en: 'Disconnect', ar: 'فصل الرقم' },
  disconnectQuestion: {
    en: 'Disconnect WhatsApp from {{location}}?',
    ar: 'فصل واتساب عن {{location}}؟',
  },
  disconnectEffect: {
    en: 'Messages to this number stop reaching Miftah, and nobody can reply on it. Its token is deleted.',
    ar: 'تتوقف رسائل هذا الرقم عن الوصول إلى مفتاح، ولا يستطيع أحد الرد منه، ويُحذف رمزه.',
  },
} as const satisfies Strings;

export const webChat = {
  title: { en: 'Web chat', ar: 'دردشة الموقع' },
  snippetHint: {
    en: "Paste this into each page that should show this location's chat.",
    ar: 'الصق هذا في كل صفحة تريد أن تظهر فيها دردشة هذا الفرع.',
  },
  copy: { en: 'Copy snippet', ar: 'نسخ الشيفرة' },
  copied: { en: 'Copied', ar: 'تم النسخ' },
  copyFailed: {
    en: 'The browser would not copy. Select the snippet and copy it.',
    ar: 'لم يسمح المتصفح بالنسخ. حدد الشيفرة وانسخها.',
  },
  sites: { en: 'Allowed sites, for all locations', ar: 'المواقع المسموح بها لكل الفروع' },
  addSite: { en: 'Add site', ar: 'إضافة موقع' },
  noSites: {
    en: 'The chat works only on sites that you allow. Add yours.',
    ar: 'لا تعمل الدردشة إلا في المواقع التي تسمح بها. أضف موقعك.',
  },
  site: { en: 'Site address', ar: 'عنوان الموقع' },
  siteHint: {
    en: 'Paste any page of the site. With and without www count as two sites.',
    ar: 'الصق عنوان أي صفحة من الموقع. العنوان مع www ومن دونها موقعان مختلفان.',
  },
  badSite: {
    en: 'Enter an address such as www.company.com.',
    ar: 'أدخل عنواناً مثل www.company.com.',
  },
  deleteSiteEffect: {
    en: 'The chat stops working on this site.',
    ar: 'تتوقف الدردشة عن العمل في هذا الموقع.',
  },
} as const satisfies Strings;
