// A test server with web chat allowed on one site, and visitors who call it as the widget does.
import { randomBytes } from 'node:crypto';

import { actOnConversation } from '../../functions/src/actions/act';
import { aTestServer } from './testServer';

export const SITE = 'https://dealer.example';

export const newMessageId = () => `web_${randomBytes(16).toString('hex')}`;

export const aJpeg = (bytes = 100) =>
  Buffer.concat([Buffer.from('ffd8ff', 'hex'), randomBytes(bytes - 3)]);

export async function aWebChat(site = SITE) {
  const testServer = await aTestServer({ tenant: { allowedSites: [site] } });
  const { server, company, settle, webUrl } = testServer;

  function aVisitor({
    secret = randomBytes(32).toString('hex'),
    origin = site,
    address = '203.0.113.7',
    showroom = `${company.tenantId}/dubai`,
  } = {}) {
    const headers = {
      authorization: `Bearer ${secret}`,
      'x-forwarded-for': address,
      ...(origin && { origin }),
    };
    const call = (path: string, init = {}) =>
      fetch(`${webUrl}/chat/${showroom}${path}`, { headers, ...init });
    const post = (path: string, json: unknown) =>
      call(path, {
        method: 'POST',
        body: new Blob([JSON.stringify(json)], { type: 'application/json' }),
      });
    const page = async (query = '') => (await call(`/messages${query}`)).json();

    return {
      secret,
      call,
      post,
      page,
      sees: async (query = '') => (await page(query)).messages,
      writes: (body: unknown, fields = {}) =>
        post('/messages', { id: newMessageId(), language: 'en', body, ...fields }),
      sendsPhoto: (bytes = aJpeg(), id = newMessageId()) =>
        call(`/photos/${id}?language=en`, {
          method: 'PUT',
          body: new Blob([bytes], { type: 'image/jpeg' }),
        }),
    };
  }

  const onlyChat = async () => (await company.readChats())[0];
  const saraActs = async (action) =>
    actOnConversation(server, company.sara, { conversationId: (await onlyChat()).id, action });

  /** Stores the reply as the phone does. It is not delivered until `settle`. */
  const saraWrites = async (body: string | null, fields = {}) =>
    company.addMessage(await onlyChat(), {
      author: 'staff',
      staffId: company.sara.id,
      body,
      ...fields,
    });

  async function saraReplies(body: string | null, fields = {}) {
    await saraActs('takeOver');
    const reply = await saraWrites(body, fields);
    await settle();
    return reply;
  }

  return {
    ...testServer,
    aVisitor,
    visitor: aVisitor(),
    onlyChat,
    saraActs,
    saraWrites,
    saraReplies,
  };
}
