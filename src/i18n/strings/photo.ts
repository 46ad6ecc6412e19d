import type { Strings } from '../../../domain/strings/catalogue';

export const photo = {
  crop: { en: 'Crop photo', ar: 'قص الصورة' },
  picture: { en: 'The photo to send', ar: 'الصورة التي ستُرسل' },
  shape: {
    whole: { en: 'Whole', ar: 'كاملة' },
    wide: { en: 'Wide', ar: 'عريضة' },
    square: { en: 'Square', ar: 'مربعة' },
  },
  send: { en: 'Send photo', ar: 'إرسال الصورة' },
  denied: {
    title: { en: 'Allow the camera', ar: 'إذن الكاميرا' },
    message: {
      en: 'The camera is switched off for Miftah. To take a photo, allow it in the phone’s settings.',
      ar: 'لا يملك مفتاح إذن الكاميرا. لالتقاط صورة، امنحه الإذن من إعدادات الهاتف.',
    },
  },
  failed: {
    camera: { en: 'The camera could not be opened.', ar: 'تعذّر فتح الكاميرا.' },
    library: {
      en: 'That photo could not be read. Choose another.',
      ar: 'تعذّرت قراءة هذه الصورة. اختر غيرها.',
    },
  },
} as const satisfies Strings;
