import { paths } from '../../../domain/paths';
import { serverPaths } from '../../../functions/src/serverPaths';
import { eraseChannelData } from '../../../functions/src/whatsapp/erase';
import { resumeCopies } from '../../../functions/src/whatsapp/mediaCopies';
import { aChannelWithQuestion, META } from './channel';

const COLLECTIONS = [
  'conversations',
  'messages',
  'customers',
  'whatsappIdentities',
  'whatsappMessages',
  'mediaCopies',
  'files',
  'chunks',
];

async function erase({ server, key }) {
  const chat = await key();
  await server.db.recursiveDelete(server.db.collection(paths.messages(chat)));
  await server.db.doc(paths.conversation(chat)).delete();
  await server.db.doc(serverPaths.customer(chat)).delete();
  await eraseChannelData(server, chat);
}

async function whatIsLeft({ server }) {
  const found = await Promise.all(COLLECTIONS.map((name) => server.db.collectionGroup(name).get()));
  return found.flatMap(({ docs }) => docs.map(({ ref }) => ref.path));
}

it("removes the customer's addresses, message ids, files and waiting copies", async () => {
  const channel = await aChannelWithQuestion();
  await channel.reply();
  await channel.nadiaSends({ kind: 'image' });
  await resumeCopies(channel.server);
  await channel.nadiaSends({ kind: 'video' });

  await erase(channel);

  expect(await whatIsLeft(channel)).toEqual([]);
});

it("leaves another customer's records alone", async () => {
  const channel = await aChannelWithQuestion();
  const before = await whatIsLeft(channel);

  await eraseChannelData(channel.server, { ...(await channel.key()), conversationId: 'another' });

  expect(await whatIsLeft(channel)).toEqual(before);
});

it('is not undone by receipts that come afterwards', async () => {
  const channel = await aChannelWithQuestion();
  await channel.reply();
  await erase(channel);

  await channel.receipt('failed', { errorCode: META.optedOut });
  await channel.receipt('read');

  expect(await whatIsLeft(channel)).toEqual([]);
});

it('is not undone by a send that was under way', async () => {
  const channel = await aChannelWithQuestion();
  channel.whatsapp.faults.sends.push({ kind: 'answer_late', until: () => erase(channel) });
  await channel.queue();

  await channel.deliver();

  expect(await whatIsLeft(channel)).toEqual([]);
});

it('is not undone by a copy that was under way', async () => {
  const channel = await aChannelWithQuestion();
  await channel.nadiaSends({ kind: 'image' });
  const { download } = channel.server.whatsapp;
  channel.server.whatsapp.download = (...request) =>
    erase(channel).then(() => download(...request));

  await resumeCopies(channel.server);

  expect(await whatIsLeft(channel)).toEqual([]);
});
