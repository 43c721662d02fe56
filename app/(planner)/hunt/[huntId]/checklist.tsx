import { PlacementChecklistScreen } from '../../../../components/placementChecklist/PlacementChecklistScreen';
import { HuntRoute } from '../../../../components/shell/HuntRoute';

export default function PlacementChecklistRoute() {
  return <HuntRoute screen={PlacementChecklistScreen} />;
}
