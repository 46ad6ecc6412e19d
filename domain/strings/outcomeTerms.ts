// The words for outcomes that the phone and the console share.
import type { Strings } from './catalogue';

export const outcomeTerms = {
  type: {
    lead: { en: 'Sales lead', ar: 'عميل محتمل' },
    appointment: { en: 'Service booking', ar: 'حجز صيانة' },
    valuation: { en: 'Valuation request', ar: 'طلب تقييم' },
  },
  status: {
    new: { en: 'New', ar: 'جديد' },
    contacted: { en: 'Contacted', ar: 'تم التواصل' },
    done: { en: 'Done', ar: 'مكتمل' },
  },
  choice: {
    purchase: { en: 'Purchase', ar: 'شراء' },
    test_drive: { en: 'Test drive', ar: 'تجربة قيادة' },
    routine: { en: 'Routine service', ar: 'صيانة دورية' },
    oil_change: { en: 'Oil change', ar: 'تغيير زيت' },
    brakes: { en: 'Brakes', ar: 'فرامل' },
    tyres: { en: 'Tyres', ar: 'إطارات' },
    battery: { en: 'Battery', ar: 'بطارية' },
    air_conditioning: { en: 'Air conditioning', ar: 'تكييف' },
    inspection: { en: 'Inspection', ar: 'فحص' },
    bodywork: { en: 'Bodywork', ar: 'سمكرة وصبغ' },
    repair: { en: 'Repair', ar: 'إصلاح' },
  },
  kilometres: { en: '{{distance}} km', ar: '{{distance}} كم' },
} as const satisfies Strings;
