import { Screen } from '../../components/Screen';

export function AdminChecksScreen() {
  return <Screen title="Checks" />;
}
