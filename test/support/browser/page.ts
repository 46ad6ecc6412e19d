// One Chromium for a test file, and a browser profile of its own for each page that a test opens.
import type { Browser, BrowserContextOptions } from 'playwright-core';

import { launchChromium } from '../../../dev/chromium';

const WAIT_MS = 20_000;

let browser: Browser;
const uncaughtErrors: string[] = [];

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(async () => {
  await Promise.all(browser.contexts().map((context) => context.close()));
  expect(uncaughtErrors.splice(0)).toEqual([]);
});

afterAll(() => browser.close());

/** An error that the page leaves uncaught fails the test. */
export async function aPage(options?: BrowserContextOptions) {
  const context = await browser.newContext({ reducedMotion: 'reduce', ...options });
  context.setDefaultTimeout(WAIT_MS);
  context.on('weberror', (event) => uncaughtErrors.push(event.error().message));
  return context.newPage();
}
