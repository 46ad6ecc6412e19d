// The widget's own words.
import type { Language } from '../../domain/language';

const en = {
  open: 'Chat with us',
  openWithUnread: (count: number) => `Chat with us, ${count} unread`,
  close: 'Close chat',
  chat: 'Chat',
  messages: 'Messages',
  assistantAt: (company: string) => `AI assistant · ${company}`,
  greeting: (agent: string) =>
    `Hello, I’m ${agent}. I can help you find a car, book a service or get your car valued. You can ask for a person at any time.`,
  starters: ['I want to buy a car', 'Book a service', 'Value my car'],
  you: 'You',
  team: 'Our team',
  earlier: 'Show earlier messages',
  write: 'Write a message',
  send: 'Send',
  addPhoto: 'Send a photo',
  photo: 'Photo',
  photoFailed: 'The photo did not load. Try again',
  sending: 'Sending…',
  retry: 'Retry',
  remove: 'Remove',
  refusal: { too_fast: 'Not sent: too many at once. Wait a little.', refused: 'Not sent.' },
  connection: {
    connecting: 'Connecting…',
    online: '',
    offline: 'No connection. We will keep trying, and nothing you wrote is lost.',
    refused: 'Chat is not available on this page.',
  },
  tooLong: (limit: number) => `A message can have up to ${limit} characters. Please shorten it.`,
  notAPhoto: 'That file could not be read as a photo. Try a JPEG or PNG.',
  notSaved: 'Your browser would not save the message. Allow this site to store data.',
};

const ar: typeof en = {
  open: 'تحدث معنا',
  openWithUnread: (count) => `تحدث معنا، غير المقروءة: ${count}`,
  close: 'إغلاق المحادثة',
  chat: 'المحادثة',
  messages: 'الرسائل',
  assistantAt: (company) => `المساعد الآلي · ${company}`,
  greeting: (agent) =>
    `أهلاً بك، معك ${agent}. أقدر أساعدك في اختيار سيارة أو حجز صيانة أو تقييم سيارتك، ويمكنك طلب موظف في أي وقت.`,
  starters: ['أريد شراء سيارة', 'أريد حجز صيانة', 'أريد تقييم سيارتي'],
  you: 'أنت',
  team: 'فريقنا',
  earlier: 'عرض الرسائل السابقة',
  write: 'اكتب رسالة',
  send: 'إرسال',
  addPhoto: 'إرسال صورة',
  photo: 'صورة',
  photoFailed: 'تعذّر تحميل الصورة. أعد المحاولة',
  sending: 'جارٍ الإرسال…',
  retry: 'أعد المحاولة',
  remove: 'حذف',
  refusal: { too_fast: 'لم تُرسل: رسائل كثيرة متتالية. انتظر قليلاً.', refused: 'لم تُرسل.' },
  connection: {
    connecting: 'جارٍ الاتصال…',
    online: '',
    offline: 'لا يوجد اتصال. سنواصل المحاولة، ولن يضيع ما كتبته.',
    refused: 'المحادثة غير متاحة في هذه الصفحة.',
  },
  tooLong: (limit) => `الحد الأقصى للرسالة ${limit} حرفاً. اختصرها من فضلك.`,
  notAPhoto: 'تعذّرت قراءة الملف كصورة. جرّب صيغة JPEG أو PNG.',
  notSaved: 'لم يحفظ المتصفح الرسالة. اسمح لهذا الموقع بتخزين البيانات.',
};

export const STRINGS: Record<Language, typeof en> = { en, ar };
