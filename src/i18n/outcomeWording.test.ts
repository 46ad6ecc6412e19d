import { inDubai } from '../../test/support/builders';
import { summarise } from './outcomeWording';

const RIYADH = { currency: 'SAR', timeZone: 'Asia/Riyadh' };

it('gives a budget in the location’s currency', () => {
  const fields = { model: 'Patrol', interest: 'test_drive', budget: 180_000 };

  expect(summarise({ type: 'lead', fields }, RIYADH, 'en')).toBe(
    'Patrol · Test drive · budget SAR\u00A0180,000',
  );
});

it('gives an appointment on the location’s clock', () => {
  const fields = { startsAt: inDubai('2027-01-09 10:00') };

  expect(summarise({ type: 'appointment', fields }, RIYADH, 'en')).toBe('Sat 9 Jan, 09:00');
});

it('keeps a colleague’s own words for a service', () => {
  const fields = { serviceType: 'Window tint' };

  expect(summarise({ type: 'appointment', fields }, RIYADH, 'ar')).toBe('Window tint');
});

it('shows a mileage of zero', () => {
  expect(summarise({ type: 'valuation', fields: { mileage: 0 } }, RIYADH, 'en')).toBe('0 km');
});
