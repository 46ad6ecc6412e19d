import type { Strings } from '../../../../domain/strings/catalogue';

export const agent = {
  title: { en: 'Agent', ar: 'المساعد' },
  intro: {
    en: "The agent tells customers only what you enter here, and each location's address and hours.",
    ar: 'لا يقول المساعد للعملاء إلا ما تدخله هنا، وعنوان كل فرع وساعات عمله.',
  },
  settings: { en: 'Name and handover', ar: 'الاسم والتحويل' },
  name: { en: "Agent's name", ar: 'اسم المساعد' },
  nameHint: {
    en: 'Customers are greeted under this name.',
    ar: 'يرحّب المساعد بالعملاء بهذا الاسم.',
  },
  arabicName: { en: 'Name in Arabic', ar: 'الاسم بالعربية' },
  arabicNameHint: {
    en: 'Optional. Without it, Arabic chats use the name above.',
    ar: 'اختياري. من دونه يُستخدم الاسم أعلاه في المحادثات العربية.',
  },
  straightToTeam: {
    en: 'Send every new chat straight to the team',
    ar: 'تحويل كل محادثة جديدة إلى الفريق مباشرة',
  },
  models: { en: 'Models and listed prices', ar: 'الطرازات والأسعار المعلنة' },
  addModel: { en: 'Add model', ar: 'إضافة طراز' },
  noModels: {
    en: 'Add the cars that you sell, so that the agent can offer them.',
    ar: 'أضف السيارات التي تبيعها ليعرضها المساعد.',
  },
  make: { en: 'Make', ar: 'الماركة' },
  model: { en: 'Model', ar: 'الطراز' },
  price: { en: 'Starting price in {{currency}}', ar: 'السعر المبدئي بعملة {{currency}}' },
  priceHint: {
    en: 'Optional. Without it, the agent quotes no price.',
    ar: 'اختياري. من دونه لا يذكر المساعد سعراً.',
  },
  noPrice: { en: 'No listed price', ar: 'بلا سعر معلن' },
  deleteModelEffect: {
    en: 'The agent stops offering this model and quoting its price.',
    ar: 'يتوقف المساعد عن عرض هذا الطراز وذكر سعره.',
  },
  answers: { en: 'Questions and answers', ar: 'الأسئلة والأجوبة' },
  addAnswer: { en: 'Add question', ar: 'إضافة سؤال' },
  noAnswers: {
    en: 'Add what customers often ask, such as warranty or parking.',
    ar: 'أضف ما يسأل عنه العملاء كثيراً، كالضمان والمواقف.',
  },
  question: { en: 'Question', ar: 'السؤال' },
  answer: { en: 'Answer', ar: 'الجواب' },
  deleteAnswerEffect: {
    en: 'The agent stops giving this answer.',
    ar: 'يتوقف المساعد عن تقديم هذا الجواب.',
  },
} as const satisfies Strings;
