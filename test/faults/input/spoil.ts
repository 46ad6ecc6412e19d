// Turns a well-formed request into a malformed one, by changing one value at any depth.
import type { Dice } from '../dice';

const nested = (depth: number) => (depth === 0 ? 'deep' : { inside: [nested(depth - 1)] });

export const AWKWARD_TEXTS = [
  ...['', ' ', '\u0000', 'a\nb', 'half an emoji \ud83d', '\u202e٣٢١', '<script>'],
  ...['.', '../users', 'a/b', '%', '__name__', '__proto__', 'constructor'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:00', '2027-02-30', '2999-12-31', '1e999'],
  ...['a'.repeat(2000), 'م'.repeat(70_000)],
];

const AWKWARD_VALUES = [
  ...AWKWARD_TEXTS,
  ...[undefined, null, true, 0, -1, 0.5, 1e308, Number.MAX_SAFE_INTEGER],
  ...[[], [null], [[]], Array(2000).fill('a'), {}, { '': 1 }, { toString: 1 }, nested(50)],
];

/** For each place in `value`, the function that gives a copy with something else there. */
function placesIn(value): ((other: unknown) => unknown)[] {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  const inside = children.flatMap(([key, child]) =>
    placesIn(child).map(
      (put) => (other) =>
        Array.isArray(value)
          ? value.with(Number(key), put(other))
          : { ...value, [key]: put(other) },
    ),
  );
  return [(other) => other, ...inside];
}

export function spoil(dice: Dice, request: unknown) {
  return dice.pick(placesIn(request))(dice.pick(AWKWARD_VALUES));
}
