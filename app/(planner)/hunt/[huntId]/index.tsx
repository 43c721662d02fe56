import { HuntEditorScreen } from '../../../../components/huntEditor/HuntEditorScreen';
import { HuntRoute } from '../../../../components/shell/HuntRoute';

export default function HuntEditorRoute() {
  return <HuntRoute screen={HuntEditorScreen} />;
}
