import { HuntRoute } from '../../../../components/shell/HuntRoute';
import { ThemeScreen } from '../../../../components/theme/ThemeScreen';

export default function ThemeRoute() {
  return <HuntRoute screen={ThemeScreen} />;
}
