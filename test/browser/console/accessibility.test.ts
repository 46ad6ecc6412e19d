import type { Page } from 'playwright-core';

import { serverPaths } from '../../../functions/src/serverPaths';
import { A_LEAD } from '../../support/administrator';
import { accessibilityFaults } from '../../support/browser/accessibility';
import { aConsole, aSignedInConsole } from '../../support/browser/console';
import { aLiveCompany, live } from '../../support/liveCompany';

/** Each page, with the strings of the buttons that open its sheets. */
const SHEETS_BY_PAGE = {
  people: ['people.add', 'peopleImport.open'],
  agent: ['agent.settings', 'agent.addModel', 'agent.addAnswer'],
  locations: [
    'locations.add',
    'hours.weekly',
    'hours.addException',
    'whatsapp.change',
    'webChat.addSite',
  ],
  labels: ['labels.add'],
  replies: ['replies.add'],
  templates: ['common.edit'],
  outcomes: [],
  erase: [],
};

async function faultsOf(page: Page) {
  const overflows = await page.evaluate(() => document.documentElement.scrollWidth > innerWidth);
  return [
    ...(await accessibilityFaults(page)),
    ...(overflows ? [`${page.url()} scrolls sideways`] : []),
  ];
}

describe.each([
  ['English, light, on a computer', { locale: 'en', colorScheme: 'light' }],
  [
    'Arabic, dark, on a small phone',
    { locale: 'ar', colorScheme: 'dark', viewport: { width: 320, height: 640 } },
  ],
])('in %s', (_setting, browser) => {
  it('both steps of sign-in are accessible', async () => {
    const { page, t, askForCode, sees } = await aConsole(browser);
    await askForCode('half an address');
    await sees(t('signIn.badEmail'));
    expect(await faultsOf(page)).toEqual([]);

    await askForCode((await aLiveCompany()).admin.email);
    await sees(t('signIn.code'));
    expect(await faultsOf(page)).toEqual([]);
  });

  it.each(Object.entries(SHEETS_BY_PAGE))(
    'the %s page and its sheets are accessible',
    async (name, sheets) => {
      const company = await aLiveCompany({ tenant: { paidFeatures: { reactivation: true } } });
      await company.addChat({
        steps: [{ customer: 'Hello' }, { agent: 'Noted.' }, { outcome: A_LEAD }],
      });
      const problem = { reason: 'token', code: 190, since: new Date() };
      await live.db
        .doc(serverPaths.whatsappNumber(company.location.phoneNumberId))
        .update({ problem });
      const { page, t, signIn, goTo, button, sheet } = await aConsole(browser);
      await signIn(company.admin.email);

      await goTo(t(`${name}.title`));
      expect(await faultsOf(page)).toEqual([]);

      for (const opener of sheets) {
        await page.getByRole('button', { name: t(opener) }).click();
        await sheet.waitFor();
        expect(await faultsOf(page)).toEqual([]);
        await button(t('common.close')).click();
      }
    },
  );

  it("an import's preview is accessible", async () => {
    const { page, t, button, chooseFile, sees } = await aSignedInConsole(browser);
    await button(t('peopleImport.open')).click();

    await chooseFile(['Name,Email,Branch', 'Omar,omar@oasis.example,Dubai', 'Lina,lina,Dubai']);
    await sees('Lina');

    expect(await faultsOf(page)).toEqual([]);
  });

  it('a question is accessible', async () => {
    const { page, t, button } = await aSignedInConsole(browser);

    await button(t('people.deactivateNamed', { name: 'Sara Khalil' })).click();

    expect(await faultsOf(page)).toEqual([]);
  });
});
