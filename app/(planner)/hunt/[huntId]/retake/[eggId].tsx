import { RetakeScreen } from '../../../../../components/camera/RetakeScreen';
import { EggRoute } from '../../../../../components/shell/HuntRoute';

export default function RetakeRoute() {
  return <EggRoute screen={RetakeScreen} />;
}
