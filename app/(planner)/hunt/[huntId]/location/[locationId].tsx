import { LocationScreen } from '../../../../../components/library/LocationScreen';
import { HuntRoute } from '../../../../../components/shell/HuntRoute';

export default function LocationRoute() {
  return <HuntRoute screen={LocationScreen} />;
}
