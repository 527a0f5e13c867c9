import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { formatDate } from '../../domain/format';
import { REST_DISCLAIMER, findProposalWarnings, getNeighbourRange } from '../../domain/restLimits';
import { listWorkedShifts } from '../../domain/schedule';
import { useSettings } from '../../services/profile.service';
import { useSchedule } from '../../services/schedule.service';
import { colors, getTint } from '../../styles/theme';

/** Returns the settings that `findRestWarnings` takes. */
export function useRestSettings() {
  const { preferences, timeZone } = useSettings();
  return { minimumRestMinutes: preferences.minimum_rest_minutes, timeZone };
}

/**
 * Advises on what working `shift` would do to the driver's rest. `ignoredShiftId` is a shift that
 * they would give up for it.
 */
export function RestWarnings({ shift, ignoredShiftId }) {
  const settings = useRestSettings();
  const range = getNeighbourRange({ from: shift.date, to: shift.date });
  const { data: days } = useSchedule(range, { placeholderData: undefined });
  if (!days) return null;

  const shifts = listWorkedShifts(days).filter(({ id }) => id !== ignoredShiftId);
  const scheduledShift = shifts.find(({ id }) => id === shift.id);
  const proposedShifts = [{ ...scheduledShift, ...shift }];
  return (
    <RestWarningCard warnings={findProposalWarnings({ shifts, proposedShifts, ...settings })} />
  );
}

export function RestWarningCard({ warnings }) {
  if (warnings.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Row>
        <Icon name="bed-outline" color="warning" />
        <AppText variant="strong" color="warning" role="heading">
          {warnings.length === 1 ? 'Rest warning' : 'Rest warnings'}
        </AppText>
      </Row>
      {warnings.map(({ kind, shiftIds, date, message }) => (
        <AppText key={`${kind} ${shiftIds}`}>
          {formatDate(date)}: {message}
        </AppText>
      ))}
      <AppText variant="secondary">{REST_DISCLAIMER}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: getTint(colors.warning) },
});
