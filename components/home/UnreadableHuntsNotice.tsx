import { useHuntsStore } from '../../hooks/useStoreState';
import { formatCount } from '../../lib/text';
import { Notice } from '../ui/Notice';

export function UnreadableHuntsNotice() {
  const parseFailures = useHuntsStore((state) => state.parseFailures);
  const newerCount = parseFailures.filter((failure) => failure === 'newerVersion').length;
  const corruptCount = parseFailures.length - newerCount;
  return (
    <>
      {corruptCount > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle"
          message={`${formatCount(corruptCount, 'hunt')} couldn’t be opened`}
          detail="Nothing has been changed or deleted, and your other hunts work as usual."
        />
      )}
      {newerCount > 0 && (
        <Notice
          tone="premium"
          icon="arrow-up-circle"
          message={`Update Cottontrail to open ${formatCount(newerCount, 'hunt')}`}
          detail="Hunts saved by a newer version are kept just as they are."
        />
      )}
    </>
  );
}
