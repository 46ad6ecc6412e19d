import { readTemplate } from './templates';

const BODY = { type: 'BODY', text: 'Hello {{1}}' };

const read = (facts = {}) =>
  readTemplate({
    name: 'hello',
    language: 'en_US',
    status: 'APPROVED',
    category: 'UTILITY',
    components: [BODY],
    ...facts,
  });

it("keeps WhatsApp's language code beside our language", () => {
  expect(read()).toEqual({
    name: 'hello',
    language: 'en',
    languageCode: 'en_US',
    category: 'utility',
    status: 'approved',
    body: 'Hello {{1}}',
  });
});

it.each([
  ['a fixed heading', { type: 'HEADER', format: 'TEXT', text: 'News' }, 'approved'],
  ['a heading with a blank', { type: 'HEADER', format: 'TEXT', text: '{{1}}' }, 'unsupported'],
  ['a picture', { type: 'HEADER', format: 'IMAGE' }, 'unsupported'],
  ['a quick reply', { type: 'BUTTONS', buttons: [{ type: 'QUICK_REPLY' }] }, 'approved'],
  [
    'a link with a blank',
    { type: 'BUTTONS', buttons: [{ type: 'URL', url: '/{{1}}' }] },
    'unsupported',
  ],
])('knows whether it can send a template with %s', (_, component, status) => {
  expect(read({ components: [BODY, component] })).toMatchObject({ status });
});

it.each([{ language: 'fr' }, { category: 'AUTHENTICATION' }])(
  'leaves out a template with %o',
  (facts) => {
    expect(read(facts)).toBeNull();
  },
);
