import { StyleSheet } from 'react-native';

import { describeDay } from './describeDay';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Row } from '../../../components/Stack';
import { formatDate } from '../../../domain/format';
import { SHIFT_KIND_LABELS, getShiftKind } from '../../../domain/shift';
import { spacing } from '../../../styles/theme';

/** Names the line of `day`, and its roster if a later import takes precedence on that day. */
function describeLine({ roster }, { pattern, patterns }) {
  if (!pattern || !roster) return null;
  const otherPattern = patterns.find(({ id }) => id === roster.pattern_id);
  return `Line ${roster.line_label}${otherPattern ? ` of “${otherPattern.name}”` : ''}`;
}

export function FirstWeeks({ days, proposal }) {
  const lineNames = days.map((day) => describeLine(day, proposal));
  return (
    <Section title={days.length > 7 ? 'Your first two weeks' : 'Your first days'}>
      <ListCard>
        {days.flatMap((day, index) => [
          lineNames[index] && lineNames[index] !== lineNames[index - 1] && (
            <AppText key={`line-${day.date}`} variant="strong" color="accent" style={styles.row}>
              {lineNames[index]}
            </AppText>
          ),
          <DayRow key={day.date} day={day} />,
        ])}
      </ListCard>
    </Section>
  );
}

function DayRow({ day }) {
  const kind = day.shifts.length > 0 && getShiftKind(day.shifts[0]);
  return (
    <Row accessible aria-label={`${formatDate(day.date)}: ${describeDay(day)}`} style={styles.row}>
      <AppText color="secondary" style={styles.date}>
        {formatDate(day.date)}
      </AppText>
      <Row isFlexible isWrapping justify="space-between">
        <AppText variant={kind ? 'strong' : 'body'} color={kind ? 'text' : 'secondary'}>
          {describeDay(day)}
        </AppText>
        {kind && (
          <AppText variant="secondary" color={kind}>
            {SHIFT_KIND_LABELS[kind]}
          </AppText>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  date: { minWidth: '34%' },
});
