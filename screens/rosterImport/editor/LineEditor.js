import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { DaySheet } from './DaySheet';
import { LineOptionsSheet } from './LineOptionsSheet';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import {
  DAY_OFF,
  findNextReviewPosition,
  isBlankLine,
  listRecentDuties,
  replaceLineDays,
  setDays,
} from '../../../domain/rosterDraftLines';
import { spacing } from '../../../styles/theme';
import { LinePicker } from '../lines/LinePicker';
import { LineTable } from '../lines/LineTable';
import { describeReviewReason, getDayName, getWeekdayName } from '../wording';

export function LineEditor({ lines, firstWeekday, selection, onChange }) {
  const { lineIndex, dayIndex } = selection;
  const line = lines[lineIndex];
  const isDated = Boolean(line.start_date);
  const [isOptionsOpen, setIsOptionsOpen] = useState(false);
  const replaceDays = (days) => onChange(replaceLineDays(lines, lineIndex, days));

  /** After a day that needed review comes the next such day, and otherwise the next blank one. */
  function findNextPosition(newLines) {
    if (line.days[dayIndex]?.review) return findNextReviewPosition(newLines, selection);
    const nextIndex = newLines[lineIndex].days.indexOf(null, dayIndex + 1);
    return nextIndex < 0 ? undefined : { lineIndex, dayIndex: nextIndex };
  }

  function saveDay(day, { copyTo = [], shouldContinue } = {}) {
    const newLines = setDays(lines, { lineIndex, dayIndexes: [dayIndex, ...copyTo], day });
    onChange(newLines);
    const nextPosition = shouldContinue && findNextPosition(newLines);
    if (nextPosition) selection.openDay(nextPosition);
    else selection.closeDay();
  }

  function openDay(index) {
    Keyboard.dismiss();
    selection.openDay({ lineIndex, dayIndex: index });
  }

  return (
    <>
      <LinePicker lines={lines} selectedIndex={lineIndex} onSelect={selection.selectLine} />
      <LineTable
        line={line}
        firstWeekday={firstWeekday}
        onPressDay={openDay}
        accessory={
          !isDated && (
            <LineOptionsButton
              canCopy={isBlankLine(line) && lines.length > 1}
              onPress={() => setIsOptionsOpen(true)}
            />
          )
        }
      />
      {line.days.map(
        (day, index) =>
          day?.review && (
            <AppText key={index} variant="secondary" color="warning">
              {describeReviewReason(day.review.reasons[0], getWeekdayName(firstWeekday, index))} Tap
              it to check.
            </AppText>
          ),
      )}
      {!isDated && line.days.includes(null) && (
        <Button
          variant="outline"
          label="Make the empty days off"
          onPress={() => replaceDays(line.days.map((day) => day ?? DAY_OFF))}
        />
      )}
      {selection.isDayOpen && (
        <DaySheet
          key={`${lineIndex}-${dayIndex}`}
          title={`${isDated ? '' : `Line ${line.label} · `}${getDayName(line, firstWeekday, dayIndex)}`}
          line={line}
          dayIndex={dayIndex}
          firstWeekday={firstWeekday}
          recentDuties={listRecentDuties(lines, selection)}
          hasNextDay={Boolean(
            findNextPosition(setDays(lines, { lineIndex, dayIndexes: [dayIndex], day: DAY_OFF })),
          )}
          onSave={saveDay}
          onClose={selection.closeDay}
        />
      )}
      {isOptionsOpen && (
        <LineOptionsSheet
          lines={lines}
          lineIndex={lineIndex}
          onChange={onChange}
          onClose={() => setIsOptionsOpen(false)}
        />
      )}
    </>
  );
}

function LineOptionsButton({ canCopy, onPress }) {
  if (canCopy) {
    return <Button variant="text" icon="copy-outline" label="Copy a line" onPress={onPress} />;
  }
  return (
    <IconButton
      icon="ellipsis-horizontal"
      color="secondary"
      label="Line options"
      onPress={onPress}
      style={styles.options}
    />
  );
}

const styles = StyleSheet.create({
  options: { marginRight: -spacing.sm },
});
