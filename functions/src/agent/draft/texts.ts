// The sentences of a suggested reply, in a colleague's voice. None promises a price or a result.
import type { HandoverReason } from '../../../../domain/conversation';
import type { Language } from '../../../../domain/language';

const ENGLISH = {
  greeting: (customer: string, colleague: string, company: string): string =>
    `Hello${customer && ` ${customer}`}, this is ${colleague} from ${company}.`,
  reasons: {
    emergency:
      'Is everyone safe? Please send me your location and tell me what state the car is in.',
    complaint:
      'I’m sorry about what happened. Please give me the details, and I’ll look into it myself.',
    discount: 'Let me check what we can do on the price. Would you pay in cash or with finance?',
    finance:
      'I can take you through the finance options. What down payment and period do you have in mind?',
    change_appointment: 'I can help with that. Would you like another day and time, or to cancel?',
    unreadable: 'I have your message and am going through it now.',
    not_in_facts: 'Let me check that for you and come back with the answer.',
  } satisfies Partial<Record<HandoverReason, string>>,
  interestedIn: (model: string): string => `Thank you for your interest in the ${model}.`,
  bookedFor: (vehicle: string, when: string): string => `Your ${vehicle} is booked for ${when}.`,
  aboutService: (vehicle: string): string => `I can arrange the service for your ${vehicle}.`,
  aboutValuation: (car: string): string => `I have the details of your ${car}.`,
  checkingTime: (when: string): string => `Let me check ${when} for you.`,
  nextSteps: {
    purchase: 'When would suit you to come and see it?',
    test_drive: 'Which day and time suit you for the test drive?',
    appointment: 'Which day and time suit you?',
    valuation: 'When could you bring the car in, so that we can inspect it and give you a figure?',
  },
  welcome: 'You’re welcome.',
  offerHelp: 'How can I help you?',
  anythingElse: 'Is there anything else I can help with?',
};

const ARABIC: typeof ENGLISH = {
  greeting: (customer, colleague, company) =>
    `حياك الله${customer && ` ${customer}`}، معك ${colleague} من ${company}.`,
  reasons: {
    emergency: 'سلامتك، هل الجميع بخير؟ أرسل لي موقعك وأخبرني عن حالة السيارة.',
    complaint: 'أعتذر منك على ما حصل. زوّدني بالتفاصيل وسأتابع الموضوع بنفسي.',
    discount: 'خلني أشوف لك الممكن في السعر. الدفع نقداً أم بالتمويل؟',
    finance: 'يسعدني أشرح لك خيارات التمويل. كم الدفعة الأولى والمدة التي تناسبك؟',
    change_appointment: 'أبشر. تحب نغيّر اليوم والوقت، أم نلغي الموعد؟',
    unreadable: 'وصلتني رسالتك وأطّلع عليها الآن.',
    not_in_facts: 'خلني أتأكد لك وأرجع لك بالجواب.',
  },
  interestedIn: (model) => `شكراً على اهتمامك بسيارة ${model}.`,
  bookedFor: (vehicle, when) => `موعد سيارتك ${vehicle} محجوز يوم ${when}.`,
  aboutService: (vehicle) => `أقدر أرتب لك صيانة سيارتك ${vehicle}.`,
  aboutValuation: (car) => `وصلتني بيانات سيارتك ${car}.`,
  checkingTime: (when) => `خلني أتأكد لك من يوم ${when}.`,
  nextSteps: {
    purchase: 'متى يناسبك تزورنا وتشوفها؟',
    test_drive: 'أي يوم ووقت يناسبك لتجربة القيادة؟',
    appointment: 'أي يوم ووقت يناسبك؟',
    valuation: 'متى تقدر تحضر السيارة حتى نفحصها ونعطيك السعر؟',
  },
  welcome: 'العفو.',
  offerHelp: 'كيف أقدر أخدمك؟',
  anythingElse: 'هل أقدر أخدمك في شيء آخر؟',
};

export const DRAFT_TEXTS: Record<Language, typeof ENGLISH> = { en: ENGLISH, ar: ARABIC };
