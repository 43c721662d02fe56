import { ClassicScreen } from '../../../../components/library/ClassicScreen';
import { HuntRoute } from '../../../../components/shell/HuntRoute';

export default function ClassicRoute() {
  return <HuntRoute screen={ClassicScreen} />;
}
