import type { Strings } from '../../../domain/strings/catalogue';

export const thread = {
  older: { en: 'Show earlier messages', ar: 'عرض الرسائل الأقدم' },
  unreadable: { en: 'Some messages cannot be shown', ar: 'تعذّر عرض بعض الرسائل' },
  toLatest: { en: 'Go to the latest message', ar: 'الانتقال إلى آخر رسالة' },
  copy: { en: 'Copy', ar: 'نسخ' },
  copied: { en: 'Copied', ar: 'تم النسخ' },
  colleague: { en: 'A colleague', ar: 'أحد الزملاء' },
  fromCustomer: { en: 'From the customer, {{time}}', ar: 'من العميل، {{time}}' },
  privateNote: { en: 'Private note', ar: 'ملاحظة خاصة' },

  event: {
    handed_over: { en: 'Handed to the team', ar: 'حُوّلت إلى الفريق' },
    taken_over: { en: '{{actor}} took over', ar: 'المحادثة الآن مع {{actor}}' },
    handed_back: {
      en: '{{actor}} handed back to {{agent}}',
      ar: 'أُعيدت من {{actor}} إلى {{agent}}',
    },
    assigned: {
      en: '{{actor}} assigned it to {{assignee}}',
      ar: 'أُسندت من {{actor}} إلى {{assignee}}',
    },
    returned: { en: '{{actor}} returned it to the team', ar: 'أُعيدت من {{actor}} إلى الفريق' },
    closed: { en: 'Closed after a quiet day', ar: 'أُغلقت بعد يوم بلا رسائل' },
    reopened: { en: 'Reopened', ar: 'أُعيد فتحها' },
    called: { en: '{{actor}} called the customer', ar: 'اتصال بالعميل من {{actor}}' },
    dismissed: {
      en: '{{actor}} marked it as needing no reply',
      ar: 'لا تحتاج إلى رد، بحسب {{actor}}',
    },
    number_changed: { en: 'The customer’s number changed', ar: 'تغيّر رقم العميل' },
  },
  reopenedFor: { en: 'Reopened for {{assignee}}', ar: 'أُعيد فتحها وأُسندت إلى {{assignee}}' },

  delivery: {
    pending: { en: 'Pending', ar: 'قيد الإرسال' },
    sent: { en: 'Sent', ar: 'أُرسلت' },
    delivered: { en: 'Delivered', ar: 'وصلت' },
    read: { en: 'Read', ar: 'قُرئت' },
  },
  uploading: { en: 'Uploading {{percent}}%', ar: 'جارٍ الرفع {{percent}}٪' },
  notSent: { en: 'Not sent', ar: 'لم تُرسل' },
  notConfirmed: { en: 'Not confirmed', ar: 'لم يتأكد الإرسال' },
  retry: { en: 'Retry', ar: 'أعد المحاولة' },
  discard: { en: 'Discard', ar: 'حذف' },
  discardTitle: { en: 'Discard this?', ar: 'حذف هذه الرسالة؟' },
  discardMessage: {
    en: 'It was never sent, and no other copy of it is kept.',
    ar: 'لم تُرسل، ولا توجد نسخة أخرى منها.',
  },
  sendAgain: { en: 'Send again', ar: 'أرسل مجدداً' },
  sendAgainTitle: { en: 'Send it again?', ar: 'إرسالها مجدداً؟' },
  sendAgainMessage: {
    en: 'The customer may already have this message, and would then get it twice.',
    ar: 'ربما وصلت هذه الرسالة إلى العميل، وعندها ستصله مرتين.',
  },
  failure: {
    window_closed: {
      en: 'Over 24 hours have passed, so the customer must write first.',
      ar: 'مضى أكثر من 24 ساعة، ويجب أن يكتب العميل أولاً.',
    },
    unreachable: {
      en: 'WhatsApp cannot reach this customer. Try calling.',
      ar: 'تعذّر على واتساب الوصول إلى العميل. جرّب الاتصال.',
    },
    opted_out: {
      en: 'The customer has turned off marketing messages.',
      ar: 'أوقف العميل الرسائل التسويقية.',
    },
    marketing_limit: {
      en: 'WhatsApp is holding back marketing to this customer. Try tomorrow.',
      ar: 'يحدّ واتساب من الرسائل التسويقية لهذا العميل. حاول غداً.',
    },
    template_refused: {
      en: 'WhatsApp refused this template. Pick another.',
      ar: 'رفض واتساب هذا القالب. اختر قالباً آخر.',
    },
    media_refused: { en: 'WhatsApp refused this photo.', ar: 'رفض واتساب هذه الصورة.' },
    channel_down: {
      en: 'The company’s WhatsApp is not working. Tell your administrator.',
      ar: 'واتساب الشركة لا يعمل. أبلغ مسؤول الشركة.',
    },
    whatsapp_busy: { en: 'WhatsApp was too busy to take it.', ar: 'كان واتساب مشغولاً ولم يقبلها.' },
    maybe_sent: {
      en: 'WhatsApp did not answer, so it may have been sent.',
      ar: 'لم يرد واتساب، وربما أُرسلت الرسالة.',
    },
    refused: { en: 'WhatsApp refused this message.', ar: 'رفض واتساب هذه الرسالة.' },
  },

  forwarded: { en: 'Forwarded', ar: 'محوّلة' },
  edited: { en: 'Edited', ar: 'معدّلة' },
  deleted: { en: 'The customer deleted this message', ar: 'حذف العميل هذه الرسالة' },
  arrivedLate: { en: 'Arrived late, at {{time}}', ar: 'وصلت متأخرة، في {{time}}' },
  reaction: { en: 'The customer reacted with {{emoji}}', ar: 'تفاعل العميل بـ {{emoji}}' },
  earlierMessage: { en: 'An earlier message', ar: 'رسالة سابقة' },
  unsupported: {
    en: 'It came as “{{kind}}”. Ask for it as text.',
    ar: 'نوعها «{{kind}}». اطلب إرسالها نصاً.',
  },

  file: {
    copying: { en: 'On its way…', ar: 'جارٍ الاستلام…' },
    too_large: {
      en: 'Over {{limit}}, so it was not kept. Ask for a smaller one.',
      ar: 'الحجم أكبر من {{limit}} فلم يُحفظ. اطلب ملفاً أصغر.',
    },
    failed: {
      en: 'It could not be received. Ask for it again.',
      ar: 'تعذّر الاستلام. اطلب الإرسال مجدداً.',
    },
  },
  kilobytes: { en: '{{size}} KB', ar: '{{size}} ك.ب' },
  megabytes: { en: '{{size}} MB', ar: '{{size}} م.ب' },
  openMap: { en: 'Open the map', ar: 'فتح الخريطة' },
  play: { en: 'Play the voice note', ar: 'تشغيل الرسالة الصوتية' },
  pause: { en: 'Pause the voice note', ar: 'إيقاف الرسالة الصوتية مؤقتاً' },
  fullPhoto: { en: 'The photo, full screen', ar: 'الصورة بملء الشاشة' },
  photoFailed: {
    en: 'The photo did not load. Tap to try again.',
    ar: 'تعذّر تحميل الصورة. اضغط للمحاولة.',
  },
  cannotOpen: { en: 'This could not be opened. Try again.', ar: 'تعذّر الفتح. حاول مجدداً.' },
} as const satisfies Strings;
