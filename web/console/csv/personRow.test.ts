import { DUNE_MOTORS } from '../../../dev/demo/duneMotors';
import { readPerson, type Typed } from './personRow';

const read = (typed: Partial<Typed>, locations = DUNE_MOTORS.locations) =>
  readPerson(
    { name: 'Sara', email: 'sara@dune.example', role: 'staff', location: 'Dubai', ...typed },
    locations,
  );

it.each([
  ['', 'staff'],
  ['موظفة', 'staff'],
  ['Team-Lead', 'lead'],
  ['قائد الفريق', 'lead'],
  ['ADMIN', 'admin'],
  ['مسئول', 'admin'],
])('reads the role "%s" as %s', (typed, role) => {
  expect(read({ role: typed })).toMatchObject({ person: { role } });
});

it.each(['Riyadh showroom', 'RIYADH', 'showroom - Riyadh', 'الرياض'])(
  'finds the location "%s"',
  (location) => {
    expect(read({ location })).toMatchObject({ person: { locationId: 'riyadh' } });
  },
);

it('prefers the location with exactly that name to one that contains it', () => {
  const locations = [...DUNE_MOTORS.locations, { id: 'office', name: 'Dubai', address: null }];

  expect(read({ location: 'Dubai' }, locations)).toMatchObject({
    person: { locationId: 'office' },
  });
});

it('needs no location in a company that has only one', () => {
  expect(read({ location: '' }, DUNE_MOTORS.locations.slice(0, 1))).toMatchObject({
    person: { locationId: 'dubai' },
  });
});

it.each(['Sara@Dune.example', 'mailto:sara@dune.example', 'Sara Khalil <sara@dune.example>'])(
  'reads the address in "%s"',
  (email) => {
    expect(read({ email })).toMatchObject({ person: { email: 'sara@dune.example' } });
  },
);

it.each([
  [{ name: '' }, 'no_name'],
  [{ name: 'x'.repeat(81) }, 'long_name'],
  [{ email: '' }, 'no_email'],
  [{ email: 'sara@dune' }, 'bad_email'],
  [{ email: 'Sara sara@dune.example' }, 'bad_email'],
  [{ role: 'manager' }, 'unknown_role'],
  [{ location: '' }, 'no_location'],
  [{ location: 'Doha' }, 'unknown_location'],
  [{ location: 'showroom' }, 'unknown_location'],
])('refuses %j as %s', (typed, problem) => {
  expect(read(typed)).toEqual({ problem });
});
