import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { StyleSheet } from 'react-native';

import { IconText } from './IconText';
import { NightSignOnNote } from './ShiftCard';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ProportionBar } from '../../components/ProportionBar';
import { Column, Row } from '../../components/Stack';
import { SyncMark } from '../../components/SyncMark';
import { countMinutesBetween, getDatePart } from '../../domain/calendar';
import { formatInterval, formatShiftTimes, formatWeekday } from '../../domain/format';
import { describeDuty, describeInactiveShift, doesCrossMidnight } from '../../domain/scheduleText';
import { SHIFT_KIND_LABELS, getShiftKind, listBrokenShiftGaps } from '../../domain/shift';
import { spacing } from '../../styles/theme';

const SOURCE_LABELS = { roster: 'Rostered shift', manual: 'Added by you', swap: 'Swapped in' };

/** Lists the shift's paid segments, unpaid breaks and overtime in time order. */
function listBarParts({ shift, pay, overtimeEntries }) {
  const segmentParts = pay.segments.map(({ start, minutes, category }) => ({
    start,
    weight: minutes,
    color: category === 'weekday' ? 'highlightText' : 'accent',
  }));
  const breakParts = shift.breaks
    .filter(({ paid }) => !paid)
    .map(({ start, end }) => ({
      start,
      weight: countMinutesBetween(start, end),
      color: 'highlightBorder',
    }));
  return [
    ...sortBy([...segmentParts, ...breakParts], 'start'),
    { weight: sumBy(overtimeEntries, 'minutes'), color: 'warning' },
  ];
}

function describeBreak(item, shift) {
  const name = listBrokenShiftGaps(shift).includes(item) ? 'Break' : 'Meal';
  const location = item.outside_depot ? ', outside the depot' : '';
  return `${name} ${formatInterval(item)}, ${item.paid ? 'paid' : 'unpaid'}${location}`;
}

export function ShiftSummaryCard({ entry }) {
  const { shift, pay, day, rosteredShift } = entry;
  const kind = getShiftKind(shift);
  const hasNewTimes = rosteredShift && formatShiftTimes(rosteredShift) !== formatShiftTimes(shift);
  return (
    <Card variant="highlight">
      <Column gap="none">
        <Row>
          <AppText variant="secondary" color="highlightText" style={styles.duty}>
            {describeDuty(shift) || SOURCE_LABELS[shift.source]}
          </AppText>
          <SyncMark record={shift} />
          {pay ? (
            <Chip label={SHIFT_KIND_LABELS[kind]} color={kind} />
          ) : (
            <Chip label={describeInactiveShift(shift)} color="highlightText" />
          )}
        </Row>
        <Row gap="none" align="baseline" isWrapping style={styles.times}>
          <AppText variant="figure" style={!pay && styles.inactive}>
            {formatShiftTimes(shift)}
          </AppText>
          {doesCrossMidnight(shift) && (
            <AppText variant="secondary" color="highlightText">
              {formatWeekday(getDatePart(shift.sign_off))}
            </AppText>
          )}
        </Row>
      </Column>
      {pay && <ProportionBar parts={listBarParts(entry)} />}
      <NightSignOnNote shift={shift} />
      {sortBy(shift.breaks, 'start').map((item) => (
        <IconText key={item.start} icon="cafe-outline" color="highlightText">
          {describeBreak(item, shift)}
        </IconText>
      ))}
      {hasNewTimes && (
        <IconText icon="create-outline" color="highlightText">
          Rostered {formatShiftTimes(rosteredShift)}
        </IconText>
      )}
      {day.holidays.map(({ name, start_time }) => (
        <IconText key={name} icon="star" color="success">
          {start_time === '00:00' ? name : `${name}, from ${start_time}`}
        </IconText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  duty: { flex: 1 },
  times: { columnGap: spacing.sm },
  inactive: { textDecorationLine: 'line-through' },
});
