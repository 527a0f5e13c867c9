import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { CHECK_ITEM_LABELS } from '../../../domain/checks';
import { FaultStatusChip } from '../../checks/FaultStatusChip';
import { CHECK_ITEM_ICONS } from '../../checks/checkIcons';
import { useFormatInstant } from '../../log/useFormatInstant';

export const getFaultTitle = ({ bus_no, item }) => `Bus ${bus_no} · ${CHECK_ITEM_LABELS[item]}`;

/** The reports of one item on one bus. With `onPress` it is a list row, and shortens the note. */
export function FaultGroupCard({ group, onPress }) {
  const formatInstant = useFormatInstant();
  const color = onPress ? 'secondary' : 'highlightText';
  const lastReported = formatInstant(group.last_reported_at);
  return (
    <Card variant={onPress ? 'plain' : 'highlight'} onPress={onPress}>
      <Row justify="space-between" align="flex-start">
        <Row isFlexible>
          <Icon name={CHECK_ITEM_ICONS[group.item]} color="accent" />
          <AppText variant="heading">{getFaultTitle(group)}</AppText>
        </Row>
        <FaultStatusChip status={group.status} />
      </Row>
      <Column gap="none">
        <AppText variant="secondary" color={color}>
          {group.report_count === 1
            ? `Reported ${lastReported}`
            : `Reported ${group.report_count} times, last on ${lastReported}`}
        </AppText>
        {group.resolved_at && (
          <AppText variant="secondary" color={color}>
            Resolved {formatInstant(group.resolved_at)}
          </AppText>
        )}
      </Column>
      {Boolean(group.admin_note) && (
        <AppText numberOfLines={onPress ? 2 : undefined}>{group.admin_note}</AppText>
      )}
    </Card>
  );
}
