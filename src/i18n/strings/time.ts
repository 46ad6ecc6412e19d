import type { Strings } from '../../../domain/strings/catalogue';

export const time = {
  today: { en: 'Today', ar: 'اليوم' },
  yesterday: { en: 'Yesterday', ar: 'أمس' },
  dayAndClock: { en: '{{day}}, {{clock}}', ar: '{{day}}، {{clock}}' },
  minutes: {
    en: { one: '{{count}} min', other: '{{count}} min' },
    ar: {
      zero: '{{count}} دقيقة',
      one: 'دقيقة',
      two: 'دقيقتين',
      few: '{{count}} دقائق',
      many: '{{count}} دقيقة',
      other: '{{count}} دقيقة',
    },
  },
  hours: {
    en: { one: '{{count}} h', other: '{{count}} h' },
    ar: {
      zero: '{{count}} ساعة',
      one: 'ساعة',
      two: 'ساعتين',
      few: '{{count}} ساعات',
      many: '{{count}} ساعة',
      other: '{{count}} ساعة',
    },
  },
  days: {
    en: { one: '{{count}} day', other: '{{count}} days' },
    ar: {
      zero: '{{count}} يوم',
      one: 'يوم',
      two: 'يومين',
      few: '{{count}} أيام',
      many: '{{count}} يوماً',
      other: '{{count}} يوم',
    },
  },
  stopwatch: {
    seconds: { en: '{{seconds}}s', ar: '{{seconds}} ث' },
    minutes: { en: '{{minutes}}m {{seconds}}s', ar: '{{minutes}} د {{seconds}} ث' },
    hours: { en: '{{hours}}h {{minutes}}m', ar: '{{hours}} س {{minutes}} د' },
  },
} as const satisfies Strings;
