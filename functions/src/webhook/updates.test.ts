import * as fc from 'fast-check';

import { messageWebhook } from '../../../dev/standIns/whatsapp/webhooks';
import { minutesAfter, NOW } from '../../../test/support/builders';
import { readUpdates } from './updates';

const NADIA = { phoneNumberId: '1', name: 'Nadia', phone: '+971500000101' };
const HELLO = { type: 'text', text: { body: 'Hello' } };

const read = (facts, at = NOW) =>
  readUpdates(messageWebhook(NADIA, { ...HELLO, ...facts }, { at }), NOW);

it('does not let a timestamp from the future lengthen the window', () => {
  expect(read({}, minutesAfter(NOW, 90))).toMatchObject([{ at: NOW }]);
});

it.each(['forwarded', 'frequently_forwarded'])('marks a message that is %s', (mark) => {
  expect(read({ context: { [mark]: true } })).toMatchObject([
    { forwarded: true, quotedWamid: null },
  ]);
});

it("drops an advert's link that is no web address", () => {
  const referral = { headline: 'Patrol week', source_url: 'javascript:alert(1)' };

  expect(read({ referral })).toMatchObject([{ referral: { headline: 'Patrol week', url: null } }]);
});

it('passes over news of the account', () => {
  const changes = [{ field: 'account_update', value: { event: 'VERIFIED_ACCOUNT' } }];

  expect(readUpdates({ object: 'whatsapp_business_account', entry: [{ changes }] }, NOW)).toEqual(
    [],
  );
});

it('keeps a message whatever any one of its other fields holds', () => {
  const fields = [
    'type',
    'text',
    'timestamp',
    'from_user_id',
    'context',
    'referral',
    'reaction',
    'edit',
    'system',
  ];

  fc.assert(
    fc.property(fc.constantFrom(...fields), fc.jsonValue(), (field, value) => {
      expect(read({ [field]: value })).toMatchObject([{ kind: 'message' }]);
    }),
    { seed: 4, numRuns: 500 },
  );
});
