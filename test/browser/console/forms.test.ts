import { openSaturdayToThursday } from '../../../dev/demo/company';
import { DEV_WHATSAPP_TOKEN } from '../../../dev/settings';
import { readLocation } from '../../../functions/src/company';
import { aSignedInConsole } from '../../support/browser/console';
import { live } from '../../support/liveCompany';

const noteBeside = (field) =>
  field.evaluate((input) => input.ariaDescribedByElements[0].textContent);

async function aHalfTypedLabel(name = 'Fleet') {
  const controls = await aSignedInConsole();
  await controls.goTo('Labels');
  await controls.button('Add label').click();
  await controls.field('Name').fill(name);
  return controls;
}

it("shows the schema's error beside its field", async () => {
  const { button, field, sees } = await aHalfTypedLabel('x'.repeat(25));

  await button('Save').click();

  await sees('too long');
  expect(await noteBeside(field('Name'))).toBe('This is too long. The limit is 24 characters.');
});

it("shows the server's refusal beside its field", async () => {
  const { button, field, sees } = await aHalfTypedLabel('sales');

  await button('Save').click();

  await sees('already');
  expect(await noteBeside(field('Name'))).toBe('This is on the list already.');
});

it('keeps what was typed through a failed save', async () => {
  const { page, button, sees, save, row } = await aHalfTypedLabel();
  await page.context().setOffline(true);
  await button('Save').click();
  await sees('That did not go through');
  await page.context().setOffline(false);

  await save();

  expect(await row('Fleet').count()).toBe(1);
});

it.each([
  ['Escape', (page) => page.keyboard.press('Escape')],
  ["the browser's back button", (page) => page.evaluate(() => history.back())],
])('asks before %s discards what was typed', async (_how, leave) => {
  const { page, answer, field } = await aHalfTypedLabel();

  await leave(page);
  await answer('Cancel');

  expect(await field('Name').inputValue()).toBe('Fleet');
});

it('takes a price in Arabic digits, and an empty one as none', async () => {
  const { goTo, button, field, save, row } = await aSignedInConsole();
  await goTo('Agent');
  await button('Edit Nissan Patrol').click();

  await field('Starting price in AED').fill('٢٣٥٬٠٠٠');
  await field('Starting price in SAR').clear();
  await save();

  expect(await row('Nissan Patrol').textContent()).toMatch(/باترولAED 235,000$/);
});

it('opens a day that was closed', async () => {
  const { page, goTo, button, save, company } = await aSignedInConsole();
  await goTo('Locations');
  await button('Edit Opening hours').click();
  const friday = page.getByRole('group', { name: 'Friday' });

  await friday.getByRole('button', { name: 'Add hours' }).click();
  await friday.getByLabel('Opens').fill('16:00');
  await save();

  const { hours } = await readLocation(live, company.admin);
  expect(hours.weekly).toEqual({
    ...company.location.hours.weekly,
    fri: [{ opens: '16:00', closes: '21:00' }],
  });
});

it("copies Sunday's split shift to the open days, and leaves Friday closed", async () => {
  const { page, goTo, button, save, company } = await aSignedInConsole();
  await goTo('Locations');
  await button('Edit Opening hours').click();
  const sunday = page.getByRole('group', { name: 'Sunday' });
  await sunday.getByLabel('Closes').fill('12:30');
  await sunday.getByRole('button', { name: 'Add hours' }).click();
  await sunday.getByLabel('Opens').nth(1).fill('16:00');
  await sunday.getByLabel('Closes').nth(1).fill('21:30');

  await button("Use Sunday's hours on every open day").click();
  await save();

  const { hours } = await readLocation(live, company.admin);
  expect(hours).toEqual(
    openSaturdayToThursday(
      { opens: '09:00', closes: '12:30' },
      { opens: '16:00', closes: '21:30' },
    ),
  );
});

it('takes a good WhatsApp token after a refused one, and never shows it again', async () => {
  const { goTo, button, field, sees, save } = await aSignedInConsole();
  await goTo('Locations');
  await button('Change number or token').click();
  await field('Access token').fill('expired');
  await button('Save').click();
  await sees('WhatsApp refused this token');

  await field('Access token').fill(DEV_WHATSAPP_TOKEN);
  await save();
  await button('Change number or token').click();

  expect(await field('Access token').inputValue()).toBe('');
});
