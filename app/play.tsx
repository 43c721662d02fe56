import { PlayScreen } from '../components/play/PlayScreen';
import { useLastDefined } from '../hooks/useLastDefined';
import { useActiveHuntId, useHuntsStore } from '../hooks/useStoreState';

export default function PlayRoute() {
  const huntId = useActiveHuntId();
  const hunt = useLastDefined(useHuntsStore((state) => state.hunts.get(huntId ?? '')));
  return hunt && <PlayScreen hunt={hunt} />;
}
