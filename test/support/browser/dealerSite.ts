// A dealer's page with the widget on it, served from an origin of its own.
import express from 'express';
import type { Page } from 'playwright-core';

import { WEB_URL } from '../../../dev/addresses';
import { serve, type Served } from '../../../dev/serve';
import { aLiveCompany } from '../liveCompany';
import { aWebChat } from '../visitor';
import { aBuiltWidget } from '../widgetBundle';
import { aPage } from './page';

export const PHONE = { viewport: { width: 360, height: 640 }, isMobile: true, hasTouch: true };

const webFolder = aBuiltWidget();
let site: Served;
let html = '';

beforeAll(async () => {
  site = await serve(
    express().use((_request, response) => response.send(html)),
    0,
  );
});
afterAll(() => site.close());

export const siteOrigin = () => site.url;

export async function visit(page: Page, { webUrl, tenantId, lang = 'en', head = '' }) {
  html = `<!doctype html><html lang="${lang}"><title>Dealer</title>
    <meta name="viewport" content="width=device-width, initial-scale=1">${head}
    <main><h1>Cars</h1><a href="#offers">Offers</a></main>
    <script src="${webUrl}/chat/widget.js" data-company="${tenantId}" data-location="dubai" async></script>`;
  await page.goto(site.url);

  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const field = page.getByRole('textbox');
  const log = page.getByRole('log');
  return {
    button,
    field,
    log,
    panel: page.getByRole('dialog'),
    async open() {
      await button(/^(Chat with us|تحدث معنا)/).click();
      await page.getByRole('heading', { name: 'Dune Motors' }).waitFor();
    },
    async type(text: string) {
      await field.fill(text);
      await field.press('Enter');
    },
    /** Waits until the server has stored this many messages, which is when they show a time. */
    stored: (count: number) =>
      log
        .getByText(/\d\d:\d\d$/)
        .nth(count - 1)
        .waitFor(),
    texts: () => log.getByRole('paragraph').allTextContents(),
  };
}

/** The server runs in the test, so the agent answers only when the test calls `settle`. */
export async function aVisit({ browser = {}, allowedSite = site.url, ...pageFacts } = {}) {
  const webChat = await aWebChat(allowedSite);
  const { server, company, webUrl } = webChat;
  server.webFolder = webFolder;
  const page = await aPage(browser);
  const widget = await visit(page, { webUrl, tenantId: company.tenantId, ...pageFacts });
  return { ...webChat, page, widget };
}

/** A visit that goes to the running back end, where the real triggers fire. */
export async function aLiveVisit() {
  const company = await aLiveCompany({ tenant: { allowedSites: [site.url] } });
  const page = await aPage();
  const widget = await visit(page, { webUrl: WEB_URL, tenantId: company.tenantId });
  return { company, page, widget };
}

/** A visit in which the panel is open and the visitor has said hello. */
export async function anOpenChat(facts = {}) {
  const chat = await aVisit(facts);
  await chat.widget.open();
  await chat.widget.type('Hello');
  await chat.widget.stored(1);
  return chat;
}
