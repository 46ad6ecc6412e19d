import { z } from 'zod';

import { instantSchema } from '../../domain/fields';
import { aStorage } from '../../test/support/app/storage';
import { openDeviceCache } from './deviceCache';

jest.mock('../reportProblem');

const SARA = { tenantId: 'dune', userId: 'sara' };
const TWO_MEGABYTES = 2_000_000;
/** Arabic takes two bytes a letter. */
const HALF_A_MEGABYTE = 'م'.repeat(250_000);
const text = z.string();

async function aCache() {
  const storage = aStorage();
  const reopen = (user = SARA) => openDeviceCache(storage, user);
  return { storage, reopen, cache: await reopen() };
}

function saveThreads(cache, count: number) {
  for (let n = 1; n <= count; n += 1) cache.saveCopy(`thread/${n}`, HALF_A_MEGABYTE);
}

function rewriteAll(storage, change: (stored: string) => string) {
  storage.items.forEach((stored, key) => storage.items.set(key, change(stored)));
}

it('gives a saved time back as a date after a restart', async () => {
  const { cache, reopen } = await aCache();
  const time = new Date('2027-01-07T06:00:00Z');

  cache.saveCopy('synced', time);

  expect((await reopen()).read('synced', instantSchema)).toEqual(time);
});

it("shows one user nothing of another's", async () => {
  const { cache, reopen } = await aCache();

  await cache.keep('draft', 'AED 185,000');

  expect((await reopen({ ...SARA, userId: 'sar' })).keys('')).toEqual([]);
});

it('stays under 2 MB by dropping the oldest copies', async () => {
  const { cache, storage } = await aCache();

  saveThreads(cache, 10);

  expect(storage.bytes()).toBeLessThan(TWO_MEGABYTES);
  expect(cache.keys('thread/')).toEqual(['thread/8', 'thread/9', 'thread/10']);
});

it('never evicts the outbox', async () => {
  const { cache, reopen } = await aCache();
  await cache.keep('outbox', HALF_A_MEGABYTE);

  saveThreads(cache, 10);

  expect((await reopen()).read('outbox', text)).toBe(HALF_A_MEGABYTE);
});

it('evicts newer copies before a pinned one', async () => {
  const { cache } = await aCache();
  cache.saveCopy('inbox', HALF_A_MEGABYTE, true);

  saveThreads(cache, 10);

  expect(cache.keys('inbox')).toEqual(['inbox']);
});

it('evicts nothing for a copy that could never fit', async () => {
  const { cache } = await aCache();
  saveThreads(cache, 1);

  cache.saveCopy('huge', HALF_A_MEGABYTE.repeat(5));

  expect(cache.keys('')).toEqual(['thread/1']);
});

it("drops copies in another format, and keeps the user's work", async () => {
  const { cache, storage, reopen } = await aCache();
  cache.saveCopy('inbox', 'rows');
  await cache.keep('draft', 'Hello');

  rewriteAll(storage, (stored) => JSON.stringify({ ...JSON.parse(stored), version: 0 }));

  expect((await reopen()).keys('')).toEqual(['draft']);
});

it('loses only the entry that is damaged', async () => {
  const { cache, storage, reopen } = await aCache();
  cache.saveCopy('inbox', 'rows');
  rewriteAll(storage, (stored) => stored.slice(0, 10));

  await cache.keep('draft', 'Hello');

  expect((await reopen()).keys('')).toEqual(['draft']);
});

it('tells the caller when work could not be saved', async () => {
  const { cache, storage } = await aCache();
  storage.setItem = () => Promise.reject(new Error('Disk full'));

  await expect(cache.keep('outbox', 'Hello')).rejects.toThrow('Disk full');
});

it('stores nothing that arrives after signing out', async () => {
  const { cache, storage } = await aCache();
  await cache.keep('draft', 'Hello');
  await cache.close('everything');

  cache.saveCopy('inbox', 'rows');

  expect(storage.items.size).toBe(0);
});
