import { blanksOf, fillTemplate, templateValueSchema } from './template';

it('lists a repeated blank once', () => {
  expect(blanksOf('{{name}}, your {{car}} is ready, {{name}}')).toEqual(['name', 'car']);
});

it('leaves a blank that has no value', () => {
  expect(fillTemplate('Hello {{1}} {{2}}', { 1: 'Nadia' })).toBe('Hello Nadia {{2}}');
});

it('keeps a value that looks like a blank as text', () => {
  expect(fillTemplate('{{1}} {{2}}', { 1: '{{2}} $&', 2: 'x' })).toBe('{{2}} $& x');
});

it('puts a pasted value on one line', () => {
  expect(templateValueSchema.parse(' Land\n\tCruiser ')).toBe('Land Cruiser');
});
