import { readFile } from 'node:fs/promises';

import { A_LEAD } from '../../support/administrator';
import { aSignedInConsole } from '../../support/browser/console';

async function aConsoleWithALead() {
  const controls = await aSignedInConsole();
  await controls.company.addChat({
    customerName: 'نادية كريم',
    phone: '+971500000123',
    steps: [{ customer: 'Hello' }, { agent: 'Noted.' }, { outcome: A_LEAD }],
  });
  return controls;
}

it('marks an outcome done', async () => {
  const { goTo, button, answer, question, company } = await aConsoleWithALead();
  await goTo('Outcomes');

  await button('Mark done').click();
  await answer('Mark done');

  await question.waitFor({ state: 'detached' });
  expect(await company.readOutcomes()).toMatchObject([{ status: 'done' }]);
});

it('downloads the outcomes with their Arabic intact', async () => {
  const { page, goTo, button } = await aConsoleWithALead();
  await goTo('Outcomes');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button('Export CSV').click(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFFCreated,.*نادية كريم/s);
});

it('erases a customer who is found by their number', async () => {
  const { goTo, field, button, answer, sees, company } = await aConsoleWithALead();
  await goTo('Erase a customer');
  await field("Customer's name or phone number").fill('050 000 0123');
  await button('Find').click();

  await button('Erase').click();
  await answer('Erase for good');

  await sees('No customer matches');
  expect(await company.readChats()).toEqual([]);
});
