import { TextField } from './TextField';
import { formatRosterTime } from '../../domain/format';
import { parseTime } from '../../domain/input';

function tidyTime(text) {
  const minutes = parseTime(text);
  return minutes === null ? text : formatRosterTime(minutes);
}

/** Takes `530` or `5.30` from the number pad and shows it as `05:30`. */
export function TimeField(props) {
  return (
    <TextField
      inputMode="decimal"
      placeholder="hh:mm"
      selectTextOnFocus
      tidy={tidyTime}
      {...props}
    />
  );
}
