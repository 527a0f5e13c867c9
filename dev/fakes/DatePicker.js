import { useState } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextBox } from '../../components/form/TextField';

export function DatePicker({ title, value, minimumDate, maximumDate, onPick, onCancel }) {
  const [date, setDate] = useState(value ?? '');
  const isValid =
    /^\d{4}-\d{2}-\d{2}$/.test(date) &&
    date >= (minimumDate || date) &&
    date <= (maximumDate || date);
  return (
    <Sheet title={title} onClose={onCancel}>
      <TextBox label="Date (YYYY-MM-DD)" value={date} onChangeText={setDate} autoFocus />
      <Button label="Done" disabled={!isValid} onPress={() => onPick(date)} />
    </Sheet>
  );
}
