import { createHash } from 'node:crypto';

/** The same seed gives the same throws. */
export function diceFrom(seed: string) {
  let throws = 0;
  const fraction = () => createHash('sha256').update(`${seed}/${throws++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (least: number, most: number) => least + Math.floor(fraction() * (most - least + 1));
  return {
    between,
    chance: (odds: number) => fraction() < odds,
    /** Undefined from an empty list. */
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
    weighted<Name extends string>(weights: Record<Name, number>) {
      const entries = Object.entries(weights) as [Name, number][];
      let left = fraction() * entries.reduce((sum, [, weight]) => sum + weight, 0);
      return entries.find(([, weight]) => (left -= weight) < 0)?.[0] as Name;
    },
  };
}

export type Dice = ReturnType<typeof diceFrom>;
