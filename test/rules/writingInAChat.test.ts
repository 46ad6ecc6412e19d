import { deleteDoc, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { as, verdictOn } from './world';

function reply({ by = 'sara', chat = 'held', id = randomUUID(), ...fields } = {}) {
  return verdictOn(
    setDoc(doc(as(by), `tenants/dune/conversations/${chat}/messages/${id}`), {
      conversationId: chat,
      author: 'staff',
      staffId: by,
      body: 'Hello',
      imageUrl: null,
      language: 'en',
      sentAt: serverTimestamp(),
      deliveryState: 'pending',
      ...fields,
    }),
  );
}

function note({ by = 'sara', chat = 'held', ...fields } = {}) {
  return verdictOn(
    setDoc(doc(as(by), `tenants/dune/conversations/${chat}/notes/${randomUUID()}`), {
      staffId: by,
      body: 'Cash buyer',
      createdAt: serverTimestamp(),
      ...fields,
    }),
  );
}

describe('a reply', () => {
  it.each([
    ['from a colleague who does not hold the chat', { by: 'omar' }],
    ['into a chat that the agent holds', { chat: 'withAgent' }],
    ['into a chat that is assigned but not yet taken', { chat: 'assigned' }],
    ['from a holder who has been deactivated', { by: 'left', chat: 'heldByLeaver' }],
    ["in the customer's name", { author: 'customer' }],
    ["in the agent's name", { author: 'agent' }],
    ["in a colleague's name", { staffId: 'omar' }],
    ['already marked as sent', { deliveryState: 'sent' }],
    ["with the phone's own time", { sentAt: new Date(0) }],
    ['that names another chat', { conversationId: 'withAgent' }],
    ["with one of the server's fields", { template: { name: 'offer' } }],
    ['in a third language', { language: 'fr' }],
    ['with no body', { body: null }],
    ['with a blank body', { body: ' \n' }],
    ['with an id that no path could carry', { id: 'a b' }],
  ])('is refused %s', async (_name, fact) => {
    expect(await reply()).toBe('allowed');
    expect(await reply(fact)).toBe('refused');
  });

  it('is refused over 4,096 characters', async () => {
    expect(await reply({ body: 'م'.repeat(4096) })).toBe('allowed');
    expect(await reply({ body: 'م'.repeat(4097) })).toBe('refused');
  });

  it('is refused with a caption over 1,024 characters', async () => {
    const photo = (id: string, length: number) =>
      reply({ id, imageUrl: `/media/dune/held/${id}`, body: 'a'.repeat(length) });

    expect(await photo('short', 1024)).toBe('allowed');
    expect(await photo('long', 1025)).toBe('refused');
  });

  it('is refused the second time', async () => {
    expect(await reply({ id: 'once' })).toBe('allowed');
    expect(await reply({ id: 'once' })).toBe('refused');
  });

  it('shows only the photo that was uploaded for it', async () => {
    expect(await reply({ id: 'a', body: null, imageUrl: '/media/dune/held/a' })).toBe('allowed');
    expect(await reply({ id: 'b', body: null, imageUrl: '/media/dune/withAgent/b' })).toBe(
      'refused',
    );
  });
});

describe('the count of what a reply’s author had seen', () => {
  function seen({ by = 'sara', id = randomUUID(), ...fields } = {}) {
    const count = doc(as(by), `tenants/dune/conversations/held/seenAtReply/${id}`);
    return verdictOn(setDoc(count, { staffId: by, arrivals: 1, ...fields }));
  }

  it.each([
    ['from a colleague who does not hold the chat', { by: 'omar' }],
    ["in a colleague's name", { staffId: 'omar' }],
    ['that is no whole number', { arrivals: 0.5 }],
    ['below zero', { arrivals: -1 }],
    ['with another field', { body: 'Hello' }],
  ])('is refused %s', async (_name, fact) => {
    expect(await seen()).toBe('allowed');
    expect(await seen(fact)).toBe('refused');
  });

  it('cannot be changed', async () => {
    expect(await seen({ id: 'once' })).toBe('allowed');
    expect(await seen({ id: 'once', arrivals: 2 })).toBe('refused');
  });
});

describe('a note', () => {
  it('can come from a colleague who does not hold the chat', async () => {
    expect(await note({ by: 'omar' })).toBe('allowed');
  });

  it.each([
    ["in a colleague's name", { staffId: 'omar' }],
    ['from a deactivated user', { by: 'left' }],
    ['on a chat that does not exist', { chat: 'erased' }],
    ['over 4,096 characters', { body: 'a'.repeat(4097) }],
  ])('is refused %s', async (_name, fact) => {
    expect(await note()).toBe('allowed');
    expect(await note(fact)).toBe('refused');
  });
});

describe.each(['messages', 'notes'])('one of its own stored %s', (kind) => {
  const stored = () => doc(as('sara'), `tenants/dune/conversations/held/${kind}/stored`);

  it('cannot be changed by its author', async () => {
    expect(await verdictOn(updateDoc(stored(), { body: 'Changed' }))).toBe('refused');
  });

  it('cannot be deleted by its author', async () => {
    expect(await verdictOn(deleteDoc(stored()))).toBe('refused');
  });
});
