// The second demo company, which shows that companies see nothing of each other. It is invented.
import { DESK_URL } from '../addresses';
import { openSaturdayToThursday, type CompanyPlan } from './company';
import { DEMO_TEMPLATES } from './templates';

export const PEARL_AUTO: CompanyPlan = {
  tenant: {
    id: 'pearl',
    name: 'Pearl Auto',
    agentName: 'Salem',
    agentNameArabic: 'سالم',
    allowedSites: [DESK_URL],
  },
  locations: [
    {
      id: 'doha',
      name: 'Doha showroom',
      timeZone: 'Asia/Qatar',
      country: 'QA',
      currency: 'QAR',
      address: { en: '3 Dhow Street, Doha', ar: '3 شارع المحمل، الدوحة' },
      hours: openSaturdayToThursday({ opens: '08:00', closes: '20:00' }),
      phoneNumberId: '100000000000003',
    },
  ],
  people: [
    {
      id: 'tariq',
      displayName: 'Tariq Hamdan',
      email: 'tariq@pearl.example',
      role: 'staff',
      locationId: 'doha',
    },
    {
      id: 'dana',
      displayName: 'Dana Farouk',
      email: 'dana@pearl.example',
      role: 'admin',
      locationId: 'doha',
    },
  ],
  facts: {
    models: [
      { make: 'Kia', name: 'Sportage', arabicName: 'سبورتاج', prices: { QAR: 92_000 } },
      { make: 'Hyundai', name: 'Tucson', arabicName: 'توسان', prices: { QAR: 95_000 } },
    ],
    answers: [],
  },
  labels: [{ id: 'fleet', name: 'Fleet', colour: '#7C93B2' }],
  savedReplies: [],
  templates: DEMO_TEMPLATES,
};
