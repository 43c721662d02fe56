import { useEditHunt } from '../../hooks/useEditHunt';
import type { Egg } from '../../lib/hunt';
import { updateEgg } from '../../lib/huntEdits';
import { PIN_LOCKOUT_DURATION_MS } from '../../lib/lockout';
import { CodeChallenge } from '../gate/CodeChallenge';
import { AppText } from '../ui/AppText';
import { Sheet } from '../ui/Sheet';

interface PinSheetProps {
  egg: Egg;
  onPass: () => void;
  onClose: () => void;
}

export function PinSheet({ egg, onPass, onClose }: PinSheetProps) {
  const editHunt = useEditHunt(egg.huntId);
  return (
    <Sheet variant="play" title="Crack the code!" onClose={onClose}>
      <AppText variant="playBody" color="textSecondary" isCentered>
        Type this egg’s secret number.
      </AppText>
      <CodeChallenge
        variant="play"
        expectedCode={egg.pin ?? ''}
        failureMessage="Not quite. Try again!"
        lockout={egg.pinLockout}
        lockoutDurationMs={PIN_LOCKOUT_DURATION_MS}
        onLockoutChange={(pinLockout) =>
          editHunt((hunt) => updateEgg(hunt, egg.id, { pinLockout }))
        }
        onPass={onPass}
      />
    </Sheet>
  );
}
