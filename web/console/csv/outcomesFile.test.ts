import Papa from 'papaparse';

import type { OutcomeDetails } from '../../../domain/outcome';
import { aLocation, inDubai } from '../../../test/support/builders';
import { translator } from '../i18n/translator';
import { outcomesFile } from './outcomesFile';

const lead = {
  type: 'lead',
  fields: { name: 'Layla', interest: 'test_drive', model: 'Patrol', budget: 230_000 },
} as const;

function exported(details: OutcomeDetails, language = 'en') {
  const outcome = {
    customerName: 'ليلى',
    status: 'new',
    createdAt: inDubai('2027-01-07 01:30'),
    ...details,
  };
  const text = outcomesFile(translator.getFixedT(language), [outcome], aLocation());
  return Papa.parse(text, { header: true }).data[0];
}

it("writes a lead with its budget as a plain number in the location's currency", () => {
  expect(exported(lead)).toMatchObject({
    Customer: 'ليلى',
    Interest: 'Test drive',
    Budget: '230000',
    Currency: 'AED',
  });
});

it("writes times by the location's clock", () => {
  const fields = { vehicle: 'Camry', serviceType: 'brakes', startsAt: inDubai('2027-01-09 09:30') };

  expect(exported({ type: 'appointment', fields })).toMatchObject({
    Created: '2027-01-07 01:30',
    Appointment: '2027-01-09 09:30',
  });
});

it('writes a mileage of zero as zero', () => {
  const fields = { make: 'Toyota', model: 'Prado', year: 2027, mileage: 0, photos: [] };

  expect(exported({ type: 'valuation', fields })).toMatchObject({ 'Mileage (km)': '0' });
});

it("uses the reader's language for headers and terms", () => {
  expect(exported(lead, 'ar')).toMatchObject({ الاهتمام: 'تجربة قيادة' });
});
