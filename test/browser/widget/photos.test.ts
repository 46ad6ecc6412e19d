import { sampleFile } from '../../../dev/standIns/whatsapp/files';
import { chatKeyOf } from '../../../domain/conversation';
import { mediaPath } from '../../../domain/media';
import { saveFile } from '../../../functions/src/media/store';
import { aLiveVisit, anOpenChat } from '../../support/browser/dealerSite';

async function pick({ page, widget }, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    widget.button('Send a photo').click(),
  ]);
  await chooser.setFiles({ name: 'car.png', mimeType: 'image/png', buffer });
}

async function aPng(page, size: { width: number; height: number }) {
  const url = await page.evaluate(
    (given) => Object.assign(document.createElement('canvas'), given).toDataURL(),
    size,
  );
  return Buffer.from(url.split(',')[1], 'base64');
}

function shownSize(widget) {
  return widget.log
    .getByRole('img', { name: 'Photo' })
    .evaluate((image) => image.decode().then(() => [image.naturalWidth, image.naturalHeight]));
}

describe("a visitor's photo", () => {
  it('reaches staff as a JPEG', async () => {
    const chat = await anOpenChat();

    await pick(chat, await aPng(chat.page, { width: 400, height: 300 }));
    await chat.widget.stored(2);

    const conversation = await chat.onlyChat();
    const message = (await chat.company.readThread(conversation)).at(-1);
    expect(message).toMatchObject({
      imageUrl: mediaPath(chatKeyOf(conversation), message.id),
      attachment: { kind: 'image', state: 'ready', mimeType: 'image/jpeg' },
    });
  });

  it('is stored with a long edge of 2,048 px', async () => {
    const chat = await anOpenChat();

    await pick(chat, await aPng(chat.page, { width: 4032, height: 3024 }));
    await chat.widget.stored(2);
    await chat.page.reload();

    expect(await shownSize(chat.widget)).toEqual([2048, 1536]);
  });

  it('goes up and comes back through the running functions', async () => {
    const chat = await aLiveVisit();
    await chat.widget.open();

    await pick(chat, await aPng(chat.page, { width: 400, height: 300 }));
    await chat.widget.stored(1);
    await chat.page.reload();

    expect(await shownSize(chat.widget)).toEqual([400, 300]);
  });

  it('holds back no reply while it cannot be uploaded', async () => {
    const chat = await anOpenChat();
    await chat.page.route('**/photos/*', (route) => route.abort());
    await pick(chat, sampleFile('image').bytes);
    await chat.page.getByText('No connection.').waitFor();

    await chat.saraReplies('Welcome');
    await chat.widget.stored(2);

    expect(await chat.widget.texts()).toEqual(['Hello', 'Welcome']);
  });

  it('is refused with the reason when the file is no photo', async () => {
    const chat = await anOpenChat();

    await pick(chat, Buffer.from('A shopping list'));

    expect(await chat.page.getByText('could not be read').innerText()).toContain('JPEG or PNG');
  });
});

describe("a colleague's photo", () => {
  async function saraSendsPhoto({ server, company, onlyChat, saraReplies }) {
    const key = { ...chatKeyOf(await onlyChat()), messageId: 'photo' };
    await saveFile(server, key, sampleFile('image'), company.sara.id);
    await saraReplies('In white', { id: key.messageId, imageUrl: mediaPath(key, key.messageId) });
  }

  it('shows with its caption', async () => {
    const chat = await anOpenChat();

    await saraSendsPhoto(chat);

    expect((await shownSize(chat.widget))[0]).toBeGreaterThan(0);
    expect(await chat.widget.texts()).toEqual(['Hello', 'In white']);
  });

  it('can be asked for again when it did not load', async () => {
    const chat = await anOpenChat();
    await chat.page.route('**/photos/*', (route) => route.abort(), { times: 1 });
    await saraSendsPhoto(chat);

    await chat.widget.button('The photo did not load. Try again').click();

    expect((await shownSize(chat.widget))[0]).toBeGreaterThan(0);
  });
});
