import { useStores } from './AppProvider';
import type { Hunt } from '../lib/hunt';
import { resetHunt, startHunt } from '../lib/huntProgress';

/** Returns a function that opens Play. The route guards follow `activeHuntId`. */
export function usePlayHunt() {
  const { feedback, gate, hunts, settings } = useStores();

  function openPlay(huntId: string) {
    hunts.getState().editHunt(huntId, (hunt, { now }) => {
      return startHunt(hunt.status === 'finished' ? resetHunt(hunt) : hunt, now);
    });
    void settings.getState().updateSettings({ activeHuntId: huntId });
    gate.getState().setUnlocked(false);
    feedback.getState().hideToast();
  }

  function confirmReplay(hunt: Hunt) {
    feedback.getState().showDialog({
      title: `Play “${hunt.name}” again?`,
      message: 'Every egg has been found. Hide them again, and the hunt starts from the top.',
      actions: [
        {
          label: 'Reset and play',
          onPress: () => gate.getState().requirePasscode(() => openPlay(hunt.id)),
        },
      ],
    });
  }

  return (hunt: Hunt) => (hunt.status === 'finished' ? confirmReplay(hunt) : openPlay(hunt.id));
}
