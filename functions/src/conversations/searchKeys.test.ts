import { nameKeysOf, phoneKeysOf, searchKeyFor } from './searchKeys';

it.each([
  ['أحمد', 'احمد سمير'],
  ['عبد الله', 'عبدالله القحطاني'],
  ['حربي', 'ليلى الحربي'],
  ['  CARTER', 'James Carter'],
  ['jam', '🚗 James Carter'],
  ['alharbi', 'Layla Al-Harbi'],
  ['layla harbi', 'Layla Al Harbi'],
  ['jose', 'José'],
])('%s finds %s', (typed, name) => {
  expect(nameKeysOf(name)).toContain(searchKeyFor(typed).key);
});

it.each([
  '050',
  '050 123 4567',
  '٠٥٠١٢٣',
  '+971 50 123',
  '00971501234567',
  '(50) 123-4567',
  '4567',
])('%s finds +971501234567', (typed) => {
  expect(phoneKeysOf('+971501234567')).toContain(searchKeyFor(typed).key);
});

it.each(['', 'a', '?!'])('does not search by %j', (typed) => {
  expect(searchKeyFor(typed)).toBeNull();
});
