import { paths } from '../../../domain/paths';
import { aNewLocation, anAdministrator } from '../../support/administrator';

const locationId = 'doha';
const deleteDoha = { action: 'deleteLocation', locationId } as const;

async function withDoha() {
  const administrator = await anAdministrator();
  await administrator.ask({ action: 'saveLocation', locationId, details: aNewLocation() });
  return administrator;
}

it('deletes a location that nothing uses', async () => {
  const { ask, readSetUp } = await withDoha();

  await ask(deleteDoha);

  expect((await readSetUp()).locations.map(({ id }) => id)).toEqual(['dubai', 'riyadh']);
});

it.each([
  [
    'a deactivated person',
    ({ company }) => company.changeUser(company.sara, { locationId, active: false }),
  ],
  ['a chat', ({ company }) => company.addChat({ locationId })],
  [
    'a WhatsApp number',
    ({ server, company }) =>
      server.db
        .doc(paths.location(company.tenantId, locationId))
        .update({ phoneNumberId: '12345' }),
  ],
])('keeps a location that has %s', async (_what, arrange) => {
  const administrator = await withDoha();
  await arrange(administrator);

  expect(await administrator.ask(deleteDoha)).toEqual({ status: 'location_in_use' });
});
