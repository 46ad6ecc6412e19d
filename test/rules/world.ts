// The real rules file over two small companies. Sara holds the chat `held`.
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { BACKEND_PORTS, LOOPBACK } from '../../dev/addresses';
import { aConversation, aMessage, aTenant, aUser } from '../support/builders';

const DOCUMENTS = {
  'tenants/dune': aTenant({ paidFeatures: { reactivation: false } }),
  'tenants/dune/users/sara': aUser(),
  'tenants/dune/users/omar': aUser(),
  'tenants/dune/users/huda': aUser({ role: 'admin' }),
  'tenants/dune/users/left': aUser({ active: false }),
  'tenants/dune/users/readdressed': aUser({ signedOutAt: new Date(60_000) }),
  'tenants/dune/conversations/held': aConversation({ state: 'human', assigneeId: 'sara' }),
  'tenants/dune/conversations/held/messages/stored': aMessage({
    author: 'staff',
    staffId: 'sara',
    deliveryState: 'pending',
  }),
  'tenants/dune/conversations/held/notes/stored': { staffId: 'sara', body: 'Cash buyer' },
  'tenants/dune/conversations/assigned': aConversation({
    state: 'needs_human',
    assigneeId: 'sara',
  }),
  'tenants/dune/conversations/withAgent': aConversation(),
  'tenants/dune/conversations/heldByLeaver': aConversation({ state: 'human', assigneeId: 'left' }),
  'tenants/pearl/users/dana': aUser({ tenantId: 'pearl', role: 'admin' }),
};

let environment: RulesTestEnvironment;

beforeAll(async () => {
  // The SDK logs each refusal, and here refusals are the point.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID()}`,
    firestore: {
      host: LOOPBACK,
      port: BACKEND_PORTS.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const db = context.firestore();
    await Promise.all(Object.entries(DOCUMENTS).map(([path, data]) => setDoc(doc(db, path), data)));
  });
});

afterAll(() => environment.cleanup());

export function as(userId: string, claims: object = { tenantId: 'dune', role: 'staff' }) {
  return environment.authenticatedContext(userId, claims).firestore();
}

export const asAdmin = () => as('huda', { tenantId: 'dune', role: 'admin' });
export const asStranger = () => environment.unauthenticatedContext().firestore();

export async function verdictOn(request: Promise<unknown>) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code === 'permission-denied') return 'refused';
    throw error;
  }
}
