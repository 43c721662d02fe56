import { NotFoundScreen } from '../components/shell/ProblemScreen';

export default function NotFoundRoute() {
  return <NotFoundScreen subject="page" />;
}
