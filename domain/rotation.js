import { addDays, countDaysBetween, floorModulo, getWeekday } from './calendar';

/** Returns the 1-based number of the line that the driver is on at `date`. */
export function getLineNumber({ line_count, days_per_line, anchor_line, anchor_date }, date) {
  const elapsedLineCount = Math.floor(countDaysBetween(anchor_date, date) / days_per_line);
  return floorModulo(anchor_line - 1 + elapsedLineCount, line_count) + 1;
}

export const getDayIndex = ({ days_per_line, anchor_date }, date) =>
  floorModulo(countDaysBetween(anchor_date, date), days_per_line);

/**
 * Returns the first day of the line that contains `date`.
 * `firstWeekday` is 0 for Monday, and `weekIndex` is 1 in the second week of a 14-day line.
 */
export const getAnchorDate = ({ date, firstWeekday, weekIndex = 0 }) =>
  addDays(date, -floorModulo(getWeekday(date) - firstWeekday, 7) - 7 * weekIndex);

/** Returns the first weekday of the pattern's lines, 0 for Monday. */
export const getFirstWeekday = ({ anchor_date }) => getWeekday(anchor_date);
