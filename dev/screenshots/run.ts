// `npm run screenshots`: draws the app's real screens, from the preview, into screenshots/.
// `-- --scene inbox --variant "ar-.*-320"` draws only those whose names match.
import express from 'express';
import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs, promisify } from 'node:util';
import type { Browser } from 'playwright-core';

import { runScript, stopOnExit } from '../backend/cleanUp';
import { QUIET_TOOLS } from '../backend/environment';
import { ensureBackend } from '../backend/start';
import { launchChromium } from '../chromium';
import { serve } from '../serve';
import { stageOf, type Scene } from './scene';
import { scenes as account } from './scenes/account';
import { scenes as composer } from './scenes/composer';
import { scenes as conversation } from './scenes/conversation';
import { scenes as inbox } from './scenes/inbox';
import { VARIANTS, type Variant } from './variants';

const SCENES = [...account, ...inbox, ...conversation, ...composer];

/** `--readme` draws just these, and copies them to docs/images/. */
const README_PICTURES = [
  'today.en-light-390.png',
  'inbox.en-dark-390.png',
  'conversation.en-light-390.png',
  'conversation.ar-dark-390.png',
];

const STEP_TIMEOUT_MS = 20_000;
/** Long enough for a sheet or a screen to finish sliding in. */
const SETTLE_MS = 600;

interface Picture {
  scene: Scene;
  variant: Variant;
  file: string;
}

async function servePreview(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'miftah-preview-'));
  stopOnExit(() => rm(folder, { recursive: true, force: true }));
  await promisify(execFile)('expo', ['export', '--no-minify', '--output-dir', folder], {
    cwd: 'dev/preview',
    env: { ...process.env, ...QUIET_TOOLS },
  });
  const site = await serve(express().use(express.static(folder)), 0);
  stopOnExit(() => site.close());
  return site.url;
}

/** A scene that fails is still pictured, to show where it stopped. */
async function draw(
  browser: Browser,
  previewUrl: string,
  { scene, variant, file }: Picture,
): Promise<void> {
  const { language, theme, viewport, insets } = variant;
  const page = await browser.newPage({
    viewport,
    locale: language,
    colorScheme: theme,
    timezoneId: 'Asia/Dubai',
    deviceScaleFactor: 2,
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`${file}: ${error.message}`));
  page.on('console', (line) => {
    if (line.text().startsWith('Problem while')) console.error(`${file}: ${line.text()}`);
  });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

  try {
    const { as: userId = 'sara' } = scene;
    await page.goto(userId === null ? previewUrl : `${previewUrl}/?as=${userId}`);
    // A phone draws no ring around what has the focus.
    await page.addStyleTag({ content: '* { outline: none !important }' });
    await scene.arrange(stageOf(page, language));
    await page.waitForTimeout(SETTLE_MS);
  } finally {
    await page.screenshot({ path: join('screenshots', file) });
    await page.close();
  }
}

runScript(async () => {
  const { values } = parseArgs({
    options: {
      scene: { type: 'string', default: '' },
      variant: { type: 'string', default: '' },
      readme: { type: 'boolean', default: false },
    },
  });
  const pictures = SCENES.flatMap((scene) =>
    VARIANTS.map((variant) => ({ scene, variant, file: `${scene.name}.${variant.name}.png` })),
  )
    .filter(
      ({ scene, variant }) => scene.name.match(values.scene) && variant.name.match(values.variant),
    )
    .filter(({ file }) => !values.readme || README_PICTURES.includes(file));
  if (pictures.length === 0) throw new Error('No scene and variant have those names.');

  await ensureBackend();
  const previewUrl = await servePreview();
  const browser = await launchChromium();
  stopOnExit(() => browser.close());

  let failures = 0;
  for (const picture of pictures) {
    const path = join('screenshots', picture.file);
    try {
      await draw(browser, previewUrl, picture);
      if (values.readme) await cp(path, join('docs/images', picture.file));
      console.log(path);
    } catch (error) {
      failures += 1;
      console.error(`${path} failed: ${String(error)}`);
    }
  }
  return failures === 0 ? 0 : 1;
});
