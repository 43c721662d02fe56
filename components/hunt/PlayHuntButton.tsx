import { usePlayHunt } from '../../hooks/usePlayHunt';
import type { Hunt } from '../../lib/hunt';
import { layout } from '../../theme';
import { Button } from '../ui/Button';

/** The main action of a bottom bar. */
export function PlayHuntButton({ hunt }: { hunt: Hunt }) {
  const playHunt = usePlayHunt();
  return (
    <Button
      label={hunt.status === 'in_progress' ? 'Resume' : 'Play'}
      icon="play"
      isDisabled={hunt.status === 'draft'}
      onPress={() => playHunt(hunt)}
      style={layout.fill}
    />
  );
}
