import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card, Divider } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { addDays, parseDate } from '../../../domain/calendar';
import { formatDutyForm } from '../../../domain/dutyForm';
import { DAY_CODE_LABELS } from '../../../domain/roster';
import { TOUCH_TARGET, spacing } from '../../../styles/theme';
import { getDayName, getLineTitle, getWeekdayName } from '../wording';

const COLUMNS = { day: 'Day', sign_on: 'On', sign_off: 'Off', breaks: 'Breaks', routes: 'Routes' };
const DUTY_COLUMNS = ['sign_on', 'sign_off', 'breaks', 'routes'];
// Large text grows this far, and then the times would no longer fit across a phone.
const MAX_CELL_FONT_SCALE = 1.3;

/** One line, a row per day. With `onPressDay`, each row is a button. */
export function LineTable({ line, firstWeekday, accessory, onPressDay }) {
  return (
    <Card style={styles.card}>
      <Row justify="space-between" style={styles.title}>
        <AppText variant="heading" role="heading">
          {getLineTitle(line)}
        </AppText>
        {accessory}
      </Row>
      <View aria-hidden style={styles.header}>
        {Object.entries(COLUMNS).map(([column, title]) => (
          <View key={column} style={styles[column]}>
            <CellText color="secondary">{title}</CellText>
          </View>
        ))}
      </View>
      {line.days.map((day, dayIndex) => (
        <Fragment key={dayIndex}>
          <Divider />
          {line.days.length > 7 && dayIndex % 7 === 0 && (
            <AppText variant="label" color="accent" style={styles.week}>
              Week {dayIndex / 7 + 1}
            </AppText>
          )}
          <DayRow
            day={day}
            name={getDayName(line, firstWeekday, dayIndex)}
            shortName={
              line.start_date
                ? parseDate(addDays(line.start_date, dayIndex)).format('ddd[\n]D')
                : getWeekdayName(firstWeekday, dayIndex).slice(0, 3)
            }
            onPress={onPressDay && (() => onPressDay(dayIndex))}
          />
        </Fragment>
      ))}
    </Card>
  );
}

function CellText({ color = 'text', ...props }) {
  return (
    <AppText
      variant="secondary"
      color={color}
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      {...props}
    />
  );
}

function getCells(day) {
  const values = day?.review?.values ?? (day?.duty && formatDutyForm(day.duty));
  if (!values) return null;
  const dutyNumber = values.duty_number && `Duty ${values.duty_number}`;
  return {
    sign_on: values.sign_on,
    sign_off: values.sign_off,
    breaks: values.breaks.map(({ start, end }) => `${start}–${end}`).join('\n'),
    routes: [DAY_CODE_LABELS[day.day_code], values.routes || dutyNumber].filter(Boolean).join(', '),
  };
}

/** A doubt about the whole day is marked on its sign-on. */
const listDoubtfulColumns = (day) =>
  (day?.review?.reasons ?? []).map(({ field }) =>
    DUTY_COLUMNS.includes(field) ? field : 'sign_on',
  );

function DayRow({ day, name, shortName, onPress }) {
  const Container = onPress ? Touchable : View;
  const cells = getCells(day);
  const doubtfulColumns = listDoubtfulColumns(day);
  const note = day ? DAY_CODE_LABELS[day.day_code ?? 'OFF'] : 'Not entered';
  const spokenCells = DUTY_COLUMNS.filter((column) => cells?.[column]).map(
    (column) => `${COLUMNS[column].toLowerCase()} ${cells[column]}`,
  );
  const label = [day?.review && 'needs checking', ...(cells ? spokenCells : [note])];

  return (
    <Container
      accessible
      aria-label={`${name}: ${label.filter(Boolean).join(', ')}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.day}>
        <CellText color="secondary">{shortName}</CellText>
      </View>
      {cells ? (
        DUTY_COLUMNS.map((column) => (
          <View key={column} style={styles[column]}>
            {doubtfulColumns.includes(column) && !cells[column] ? (
              <Chip color="warning" label="Set" style={styles.chip} />
            ) : (
              <CellText color={doubtfulColumns.includes(column) ? 'warning' : 'text'}>
                {cells[column]}
                {doubtfulColumns.includes(column) && '?'}
              </CellText>
            )}
          </View>
        ))
      ) : (
        <Row justify="space-between" style={styles.note}>
          <CellText color="secondary">{note}</CellText>
          {!day && onPress && <CellText color="accent">Add</CellText>}
        </Row>
      )}
    </Container>
  );
}

// The column widths are shares of the row, so that they line up from one row to the next.
const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: spacing.md },
  title: { minHeight: TOUCH_TARGET },
  header: { flexDirection: 'row', paddingBottom: spacing.sm },
  week: { paddingTop: spacing.sm },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
  day: { width: '13%' },
  sign_on: { width: '17%' },
  sign_off: { width: '17%' },
  breaks: { width: '31%', paddingRight: spacing.xs },
  routes: { width: '22%' },
  note: { flex: 1 },
  chip: { alignSelf: 'flex-start' },
});
