import { startDesk } from '../../dev/desk/server';
import type { Served } from '../../dev/serve';
import { requestCode } from '../../functions/src/signIn/codes';
import { accessibilityFaults } from '../support/browser/accessibility';
import { aPage } from '../support/browser/page';
import { aTestServer } from '../support/testServer';

let desk: Served;
afterEach(() => desk.close());

async function aDesk() {
  const testServer = await aTestServer();
  const { company, mailbox, whatsapp } = testServer;
  const tenants = [
    { ...company.tenant, users: [company.sara], locations: [company.location, company.riyadh] },
  ];
  desk = await startDesk({ smtp: { mailbox }, whatsapp, tenants }, 0);
  const page = await aPage({ permissions: ['clipboard-read', 'clipboard-write'] });
  await page.goto(desk.url);

  const button = (name: string) => page.getByRole('button', { name, exact: true }).last();
  const sendBy = (locator) =>
    Promise.all([page.waitForResponse(/customer\/acts/), locator.click()]);
  const readThread = async () => company.readThread((await company.readChats())[0]);
  return { ...testServer, page, button, sendBy, readThread };
}

it('writes to the chosen showroom and shows its answer', async () => {
  const { page, button, sendBy, settle } = await aDesk();
  await page.getByLabel('Writes to').selectOption('Riyadh showroom');
  await page.getByLabel('Message').fill('How much is the Patrol?');

  await sendBy(button('Send'));
  await settle();

  expect(await page.getByRole('log').getByText('255,900').innerText()).toContain('SAR');
});

it("taps the agent's buttons", async () => {
  const { page, button, sendBy, settle, readThread } = await aDesk();
  await page.getByLabel('Message').fill('Hello');
  await sendBy(button('Send'));
  await settle();
  const [choice] = (await readThread()).at(-1).choices;

  await sendBy(page.getByRole('log').getByRole('button', { name: choice.title }));

  expect((await readThread()).at(-1).choiceId).toBe(choice.id);
});

it('sends a sample of each kind of file', async () => {
  const { page, button, sendBy, readThread } = await aDesk();
  await page.getByText('Send a photo, a voice note').click();

  for (const name of ['Photo', 'Voice note', 'Video', 'Document', 'Sticker'])
    await sendBy(button(name));

  expect((await readThread()).map(({ attachment }) => attachment.kind)).toEqual([
    'image',
    'audio',
    'video',
    'document',
    'sticker',
  ]);
});

it('edits a message', async () => {
  const { page, button, sendBy, readThread } = await aDesk();
  await sendBy(button('Book a service'));

  await button('Edit').click();
  await page.getByLabel('Message').fill('Book a test drive');
  await sendBy(button('Send'));

  expect(await readThread()).toMatchObject([{ body: 'Book a test drive' }]);
});

it('replies to a message', async () => {
  const { page, button, sendBy, readThread } = await aDesk();
  await sendBy(button('Book a service'));

  await button('Reply').click();
  await page.getByLabel('Message').fill('On Sunday');
  await sendBy(button('Send'));

  const [first, reply] = await readThread();
  expect(reply.quotedMessageId).toBe(first.id);
});

it('deletes a message', async () => {
  const { button, sendBy, readThread } = await aDesk();
  await sendBy(button('Book a service'));

  await sendBy(button('Delete'));

  expect(await readThread()).toMatchObject([{ body: null, deletedAt: expect.any(Date) }]);
});

it('runs the sweep', async () => {
  const { page, button } = await aDesk();

  const [response] = await Promise.all([
    page.waitForResponse(/sweep/),
    button('Run sweep').click(),
  ]);

  expect(await response.json()).toEqual({ status: 'done' });
});

it('reacts to a message', async () => {
  const { button, sendBy, readThread } = await aDesk();
  await sendBy(button('Book a service'));

  await sendBy(button('React'));

  expect(await readThread()).toMatchObject([{ reaction: '👍' }]);
});

it('sends a file from this computer', async () => {
  const { page, readThread } = await aDesk();
  const file = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Tyres') };

  await Promise.all([
    page.waitForResponse(/customer\/files/),
    page.setInputFiles('[type=file]', file),
  ]);

  expect(await readThread()).toMatchObject([
    { attachment: { kind: 'document', mimeType: 'text/plain' } },
  ]);
});

it('plays a customer who hides their number', async () => {
  const { button, sendBy, company } = await aDesk();
  await button('New, with a hidden number').click();

  await sendBy(button('Book a service'));

  expect(await company.readChats()).toMatchObject([{ hasPhone: false }]);
});

it('copies a sign-in code that arrives while it is open', async () => {
  const { page, server, company, mailbox } = await aDesk();

  await requestCode(server, { email: company.sara.email }, 'direct');
  await page.getByRole('button', { name: /^Copy \d{6}$/ }).click();
  await page.getByText('Copied').waitFor();

  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(
    mailbox[0].text.match(/\d{6}/)[0],
  );
});

it.each([
  ['/', 'Run sweep'],
  ['/dealer/dune/dubai', 'Chat with us'],
  ['/dealer/pearl/doha?lang=ar', 'تحدث معنا'],
])('passes the accessibility check at %s', async (path, lastButton) => {
  const { page, button } = await aDesk();

  await page.goto(desk.url + path);
  await button(lastButton).waitFor();

  expect(await accessibilityFaults(page)).toEqual([]);
});
