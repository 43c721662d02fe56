import { ClueEditorScreen } from '../../../../../components/clueEditor/ClueEditorScreen';
import { EggRoute } from '../../../../../components/shell/HuntRoute';

export default function ClueEditorRoute() {
  return <EggRoute screen={ClueEditorScreen} />;
}
