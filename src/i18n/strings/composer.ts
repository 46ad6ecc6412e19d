import type { Strings } from '../../../domain/strings/catalogue';

export const composer = {
  reply: { en: 'Reply', ar: 'الرد' },
  placeholder: { en: 'Write a reply', ar: 'اكتب رداً' },
  send: { en: 'Send', ar: 'إرسال' },
  writeIn: {
    en: { en: 'Write in English', ar: 'الكتابة بالإنجليزية' },
    ar: { en: 'Write in Arabic', ar: 'الكتابة بالعربية' },
  },
  locked: {
    takeOver: { en: 'Take over to reply', ar: 'استلم المحادثة لترد' },
    readOnly: { en: 'Read-only', ar: 'للقراءة فقط' },
    templatesOnly: { en: 'Only templates after 24 h', ar: 'القوالب فقط بعد 24 ساعة' },
  },
  windowShut: { en: 'Customer must write first', ar: 'يجب أن يكتب العميل أولاً' },
  tooLong: {
    en: 'Too long: {{length}} of {{most}} characters.',
    ar: 'النص طويل: عدد الأحرف {{length}} والحد {{most}}.',
  },
  notSaved: {
    en: 'Not sent: this phone could not save it. Free some space and try again.',
    ar: 'لم يتم الإرسال: تعذّر الحفظ على الهاتف. أفرغ بعض المساحة وحاول مجدداً.',
  },
  failed: {
    en: 'A message did not go out. It is kept in its chat.',
    ar: 'تعذّر إرسال إحدى رسائلك، وهي محفوظة في محادثتها.',
  },
  reason: {
    not_holder: { en: 'You no longer hold this chat.', ar: 'لم تعد هذه المحادثة معك.' },
    window_closed: {
      en: '24 hours had passed. The customer must write first.',
      ar: 'مضت 24 ساعة، ويجب أن يكتب العميل أولاً.',
    },
    closed: { en: 'The chat had closed.', ar: 'أُغلقت المحادثة قبل الإرسال.' },
    upload_failed: { en: 'The photo could not be uploaded.', ar: 'تعذّر رفع الصورة.' },
    refused: { en: 'The server did not accept it.', ar: 'لم يقبلها الخادم.' },
  },

  suggest: { en: 'Suggest', ar: 'اقترح رداً' },
  suggestionReady: {
    en: 'The suggestion is ready. Tap Suggest to add it.',
    ar: 'الاقتراح جاهز. اضغط «اقترح رداً» لإضافته.',
  },
  suggestionFailed: {
    en: 'No suggestion came. Try again, or write your own.',
    ar: 'تعذّر اقتراح رد. حاول مجدداً أو اكتب ردك.',
  },

  menu: {
    open: { en: 'Add to chat', ar: 'إضافة إلى المحادثة' },
    camera: { en: 'Take a photo', ar: 'التقاط صورة' },
    library: { en: 'Choose a photo', ar: 'اختيار صورة' },
    savedReplies: { en: 'Saved replies', ar: 'الردود المحفوظة' },
    templates: { en: 'Templates', ar: 'القوالب' },
    note: { en: 'Private note', ar: 'ملاحظة خاصة' },
  },
  noSavedReplies: {
    en: 'No saved replies yet. Your administrator can add them.',
    ar: 'لا توجد ردود محفوظة بعد. يمكن لمسؤول الشركة إضافتها.',
  },
  note: {
    label: { en: 'The customer never sees this', ar: 'لن يراها العميل أبداً' },
    save: { en: 'Save for the team', ar: 'حفظ للفريق' },
  },
  template: {
    start: { en: 'Use a template', ar: 'استخدم قالباً' },
    none: {
      en: 'This number has no approved template. Ask your administrator.',
      ar: 'لا يوجد قالب معتمد لهذا الرقم. راجع مسؤول الشركة.',
    },
    preview: { en: 'The customer will read', ar: 'سيصل إلى العميل' },
    blank: { en: 'Blank {{blank}}', ar: 'الخانة {{blank}}' },
    blankEmpty: { en: 'Fill this in.', ar: 'املأ هذه الخانة.' },
    blankTooLong: { en: 'Use at most {{most}} characters.', ar: 'الحد الأقصى للأحرف {{most}}.' },
    send: { en: 'Send template', ar: 'إرسال القالب' },
  },
} as const satisfies Strings;
