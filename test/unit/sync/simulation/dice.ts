import { createHash } from 'node:crypto';
import { v4 } from 'uuid';

/** The same seed gives the same choices. */
export function seededDice(seed: number) {
  let rolls = 0;
  const bytes = () => createHash('sha256').update(`${seed}/${rolls++}`).digest();
  const below = (limit: number) => bytes().readUInt32BE() % limit;
  return {
    below,
    oneIn: (odds: number) => below(odds) === 0,
    pick: <T>(items: readonly T[]) => items[below(items.length)],
    uuid: () => v4({ random: bytes() }),
  };
}

export type Dice = ReturnType<typeof seededDice>;
