import { useAdminIncident } from '../../../services/admin.service';
import { IncidentDetails } from '../../incidents/IncidentDetails';
import { AdminReportScreen } from '../AdminReportScreen';
import { ReportDriverCard } from '../ReportDriverCard';

export function AdminIncidentDetailScreen({ route }) {
  return (
    <AdminReportScreen title="Incident" query={useAdminIncident(route.params.incidentId)}>
      {(incident) => (
        <IncidentDetails incident={incident}>
          <ReportDriverCard report={incident} />
        </IncidentDetails>
      )}
    </AdminReportScreen>
  );
}
