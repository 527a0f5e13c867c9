import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { CheckLocation } from './CheckLocation';
import { LocationBadge } from './LocationBadge';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { CHECK_KIND_LABELS, describeCheckResult, listFailedItems } from '../../../domain/checks';
import { formatCount, formatTime } from '../../../domain/format';
import { instantToWallClock } from '../../../domain/timeZone';
import { colors, spacing } from '../../../styles/theme';
import { useFormatInstant } from '../../log/useFormatInstant';

function useOpenCheck(check) {
  const navigation = useNavigation();
  return () => navigation.navigate('AdminCheckDetail', { checkId: check.id });
}

/** A list of one day passes that day's `timeZone`, and the summary then omits the date. */
function CheckSummary({ check, timeZone }) {
  const formatInstant = useFormatInstant();
  const time = timeZone
    ? formatTime(instantToWallClock(check.created_at, timeZone))
    : formatInstant(check.created_at);
  const hasFaults = listFailedItems(check.items).length > 0;
  return (
    <Column gap="xs">
      <Row justify="space-between" isWrapping>
        <AppText variant="heading">Bus {check.bus_no}</AppText>
        <LocationBadge check={check} />
      </Row>
      <AppText variant="secondary">
        {`${CHECK_KIND_LABELS[check.kind]} · ${time} · ${check.driver_name} · `}
        <Text style={hasFaults && styles.failed}>{describeCheckResult(check.items)}</Text>
      </AppText>
    </Column>
  );
}

const CheckNote = ({ check }) =>
  check.note ? <AppText numberOfLines={3}>{check.note}</AppText> : null;

/** A check with its driver's note. It opens the check. */
export function AdminCheckCard({ check }) {
  const photoCount = check.photo_ids.length;
  return (
    <Card onPress={useOpenCheck(check)}>
      <CheckSummary check={check} />
      <CheckNote check={check} />
      {photoCount > 0 && <AppText variant="secondary">{formatCount(photoCount, 'photo')}</AppText>}
    </Card>
  );
}

/**
 * A check that expands to show its map. `onExpand` gets its id, or null when it collapses. It is
 * memoised, because every poll and keystroke renders a list of up to hundreds.
 */
export const ExpandableCheckCard = memo(function ExpandableCheckCard({
  check,
  depot,
  timeZone,
  isExpanded,
  onExpand,
}) {
  const openCheck = useOpenCheck(check);
  const photoCount = check.photo_ids.length;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => onExpand(isExpanded ? null : check.id)}
        style={styles.summary}
      >
        <CheckSummary check={check} timeZone={timeZone} />
      </Touchable>
      {isExpanded && (
        <Column gap="sm" style={styles.details}>
          <CheckNote check={check} />
          <CheckLocation check={check} depot={depot} />
          <Button
            variant="outline"
            label={
              photoCount > 0 ? `View check · ${formatCount(photoCount, 'photo')}` : 'View check'
            }
            onPress={openCheck}
          />
        </Column>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0, gap: 0 },
  failed: { color: colors.error },
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
