import { aConsole, aSignedInConsole } from '../../support/browser/console';

const staffList = (domain: string, length: number) => [
  '\uFEFFStaff list;;;',
  'NAME;E-Mail;Role;Branch',
  ...Array.from({ length }, (_, n) => `موظف ${n};p${n}@${domain}.example;;Dubai`),
];

it('tells an unknown address that it has no account', async () => {
  const { page, askForCode } = await aConsole();

  await askForCode('nobody@nowhere.example');

  expect(await page.getByRole('alert').textContent()).toContain('No account for this address.');
});

it('closes to an administrator who loses the role while it is open', async () => {
  const { page, button, answer, sees, company } = await aSignedInConsole();
  await company.changeUser(company.admin, { role: 'lead' });

  await button('Deactivate Sara Khalil').click();
  await answer('Deactivate');

  await sees('The console is for company administrators');
  expect(await page.getByText('Sara Khalil').count()).toBe(0);
});

it('deactivates a person after asking', async () => {
  const { button, answer, question, row } = await aSignedInConsole();

  await button('Deactivate Sara Khalil').click();
  await answer('Deactivate');

  await question.waitFor({ state: 'detached' });
  expect(await row('Sara Khalil').textContent()).toContain('Deactivated');
});

it('corrects a mistyped address', async () => {
  const { button, field, save, row, company } = await aSignedInConsole();
  const corrected = `sara.khalil@${company.tenantId}.example`;

  await button('Edit Sara Khalil').click();
  await field('Work email').fill(corrected);
  await save();

  expect(await row('Sara Khalil').textContent()).toContain(corrected);
});

it('asks an administrator who changed their own address to sign in again', async () => {
  const { page, button, field, save, company } = await aSignedInConsole();

  await button('Edit Huda Rahman').click();
  await field('Work email').fill(`huda.rahman@${company.tenantId}.example`);
  await save();

  await button('Send code').waitFor();
  expect(await page.getByText('Sara Khalil').count()).toBe(0);
});

it('says why the last administrator cannot leave', async () => {
  const { button, answer, question } = await aSignedInConsole();

  await button('Deactivate Huda Rahman').click();
  await answer('Deactivate');

  expect(await question.getByRole('alert').textContent()).toContain('needs an administrator');
});

describe('importing', () => {
  it('previews each bad row with its number and reason', async () => {
    const { button, chooseFile, row, company } = await aSignedInConsole();
    await button('Import').click();

    await chooseFile([
      ...staffList(company.tenantId, 1),
      'Lina;lina@oasis.example;;Doha',
      'Dana;sara@dune.example;;Dubai',
    ]);

    expect(await row('Lina').textContent()).toMatch(/Row 4.*“Doha” does not name/);
    expect(await row('Dana').textContent()).toMatch(/Row 5.*belongs to another company/);
  });

  it('goes on from where the connection broke', async () => {
    const { page, button, chooseFile, sees, row, company } = await aSignedInConsole();
    await button('Import').click();
    await chooseFile(staffList(company.tenantId, 25));
    await page.route('**/administer', (route) => {
      const isLastBatch = /importPeople.*p24@/.test(route.request().postData());
      return isLastBatch ? route.abort() : route.continue();
    });
    await button('Add 25 to the team').click();
    await sees('The import stopped part way');
    await page.unrouteAll();

    await button('Add 5 to the team').click();
    await sees('Added 25 of 25');
    await button('Done').click();

    expect(await row('موظف').count()).toBe(25);
  });
});
