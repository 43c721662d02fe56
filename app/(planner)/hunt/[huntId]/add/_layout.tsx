import { CluePickerTabs } from '../../../../../components/cluePicker/CluePickerTabs';
import { HuntRoute } from '../../../../../components/shell/HuntRoute';

export default function CluePickerLayout() {
  return <HuntRoute screen={CluePickerTabs} />;
}
