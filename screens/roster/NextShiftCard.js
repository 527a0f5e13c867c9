import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { NightSignOnNote } from './ShiftCard';
import { useRosterLinks } from './useRosterLinks';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ReminderPermissionBanner } from '../../components/ReminderPermissionBanner';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { addDays, getDatePart } from '../../domain/calendar';
import { formatDuration, formatTime } from '../../domain/format';
import { listWorkedShifts } from '../../domain/schedule';
import { getShiftStatus } from '../../domain/scheduleStatus';
import { describeDutyNumber, describeRelativeDate, joinDetails } from '../../domain/scheduleText';
import { useNow } from '../../hooks/useNow';
import { useSettings } from '../../services/profile.service';
import { useSchedule } from '../../services/schedule.service';
import { TOUCH_TARGET, spacing } from '../../styles/theme';

const LOOKBACK_DAY_COUNT = 2;
const LOOKAHEAD_DAY_COUNT = 8 * 7;
const CHECK_LABELS = { pre: 'Pre-trip check', post: 'Post-trip check' };

function useShiftStatus() {
  const { timeZone } = useSettings();
  const now = useNow();
  const today = getDatePart(now);
  const { data: days } = useSchedule({
    from: addDays(today, -LOOKBACK_DAY_COUNT),
    to: addDays(today, LOOKAHEAD_DAY_COUNT),
  });
  const status = useMemo(
    () => days && getShiftStatus({ shifts: listWorkedShifts(days), now, timeZone }),
    [days, now, timeZone],
  );
  return { status, today };
}

function describeStatus({ phase, shift, minutes }, today) {
  const nextDate = describeRelativeDate(getDatePart(shift.sign_on), today);
  return {
    on_shift: {
      caption: `On shift · Sign off in ${formatDuration(minutes)}`,
      time: shift.sign_off,
    },
    signed_off: { caption: 'Signed off', time: shift.sign_off },
    imminent: { caption: `Sign on in ${formatDuration(minutes)}`, time: shift.sign_on },
    upcoming: { caption: `Sign on ${nextDate}`, time: shift.sign_on },
  }[phase];
}

/** The shift that the driver is on or signs on for next. It does not depend on the shown week. */
export const NextShiftCard = memo(function NextShiftCard() {
  const navigation = useNavigation();
  const links = useRosterLinks();
  const { status, today } = useShiftStatus();
  if (!status) return null;

  const { shift, checkKind } = status;
  const { caption, time } = describeStatus(status, today);
  const openCheck = () =>
    navigation.navigate('CheckForm', { shiftId: shift.id, date: shift.date, kind: checkKind });
  return (
    <Card variant="highlight" style={styles.card}>
      <AppText variant="secondary" color="highlightText">
        {joinDetails(caption, describeDutyNumber(shift))}
      </AppText>
      <Row gap="xs" isWrapping>
        <Touchable
          aria-label={`${formatTime(time)}, open shift`}
          onPress={() => links.openShift(shift)}
          style={styles.time}
        >
          <AppText variant="figure">{formatTime(time)}</AppText>
          {!checkKind && <Icon name="chevron-forward" color="highlightText" />}
        </Touchable>
        {checkKind && (
          <Button
            icon="clipboard-outline"
            label={CHECK_LABELS[checkKind]}
            onPress={openCheck}
            style={styles.check}
          />
        )}
      </Row>
      {time === shift.sign_on && <NightSignOnNote shift={shift} />}
    </Card>
  );
});

/** Says when reminders are off, once there is a shift to be reminded of. */
export const NextShiftReminderBanner = memo(function NextShiftReminderBanner() {
  return useShiftStatus().status ? <ReminderPermissionBanner /> : null;
});

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: spacing.sm },
  time: {
    flexGrow: 100,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  check: { flexGrow: 1 },
});
