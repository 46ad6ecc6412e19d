import type { Strings } from '../../../domain/strings/catalogue';

export const status = {
  available: { en: 'Available', ar: 'متاح' },
  away: { en: 'Away', ar: 'غائب' },
  awayUntil: { en: 'Away until {{time}}', ar: 'غائب حتى {{time}}' },
  goAwayHint: { en: 'Lets you go Away', ar: 'يتيح لك تغيير حالتك إلى غائب' },
  comeBackHint: { en: 'Makes you Available', ar: 'يغيّر حالتك إلى متاح' },
  untilIReturn: { en: 'Until I return', ar: 'حتى أعود' },
  until: { en: 'until {{time}}', ar: 'حتى {{time}}' },
  holdHint: {
    en: 'Hold the status button for a breather.',
    ar: 'اضغط مطولاً على زر الحالة لتلتقط أنفاسك.',
  },
  waiting: {
    title: {
      en: {
        one: 'A customer is waiting',
        other: '{{count}} customers are waiting',
      },
      ar: {
        zero: 'لا أحد ينتظرك',
        one: 'عميل واحد ينتظرك',
        two: 'عميلان ينتظرانك',
        few: '{{count}} عملاء ينتظرونك',
        many: '{{count}} عميلاً ينتظرونك',
        other: '{{count}} عميل ينتظرونك',
      },
    },
    message: {
      en: 'Return your waiting chats to the team, and a colleague can answer while you are away.',
      ar: 'أعد محادثاتك المنتظرة إلى الفريق ليتمكن زميل من الرد أثناء غيابك.',
    },
    confirm: { en: 'Return to the team', ar: 'إعادة إلى الفريق' },
    keep: { en: 'Keep with me', ar: 'إبقاؤها معي' },
    returned: { en: 'Returned to the team.', ar: 'أُعيدت إلى الفريق.' },
  },
  breather: {
    start: { en: 'Take a breather', ar: 'التقط أنفاسك' },
    in: { en: 'Breathe in', ar: 'شهيق' },
    out: { en: 'Breathe out', ar: 'زفير' },
    leave: { en: 'Tap to return', ar: 'المس للعودة' },
  },
} as const satisfies Strings;
