// The demo's conversations: both languages, both channels and every state. All are invented.
import { DAY_MS, MINUTE_MS } from '../../domain/durations';
import type { ChatScript } from './chat';

const MINUTES_A_DAY = DAY_MS / MINUTE_MS;
const DUBAI = { tenantId: 'dune', locationId: 'dubai' };
const SARA = { id: 'sara', displayName: 'Sara Khalil' };
const YOUSEF = { id: 'yousef', displayName: 'Yousef Nasser' };
const PRADO = { make: 'Toyota', model: 'Prado', year: 2019, mileage: 85_000, photos: [] };

const WAITING: ChatScript[] = [
  {
    ...DUBAI,
    id: 'layla',
    customerName: 'ليلى الحربي',
    phone: '+971500000101',
    language: 'ar',
    labels: ['sales'],
    priority: 'urgent',
    brief: [{ type: 'lead', fields: { interest: 'purchase', model: 'Land Cruiser' } }],
    minutesAgo: 12,
    steps: [
      { customer: 'السلام عليكم' },
      { agent: 'وعليكم السلام، معك نور، المساعد الآلي لدى Dune Motors. كيف أقدر أساعدك؟' },
      { customer: 'أبغى أكلم أحد عن سعر Land Cruiser 2026' },
      {
        agent: 'أكيد، حوّلت المحادثة للفريق وسيرد عليك أحد الزملاء هنا.',
        handOver: 'asked_for_person',
      },
    ],
  },
  {
    ...DUBAI,
    id: 'james',
    customerName: 'James Carter',
    channel: 'webchat',
    language: 'en',
    labels: ['trade-in'],
    brief: [
      { type: 'lead', fields: { interest: 'purchase', model: 'Patrol', budget: 180_000 } },
      { type: 'valuation', fields: PRADO },
    ],
    minutesAgo: 1,
    steps: [
      {
        customer:
          'I would like a Patrol for about 180k, and I have a 2019 Prado with 85k km to trade in.',
      },
      { agent: 'Thanks, James. Our team will value the Prado and get back to you.' },
      { outcome: { type: 'valuation', fields: PRADO } },
      { customer: 'Is there any room on the Patrol’s price?' },
      { agent: 'That is one for our team. A colleague will reply here.', handOver: 'discount' },
    ],
  },
  {
    ...DUBAI,
    id: 'rashid',
    customerName: 'Rashid Saleh',
    phone: '+971500000104',
    language: 'en',
    minutesAgo: 2 * MINUTES_A_DAY,
    steps: [
      { customer: 'Could someone ring me about my warranty claim?' },
      { agent: 'Of course. I have passed this to our team.', handOver: 'asked_for_person' },
    ],
  },
  {
    tenantId: 'dune',
    locationId: 'riyadh',
    id: 'abdullah',
    customerName: 'عبدالله القحطاني',
    phone: '+966500000108',
    language: 'ar',
    labels: ['complaint'],
    priority: 'high',
    minutesAgo: 25,
    steps: [
      { customer: 'سيارتي عندكم من أسبوع وما أحد تواصل معي' },
      { agent: 'نعتذر عن ذلك. حوّلت المحادثة للفريق ليتابعها معك.', handOver: 'complaint' },
    ],
  },
  {
    tenantId: 'pearl',
    locationId: 'doha',
    id: 'grace',
    customerName: 'Grace Okafor',
    phone: '+97450000109',
    language: 'en',
    labels: ['fleet'],
    minutesAgo: 4,
    steps: [
      { customer: 'We need six Tucsons. Who can I talk to?' },
      { agent: 'A colleague will reply here.', handOver: 'asked_for_person' },
    ],
  },
];

function heldByStaff(serviceAt: Date): ChatScript[] {
  const booking = { vehicle: 'Toyota Camry 2022', serviceType: 'routine', startsAt: serviceAt };
  return [
    {
      ...DUBAI,
      id: 'priya',
      customerName: 'Priya Menon',
      phone: '+971500000103',
      language: 'en',
      labels: ['service'],
      priority: 'high',
      minutesAgo: 3,
      steps: [
        { customer: 'My 2022 Camry is due for its service.' },
        { agent: 'It is booked in. We look forward to seeing you.' },
        { outcome: { type: 'appointment', fields: booking } },
        { customer: 'Can I ask someone about a loan car?' },
        { agent: 'Of course. A colleague will reply here.', handOver: 'asked_for_person' },
        { takeOver: SARA },
        { staff: 'Hello Priya, a Corolla will be waiting for you.' },
      ],
    },
    {
      ...DUBAI,
      id: 'mariam',
      customerName: 'مريم الكعبي',
      phone: '+971500000110',
      language: 'ar',
      labels: ['sales'],
      source: 'reactivation',
      minutesAgo: 8,
      steps: [
        { customer: 'Patrol 2024 متوفرة عندكم؟ أبي أكلم موظف' },
        { agent: 'أكيد، سيرد عليك أحد الزملاء هنا.', handOver: 'asked_for_person' },
        { takeOver: SARA },
        { staff: 'هلا مريم، معك سارة. متوفرة بالأبيض والرمادي.' },
        { customer: 'حلو، كلموني على +971 50 000 0110 بعد العصر' },
      ],
    },
    {
      ...DUBAI,
      id: 'ahmed',
      customerName: 'أحمد سمير',
      phone: '+971500000107',
      language: 'ar',
      minutesAgo: 40,
      steps: [
        { customer: 'عايز أعرف نظام التقسيط على الصني' },
        { agent: 'تفاصيل التمويل عند فريقنا، وسيرد عليك أحد الزملاء هنا.', handOver: 'finance' },
        { takeOver: YOUSEF },
        { staff: 'أهلاً أستاذ أحمد، أجهّز لك العرض وأرسله اليوم.' },
      ],
    },
  ];
}

const ANSWERED_BY_THE_AGENT: ChatScript[] = [
  {
    ...DUBAI,
    id: 'omar',
    customerName: 'عمر حداد',
    phone: '+971500000105',
    language: 'ar',
    minutesAgo: 6,
    steps: [{ customer: 'وين المعرض؟' }, { agent: 'عنواننا: 14 شارع الصقر، القوز، دبي.' }],
  },
  {
    ...DUBAI,
    id: 'anna',
    customerName: 'Anna Weber',
    phone: '+971500000106',
    channel: 'webchat',
    language: 'en',
    minutesAgo: 32,
    steps: [
      { customer: 'I would like to test drive the RX. My budget is about 290,000.' },
      { agent: 'Thank you, Anna. Our sales team will be in touch to arrange it.' },
      {
        outcome: {
          type: 'lead',
          fields: { name: 'Anna Weber', interest: 'test_drive', model: 'RX', budget: 290_000 },
        },
      },
    ],
  },
  {
    ...DUBAI,
    id: 'daniel',
    customerName: 'Daniel Reyes',
    phone: '+971500000111',
    language: 'en',
    minutesAgo: 3 * MINUTES_A_DAY,
    steps: [
      { customer: 'Is there parking?' },
      { agent: 'Yes, customers park free in front of the showroom.' },
    ],
  },
];

export function demoChats(serviceAt: Date): ChatScript[] {
  return [...WAITING, ...heldByStaff(serviceAt), ...ANSWERED_BY_THE_AGENT];
}
