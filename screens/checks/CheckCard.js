import { FaultStatusChip } from './FaultStatusChip';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Stack';
import { SyncMark } from '../../components/SyncMark';
import {
  CHECK_ITEM_LABELS,
  CHECK_KIND_LABELS,
  describeCheckResult,
  listFailedItems,
} from '../../domain/checks';
import { formatCount } from '../../domain/format';
import { useCheckFaults } from '../../services/checks.service';
import { useFormatInstant } from '../log/useFormatInstant';

/** One of the driver's own checks, with what became of its faults. */
export function CheckCard({ check, onPress }) {
  const formatInstant = useFormatInstant();
  const hasFaults = listFailedItems(check.items).length > 0;
  const photoCount = check.photo_ids.length;
  const details = [
    CHECK_KIND_LABELS[check.kind],
    formatInstant(check.created_at),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ];
  return (
    <Card onPress={onPress}>
      <Row justify="space-between" isWrapping>
        <Row>
          <AppText variant="heading">Bus {check.bus_no}</AppText>
          <SyncMark record={check} />
        </Row>
        <CheckResultChip items={check.items} />
      </Row>
      <AppText variant="secondary">{details.filter(Boolean).join(' · ')}</AppText>
      {hasFaults && <FaultRows checkId={check.id} />}
    </Card>
  );
}

export function CheckResultChip({ items }) {
  const appearance =
    listFailedItems(items).length > 0
      ? { icon: 'close-circle', color: 'error' }
      : { icon: 'checkmark-circle', color: 'success' };
  return <Chip label={describeCheckResult(items)} {...appearance} />;
}

function FaultRows({ checkId }) {
  const faults = useCheckFaults(checkId).data ?? [];
  return faults
    .filter((fault) => fault.updated_at)
    .map((fault) => (
      <Row key={fault.id}>
        <FaultStatusChip status={fault.status} />
        <AppText variant="secondary" color="text" numberOfLines={1}>
          {[CHECK_ITEM_LABELS[fault.item], fault.admin_note].filter(Boolean).join(': ')}
        </AppText>
      </Row>
    ));
}
