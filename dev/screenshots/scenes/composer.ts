// The composer in each state, its sheets and the crop screen. No scene sends anything.
import type { Language } from '../../../domain/language';
import { MAX_BODY_LENGTH } from '../../../domain/limits';
import { composer } from '../../../src/i18n/strings/composer';
import { inbox } from '../../../src/i18n/strings/inbox';
import { photo } from '../../../src/i18n/strings/photo';
import type { Scene, Stage } from '../scene';

const HELD_BY_SARA = { en: 'Priya Menon', ar: 'مريم الكعبي' };
const OWED_A_REPLY = 'Rashid Saleh';

const CAR = `<body style="margin:0"><svg viewBox="0 0 300 400">
  <path d="M0 0h300v250H0z" fill="#BFD8E6"/><path d="M0 235h300v165H0z" fill="#D9C3A0"/>
  <path d="M28 236v-34l52-9 28-36h140l22 40v39z" fill="#F7F7F5"/>
  <path d="M94 193l21-28h52v28zM174 165h68l15 28h-83z" fill="#39464F"/>
  <g stroke="#222" stroke-width="12" fill="#AAA"><circle cx="78" cy="236" r="16"/><circle cx="222" cy="236" r="16"/></g>
</svg>`;

async function openChat(
  { tap }: Stage,
  customer: Record<Language, string> | string,
): Promise<void> {
  await tap(inbox.title);
  await tap(customer);
}

async function chooseFromMenu(stage: Stage, choice: Record<Language, string>): Promise<void> {
  await openChat(stage, HELD_BY_SARA);
  await stage.tap(composer.menu.open);
  await stage.tap(choice);
}

async function drawCar({ page }: Stage): Promise<Buffer> {
  const appUrl = page.url();
  await page.goto('about:blank');
  await page.setContent(CAR);
  const picture = await page.locator('svg').screenshot();
  await page.goto(appUrl);
  return picture;
}

export const scenes: Scene[] = [
  { name: 'composer-empty', arrange: (stage) => openChat(stage, HELD_BY_SARA) },
  { name: 'composer-locked', arrange: (stage) => openChat(stage, 'James Carter') },
  { name: 'composer-read-only', arrange: (stage) => openChat(stage, 'أحمد سمير') },
  { name: 'composer-window-shut', arrange: (stage) => openChat(stage, OWED_A_REPLY) },
  {
    name: 'composer-suggested',
    async arrange(stage) {
      await openChat(stage, HELD_BY_SARA);
      await stage.tap(composer.suggest);
      const name = composer.send[stage.language];
      await stage.page.getByRole('button', { name, exact: true, disabled: false }).waitFor();
    },
  },
  {
    name: 'composer-too-long',
    async arrange(stage) {
      await openChat(stage, HELD_BY_SARA);
      const words = composer.placeholder[stage.language];
      await stage.page.getByPlaceholder(words).fill(''.padEnd(MAX_BODY_LENGTH + 120, `${words} `));
    },
  },
  {
    name: 'composer-menu',
    async arrange(stage) {
      await openChat(stage, HELD_BY_SARA);
      await stage.tap(composer.menu.open);
    },
  },
  {
    name: 'composer-saved-replies',
    arrange: (stage) => chooseFromMenu(stage, composer.menu.savedReplies),
  },
  { name: 'composer-note', arrange: (stage) => chooseFromMenu(stage, composer.menu.note) },
  {
    name: 'composer-templates',
    arrange: (stage) => chooseFromMenu(stage, composer.menu.templates),
  },
  {
    name: 'composer-template-form',
    async arrange(stage) {
      await chooseFromMenu(stage, composer.menu.templates);
      await stage.page.getByText('Car ready').first().click();
      await stage.page.getByLabel('Name', { exact: true }).fill(HELD_BY_SARA[stage.language]);
      await stage.tap(composer.template.send);
      await stage.see(composer.template.blankEmpty);
    },
  },
  {
    name: 'composer-camera-denied',
    async arrange(stage) {
      // Granting none refuses the rest.
      await stage.page.context().grantPermissions([]);
      await chooseFromMenu(stage, composer.menu.camera);
      await stage.see(photo.denied.title);
    },
  },
  {
    name: 'composer-crop',
    async arrange(stage) {
      const buffer = await drawCar(stage);
      const [chooser] = await Promise.all([
        stage.page.waitForEvent('filechooser'),
        chooseFromMenu(stage, composer.menu.library),
      ]);
      await chooser.setFiles({ name: 'car.png', mimeType: 'image/png', buffer });
      await stage.tap(photo.shape.wide);
    },
  },
];
