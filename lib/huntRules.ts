import type { Hunt } from './hunt';
import { FREE_CUSTOM_CLUE_LIMIT, MAX_EGG_COUNT } from './limits';

/** What an edit needs from outside the hunt. */
export interface EditContext {
  /** An ISO timestamp. */
  now: string;
  createId: () => string;
  isPremium: boolean;
  /** The number of custom clues across all hunts. */
  customClueCount: number;
}

type HuntRule = 'customClueLimit' | 'eggLimit' | 'premiumRiddle';

export class HuntRuleError extends Error {
  constructor(readonly rule: HuntRule) {
    super(`The edit violates the hunt rule "${rule}".`);
    this.name = 'HuntRuleError';
  }
}

export function countCustomClues(hunts: Hunt[]): number {
  return hunts.reduce((count, hunt) => count + hunt.customClues.length, 0);
}

export function canAddCustomClues(
  addedCount: number,
  { isPremium, customClueCount }: Pick<EditContext, 'isPremium' | 'customClueCount'>,
): boolean {
  return isPremium || addedCount === 0 || customClueCount + addedCount <= FREE_CUSTOM_CLUE_LIMIT;
}

export function assertCustomClueLimit(addedCount: number, context: EditContext): void {
  if (!canAddCustomClues(addedCount, context)) throw new HuntRuleError('customClueLimit');
}

export function assertEggLimit(hunt: Hunt): void {
  if (hunt.eggs.length >= MAX_EGG_COUNT) throw new HuntRuleError('eggLimit');
}
