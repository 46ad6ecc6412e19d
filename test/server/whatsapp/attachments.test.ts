import { sampleFile } from '../../../dev/standIns/whatsapp/files';
import { HOUR_MS, MINUTE_MS } from '../../../domain/durations';
import { MAX_MEDIA_BYTES } from '../../../domain/limits';
import { mediaPath } from '../../../domain/media';
import { readFile } from '../../../functions/src/media/store';
import { copyAttachment, resumeCopies } from '../../../functions/src/whatsapp/mediaCopies';
import { aChannel, META } from './channel';

async function afterNadiaSends(act) {
  const channel = await aChannel();
  const { server } = channel;
  const wamid = await channel.nadiaSends(act);
  const [[announced], chat, key] = await Promise.all([
    channel.thread(),
    channel.chat(),
    channel.key(),
  ]);
  return {
    ...channel,
    copy: () => copyAttachment(server, chat, announced),
    deleteIt: () => channel.nadiaSends({ kind: 'delete', target: wamid }),
    attachment: async () => (await channel.thread())[0].attachment,
    file: () => readFile(server, { ...key, messageId: announced.id }),
  };
}

const aVideoOf = (size) => ({
  kind: 'video',
  file: { bytes: Buffer.alloc(size, 'seven b'), mimeType: 'video/mp4' },
});

it.each(['image', 'sticker', 'video', 'document'])(
  'copies a customer’s %s as it is',
  async (kind) => {
    const { copy, attachment, file } = await afterNadiaSends({ kind });
    const { bytes, mimeType } = sampleFile(kind);

    await copy();

    expect(await attachment()).toMatchObject({
      kind,
      state: 'ready',
      mimeType,
      bytes: bytes.length,
    });
    expect(await file()).toEqual({ bytes, mimeType });
  },
);

it('gives a copied photo its address, and keeps its caption', async () => {
  const { copy, thread, key } = await afterNadiaSends({ kind: 'image', text: 'My car' });

  await copy();

  const [photo] = await thread();
  expect(photo).toMatchObject({ body: 'My car', imageUrl: mediaPath(await key(), photo.id) });
});

it('turns an Ogg/Opus voice note into WAV, and says how long it is', async () => {
  const { copy, attachment, file } = await afterNadiaSends({ kind: 'audio' });

  await copy();

  const { bytes } = await file();
  expect(bytes.toString('ascii', 8, 12)).toBe('WAVE');
  expect(await attachment()).toMatchObject({
    kind: 'audio',
    state: 'ready',
    mimeType: 'audio/wav',
    bytes: bytes.length,
    durationSec: expect.closeTo(2.8, 1),
  });
});

it('keeps a voice note that it cannot convert as a document', async () => {
  const bytes = Buffer.from('no sound in here');
  const { copy, attachment, file } = await afterNadiaSends({
    kind: 'audio',
    file: { bytes, mimeType: 'audio/ogg' },
  });

  await copy();

  expect(await attachment()).toMatchObject({ kind: 'document', state: 'ready' });
  expect(await file()).toMatchObject({ bytes });
});

it('copies a file of exactly 16 MB', async () => {
  const video = aVideoOf(MAX_MEDIA_BYTES);
  const { copy, file } = await afterNadiaSends(video);

  await copy();

  expect((await file()).bytes.equals(video.file.bytes)).toBe(true);
});

it('leaves a note for a file one byte larger', async () => {
  const { copy, attachment } = await afterNadiaSends(aVideoOf(MAX_MEDIA_BYTES + 1));

  await copy();

  expect(await attachment()).toMatchObject({ kind: 'video', state: 'too_large' });
});

it('downloads once when the trigger runs twice', async () => {
  const { server, copy } = await afterNadiaSends({ kind: 'image' });
  const download = jest.spyOn(server.whatsapp, 'download');

  await Promise.all([copy(), copy()]);

  expect(download).toHaveBeenCalledTimes(1);
});

it('copies the file at a later sweep after an outage', async () => {
  const { server, whatsapp, clock, copy, attachment } = await afterNadiaSends({ kind: 'image' });
  whatsapp.faults.media.push(META.outage);
  await copy();
  clock.advance(MINUTE_MS);

  await resumeCopies(server);

  expect(await attachment()).toMatchObject({ state: 'ready' });
});

it('copies the file once a token that expired three days ago is renewed', async () => {
  const { server, whatsapp, clock, attachment } = await afterNadiaSends({ kind: 'image' });
  whatsapp.faults.media.push(...Array(18).fill(META.badToken));

  for (let sweeps = 0; sweeps < 19; sweeps++) {
    clock.advance(4 * HOUR_MS);
    await resumeCopies(server);
  }

  expect(await attachment()).toMatchObject({ state: 'ready' });
});

it('leaves a note when the outage does not end', async () => {
  const { server, whatsapp, clock, attachment } = await afterNadiaSends({ kind: 'image' });
  whatsapp.faults.media.push(...Array(50).fill(META.outage));

  for (let sweeps = 0; sweeps < 50; sweeps++) {
    clock.advance(4 * HOUR_MS);
    await resumeCopies(server);
  }

  expect(await attachment()).toMatchObject({ state: 'failed' });
});

it('deletes the file when the customer deletes its message', async () => {
  const { copy, deleteIt, file } = await afterNadiaSends({ kind: 'image' });
  await copy();

  await deleteIt();

  expect(await file()).toBeNull();
});

it('keeps no file whose message was deleted before the copy', async () => {
  const { copy, deleteIt, file } = await afterNadiaSends({ kind: 'image' });
  await deleteIt();

  await copy();

  expect(await file()).toBeNull();
});
