// Splits a shift into maximal runs of paid minutes that share a date and a pay category.
import { MINUTES_PER_DAY, clockTimeToMinutes, floorModulo, toEpochMinutes } from './calendar';

const NOON_MINUTES = 12 * 60;
const SATURDAY = 5;
const SUNDAY = 6;
// 1970-01-01 was a Thursday.
const EPOCH_WEEKDAY = 3;

const getDayStart = (minute) => minute - floorModulo(minute, MINUTES_PER_DAY);

function getCategory(minute, rateTable, holidayStarts) {
  const dayStart = getDayStart(minute);
  if (holidayStarts.some((start) => dayStart <= start && start <= minute)) return 'public_holiday';

  const isCasual = rateTable.employment === 'casual';
  const weekday = (dayStart / MINUTES_PER_DAY + EPOCH_WEEKDAY) % 7;
  const minuteOfDay = minute - dayStart;
  if (weekday === SUNDAY) return 'sunday';
  if (weekday === SATURDAY) {
    if (isCasual) return 'saturday';
    return minuteOfDay < NOON_MINUTES ? 'saturday_before_noon' : 'saturday_after_noon';
  }
  if (isCasual && !rateTable.casual_brackets_enabled) return 'weekday';
  if (minuteOfDay < clockTimeToMinutes(rateTable.bracket_early_end)) return 'weekday_early';
  if (minuteOfDay >= clockTimeToMinutes(rateTable.bracket_late_start)) return 'weekday_late';
  return 'weekday';
}

/** Lists, in order, each minute from `signOn` to `signOff` at which the category may change. */
function listBoundaries({ signOn, signOff, rateTable, extraBoundaries }) {
  const dailyBoundaries = [
    0,
    NOON_MINUTES,
    clockTimeToMinutes(rateTable.bracket_early_end),
    clockTimeToMinutes(rateTable.bracket_late_start),
  ];
  const candidates = [...extraBoundaries];
  for (let dayStart = getDayStart(signOn); dayStart < signOff; dayStart += MINUTES_PER_DAY) {
    for (const minuteOfDay of dailyBoundaries) candidates.push(dayStart + minuteOfDay);
  }
  const inner = candidates.filter((minute) => signOn < minute && minute < signOff);
  return [signOn, ...inner.sort((first, second) => first - second), signOff];
}

/** Returns `{ start, end, category }` for each segment, with bounds in epoch minutes. */
export function splitIntoSegments({ shift, rateTable, holidays }) {
  const unpaidBreaks = shift.breaks
    .filter((item) => !item.paid)
    .map((item) => [toEpochMinutes(item.start), toEpochMinutes(item.end)]);
  const holidayStarts = holidays.map((item) => toEpochMinutes(`${item.date}T${item.start_time}`));
  const boundaries = listBoundaries({
    signOn: toEpochMinutes(shift.sign_on),
    signOff: toEpochMinutes(shift.sign_off),
    rateTable,
    extraBoundaries: holidayStarts.concat(...unpaidBreaks),
  });

  const segments = [];
  for (let index = 1; index < boundaries.length; index += 1) {
    const start = boundaries[index - 1];
    const end = boundaries[index];
    if (start === end || unpaidBreaks.some(([from, to]) => from <= start && start < to)) continue;

    const category = getCategory(start, rateTable, holidayStarts);
    const previous = segments.at(-1);
    const isMidnight = start === getDayStart(start);
    if (previous?.end === start && previous.category === category && !isMidnight) {
      previous.end = end;
    } else {
      segments.push({ start, end, category });
    }
  }
  return segments;
}
