import { firstNameOf } from './firstName';

it.each([
  ['Sara Khalil', 'Sara'],
  ['Faisal Al Otaibi', 'Faisal'],
  ['Abdul Rahman Saleh', 'Abdul Rahman'],
  ['Abdullah Saleh', 'Abdullah'],
  ['عبد الله الحربي', 'عبد الله'],
  ['أمل الحربي', 'أمل'],
])('calls %s by the name %s', (displayName, firstName) => {
  expect(firstNameOf(displayName)).toBe(firstName);
});
