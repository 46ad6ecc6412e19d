import { chatKeyOf } from '../../../domain/conversation';
import { MINUTE_MS } from '../../../domain/durations';
import { paths } from '../../../domain/paths';
import { saveFile } from '../../../functions/src/media/store';
import { seedCompany } from '../../support/company';
import { aJpeg, aWebChat, newMessageId, SITE } from '../../support/visitor';

describe('a thread', () => {
  it('is closed to another visitor', async () => {
    const { visitor, aVisitor } = await aWebChat();

    await visitor.writes('Hello');

    expect(await aVisitor().sees()).toEqual([]);
    expect(await aVisitor({ secret: visitor.secret }).sees()).toHaveLength(1);
  });

  it('does not follow its secret to another company', async () => {
    const { visitor, aVisitor, server } = await aWebChat();
    const other = await seedCompany(server, { tenant: { allowedSites: [SITE] } });

    await visitor.writes('Hello');

    expect(
      await aVisitor({ secret: visitor.secret, showroom: `${other.tenantId}/dubai` }).sees(),
    ).toEqual([]);
  });

  it('does not open to its own id in place of the secret', async () => {
    const { visitor, aVisitor, onlyChat } = await aWebChat();
    await visitor.writes('Hello');

    const response = await aVisitor({ secret: (await onlyChat()).id }).call('/messages');

    expect(response.status).toBe(401);
  });

  it('does not show its secret to staff', async () => {
    const { visitor, onlyChat } = await aWebChat();

    await visitor.writes('Hello');

    expect(JSON.stringify(await onlyChat())).not.toContain(visitor.secret);
  });
});

describe('a photo', () => {
  it('can be the first message, and opens for its sender', async () => {
    const { visitor } = await aWebChat();
    const [photo, id] = [aJpeg(), newMessageId()];

    await visitor.sendsPhoto(photo, id);

    expect(Buffer.from(await (await visitor.call(`/photos/${id}`)).arrayBuffer())).toEqual(photo);
  });

  it('is not replaced by other bytes under its id', async () => {
    const { visitor } = await aWebChat();
    const [photo, id] = [aJpeg(), newMessageId()];
    await visitor.sendsPhoto(photo, id);

    await visitor.sendsPhoto(aJpeg(), id);

    expect(Buffer.from(await (await visitor.call(`/photos/${id}`)).arrayBuffer())).toEqual(photo);
  });

  it('is closed to another visitor', async () => {
    const { visitor, aVisitor } = await aWebChat();
    const id = newMessageId();

    await visitor.sendsPhoto(aJpeg(), id);

    expect((await aVisitor().call(`/photos/${id}`)).status).toBe(404);
  });

  it('is closed while a colleague has uploaded it but not sent it', async () => {
    const { visitor, server, company, onlyChat } = await aWebChat();
    await visitor.writes('Hello');
    const key = { ...chatKeyOf(await onlyChat()), messageId: 'unsent' };

    await saveFile(server, key, { bytes: aJpeg(), mimeType: 'image/jpeg' }, company.sara.id);

    expect((await visitor.call('/photos/unsent')).status).toBe(404);
  });
});

describe('allowed sites', () => {
  it.each([
    'https://other.example',
    'http://dealer.example',
    'https://dealer.example.other.example',
    'null',
    '',
  ])('every call from the origin %j is refused', async (origin) => {
    const { visitor, aVisitor } = await aWebChat();
    const id = newMessageId();
    await visitor.sendsPhoto(aJpeg(), id);
    const elsewhere = aVisitor({ origin, secret: visitor.secret });

    const answers = await Promise.all([
      elsewhere.call(''),
      elsewhere.call('/messages'),
      elsewhere.call(`/photos/${id}`),
      elsewhere.post('/read', { messageIds: [id] }),
      elsewhere.writes('Hello'),
      elsewhere.sendsPhoto(),
    ]);

    expect(answers.map(({ status }) => status)).toEqual(Array(6).fill(403));
  });

  it('a site that is taken off the list is refused a minute later', async () => {
    const { visitor, server, company, clock } = await aWebChat();
    await visitor.writes('Hello');

    await server.db.doc(paths.tenant(company.tenantId)).update({ allowedSites: [] });
    clock.advance(MINUTE_MS);

    expect((await visitor.call('/messages')).status).toBe(403);
  });

  it('a site that is added to the list works at once', async () => {
    const { aVisitor, server, company } = await aWebChat();
    const visitor = aVisitor({ origin: 'https://new.example' });
    await visitor.writes('Hello');

    await server.db
      .doc(paths.tenant(company.tenantId))
      .update({ allowedSites: ['https://new.example'] });

    expect((await visitor.writes('Hello')).status).toBe(204);
  });

  it('a script tag that names no location is told so', async () => {
    const { aVisitor, company } = await aWebChat();

    const response = await aVisitor({ showroom: `${company.tenantId}/muscat` }).writes('Hello');

    expect(response.status).toBe(404);
  });
});
