import { collection, collectionGroup, doc, getDoc, getDocs } from 'firebase/firestore';

import { as, asAdmin, asStranger, verdictOn } from './world';

const read = (db, path: string) => verdictOn(getDoc(doc(db, path)));

describe.each([
  'tenants/dune',
  'tenants/dune/agent/facts',
  'tenants/dune/users/omar',
  'tenants/dune/locations/dubai',
  'tenants/dune/labels/sales',
  'tenants/dune/savedReplies/thanks',
  'tenants/dune/templates/ready',
  'tenants/dune/outcomes/lead',
  'tenants/dune/dailyStats/dubai_2027-01-07',
  'tenants/dune/conversations/held',
  'tenants/dune/conversations/held/messages/stored',
  'tenants/dune/conversations/held/notes/stored',
  'tenants/dune/conversations/held/suggestions/draft',
])('%s', (path) => {
  it("opens to the company's staff", async () => {
    expect(await read(as('sara'), path)).toBe('allowed');
  });

  it('is closed to a stranger', async () => {
    expect(await read(asStranger(), path)).toBe('refused');
  });

  it("is closed to another company's administrator", async () => {
    expect(await read(as('dana', { tenantId: 'pearl', role: 'admin' }), path)).toBe('refused');
  });

  it("is closed to a deactivated user's live token", async () => {
    expect(await read(as('left'), path)).toBe('refused');
  });
});

it('refuses a token without a company', async () => {
  expect(await read(as('sara'), 'tenants/dune')).toBe('allowed');
  expect(await read(as('sara', {}), 'tenants/dune')).toBe('refused');
});

it('refuses a sign-in from before the person was signed out', async () => {
  const signedInAt = (seconds: number) =>
    as('readdressed', { tenantId: 'dune', auth_time: seconds });

  expect(await read(signedInAt(60), 'tenants/dune')).toBe('allowed');
  expect(await read(signedInAt(59), 'tenants/dune')).toBe('refused');
});

it.each(['conversations', 'users'])('refuses a query for %s across companies', async (name) => {
  const db = as('sara');

  expect(await verdictOn(getDocs(collection(db, `tenants/dune/${name}`)))).toBe('allowed');
  expect(await verdictOn(getDocs(collectionGroup(db, name)))).toBe('refused');
});

it.each([
  'tenants/dune/userPace/sara_2027-01-07',
  'tenants/dune/users/sara/devices/phone',
  'tenants/dune/users/sara/readMarkers/held',
])('opens %s to its owner alone', async (path) => {
  expect(await read(as('sara'), path)).toBe('allowed');
  expect(await read(asAdmin(), path)).toBe('refused');
});

it.each([
  'tenants/dune/customers/held',
  'tenants/dune/markers/any',
  'tenants/dune/pushLogs/huda',
  'tenants/dune/whatsappIdentities/any',
  'tenants/dune/whatsappMessages/any',
  'tenants/dune/mediaCopies/any',
  'tenants/dune/conversations/held/files/any',
  'tenants/dune/conversations/held/files/any/chunks/any',
  'signInCodes/any',
  'throttles/any',
  'whatsappNumbers/1',
])('keeps %s even from an administrator', async (path) => {
  expect(await read(asAdmin(), 'tenants/dune/conversations/held')).toBe('allowed');
  expect(await read(asAdmin(), path)).toBe('refused');
});
