import type { Language } from '../../domain/language';

const en = {
  demo: 'An invented dealer’s page, to try the web chat on.',
  backToDesk: 'Back to the desk',
  otherLanguage: { code: 'ar', name: 'العربية' },
  cars: 'New cars',
  owners: 'Owners',
  headline: 'Made for the long way home.',
  lead: 'New cars, honest servicing and a fair price for the one you drive now. Ask us in the chat, day or night.',
  seeCars: 'See the cars',
  from: 'From',
  services: [
    { title: 'Book a service', text: 'Tell us the car and the day, and pick a free time.' },
    { title: 'Value your car', text: 'Send its year, mileage and a few photos.' },
  ],
  visit: 'Visit us',
};

const ar: typeof en = {
  demo: 'صفحة وكيل سيارات وهمي لتجربة المحادثة.',
  backToDesk: 'العودة إلى المكتب',
  otherLanguage: { code: 'en', name: 'English' },
  cars: 'السيارات الجديدة',
  owners: 'خدمات المُلّاك',
  headline: 'رفيقة دربك، مهما طال.',
  lead: 'سيارات جديدة، وصيانة موثوقة، وسعر عادل لسيارتك الحالية. اسألنا في المحادثة ليلاً أو نهاراً.',
  seeCars: 'تصفّح السيارات',
  from: 'ابتداءً من',
  services: [
    { title: 'احجز صيانة', text: 'أخبرنا بسيارتك واليوم المناسب، ثم اختر موعداً.' },
    { title: 'قيّم سيارتك', text: 'أرسل سنة الصنع والممشى وبعض الصور.' },
  ],
  visit: 'زورونا',
};

export const WORDS: Record<Language, typeof en> = { en, ar };
