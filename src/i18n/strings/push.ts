import type { Strings } from '../../../domain/strings/catalogue';

export const push = {
  channel: {
    alert: { en: 'Chats', ar: 'المحادثات' },
    tick: { en: 'Bursts of messages', ar: 'الرسائل المتتالية' },
    silent: { en: 'Quiet updates', ar: 'التحديثات الصامتة' },
  },
  summary: {
    en: { one: '{{count}} new message', other: '{{count}} new messages' },
    ar: {
      zero: 'لا رسائل جديدة',
      one: 'رسالة جديدة',
      two: 'رسالتان جديدتان',
      few: '{{count}} رسائل جديدة',
      many: '{{count}} رسالة جديدة',
      other: '{{count}} رسالة جديدة',
    },
  },
} as const satisfies Strings;
