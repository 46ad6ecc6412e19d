import { leadFormSchema, valuationFormSchema } from './outcomeForms';

const budgetFrom = (typed: string) => leadFormSchema.shape.budget.safeParse(typed);

it.each([
  '85000',
  '85,000',
  '85.000',
  '85 000',
  ' 85000 ',
  '٨٥٠٠٠',
  '٨٥٬٠٠٠',
  '۸۵،۰۰۰',
  '\u200F85,000',
])('reads “%s” as 85,000', (typed) => {
  expect(budgetFrom(typed).data).toBe(85_000);
});

it('reads decimals after an Arabic decimal sign', () => {
  expect(budgetFrom('٤٬٥٠٠٫٥').data).toBe(4500.5);
});

it.each(['85,5', '8 5', '-5', '0', '1e5', 'about 90'])('refuses a budget of “%s”', (typed) => {
  expect(budgetFrom(typed).success).toBe(false);
});

it('takes an empty budget as not given', () => {
  expect(budgetFrom(' ').data).toBeNull();
});

it('refuses an empty mileage, which is not zero', () => {
  expect(valuationFormSchema.shape.mileage.safeParse('').success).toBe(false);
});
