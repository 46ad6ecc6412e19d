import { deleteDoc, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { as, asAdmin, verdictOn } from './world';

const SARA = 'tenants/dune/users/sara';
const AWAY = { status: 'away' };

const update = (db, path: string, fields: object) => verdictOn(updateDoc(doc(db, path), fields));
const merge = (db, path: string, fields: object) =>
  verdictOn(setDoc(doc(db, path), fields, { merge: true }));

it("refuses a change to a colleague's user document", async () => {
  expect(await update(as('sara'), SARA, AWAY)).toBe('allowed');
  expect(await update(asAdmin(), SARA, AWAY)).toBe('refused');
});

it("refuses a deactivated user's change to their own", async () => {
  expect(await update(as('omar'), 'tenants/dune/users/omar', AWAY)).toBe('allowed');
  expect(await update(as('left'), 'tenants/dune/users/left', AWAY)).toBe('refused');
});

it.each([
  { awayUntil: new Date() },
  { pushEnabled: false },
  { burstMode: false },
  { language: 'ar' },
])('lets a user set their own %j', async (fields) => {
  expect(await update(as('sara'), SARA, fields)).toBe('allowed');
});

it.each([
  { role: 'admin' },
  { active: false },
  { tenantId: 'pearl' },
  { locationId: 'riyadh' },
  { email: 'other@dune.example' },
  { displayName: 'The boss' },
  { status: 'asleep' },
  { awayUntil: 'soon' },
  { language: 'fr' },
])('refuses %j on their own document', async (fields) => {
  expect(await update(as('sara'), SARA, AWAY)).toBe('allowed');
  expect(await update(as('sara'), SARA, { ...AWAY, ...fields })).toBe('refused');
});

it.each([
  [`${SARA}/devices/phone`, { route: 'fcm', token: 'abc' }],
  [`${SARA}/readMarkers/held`, { arrivals: 2, readAt: serverTimestamp() }],
])('lets only its owner write %s', async (path, fields) => {
  expect(await merge(as('sara'), path, fields)).toBe('allowed');
  expect(await merge(as('omar'), path, fields)).toBe('refused');
});

it('lets only its owner remove a device', async () => {
  expect(await verdictOn(deleteDoc(doc(as('sara'), `${SARA}/devices/phone`)))).toBe('allowed');
  expect(await verdictOn(deleteDoc(doc(as('omar'), `${SARA}/devices/phone`)))).toBe('refused');
});

it.each([
  ['tenants/dune', { paidFeatures: { reactivation: true } }],
  ['tenants/dune', { agentName: 'Max' }],
  ['tenants/dune/agent/facts', { models: [] }],
  ['tenants/dune/users/newcomer', { role: 'staff', active: true }],
  ['tenants/dune/locations/dubai', { name: 'Dubai' }],
  ['tenants/dune/labels/sales', { name: 'Sales' }],
  ['tenants/dune/savedReplies/thanks', { title: 'Thanks' }],
  ['tenants/dune/templates/ready', { status: 'approved' }],
  ['tenants/dune/outcomes/lead', { status: 'done' }],
  ['tenants/dune/dailyStats/dubai_2027-01-07', { leads: 9 }],
  ['tenants/dune/userPace/huda_2027-01-07', { takenOver: 9 }],
  ['tenants/dune/conversations/new', { state: 'human', assigneeId: 'huda' }],
  ['tenants/dune/conversations/held/suggestions/draft', { draft: 'Hello' }],
  ['tenants/dune/customers/held', { marketing: 'opted_in' }],
  ['whatsappNumbers/1', { tenantId: 'dune' }],
])('leaves %s %j to the server, even for an administrator', async (path, fields) => {
  expect(await merge(asAdmin(), 'tenants/dune/users/huda', AWAY)).toBe('allowed');
  expect(await merge(asAdmin(), path, fields)).toBe('refused');
});

it.each([{ state: 'agent' }, { assigneeId: 'omar' }, { labels: ['sales'] }, { priority: 'high' }])(
  'refuses %j on a conversation, even from its holder',
  async (fields) => {
    expect(await update(as('sara'), SARA, AWAY)).toBe('allowed');
    expect(await update(as('sara'), 'tenants/dune/conversations/held', fields)).toBe('refused');
  },
);

it('refuses to delete a conversation', async () => {
  expect(await verdictOn(deleteDoc(doc(asAdmin(), 'tenants/dune/conversations/held')))).toBe(
    'refused',
  );
});
