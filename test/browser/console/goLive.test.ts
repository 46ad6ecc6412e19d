import express from 'express';
import { randomUUID } from 'node:crypto';

import { PROJECT_ID } from '../../../dev/addresses';
import { serve, type Served } from '../../../dev/serve';
import { aConsole } from '../../support/browser/console';
import { aPage } from '../../support/browser/page';
import { aNewCompany, runOperator } from '../../support/operator';

let dealerSite: Served;
let snippet = '';

beforeAll(async () => {
  dealerSite = await serve(
    express().get('/', (_request, response) =>
      response.send(`<!doctype html><html lang="en"><h1>Oasis Cars</h1>${snippet}`),
    ),
    0,
  );
});
afterAll(() => dealerSite.close());

it("takes a company from the operator's command to a colleague's sign-in and a greeted visitor", async () => {
  const company = randomUUID();
  const [mona, omar] = ['mona', 'omar'].map((name) => `${name}@${company}.example`);
  await runOperator(PROJECT_ID, 'create-company', aNewCompany({ company, 'admin-email': mona }));

  const { page, signIn, goTo, button, field, save } = await aConsole();
  await signIn(mona);

  await goTo('Agent');
  await button('Edit Name and handover').click();
  await field("Agent's name").fill('Yasmin');
  await save();

  await goTo('Locations');
  await button('Add location').click();
  await field('Name').fill('Doha showroom');
  await field('Country').selectOption('Qatar');
  await field('Time zone').selectOption('Asia/Qatar');
  await field('Currency').selectOption('QAR');
  await save();
  await button('Add site').click();
  await field('Site address').fill(`${dealerSite.url}/offers`);
  await save();
  snippet = await page.getByRole('code').textContent();

  await goTo('People');
  await button('Add person').click();
  await field('Name').fill('Omar Saleh');
  await field('Work email').fill(omar);
  await field('Location').selectOption('Doha showroom');
  await save();

  // Sign-in is the app's own two calls. The console then sends staff on to the app.
  const colleague = await aConsole();
  await colleague.signIn(omar);
  await colleague.sees('Your work is in the Miftah app');

  const visitor = await aPage();
  await visitor.goto(dealerSite.url);
  await visitor.getByRole('button', { name: 'Chat with us' }).click();
  await visitor.getByRole('heading', { name: 'Yasmin' }).waitFor();
  await visitor.getByRole('textbox').fill('Hello');
  await visitor.getByRole('textbox').press('Enter');

  const greeting = visitor
    .getByRole('log')
    .getByRole('paragraph')
    .filter({ hasText: 'Oasis Cars' });
  expect(await greeting.textContent()).toContain('Yasmin');
});
