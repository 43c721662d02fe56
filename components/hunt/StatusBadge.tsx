import type { HuntStatus } from '../../lib/hunt';
import type { Tone } from '../../theme';
import { Badge } from '../ui/Badge';

export const STATUS_BADGES: Record<HuntStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'muted' },
  ready: { label: 'Ready', tone: 'accent' },
  in_progress: { label: 'In progress', tone: 'premium' },
  finished: { label: 'Finished', tone: 'highlight' },
};

export function StatusBadge({ status }: { status: HuntStatus }) {
  return <Badge {...STATUS_BADGES[status]} />;
}
