// Today, the inbox and search.
import { common } from '../../../src/i18n/strings/common';
import { composer } from '../../../src/i18n/strings/composer';
import { inbox } from '../../../src/i18n/strings/inbox';
import { search } from '../../../src/i18n/strings/search';
import { today } from '../../../src/i18n/strings/today';
import type { Scene, Stage } from '../scene';
import { storeCrowdedShowroom, storeQuietShowroom, storeUnreadableShowroom } from './showrooms';

async function openInbox({ tap, see }: Stage): Promise<void> {
  await tap(inbox.title);
  await see(inbox.state.needsPerson);
}

function inInbox(name: string, ...taps: Parameters<Stage['tap']>[0][]): Scene {
  return {
    name,
    async arrange(stage) {
      await openInbox(stage);
      for (const words of taps) await stage.tap(words);
    },
  };
}

async function searchFor({ page, language, tap }: Stage, text: string): Promise<void> {
  await tap(search.title);
  await page.getByLabel(search.field[language]).fill(text);
}

/** The app's listeners ask for a collection that does not exist, which the rules refuse. */
async function startWithout({ page, signInAs }: Stage, collection: string): Promise<void> {
  await page.route('**/Listen/channel*', (route) =>
    route.continue({ postData: route.request().postData()?.replaceAll(collection, 'missing') }),
  );
  await signInAs((await storeQuietShowroom()).id);
}

const todayScenes: Scene[] = [
  { name: 'today', arrange: ({ see }) => see(today.pace.title) },
  { name: 'today-lead', as: 'khalid', arrange: ({ see }) => see(today.customersNow) },
  {
    name: 'today-empty',
    as: null,
    async arrange(stage) {
      await stage.signInAs((await storeQuietShowroom()).id);
      await stage.see(today.empty);
    },
  },
  {
    name: 'today-failed',
    as: null,
    async arrange(stage) {
      await startWithout(stage, 'dailyStats');
      await stage.see(common.tryAgain);
    },
  },
  {
    name: 'today-crowded',
    as: null,
    async arrange(stage) {
      await stage.signInAs((await storeCrowdedShowroom()).id);
      await stage.see(today.customersNow);
    },
  },
];

const inboxScenes: Scene[] = [
  inInbox('inbox'),
  inInbox('inbox-mine', inbox.scope.mine),
  inInbox('inbox-labels', inbox.label),
  inInbox('inbox-locations', 'Dubai showroom'),
  inInbox('inbox-no-match', inbox.label, 'Complaint'),
  {
    name: 'inbox-owed',
    as: 'khalid',
    async arrange({ tap, see }) {
      await tap(inbox.scope.owed);
      await see('Rashid Saleh');
    },
  },
  {
    name: 'inbox-offline',
    async arrange(stage) {
      await openInbox(stage);
      await stage.page.context().setOffline(true);
      await stage.see(common.offline);
    },
  },
  {
    name: 'inbox-empty',
    as: null,
    async arrange(stage) {
      await stage.signInAs((await storeQuietShowroom()).id);
      await stage.tap(inbox.title);
      await stage.see(inbox.empty.all);
    },
  },
  {
    name: 'inbox-failed',
    as: null,
    async arrange(stage) {
      await startWithout(stage, 'conversations');
      await stage.tap(inbox.title);
      await stage.see(common.tryAgain);
    },
  },
  {
    name: 'inbox-unreadable',
    as: null,
    async arrange(stage) {
      await stage.signInAs((await storeUnreadableShowroom()).id);
      await openInbox(stage);
      await stage.see(inbox.unreadable);
    },
  },
  {
    name: 'inbox-unsent',
    async arrange(stage) {
      const { page, language, tap, see } = stage;
      await page.route('**/documents:commit*', (route) =>
        route.fulfill({
          status: 403,
          json: { error: { status: 'PERMISSION_DENIED', message: 'Refused' } },
        }),
      );
      await openInbox(stage);
      await tap('Priya Menon');
      await page.getByLabel(composer.reply[language], { exact: true }).fill('See you on Thursday');
      await tap(composer.send);
      await see(composer.failed);
      await tap(common.back);
      await see(inbox.unsent);
      await page.getByText(composer.failed[language]).waitFor({ state: 'detached' });
    },
  },
  {
    name: 'inbox-crowded',
    as: null,
    async arrange(stage) {
      await stage.signInAs((await storeCrowdedShowroom()).id);
      await openInbox(stage);
    },
  },
];

const searchScenes: Scene[] = [
  inInbox('search', search.title),
  {
    name: 'search-results',
    async arrange(stage) {
      await openInbox(stage);
      await searchFor(stage, '050 000 011');
      await stage.see('Daniel Reyes');
    },
  },
  {
    name: 'search-no-match',
    async arrange(stage) {
      await openInbox(stage);
      await searchFor(stage, 'زينب');
      await stage.see(search.nothingFound);
    },
  },
  {
    name: 'search-failed',
    async arrange(stage) {
      await openInbox(stage);
      await stage.page.route('**/searchConversations', (route) => route.abort());
      await searchFor(stage, 'Daniel');
      await stage.see(common.tryAgain);
    },
  },
  {
    name: 'search-offline',
    async arrange(stage) {
      await openInbox(stage);
      await stage.page.context().setOffline(true);
      await searchFor(stage, 'Daniel');
      await stage.see(search.offline);
    },
  },
];

export const scenes: Scene[] = [...todayScenes, ...inboxScenes, ...searchScenes];
