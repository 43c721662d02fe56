import { NotFoundScreen } from '../components/shell/ErrorScreen';

export default function NotFoundRoute() {
  return <NotFoundScreen subject="page" />;
}
