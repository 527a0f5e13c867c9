import { IncidentDetails } from './IncidentDetails';
import { useReport } from '../../services/reports.service';
import { IncidentExportButton } from '../exports/IncidentExportButton';
import { ReportDetailScreen } from '../log/ReportDetailScreen';

export function IncidentDetailScreen({ route }) {
  return (
    <ReportDetailScreen
      title="Incident"
      noun="incident"
      query={useReport('incident', route.params.incidentId)}
      renderActions={(incident) => <IncidentExportButton incident={incident} />}
    >
      {(incident) => <IncidentDetails incident={incident} />}
    </ReportDetailScreen>
  );
}
