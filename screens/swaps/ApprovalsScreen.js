import { Screen } from '../../components/Screen';

export function ApprovalsScreen() {
  return <Screen title="Approvals" />;
}
