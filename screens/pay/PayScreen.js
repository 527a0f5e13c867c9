import { Screen } from '../../components/Screen';

export function PayScreen() {
  return <Screen title="Pay" />;
}
