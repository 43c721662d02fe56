import { memo } from 'react';

import { HuntCard } from './HuntCard';
import { InProgressHuntCard } from './InProgressHuntCard';
import { useOpenPlannerRoute } from '../../hooks/useOpenPlannerRoute';
import { usePlayHunt } from '../../hooks/usePlayHunt';
import { useFeedbackStore, useGateStore, useHuntsStore } from '../../hooks/useStoreState';
import type { Hunt } from '../../lib/hunt';
import { formatHuntSummary } from '../../lib/huntList';
import { getHuntRoutes } from '../../lib/routes';
import { IconButton } from '../ui/IconButton';

interface HuntListItemProps {
  huntId: string;
  onOpenMenu: (hunt: Hunt) => void;
}

/** Subscribes to one hunt, so a change to another does not render it. */
export const HuntListItem = memo(function HuntListItem({ huntId, onOpenMenu }: HuntListItemProps) {
  const hunt = useHuntsStore((state) => state.hunts.get(huntId));
  const requirePasscode = useGateStore((state) => state.requirePasscode);
  const showDialog = useFeedbackStore((state) => state.showDialog);
  const openPlannerRoute = useOpenPlannerRoute();
  const playHunt = usePlayHunt();
  if (!hunt) return null;

  const isInProgress = hunt.status === 'in_progress';
  const openEditor = () => openPlannerRoute(getHuntRoutes(huntId).editor);
  const confirmEditing = () =>
    showDialog({
      title: `Edit “${hunt.name}”?`,
      message: 'This hunt is in progress, and the editor shows the answers. Found eggs stay found.',
      actions: [{ label: 'Edit hunt', onPress: openEditor }],
    });

  const CardLayout = isInProgress ? InProgressHuntCard : HuntCard;
  return (
    <CardLayout
      hunt={hunt}
      summary={formatHuntSummary(hunt, new Date())}
      onOpen={() => requirePasscode(isInProgress ? confirmEditing : openEditor)}
      onPlay={() => playHunt(hunt)}
      menuButton={
        <IconButton
          icon="ellipsis-vertical"
          label={`More actions for ${hunt.name}`}
          color="textSecondary"
          onPress={() => onOpenMenu(hunt)}
        />
      }
    />
  );
});
