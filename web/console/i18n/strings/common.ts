import type { Strings } from '../../../../domain/strings/catalogue';

export const common = {
  brand: { en: 'miftah', ar: 'مفتاح' },
  console: { en: "Administrator's console", ar: 'لوحة تحكم المسؤول' },
  pages: { en: 'Pages', ar: 'الصفحات' },
  otherLanguage: { en: 'العربية', ar: 'English' },
  signOut: { en: 'Sign out', ar: 'تسجيل الخروج' },
  notAllowed: {
    en: 'The console is for company administrators. Your work is in the Miftah app on your phone.',
    ar: 'لوحة التحكم لمسؤولي الشركة فقط. تجد عملك في تطبيق مفتاح على هاتفك.',
  },
  crashed: {
    en: 'Something went wrong. All that you saved is safe.',
    ar: 'حدث خطأ. كل ما حفظته في أمان.',
  },
  loading: { en: 'Loading', ar: 'جارٍ التحميل' },
  loadFailed: {
    en: 'This could not be loaded. Check your connection.',
    ar: 'تعذّر التحميل. تحقق من اتصالك.',
  },
  tryAgain: { en: 'Try again', ar: 'حاول مجدداً' },
  showMore: { en: 'Show more', ar: 'عرض المزيد' },
  save: { en: 'Save', ar: 'حفظ' },
  saved: { en: 'Saved', ar: 'تم الحفظ' },
  done: { en: 'Done', ar: 'تم' },
  cancel: { en: 'Cancel', ar: 'إلغاء' },
  close: { en: 'Close', ar: 'إغلاق' },
  edit: { en: 'Edit', ar: 'تعديل' },
  editNamed: { en: 'Edit {{name}}', ar: 'تعديل {{name}}' },
  delete: { en: 'Delete', ar: 'حذف' },
  deleteNamed: { en: 'Delete {{name}}', ar: 'حذف {{name}}' },
  deleteQuestion: { en: 'Delete “{{name}}”?', ar: 'حذف «{{name}}»؟' },
  discardQuestion: { en: 'Discard your changes?', ar: 'تجاهل التغييرات؟' },
  discardEffect: { en: 'What you entered has not been saved.', ar: 'لم يُحفظ ما أدخلته بعد.' },
  discard: { en: 'Discard', ar: 'تجاهل' },
  location: { en: 'Location', ar: 'الفرع' },
  unnamedCustomer: { en: 'Customer without a name', ar: 'عميل بلا اسم' },
  notSet: { en: 'Not set', ar: 'غير محدد' },
  on: { en: 'On', ar: 'مفعّل' },
  off: { en: 'Off', ar: 'متوقف' },
  inEnglish: { en: '{{label}} in English', ar: '{{label}} بالإنجليزية' },
  inArabic: { en: '{{label}} in Arabic', ar: '{{label}} بالعربية' },
} as const satisfies Strings;

export const field = {
  required: { en: 'Fill this in.', ar: 'هذا الحقل مطلوب.' },
  tooLong: {
    en: 'This is too long. The limit is {{limit}} characters.',
    ar: 'النص طويل. الحد الأقصى لعدد الأحرف {{limit}}.',
  },
  tooSmall: { en: 'Enter {{limit}} or more.', ar: 'أدخل {{limit}} أو أكثر.' },
  tooLarge: { en: 'Enter {{limit}} or less.', ar: 'أدخل {{limit}} أو أقل.' },
  notWhole: { en: 'Enter a whole number, without a dot.', ar: 'أدخل عدداً صحيحاً بلا نقطة.' },
  invalid: { en: 'Check this value.', ar: 'راجع هذه القيمة.' },
} as const satisfies Strings;

export const problem = {
  failed: {
    en: 'That did not go through. Check your connection and try again.',
    ar: 'لم يتم الإجراء. تحقق من اتصالك وحاول مجدداً.',
  },
  already_here: {
    en: 'Someone in your company has this address. If they were deactivated, restore them.',
    ar: 'هذا العنوان لشخص في شركتك. إن كان حسابه معطّلاً فأعد تفعيله.',
  },
  address_taken: {
    en: 'This address belongs to another company.',
    ar: 'هذا العنوان مسجّل لدى شركة أخرى.',
  },
  last_admin: {
    en: 'A company needs an administrator. Make someone else one first.',
    ar: 'لا بد للشركة من مسؤول. عيّن مسؤولاً آخر أولاً.',
  },
  name_taken: { en: 'This is on the list already.', ar: 'هذا موجود في القائمة.' },
  too_many: { en: 'This list is full.', ar: 'هذه القائمة ممتلئة.' },
  location_in_use: {
    en: 'This location has people, chats or a WhatsApp number, so it cannot be deleted.',
    ar: 'لا يمكن حذف هذا الفرع لأن له موظفين أو محادثات أو رقم واتساب.',
  },
  number_taken: {
    en: 'This number is connected to another location.',
    ar: 'هذا الرقم مرتبط بفرع آخر.',
  },
  token_refused: {
    en: 'WhatsApp refused this token. It may have expired, or lack permission for this account.',
    ar: 'رفض واتساب هذا الرمز. ربما انتهت صلاحيته أو لا يملك إذناً على هذا الحساب.',
  },
  number_unknown: {
    en: 'WhatsApp shows this token no such number in this account. Check both IDs.',
    ar: 'لا يُظهر واتساب لهذا الرمز رقماً كهذا في هذا الحساب. راجع المعرّفين.',
  },
  whatsapp_unreachable: {
    en: 'WhatsApp did not answer. Try again in a moment.',
    ar: 'لم يستجب واتساب. حاول بعد قليل.',
  },
  templates_unread: {
    en: "WhatsApp did not give every location's templates, so some are as last read.",
    ar: 'لم يُرسل واتساب قوالب كل الفروع، فبقي بعضها كما قُرئ آخر مرة.',
  },
  template_unsuitable: {
    en: 'Choose an approved template with at most two blanks.',
    ar: 'اختر قالباً معتمداً فيه فراغان على الأكثر.',
  },
} as const satisfies Strings;
