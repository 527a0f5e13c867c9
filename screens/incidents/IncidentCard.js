import { INCIDENT_TYPE_ICONS } from './incidentIcons';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { SyncMark } from '../../components/SyncMark';
import { formatCount } from '../../domain/format';
import { describeBusAndRoute, getIncidentTitle } from '../../domain/incidents';
import { useFormatInstant } from '../log/useFormatInstant';

/** An incident in a list. An admin's copy also names its driver. `children` end the card. */
export function IncidentCard({ incident, onPress, children }) {
  const formatInstant = useFormatInstant();
  const photoCount = incident.photo_ids.length;
  const details = [
    formatInstant(incident.occurred_at),
    incident.driver_name,
    describeBusAndRoute(incident),
  ];
  return (
    <Card onPress={onPress}>
      <Row justify="space-between" isWrapping>
        <Row>
          <Icon name={INCIDENT_TYPE_ICONS[incident.type]} color="accent" />
          <AppText variant="heading">{getIncidentTitle(incident)}</AppText>
          <SyncMark record={incident} />
        </Row>
        {photoCount > 0 && (
          <Chip icon="image-outline" color="secondary" label={formatCount(photoCount, 'photo')} />
        )}
      </Row>
      <AppText variant="secondary">{details.filter(Boolean).join(' · ')}</AppText>
      <AppText numberOfLines={2}>{incident.description}</AppText>
      {children}
    </Card>
  );
}
