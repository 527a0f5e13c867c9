import { Screen } from '../../components/Screen';

export function ChatScreen() {
  return <Screen title="Depot admin" />;
}
