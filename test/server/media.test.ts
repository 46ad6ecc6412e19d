import { sampleFile } from '../../dev/standIns/whatsapp/files';
import { chatKeyOf } from '../../domain/conversation';
import { MAX_PHOTO_BYTES } from '../../domain/limits';
import { mediaPath } from '../../domain/media';
import { readFile, saveFile } from '../../functions/src/media/store';
import { seedCompany } from '../support/company';
import { aTestServer } from '../support/testServer';

const CAR = sampleFile('image').bytes;
const aJpegOf = (size) => Buffer.concat([CAR], size);

/** The Auth emulator's ID tokens are unsigned, and it issues them for the demo project alone. */
function idTokenOf({ projectId }, { id, tenantId, role }) {
  const issuer = `https://securetoken.google.com/${projectId}`;
  const claims = { iss: issuer, aud: projectId, sub: id, auth_time: 4e9, tenantId, role };
  const parts = [{ alg: 'none', typ: 'JWT' }, claims].map((part) =>
    Buffer.from(JSON.stringify(part)).toString('base64url'),
  );
  return `${parts.join('.')}.`;
}

async function aChat() {
  const { server, company, webUrl } = await aTestServer();
  const chat = await company.addChatHeldBy(company.sara);
  const key = { ...chatKeyOf(chat), messageId: 'photo' };
  const path = mediaPath(key, 'photo');
  const headersOf = (user) => (user ? { Authorization: `Bearer ${idTokenOf(server, user)}` } : {});
  return {
    server,
    company,
    key,
    path,
    storeMessage: () => company.addMessage(chat, { id: 'photo', author: 'staff', imageUrl: path }),
    get: (user, at = path) => fetch(webUrl + at, { headers: headersOf(user) }),
    put: (user, body) =>
      fetch(webUrl + path, {
        method: 'PUT',
        body,
        headers: { ...headersOf(user), 'Content-Type': 'image/jpeg' },
      }),
  };
}

it("serves one colleague's upload to another", async () => {
  const { company, put, get, path } = await aChat();

  const upload = await put(company.sara, CAR);
  const download = await get(company.yousef);

  expect(await upload.json()).toEqual({ imageUrl: path });
  expect(download.headers.get('content-type')).toBe('image/jpeg');
  expect(Buffer.from(await download.arrayBuffer())).toEqual(CAR);
});

describe.each([
  ['someone who is not signed in', 401, async () => null],
  ["another company's staff", 403, async ({ server }) => (await seedCompany(server)).sara],
  [
    'a deactivated colleague',
    403,
    ({ company }) => company.changeUser(company.maria, { active: false }).then(() => company.maria),
  ],
])('%s', (_, status, find) => {
  it('cannot fetch a file', async () => {
    const chat = await aChat();
    await chat.put(chat.company.sara, CAR);

    expect((await chat.get(await find(chat))).status).toBe(status);
  });

  it('cannot upload one', async () => {
    const chat = await aChat();

    expect((await chat.put(await find(chat), CAR)).status).toBe(status);
  });
});

it('answers 404 for a file that is not there', async () => {
  const { company, get } = await aChat();

  expect((await get(company.sara)).status).toBe(404);
});

it('answers 400 for an id that cannot be one', async () => {
  const { company, get, path } = await aChat();

  expect((await get(company.sara, `${path}%2Fchunks`)).status).toBe(400);
});

it.each(['text/html', 'image/svg+xml'])(
  "serves a customer's %s as bytes that no browser runs",
  async (mimeType) => {
    const { server, company, key, get } = await aChat();
    await saveFile(server, key, { bytes: Buffer.from('<script>1</script>'), mimeType }, 'customer');

    const { headers } = await get(company.sara);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': 'attachment',
      'x-content-type-options': 'nosniff',
    });
  },
);

describe('an upload', () => {
  it('gets its type from its bytes', async () => {
    const { company, put, get } = await aChat();

    await put(company.sara, Buffer.from('\x89PNG\r\n\x1a\n…', 'latin1'));

    expect((await get(company.sara)).headers.get('content-type')).toBe('image/png');
  });

  it.each(['<svg></svg>', ''])('is refused when it is "%s" called a JPEG', async (text) => {
    const { company, put } = await aChat();

    expect((await put(company.sara, Buffer.from(text))).status).toBe(400);
  });

  it('is refused from one byte over 5 MB', async () => {
    const { company, put } = await aChat();

    expect((await put(company.sara, aJpegOf(MAX_PHOTO_BYTES + 1))).status).toBe(400);
    expect((await put(company.sara, aJpegOf(MAX_PHOTO_BYTES))).status).toBe(200);
  });

  it('can be repeated, also once its message is stored', async () => {
    const { company, put, storeMessage } = await aChat();
    await put(company.sara, CAR);
    await storeMessage();

    expect((await put(company.sara, CAR)).status).toBe(200);
  });

  it.each(['sara', 'yousef'])("by %s does not replace Sara's file", async (name) => {
    const { server, company, key, put } = await aChat();
    await put(company.sara, CAR);

    expect((await put(company[name], aJpegOf(100))).status).toBe(409);
    expect(await readFile(server, key)).toMatchObject({ bytes: CAR });
  });

  it('cannot give a file to a message that is already stored', async () => {
    const { company, put, storeMessage } = await aChat();
    await storeMessage();

    expect((await put(company.sara, CAR)).status).toBe(409);
  });
});
