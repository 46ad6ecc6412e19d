import { createHash } from 'node:crypto';

/** Each actor has dice of its own, so that its rolls do not depend on how fast the others run. */
export function diceFor(seed: number, actor: string) {
  let rolls = 0;
  const roll = () =>
    createHash('sha256').update(`${seed} ${actor} ${rolls++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (min: number, max: number) => min + Math.floor(roll() * (max - min + 1));
  return {
    between,
    chance: (probability: number) => roll() < probability,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)],
  };
}

export type Dice = ReturnType<typeof diceFor>;
