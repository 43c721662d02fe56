import { EGG_COLORS, type EggColor, type Hunt, type Hunter } from './hunt';

/** Turns follow egg positions, so shares differ by at most one egg in any order of play. */
export function findHunterForEgg(hunters: Hunter[], position: number): Hunter | undefined {
  return hunters[(position - 1) % hunters.length];
}

export function countHunterEggs({ hunters, eggs }: Hunt, hunter: Hunter): number {
  return eggs.filter((egg) => findHunterForEgg(hunters, egg.position) === hunter).length;
}

export function getDefaultEggColor(position: number): EggColor {
  return EGG_COLORS[(position - 1) % EGG_COLORS.length] ?? EGG_COLORS[0];
}

export function getEggColor(hunters: Hunter[], position: number): EggColor {
  return findHunterForEgg(hunters, position)?.color ?? getDefaultEggColor(position);
}

export function getUnusedColor(hunters: Hunter[]): EggColor {
  const isUnused = (color: EggColor) => hunters.every((hunter) => hunter.color !== color);
  return EGG_COLORS.find(isUnused) ?? EGG_COLORS[0];
}

/**
 * Replaces the hunter at `hunterIndex`, or appends one at `hunters.length`. Colours stay unique:
 * another hunter with the same colour receives the previous colour of `hunterIndex`.
 */
export function setHunter(hunters: Hunter[], hunterIndex: number, hunter: Hunter): Hunter[] {
  const releasedColor = hunters[hunterIndex]?.color ?? getUnusedColor(hunters);
  return hunters
    .map((other) => (other.color === hunter.color ? { ...other, color: releasedColor } : other))
    .toSpliced(hunterIndex, 1, hunter);
}

export function formatTurn({ name }: Hunter): string {
  return `${name}’s turn`;
}
