import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { colors } from '../styles/theme';

// The native picker works in the phone's time zone, where noon exists on every date.
const toNativeDate = (date, time = '12:00') => date && dayjs(`${date}T${time}`).toDate();
const fromNativeDate = (nativeDate) => dayjs(nativeDate).format('YYYY-MM-DD');

// iOS displays the nearest date within the limits, and reports no change.
function clampDate(date, minimumDate, maximumDate) {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}

/** Open while it is mounted. Every date is a `YYYY-MM-DD` string. */
export function DatePicker({ title, value, minimumDate, maximumDate, onPick, onCancel }) {
  const [selectedDate, setSelectedDate] = useState(() =>
    toNativeDate(clampDate(value || fromNativeDate(new Date()), minimumDate, maximumDate)),
  );
  // Android reopens its dialog whenever a prop changes identity, so the props are fixed on mount.
  const [fixedProps] = useState(() => ({
    minimumDate: toNativeDate(minimumDate, '00:00') || undefined,
    maximumDate: toNativeDate(maximumDate, '23:59') || undefined,
    ...(Platform.OS === 'android' && {
      firstDayOfWeek: 1,
      onValueChange: (_event, nativeDate) => onPick(fromNativeDate(nativeDate)),
      onDismiss: onCancel,
    }),
  }));

  if (Platform.OS === 'android') {
    return <DateTimePicker mode="date" value={selectedDate} {...fixedProps} />;
  }
  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode="date"
        display="inline"
        locale="en-AU"
        themeVariant="dark"
        accentColor={colors.accent}
        value={selectedDate}
        onValueChange={(_event, nativeDate) => setSelectedDate(nativeDate)}
        {...fixedProps}
      />
      <Button label="Done" onPress={() => onPick(fromNativeDate(selectedDate))} />
    </Sheet>
  );
}
