// Dates are `YYYY-MM-DD` strings and wall-clock times are `YYYY-MM-DDTHH:mm` strings. Both sort as
// text, and all arithmetic is in UTC, so the phone's time zone cannot change a result.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import memoize from 'lodash/memoize';

dayjs.extend(utc);

export const MINUTES_PER_DAY = 24 * 60;
const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_DAY = MINUTES_PER_DAY * MILLISECONDS_PER_MINUTE;

export const parseDate = (date) => dayjs.utc(date);

const toDateString = (day) => day.toISOString().slice(0, 10);

// Parsing and formatting a date cost far more than the arithmetic, and few dates are in use.
const toEpochDay = memoize((date) => Math.floor(parseDate(date).valueOf() / MILLISECONDS_PER_DAY));
const fromEpochDay = memoize((epochDay) =>
  toDateString(dayjs.utc(epochDay * MILLISECONDS_PER_DAY)),
);

export const addDays = (date, dayCount) => fromEpochDay(toEpochDay(date) + dayCount);

export const addMonths = (date, monthCount) =>
  toDateString(parseDate(date).add(monthCount, 'month'));

/** Returns the number of days from `from` to `to`, negative if `to` is earlier. */
export const countDaysBetween = (from, to) => toEpochDay(to) - toEpochDay(from);

/** Returns 0 for Monday to 6 for Sunday. */
export const getWeekday = (date) => (parseDate(date).day() + 6) % 7;

/** Returns the Monday-to-Sunday range that contains `date`. Every range includes both ends. */
export function getWeekRange(date) {
  const from = addDays(date, -getWeekday(date));
  return { from, to: addDays(from, 6) };
}

export function getMonthRange(date) {
  const day = parseDate(date);
  return { from: toDateString(day.startOf('month')), to: toDateString(day.endOf('month')) };
}

export const listDates = ({ from, to }) =>
  Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

/** Converts a wall-clock time to minutes since 1970-01-01T00:00 on the same clock. */
export const toEpochMinutes = (wallClock) =>
  Date.parse(`${wallClock}:00Z`) / MILLISECONDS_PER_MINUTE;

const minutesToClockTime = memoize((minutes) =>
  new Date(minutes * MILLISECONDS_PER_MINUTE).toISOString().slice(11, 16),
);

export function fromEpochMinutes(minutes) {
  const epochDay = Math.floor(minutes / MINUTES_PER_DAY);
  return `${fromEpochDay(epochDay)}T${minutesToClockTime(minutes - epochDay * MINUTES_PER_DAY)}`;
}

export const addMinutes = (wallClock, minutes) =>
  fromEpochMinutes(toEpochMinutes(wallClock) + minutes);

export const countMinutesBetween = (start, end) => toEpochMinutes(end) - toEpochMinutes(start);

/** Returns the wall-clock time `minutes` after the start of `date`, which may pass midnight. */
export const toWallClock = (date, minutes) => addMinutes(`${date}T00:00`, minutes);

export const getMinutesFromDayStart = (date, wallClock) =>
  countMinutesBetween(`${date}T00:00`, wallClock);

export const getDatePart = (wallClock) => wallClock.slice(0, 10);

/** Converts `HH:mm` to minutes since midnight. */
export const clockTimeToMinutes = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const floorModulo = (value, divisor) => ((value % divisor) + divisor) % divisor;
