import { HuntOptionsScreen } from '../../../../components/huntOptions/HuntOptionsScreen';
import { HuntRoute } from '../../../../components/shell/HuntRoute';

export default function HuntOptionsRoute() {
  return <HuntRoute screen={HuntOptionsScreen} />;
}
