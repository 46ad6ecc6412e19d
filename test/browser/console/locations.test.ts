import { aSignedInConsole } from '../../support/browser/console';

it('deletes a location that was added by mistake', async () => {
  const { goTo, button, field, save, answer, question } = await aSignedInConsole();
  await goTo('Locations');
  await button('Add location').click();
  await field('Name').fill('Doha');
  await save();

  await button('Delete Doha').click();
  await answer('Delete');

  await question.waitFor({ state: 'detached' });
  expect(await button('Doha').count()).toBe(0);
});

it('says why a location in use stays', async () => {
  const { goTo, button, answer, question } = await aSignedInConsole();
  await goTo('Locations');

  await button('Delete Dubai showroom').click();
  await answer('Delete');

  expect(await question.getByRole('alert').textContent()).toContain('cannot be deleted');
});
