import { useStores } from './AppProvider';
import { useOpenPlannerRoute } from './useOpenPlannerRoute';
import { removeCustomEggs } from '../lib/duplicateHunt';
import type { Hunt } from '../lib/hunt';
import { HuntRuleError } from '../lib/huntRules';
import { FREE_CUSTOM_CLUE_LIMIT } from '../lib/limits';
import { routes } from '../lib/routes';
import { formatCount } from '../lib/text';
import { StorageFullError } from '../services/photos/PhotoStorage';

export function useDuplicateHunt() {
  const { feedback, photoActions } = useStores();
  const { showDialog, showToast } = feedback.getState();
  const openPlannerRoute = useOpenPlannerRoute();

  function offerPartialCopy(hunt: Hunt) {
    const partialHunt = removeCustomEggs(hunt);
    const copyAction = {
      label: 'Copy riddles only',
      onPress: () => void duplicateHunt(partialHunt),
    };
    const premiumAction = { label: 'Get Premium', onPress: () => openPlannerRoute(routes.premium) };
    showDialog({
      title: 'Not enough free clues',
      message: `“${hunt.name}” has ${formatCount(hunt.customClues.length, 'clue')} of your own. The free version keeps ${FREE_CUSTOM_CLUE_LIMIT} across all your hunts.`,
      actions: partialHunt.eggs.length > 0 ? [copyAction, premiumAction] : [premiumAction],
    });
  }

  async function duplicateHunt(hunt: Hunt) {
    try {
      const { hunt: copy } = await photoActions.copyHunt(hunt);
      showToast(`Added “${copy.name}” to your hunts`);
    } catch (error) {
      if (error instanceof HuntRuleError) offerPartialCopy(hunt);
      else if (error instanceof StorageFullError) showToast('Not enough space');
      else showToast('The hunt couldn’t be copied. Try again.');
    }
  }

  return duplicateHunt;
}
