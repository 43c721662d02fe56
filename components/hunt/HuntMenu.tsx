import { useDuplicateHunt } from '../../hooks/useDuplicateHunt';
import { useFeedbackStore, useGateStore, useHuntsStore } from '../../hooks/useStoreState';
import type { Hunt } from '../../lib/hunt';
import { getPhotoFileNames } from '../../lib/huntEdits';
import { resetHunt } from '../../lib/huntProgress';
import { formatCount } from '../../lib/text';
import { IconTile } from '../ui/IconTile';
import { Row, RowGroup } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

function formatDeletionWarning(hunt: Hunt): string {
  if (hunt.eggs.length === 0) return 'This can’t be undone.';
  const photoCount = getPhotoFileNames(hunt).length;
  const photos = photoCount > 0 ? ` and ${formatCount(photoCount, 'photo')}` : '';
  return `Its ${formatCount(hunt.eggs.length, 'egg')}${photos} will be deleted. This can’t be undone.`;
}

interface HuntMenuProps {
  hunt: Hunt;
  onClose: () => void;
  onDeleted?: () => void;
}

export function HuntMenu({ hunt, onClose, onDeleted }: HuntMenuProps) {
  const editHunt = useHuntsStore((state) => state.editHunt);
  const deleteHunt = useHuntsStore((state) => state.deleteHunt);
  const requirePasscode = useGateStore((state) => state.requirePasscode);
  const showDialog = useFeedbackStore((state) => state.showDialog);
  const duplicateHunt = useDuplicateHunt();

  function runGuarded(action: () => void) {
    onClose();
    requirePasscode(action);
  }

  function confirmReset() {
    showDialog({
      title: `Reset “${hunt.name}”?`,
      message: 'Found eggs and the ticks on your hiding list are cleared. Your clues stay.',
      actions: [{ label: 'Reset', onPress: () => editHunt(hunt.id, resetHunt) }],
    });
  }

  function confirmDeletion() {
    function deleteAndLeave() {
      void deleteHunt(hunt.id);
      onDeleted?.();
    }
    showDialog({
      title: `Delete “${hunt.name}”?`,
      message: formatDeletionWarning(hunt),
      actions: [{ label: 'Delete', isDestructive: true, onPress: deleteAndLeave }],
    });
  }

  return (
    <Sheet title={hunt.name} onClose={onClose}>
      <RowGroup>
        <Row
          title="Duplicate"
          leading={<IconTile icon="copy-outline" tone="accent" />}
          trailing={null}
          onPress={() => runGuarded(() => void duplicateHunt(hunt))}
        />
        {hunt.status !== 'draft' && (
          <Row
            title="Reset hunt"
            leading={<IconTile icon="refresh" tone="premium" />}
            trailing={null}
            onPress={() => runGuarded(confirmReset)}
          />
        )}
        <Row
          title="Delete"
          titleColor="danger"
          leading={<IconTile icon="trash-outline" tone="danger" />}
          trailing={null}
          onPress={() => runGuarded(confirmDeletion)}
        />
      </RowGroup>
    </Sheet>
  );
}
