import { useNavigation } from '@react-navigation/native';

import { Section } from '../../components/Section';
import { useShiftReports } from '../../services/reports.service';
import { CheckCard } from '../checks/CheckCard';
import { IncidentCard } from '../incidents/IncidentCard';

/** The checks and incidents linked to `shift`, if it has any. */
export function ShiftLogSection({ shift }) {
  const navigation = useNavigation();
  const { checks = [], incidents = [] } = useShiftReports(shift.id).data ?? {};
  if (checks.length + incidents.length === 0) return null;
  return (
    <Section title="Checks and incidents">
      {checks.map((check) => (
        <CheckCard
          key={check.id}
          check={check}
          onPress={() => navigation.navigate('CheckDetail', { checkId: check.id })}
        />
      ))}
      {incidents.map((incident) => (
        <IncidentCard
          key={incident.id}
          incident={incident}
          onPress={() => navigation.navigate('IncidentDetail', { incidentId: incident.id })}
        />
      ))}
    </Section>
  );
}
