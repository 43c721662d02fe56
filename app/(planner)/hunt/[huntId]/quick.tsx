import { QuickHuntScreen } from '../../../../components/quickHunt/QuickHuntScreen';
import { HuntRoute } from '../../../../components/shell/HuntRoute';

export default function QuickHuntRoute() {
  return <HuntRoute screen={QuickHuntScreen} />;
}
