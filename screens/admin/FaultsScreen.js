import { Screen } from '../../components/Screen';

export function FaultsScreen() {
  return <Screen title="Faults" />;
}
