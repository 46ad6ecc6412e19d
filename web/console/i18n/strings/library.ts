import type { Strings } from '../../../../domain/strings/catalogue';

export const labels = {
  title: { en: 'Labels', ar: 'التصنيفات' },
  intro: {
    en: 'The team puts labels on chats and filters the inbox by them.',
    ar: 'يضع الفريق التصنيفات على المحادثات ويصفّي بها الوارد.',
  },
  add: { en: 'Add label', ar: 'إضافة تصنيف' },
  empty: {
    en: 'No labels yet. Add one, such as Sales or Service.',
    ar: 'لا توجد تصنيفات بعد. أضف واحداً مثل مبيعات أو صيانة.',
  },
  name: { en: 'Name', ar: 'الاسم' },
  colour: { en: 'Colour', ar: 'اللون' },
  colours: {
    orange: { en: 'Orange', ar: 'برتقالي' },
    red: { en: 'Red', ar: 'أحمر' },
    green: { en: 'Green', ar: 'أخضر' },
    teal: { en: 'Teal', ar: 'فيروزي' },
    blue: { en: 'Blue', ar: 'أزرق' },
    purple: { en: 'Purple', ar: 'بنفسجي' },
    grey: { en: 'Grey', ar: 'رمادي' },
  },
  deleteEffect: { en: 'It comes off every chat that has it.', ar: 'يُزال من كل محادثة تحمله.' },
} as const satisfies Strings;

export const replies = {
  title: { en: 'Saved replies', ar: 'الردود المحفوظة' },
  intro: {
    en: 'One tap in the app puts a saved reply into the composer.',
    ar: 'ضغطة واحدة في التطبيق تضع الرد المحفوظ في خانة الكتابة.',
  },
  add: { en: 'Add reply', ar: 'إضافة رد' },
  empty: {
    en: 'No saved replies yet. Add what the team types most.',
    ar: 'لا توجد ردود محفوظة بعد. أضف ما يكتبه الفريق كثيراً.',
  },
  replyTitle: { en: 'Title', ar: 'العنوان' },
  body: { en: 'Reply', ar: 'الرد' },
  deleteEffect: {
    en: 'The team can no longer pick it. Messages already sent stay.',
    ar: 'لن يستطيع الفريق اختياره، وتبقى الرسائل التي أُرسلت.',
  },
} as const satisfies Strings;

export const templates = {
  title: { en: 'Templates', ar: 'القوالب' },
  intro: {
    en: 'A day after a customer last wrote, WhatsApp allows only approved templates. Write them in WhatsApp Manager.',
    ar: 'بعد يوم من آخر رسالة للعميل لا يسمح واتساب إلا بالقوالب المعتمدة. اكتبها في مدير واتساب.',
  },
  sync: { en: 'Read from WhatsApp', ar: 'تحديث من واتساب' },
  synced: { en: 'Templates are up to date', ar: 'القوالب محدّثة' },
  list: { en: 'As last read from WhatsApp', ar: 'كما قُرئت آخر مرة من واتساب' },
  empty: {
    en: 'No templates yet. Connect a number under Locations, then read them from WhatsApp.',
    ar: 'لا توجد قوالب بعد. اربط رقماً من صفحة الفروع ثم حدّثها من واتساب.',
  },
  category: {
    marketing: { en: 'Marketing', ar: 'تسويقي' },
    utility: { en: 'Utility', ar: 'خدمي' },
  },
  status: {
    approved: { en: 'Approved', ar: 'معتمد' },
    pending: { en: 'In review', ar: 'قيد المراجعة' },
    rejected: { en: 'Rejected', ar: 'مرفوض' },
    paused: { en: 'Paused', ar: 'موقوف مؤقتاً' },
    disabled: { en: 'Disabled', ar: 'معطّل' },
    unsupported: { en: 'Miftah cannot fill it', ar: 'لا يستطيع مفتاح تعبئته' },
  },
} as const satisfies Strings;

export const reactivation = {
  title: { en: 'Reactivation', ar: 'إعادة التواصل' },
  notInPlan: {
    en: 'Reactivation writes once more to leads who have gone quiet. It is a paid feature: ask your Miftah contact to add it.',
    ar: 'تراسل هذه الميزة مرة أخرى العملاء المحتملين الذين انقطعوا. وهي مدفوعة، فاطلب إضافتها من جهة اتصالك في مفتاح.',
  },
  isOff: {
    en: 'Off. Turn it on to send one template to each quiet lead who has agreed to it.',
    ar: 'متوقفة. فعّلها لإرسال قالب واحد إلى كل عميل محتمل انقطع وسبق أن وافق.',
  },
  needsTemplate: {
    en: 'Reactivation needs an approved template with at most two blanks.',
    ar: 'تحتاج إعادة التواصل إلى قالب معتمد فيه فراغان على الأكثر.',
  },
  stalled: {
    en: 'Nothing is being sent, because this template can no longer be used. Choose another.',
    ar: 'لا يُرسل شيء لأن هذا القالب لم يعد صالحاً. اختر قالباً آخر.',
  },
  turnOn: { en: 'Turn on', ar: 'تفعيل' },
  turnOff: { en: 'Turn off', ar: 'إيقاف' },
  turnOffQuestion: { en: 'Turn reactivation off?', ar: 'إيقاف إعادة التواصل؟' },
  turnOffEffect: {
    en: 'Quiet leads are no longer contacted.',
    ar: 'لن تتم مراسلة العملاء المحتملين المنقطعين.',
  },
  quietDays: { en: 'Days of silence before writing', ar: 'أيام الانقطاع قبل المراسلة' },
  template: { en: 'Template', ar: 'القالب' },
  templateHint: {
    en: "Its first blank gets the customer's name, and its second the model. A lead gets it only if it is approved in their language. Meta charges for each message.",
    ar: 'يُملأ الفراغ الأول باسم العميل والثاني بالطراز. لا يصل إلى العميل إلا إن كان معتمداً بلغته. تحتسب Meta رسماً على كل رسالة.',
  },
} as const satisfies Strings;
