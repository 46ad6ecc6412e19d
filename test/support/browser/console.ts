// The console in Chromium, against the running back end.
import type { BrowserContextOptions, Page } from 'playwright-core';

import { WEB_URL } from '../../../dev/addresses';
import { translator } from '../../../web/console/i18n/translator';
import { aLiveCompany, mailedCode } from '../liveCompany';
import { aPage } from './page';

function controlsOf(page: Page, language: string) {
  const t = translator.getFixedT(language);
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const field = (label: string) => page.getByLabel(label, { exact: true });
  const sheet = page.getByRole('dialog');
  const question = page.getByRole('alertdialog');
  const sees = (text: string) => page.getByText(text).first().waitFor();

  async function askForCode(email: string) {
    await field(t('signIn.email')).fill(email);
    await button(t('signIn.sendCode')).click();
  }

  return {
    page,
    t,
    button,
    field,
    sheet,
    question,
    sees,
    askForCode,
    row: (text: string) => page.getByRole('listitem').filter({ hasText: text }),
    answer: (name: string) => question.getByRole('button', { name, exact: true }).click(),
    async signIn(email: string) {
      await askForCode(email);
      await field(t('signIn.code')).waitFor();
      await field(t('signIn.code')).fill(await mailedCode(email));
      await button(t('signIn.submit')).click();
    },
    async goTo(name: string) {
      await page.getByRole('link', { name, exact: true }).click();
      await page.getByRole('heading', { name, level: 1 }).waitFor();
      await page.getByRole('progressbar').waitFor({ state: 'detached' });
    },
    async save() {
      await button(t('common.save')).click();
      await sheet.waitFor({ state: 'detached' });
    },
    async chooseFile(lines: string[]) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        button(t('peopleImport.choose')).click(),
      ]);
      await chooser.setFiles({
        name: 'staff.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(lines.join('\r\n')),
      });
    },
  };
}

export async function aConsole(browser: BrowserContextOptions = {}) {
  const page = await aPage({ locale: 'en', ...browser });
  await page.goto(`${WEB_URL}/console`);
  return controlsOf(page, browser.locale ?? 'en');
}

export async function aSignedInConsole(browser?: BrowserContextOptions) {
  const [company, controls] = await Promise.all([aLiveCompany(), aConsole(browser)]);
  await controls.signIn(company.admin.email);
  await controls.sees(company.sara.email);
  return { ...controls, company };
}
