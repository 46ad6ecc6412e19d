import { findPhoneNumber } from './phoneNumber';

it.each([
  ['0501234567', 'AE', '+971501234567'],
  ['Call me on 050 123 4567 after five', 'AE', '+971501234567'],
  ['050-1234567', 'AE', '+971501234567'],
  ['501234567', 'AE', '+971501234567'],
  ['971501234567', 'AE', '+971501234567'],
  ['04 345 6789', 'AE', '+97143456789'],
  ['رقمي ٠٥٠١٢٣٤٥٦٧', 'SA', '+966501234567'],
  ['رقمي۰۵۰۱۲۳۴۵۶۷', 'AE', '+971501234567'],
  ['\u202A+966 50 123 4567\u202C', 'AE', '+966501234567'],
  ['00966501234567', 'AE', '+966501234567'],
  ['5512 3456', 'QA', '+97455123456'],
  ['80000 km, 0501234567', 'AE', '+971501234567'],
])('reads %j in %s as %s', (text, country, number) => {
  expect(findPhoneNumber(text, country)).toBe(number);
});

it.each([
  'It has done 80000 km',
  'My budget is 180,000 to 200,000',
  'Between 50000-60000',
  'Patrol 2021, 85000',
  'On 2027-01-09 at 09:30',
  'On 23/01/2027',
  'Chassis JTMHV05J504123456',
  '050123',
])('finds no number in %j', (text) => {
  expect(findPhoneNumber(text, 'AE')).toBeNull();
});
