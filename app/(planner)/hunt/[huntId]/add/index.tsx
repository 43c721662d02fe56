import { LibraryTab } from '../../../../../components/library/LibraryTab';
import { HuntRoute } from '../../../../../components/shell/HuntRoute';

export default function LibraryRoute() {
  return <HuntRoute screen={LibraryTab} />;
}
