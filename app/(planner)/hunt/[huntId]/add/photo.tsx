import { PhotoTab } from '../../../../../components/cluePicker/PhotoTab';
import { HuntRoute } from '../../../../../components/shell/HuntRoute';

export default function PhotoRoute() {
  return <HuntRoute screen={PhotoTab} />;
}
