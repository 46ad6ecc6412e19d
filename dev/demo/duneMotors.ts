// The first demo company. Its people, addresses and prices are invented.
import { DESK_URL } from '../addresses';
import { openSaturdayToThursday, type CompanyPlan } from './company';
import { DEMO_TEMPLATES } from './templates';

function person(
  id: string,
  displayName: string,
  role: CompanyPlan['people'][number]['role'],
  locationId: string,
): CompanyPlan['people'][number] {
  return { id, displayName, role, locationId, email: `${id}@dune.example` };
}

function model(
  make: string,
  name: string,
  arabicName: string,
  prices: Record<string, number>,
): CompanyPlan['facts']['models'][number] {
  return { make, name, arabicName, prices };
}

export const DUNE_MOTORS: CompanyPlan = {
  tenant: {
    id: 'dune',
    name: 'Dune Motors',
    agentName: 'Noor',
    agentNameArabic: 'نور',
    allowedSites: [DESK_URL],
    paidFeatures: { reactivation: true },
    reactivation: { quietDays: 7, templateName: 'still_interested' },
  },
  locations: [
    {
      id: 'dubai',
      name: 'Dubai showroom',
      timeZone: 'Asia/Dubai',
      country: 'AE',
      currency: 'AED',
      address: { en: '14 Falcon Street, Al Quoz, Dubai', ar: '14 شارع الصقر، القوز، دبي' },
      hours: openSaturdayToThursday({ opens: '09:00', closes: '21:00' }),
      serviceCapacity: 3,
      phoneNumberId: '100000000000001',
    },
    {
      id: 'riyadh',
      name: 'Riyadh showroom',
      timeZone: 'Asia/Riyadh',
      country: 'SA',
      currency: 'SAR',
      address: { en: '8 Palm Road, Al Olaya, Riyadh', ar: '8 طريق النخيل، العليا، الرياض' },
      hours: {
        ...openSaturdayToThursday(
          { opens: '09:00', closes: '12:30' },
          { opens: '16:00', closes: '21:30' },
        ),
        exceptions: [
          {
            name: 'Ramadan',
            from: '2027-02-08',
            to: '2027-03-08',
            shifts: [
              { opens: '10:00', closes: '15:00' },
              { opens: '21:00', closes: '01:00' },
            ],
          },
          { name: 'Founding Day', from: '2027-02-22', to: '2027-02-22', shifts: [] },
        ],
      },
      phoneNumberId: '100000000000002',
    },
  ],
  people: [
    person('sara', 'Sara Khalil', 'staff', 'dubai'),
    person('yousef', 'Yousef Nasser', 'staff', 'dubai'),
    person('maria', 'Maria Santos', 'staff', 'dubai'),
    person('khalid', 'Khalid Mansour', 'lead', 'dubai'),
    person('huda', 'Huda Rahman', 'admin', 'dubai'),
    person('faisal', 'Faisal Al Otaibi', 'staff', 'riyadh'),
  ],
  facts: {
    models: [
      model('Toyota', 'Land Cruiser', 'لاندكروزر', { AED: 239_900, SAR: 264_500 }),
      model('Toyota', 'Prado', 'برادو', { AED: 199_900, SAR: 208_000 }),
      model('Toyota', 'Camry', 'كامري', { AED: 109_900, SAR: 112_700 }),
      model('Toyota', 'Corolla', 'كورولا', { AED: 76_900, SAR: 82_600 }),
      model('Toyota', 'RAV4', 'راف فور', { AED: 104_900, SAR: 108_500 }),
      model('Toyota', 'Hilux', 'هايلكس', { AED: 98_900 }),
      model('Nissan', 'Patrol', 'باترول', { AED: 229_000, SAR: 255_900 }),
      model('Nissan', 'X-Trail', 'إكس تريل', { AED: 102_500, SAR: 106_900 }),
      model('Nissan', 'Altima', 'ألتيما', { AED: 108_000, SAR: 111_000 }),
      model('Nissan', 'Sunny', 'صني', { AED: 59_500, SAR: 62_900 }),
      model('Lexus', 'LX', 'إل إكس', { AED: 510_000, SAR: 545_000 }),
      model('Lexus', 'RX', 'آر إكس', { AED: 275_000, SAR: 296_000 }),
      model('Lexus', 'ES', 'إي إس', { AED: 195_000, SAR: 204_000 }),
    ],
    answers: [
      {
        question: {
          en: 'What warranty do new cars have?',
          ar: 'كم مدة الضمان على السيارات الجديدة؟',
        },
        answer: {
          en: 'Every new car has a warranty of five years or 150,000 km, whichever comes first.',
          ar: 'كل سيارة جديدة عليها ضمان خمس سنوات أو 150,000 كم، أيهما أسبق.',
        },
      },
      {
        question: {
          en: 'Which documents do I need to buy a car?',
          ar: 'ما هي المستندات والأوراق المطلوبة لشراء سيارة؟',
        },
        answer: {
          en: 'Bring your ID card and a valid driving licence. We take care of the registration.',
          ar: 'أحضر بطاقة الهوية ورخصة قيادة سارية، ونحن نتولى التسجيل.',
        },
      },
      {
        question: { en: 'Is there parking at the showroom?', ar: 'هل توجد مواقف عند المعرض؟' },
        answer: {
          en: 'Yes, customers park free in front of the showroom.',
          ar: 'نعم، المواقف أمام المعرض مجانية للعملاء.',
        },
      },
    ],
  },
  labels: [
    { id: 'sales', name: 'Sales', colour: '#EFA04E' },
    { id: 'service', name: 'Service', colour: '#8E9A7C' },
    { id: 'trade-in', name: 'Trade-in', colour: '#7C93B2' },
    { id: 'complaint', name: 'Complaint', colour: '#E07042' },
  ],
  savedReplies: [
    {
      id: 'checking',
      title: { en: 'Checking now', ar: 'أتحقق الآن' },
      body: {
        en: 'Let me check that for you. I will be back in a few minutes.',
        ar: 'أتحقق لك من الموضوع وأرجع لك خلال دقائق.',
      },
    },
    {
      id: 'test-drive',
      title: { en: 'Test drive', ar: 'تجربة قيادة' },
      body: {
        en: 'You are welcome to take it for a drive. Bring your licence, and tell me which day suits you.',
        ar: 'يسعدنا أن تجرب السيارة. أحضر رخصتك، وأخبرني أي يوم يناسبك.',
      },
    },
    {
      id: 'anything-else',
      title: { en: 'Anything else', ar: 'خدمة أخرى' },
      body: { en: 'Is there anything else I can help with?', ar: 'هل أقدر أساعدك في شيء آخر؟' },
    },
  ],
  templates: DEMO_TEMPLATES,
};
