/** Returns a number in [0, 1), as `Math.random` does. */
export type Random = () => number;

/** Both bounds are inclusive. */
export function pickInteger(min: number, max: number, random: Random): number {
  return min + Math.floor(random() * (max - min + 1));
}

export function pickItem<Item>(items: Item[], random: Random): Item | undefined {
  return items[pickInteger(0, items.length - 1, random)];
}
