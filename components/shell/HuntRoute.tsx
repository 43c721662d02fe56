import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, type ComponentType } from 'react';

import { NotFoundScreen } from './ErrorScreen';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useHuntsStore } from '../../hooks/useStoreState';
import type { Egg, Hunt } from '../../lib/hunt';
import { findEgg } from '../../lib/huntProgress';

export interface HuntScreenProps {
  hunt: Hunt;
}

export interface EggScreenProps extends HuntScreenProps {
  egg: Egg;
}

function useRouteHunt(): Hunt | undefined {
  const { huntId } = useLocalSearchParams<{ huntId: string }>();
  const hunt = useLastDefined(useHuntsStore((state) => state.hunts.get(huntId)));
  // Covered screens stay mounted. They render a change after the focused screen has shown it.
  const deferredHunt = useDeferredValue(hunt);
  return useIsFocused() ? hunt : deferredHunt;
}

/** Renders `screen` with the hunt that the route's `huntId` names. */
export function HuntRoute({ screen: HuntScreen }: { screen: ComponentType<HuntScreenProps> }) {
  const hunt = useRouteHunt();
  return hunt ? <HuntScreen hunt={hunt} /> : <NotFoundScreen subject="hunt" />;
}

/** Renders `screen` with the egg that the route's `huntId` and `eggId` name. */
export function EggRoute({ screen: EggScreen }: { screen: ComponentType<EggScreenProps> }) {
  const { eggId } = useLocalSearchParams<{ eggId: string }>();
  const hunt = useRouteHunt();
  const egg = useLastDefined(hunt && findEgg(hunt, eggId));
  return hunt && egg ? <EggScreen hunt={hunt} egg={egg} /> : <NotFoundScreen subject="egg" />;
}
