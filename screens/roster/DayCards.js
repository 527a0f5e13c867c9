import { StyleSheet } from 'react-native';

import { ShiftCard } from './ShiftCard';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { SyncMark } from '../../components/SyncMark';
import { formatDate, formatDuration, formatMoney, formatShiftTimes } from '../../domain/format';
import { describeLeave } from '../../domain/leave';
import { isHolidayShift } from '../../domain/scheduleStatus';
import { describeFreeDay, describeInactiveShift, joinDetails } from '../../domain/scheduleText';
import { TOUCH_TARGET, radius, spacing } from '../../styles/theme';

/** The cards of one day. Without `onOpenDay`, a day with no shift gets no card of its own. */
export function DayCards({ day, links, warnedShiftIds = [], onOpenDay }) {
  const { date, entries, leave, movedShifts, holidays } = day;
  const droppedShifts = day.inactiveShifts.filter((shift) => shift.status !== 'planned');
  const isFree = entries.length === 0 && !leave;
  const isNotEntered = day.roster?.status === 'not_entered';
  return (
    <Column gap="xs">
      {leave && <LeaveCard leave={leave} onPress={() => links.openLeave(date)} />}
      {entries.map((entry) => (
        <ShiftCard
          key={entry.shift.id}
          entry={entry}
          isHoliday={isHolidayShift(entry, day)}
          isSpare={entry.shift.source === 'roster' && day.roster?.day_code === 'SPARE'}
          hasRestWarning={warnedShiftIds.includes(entry.shift.id)}
          onPress={() => links.openShift(entry.shift)}
        />
      ))}
      {isFree && isNotEntered && (
        <NoteCard
          date={date}
          text="Line not entered"
          color="warning"
          onPress={() => links.openLine(day.roster)}
        >
          <AppText variant="label" color="accent">
            Enter line {day.roster.line_label}
          </AppText>
        </NoteCard>
      )}
      {isFree && !isNotEntered && onOpenDay && (
        <NoteCard date={date} text={describeFreeDay(day).label} onPress={() => onOpenDay(day)}>
          {holidays.length > 0 && (
            <Chip label={holidays[0].name} color="success" style={styles.holiday} />
          )}
          <Icon name="add" size={18} color="secondary" />
        </NoteCard>
      )}
      {droppedShifts.map((shift) => (
        <FormerShiftCard
          key={shift.id}
          date={date}
          shift={shift}
          reason={describeInactiveShift(shift)}
          links={links}
        />
      ))}
      {movedShifts.map((shift) => (
        <FormerShiftCard
          key={shift.id}
          date={date}
          shift={shift}
          reason={`Moved to ${formatDate(shift.date)}`}
          links={links}
        />
      ))}
    </Column>
  );
}

function NoteCard({ date, text, color, variant = 'outline', onPress, children }) {
  return (
    <Card
      variant={variant}
      aria-label={`${formatDate(date)}, ${text}`}
      onPress={onPress}
      style={styles.note}
    >
      <AppText variant="secondary" color={color} style={styles.noteText}>
        {text}
      </AppText>
      {children}
    </Card>
  );
}

function FormerShiftCard({ date, shift, reason, links }) {
  return (
    <NoteCard
      date={date}
      text={joinDetails(reason, formatShiftTimes(shift))}
      onPress={() => links.openShift(shift)}
    >
      <SyncMark record={shift} />
      <Icon name="chevron-forward" size={16} color="secondary" />
    </NoteCard>
  );
}

function LeaveCard({ leave, onPress }) {
  const isPaid = leave.paid_minutes > 0;
  return (
    <NoteCard
      date={leave.date}
      text={joinDetails(describeLeave(leave), isPaid && formatDuration(leave.paid_minutes))}
      color="text"
      variant="highlight"
      onPress={onPress}
    >
      <SyncMark record={leave} />
      {isPaid && <Chip label={formatMoney(leave.amount_cents)} />}
    </NoteCard>
  );
}

const styles = StyleSheet.create({
  note: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  noteText: { flex: 1 },
  holiday: { maxWidth: '55%' },
});
