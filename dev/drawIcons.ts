// Draws the app icon, the splash image and Android's notification icon into assets/.
// Run it with `npx tsx dev/drawIcons.ts` after changing the key or a colour.
import { fills, nightPalette } from '../src/theme/palette';
import { runScript, stopOnExit } from './backend/cleanUp';
import { launchChromium } from './chromium';

interface Drawing {
  file: string;
  sizePx: number;
  colour: string;
  background: string;
  /** Android crops its icon to a circle, which the key must stay inside. */
  keyScale: number;
}

const DRAWINGS: Drawing[] = [
  {
    file: 'icon.png',
    sizePx: 1024,
    colour: fills.orange,
    background: nightPalette.page,
    keyScale: 0.8,
  },
  { file: 'key.png', sizePx: 1024, colour: fills.orange, background: 'none', keyScale: 0.54 },
  { file: 'notification.png', sizePx: 96, colour: fills.white, background: 'none', keyScale: 1.15 },
];

function pageOf({ colour, background, keyScale }: Drawing): string {
  return `
    <body style="margin: 0; background: ${background}">
      <svg viewBox="-50 -50 100 100" style="display: block">
        <g transform="scale(${keyScale}) translate(0 -5.4) rotate(-45) translate(-4 0)" fill="none" stroke="${colour}"
           stroke-width="8" stroke-linecap="round" stroke-linejoin="round">
          <circle cx="22" r="19" />
          <circle cx="26" r="5" fill="${colour}" stroke="none" />
          <path d="M3 0H-41V15M-25 0V11" />
        </g>
      </svg>
    </body>`;
}

runScript(async () => {
  const browser = await launchChromium();
  stopOnExit(() => browser.close());
  for (const drawing of DRAWINGS) {
    const page = await browser.newPage({
      viewport: { width: drawing.sizePx, height: drawing.sizePx },
    });
    await page.setContent(pageOf(drawing));
    await page.screenshot({ path: `assets/${drawing.file}`, omitBackground: true });
  }
});
