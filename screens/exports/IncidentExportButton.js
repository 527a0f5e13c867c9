import { ExportButton } from './ExportButton';
import { exportIncident } from '../../services/exports.service';

export function IncidentExportButton({ incident }) {
  return <ExportButton label="Share as PDF" exportFile={exportIncident} subject={incident} />;
}
