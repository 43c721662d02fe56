import { WriteTab } from '../../../../../components/cluePicker/WriteTab';
import { HuntRoute } from '../../../../../components/shell/HuntRoute';

export default function WriteRoute() {
  return <HuntRoute screen={WriteTab} />;
}
