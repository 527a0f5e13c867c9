import { Screen } from '../../components/Screen';

export function AdminIncidentsScreen() {
  return <Screen title="Incidents" />;
}
