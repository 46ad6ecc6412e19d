// The templates that the demo companies have, and that the WhatsApp stand-in has approved.
import type { Language } from '../../domain/language';
import type { Template } from '../../domain/template';

type DemoTemplate = Omit<Template, 'locationIds'>;

function inBothLanguages(
  name: string,
  category: Template['category'],
  bodies: Record<Language, string>,
): DemoTemplate[] {
  return (['en', 'ar'] as const).map((language) => ({
    id: `${name}_${language}`,
    name,
    category,
    language,
    languageCode: language,
    status: 'approved',
    body: bodies[language],
  }));
}

export const DEMO_TEMPLATES: DemoTemplate[] = [
  ...inBothLanguages('sorry_for_the_wait', 'utility', {
    en: 'Hello {{1}}, we are sorry that we missed your message. Reply here and we will pick up where you left off.',
    ar: 'مرحباً {{1}}، نعتذر عن تأخرنا في الرد على رسالتك. راسلنا هنا ونكمل معك من حيث توقفنا.',
  }),
  ...inBothLanguages('car_ready', 'utility', {
    en: 'Hello {{name}}, your {{vehicle}} is ready to collect.',
    ar: 'مرحباً {{name}}، سيارتك {{vehicle}} جاهزة للاستلام.',
  }),
  ...inBothLanguages('still_interested', 'marketing', {
    en: 'Hello {{1}}, are you still thinking about the {{2}}? Reply to arrange a test drive, or STOP to hear no more from us.',
    ar: 'مرحباً {{1}}، هل ما زلت تفكر في {{2}}؟ راسلنا لنرتب لك تجربة قيادة، أو اكتب «إيقاف» لإيقاف هذه الرسائل.',
  }),
];
