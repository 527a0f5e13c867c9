import { Screen } from '../../components/Screen';

export function SwapsScreen() {
  return <Screen title="Swaps" />;
}
