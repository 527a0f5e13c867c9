import { INCIDENT_TYPE_ICONS } from './incidentIcons';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { describeBusAndRoute, getIncidentTitle } from '../../domain/incidents';
import { PhotoSection, TextSection } from '../log/ReportSections';
import { useFormatInstant } from '../log/useFormatInstant';

/** A logged incident, for its driver or an admin. `children` follow the summary. */
export function IncidentDetails({ incident, children }) {
  const formatInstant = useFormatInstant();
  const busAndRoute = describeBusAndRoute(incident);
  return (
    <>
      <Card variant="highlight">
        <AppText variant="secondary" color="highlightText">
          {formatInstant(incident.occurred_at)}
        </AppText>
        <Row>
          <Icon name={INCIDENT_TYPE_ICONS[incident.type]} size={24} color="accent" />
          <AppText variant="title">{getIncidentTitle(incident)}</AppText>
        </Row>
        {Boolean(busAndRoute) && <AppText>{busAndRoute}</AppText>}
      </Card>
      {children}
      <TextSection title="What happened" text={incident.description} />
      <PhotoSection photoIds={incident.photo_ids} />
      <AppText variant="secondary">Logged {formatInstant(incident.created_at)}</AppText>
    </>
  );
}
