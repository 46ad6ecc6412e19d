import * as fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '../../../domain/durations';
import { MAX_BODY_LENGTH, MAX_PHOTO_BYTES } from '../../../domain/limits';
import { aJpeg, aWebChat, newMessageId } from '../../support/visitor';

/** The status of each of `count` calls, made one after another. */
async function statusesOf(count: number, call: () => Promise<Response>) {
  const statuses = [];
  while (statuses.length < count) statuses.push((await call()).status);
  return statuses;
}

const takenThenRefused = (count: number) => [...Array(count).fill(204), 429];

describe('sizes', () => {
  it('a message can have 4,096 characters and no more', async () => {
    const { visitor } = await aWebChat();

    expect((await visitor.writes('1 '.repeat(MAX_BODY_LENGTH / 2 - 1) + '11')).status).toBe(204);
    expect((await visitor.writes('a'.repeat(MAX_BODY_LENGTH + 1))).status).toBe(400);
  });

  it('a photo can have 5 MB and no more', async () => {
    const { visitor } = await aWebChat();

    expect((await visitor.sendsPhoto(aJpeg(MAX_PHOTO_BYTES))).status).toBe(204);
    expect((await visitor.sendsPhoto(aJpeg(MAX_PHOTO_BYTES + 1))).status).toBe(400);
  });
});

describe('rates', () => {
  it('a visitor can send 20 messages in each minute', async () => {
    const { visitor, clock } = await aWebChat();

    expect(await statusesOf(21, () => visitor.writes('Hello'))).toEqual(takenThenRefused(20));
    clock.advance(MINUTE_MS);
    expect((await visitor.writes('Hello')).status).toBe(204);
  });

  it('a visitor can send 20 photos in each hour', async () => {
    const { visitor, clock } = await aWebChat();

    expect(await statusesOf(21, () => visitor.sendsPhoto())).toEqual(takenThenRefused(20));
    clock.advance(HOUR_MS);
    expect((await visitor.sendsPhoto()).status).toBe(204);
  });

  it('a resend at the limit is told that its message is stored', async () => {
    const { visitor } = await aWebChat();
    const id = newMessageId();
    await statusesOf(19, () => visitor.writes('Hello'));

    expect(await statusesOf(2, () => visitor.writes('Last', { id }))).toEqual([204, 204]);
  });

  it('a network address can start 30 threads in each hour', async () => {
    const { aVisitor, clock } = await aWebChat();

    expect(await statusesOf(31, () => aVisitor().writes('Hello'))).toEqual(takenThenRefused(30));
    clock.advance(HOUR_MS);
    expect((await aVisitor().writes('Hello')).status).toBe(204);
  });

  it('an address at that limit holds up neither its open threads nor other addresses', async () => {
    const { visitor, aVisitor } = await aWebChat();
    await visitor.writes('Hello');
    await statusesOf(30, () => aVisitor().writes('Hello'));

    expect((await visitor.writes('Still here')).status).toBe(204);
    expect((await aVisitor({ address: '203.0.113.8' }).writes('Hello')).status).toBe(204);
  });
});

describe('malformed input', () => {
  it.each([
    ['a blank message', (visitor) => visitor.writes(' \n ')],
    ['a message that is no text', (visitor) => visitor.writes({ text: 'Hello' })],
    ['an unknown language', (visitor) => visitor.writes('Hello', { language: 'fr' })],
    ["an id that is not the widget's", (visitor) => visitor.writes('Hello', { id: 'turn-1' })],
    ['a photo that is a web page', (visitor) => visitor.sendsPhoto(Buffer.from('<html>'))],
    ['an empty photo', (visitor) => visitor.sendsPhoto(Buffer.alloc(0))],
    ['a photo id with a slash', (visitor) => visitor.call('/photos/a%2Fb')],
    ['a sequence that is no number', (visitor) => visitor.call('/messages?after=soon')],
    ['a read receipt for nothing', (visitor) => visitor.post('/read', { messageIds: [] })],
    ['51 read receipts', (visitor) => visitor.post('/read', { messageIds: Array(51).fill('a') })],
    ['a broken address', (visitor) => visitor.call('%E0%A4/messages')],
  ])('%s is refused and stores nothing', async (_name, call) => {
    const { visitor, company } = await aWebChat();

    const response = await call(visitor);

    expect(await response.json()).toMatchObject({ error: { code: 'invalid-argument' } });
    expect(await company.readChats()).toEqual([]);
  });

  it('fields that only the server may set are ignored', async () => {
    const { visitor } = await aWebChat();

    await visitor.writes('Hello', { author: 'staff', imageUrl: '/media/a/b/c' });

    expect(await visitor.sees()).toMatchObject([{ author: 'customer', hasPhoto: false }]);
  });

  it('half an emoji does not cost the rest of the message', async () => {
    const { visitor } = await aWebChat();

    await visitor.writes('Thanks \ud83d');

    expect(await visitor.sees()).toMatchObject([{ body: 'Thanks \ufffd' }]);
  });

  it('any value in any field is either stored or refused', async () => {
    const { visitor, clock } = await aWebChat();
    const field = fc.constantFrom('id', 'body', 'language', 'choiceId');
    const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.constant('\ud83d'));

    await fc.assert(
      fc.asyncProperty(field, value, async (name, given) => {
        clock.advance(MINUTE_MS);
        expect([204, 400]).toContain((await visitor.writes('Hello', { [name]: given })).status);
      }),
      { seed: 4, numRuns: 60 },
    );
  });
});
