// Signing in, Settings, the status sheet and the Breather.
import { signIn } from '../../../domain/strings/signIn';
import { common } from '../../../src/i18n/strings/common';
import { settings } from '../../../src/i18n/strings/settings';
import { status } from '../../../src/i18n/strings/status';
import { connectAdmin } from '../../backend/environment';
import { storeChat } from '../../demo/chat';
import type { Scene, Stage } from '../scene';
import { storeQuietShowroom } from './showrooms';

const NEARLY_FULL_BREATH_MS = 3000;

async function askForCode({ page, language, tap }: Stage, email: string): Promise<void> {
  await page.getByLabel(signIn.email[language]).fill(email);
  await tap(signIn.sendCode);
}

/** In a company of its own, so that nobody in the demo goes Away. */
async function openAwaySheetWithChatWaiting({ signInAs, tap }: Stage): Promise<void> {
  const holder = await storeQuietShowroom();
  await storeChat(
    { ...connectAdmin(), now: () => new Date() },
    {
      id: 'waiting',
      tenantId: holder.tenantId,
      locationId: holder.locationId,
      customerName: 'Nadia Karim',
      language: 'en',
      minutesAgo: 0,
      steps: [
        { customer: 'Can I talk to a person?' },
        { agent: 'A colleague will reply here.', handOver: 'asked_for_person' },
        { takeOver: holder },
      ],
    },
  );
  await signInAs(holder.id);
  await tap(status.available);
}

export const scenes: Scene[] = [
  { name: 'sign-in', as: null, arrange: ({ see }) => see(signIn.sendCode) },
  {
    name: 'sign-in-unknown',
    as: null,
    async arrange(stage) {
      await askForCode(stage, 'sam@example.com');
      await stage.see(signIn.problem.unknown_email);
    },
  },
  {
    name: 'sign-in-code',
    as: null,
    async arrange(stage) {
      // The server would refuse this many codes for one address.
      await stage.page.route('**/requestCode', (route) =>
        route.fulfill({ json: { result: { status: 'sent' } } }),
      );
      await askForCode(stage, 'sara@dune.example');
      await stage.page.getByLabel(signIn.code[stage.language]).fill('4815');
    },
  },
  { name: 'away', arrange: ({ tap }) => tap(status.available) },
  {
    name: 'away-timed',
    async arrange(stage) {
      await openAwaySheetWithChatWaiting(stage);
      await stage.tap({ en: '10 min', ar: '10 دقائق' });
    },
  },
  {
    name: 'away-offer',
    async arrange(stage) {
      await openAwaySheetWithChatWaiting(stage);
      await stage.tap(status.untilIReturn);
      await stage.see(status.waiting.confirm);
    },
  },
  {
    name: 'breather',
    async arrange({ page, tap }) {
      await tap(common.settings);
      await tap(status.breather.start);
      await page.waitForTimeout(NEARLY_FULL_BREATH_MS);
    },
  },
  { name: 'settings', arrange: ({ tap }) => tap(common.settings) },
  {
    name: 'settings-sign-out',
    async arrange({ tap }) {
      await tap(common.settings);
      await tap(settings.signOut);
    },
  },
];
