import { contentSchema } from './content';

const read = (type, fields) => contentSchema.parse({ type, [type]: fields });

it('reads a location as a place', () => {
  expect(read('location', { latitude: 25.2, longitude: 55.27, name: 'Home' })).toEqual({
    place: { latitude: 25.2, longitude: 55.27, name: 'Home', address: null },
  });
});

it('reads a contact card as text', () => {
  const card = { name: { formatted_name: 'Omar Said' }, phones: [{ phone: '+971 50 000 0123' }] };

  expect(read('contacts', [card])).toEqual({ body: 'Omar Said\n+971 50 000 0123' });
});

it.each(['button_reply', 'list_reply'])('reads a %s as its title and id', (type) => {
  expect(read('interactive', { type, [type]: { id: 'menu:service', title: 'Service' } })).toEqual({
    body: 'Service',
    choiceId: 'menu:service',
  });
});

it('reads an order as a line for each product', () => {
  const item = { product_retailer_id: 'MATS', quantity: 2, item_price: 250, currency: 'AED' };

  expect(read('order', { text: 'For my Patrol', product_items: [item] })).toEqual({
    body: 'For my Patrol\n2 × MATS (AED 250)',
  });
});

it('reads a filled-in form as a line for each answer', () => {
  const answers = JSON.stringify({ flow_token: 'ours', model: 'Patrol', year: 2021 });

  expect(read('interactive', { type: 'nfm_reply', nfm_reply: { response_json: answers } })).toEqual(
    {
      body: 'model: Patrol\nyear: 2021',
    },
  );
});

it("keeps a document's name and caption", () => {
  const document = {
    id: '7',
    mime_type: 'application/pdf',
    filename: 'ملكية.pdf',
    caption: 'Here',
  };

  expect(read('document', document)).toMatchObject({
    body: 'Here',
    attachment: { kind: 'document', state: 'copying', fileName: 'ملكية.pdf' },
  });
});

it('replaces half an emoji', () => {
  expect(read('text', { body: 'Nice \ud83d' })).toEqual({ body: 'Nice \ufffd' });
});

it.each([
  ['a poll', 'unsupported', { type: 'poll_creation' }, 'poll_creation'],
  ['a kind that is new to us', 'hologram', {}, 'hologram'],
  [
    'an answer to a call request',
    'interactive',
    { type: 'call_permission_reply' },
    'call_permission_reply',
  ],
  ['a message without its content', 'interactive', undefined, 'interactive'],
  ['a place off the globe', 'location', { latitude: 91, longitude: 0 }, 'location'],
  ['a file whose id is a path', 'image', { id: '../me' }, 'image'],
  ['a message without a type', undefined, undefined, 'unknown'],
])('makes a placeholder of %s', (_, type, fields, unsupported) => {
  expect(read(type, fields)).toEqual({ unsupported });
});
