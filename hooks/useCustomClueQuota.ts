import { useHuntsStore, useIsPremium } from './useStoreState';
import { canAddCustomClues, countCustomClues } from '../lib/huntRules';
import { FREE_CUSTOM_CLUE_LIMIT } from '../lib/limits';

export function useCustomClueQuota() {
  const isPremium = useIsPremium();
  const customClueCount = useHuntsStore((state) => countCustomClues([...state.hunts.values()]));
  const usedCount = Math.min(customClueCount, FREE_CUSTOM_CLUE_LIMIT);
  return {
    isLimited: !isPremium,
    canAddClue: canAddCustomClues(1, { isPremium, customClueCount }),
    usedCount,
    usageText: `${usedCount} of ${FREE_CUSTOM_CLUE_LIMIT} free used`,
  };
}
