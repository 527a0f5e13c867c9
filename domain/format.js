import { MINUTES_PER_DAY, getDatePart, parseDate } from './calendar';

const padTwoDigits = (value) => String(value).padStart(2, '0');
const groupThousands = (value) => String(value).replace(/\B(?=(\d{3})+$)/g, ',');

/** `$1,234.50` */
export function formatMoney(cents) {
  const magnitude = Math.abs(cents);
  const dollars = groupThousands(Math.floor(magnitude / 100));
  return `${cents < 0 ? '−' : ''}$${dollars}.${padTwoDigits(magnitude % 100)}`;
}

/** `$8,412` */
export const formatWholeDollars = (cents) => `$${groupThousands(Math.round(cents / 100))}`;

/** `$34.00` or `$49.81842` */
export const formatRate = (millicents) =>
  `$${(millicents / 100_000).toFixed(5).replace(/0{1,3}$/, '')}`;

/** `1.0` or `1.125` */
export const formatMultiplier = (multiplier) => multiplier.toFixed(4).replace(/0{1,3}$/, '');

/** `7 h 48 min` */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** `05:12` from a wall-clock string. */
export const formatTime = (wallClock) => wallClock.slice(11, 16);

/** `24:20` from minutes since the start of a day. */
export const formatRosterTime = (minutes) =>
  `${padTwoDigits(Math.floor(minutes / 60))}:${padTwoDigits(minutes % 60)}`;

/** `00:20` from minutes since the start of a day. */
export const formatClockTime = (minutes) => formatRosterTime(minutes % MINUTES_PER_DAY);

/** `05:12 – 13:40` */
export const formatShiftTimes = (shift) =>
  `${formatTime(shift.sign_on)} – ${formatTime(shift.sign_off)}`;

/** `09:20–10:00` */
export const formatInterval = ({ start, end }) => `${formatTime(start)}–${formatTime(end)}`;

/** `Mon` */
export const formatWeekday = (date) => parseDate(date).format('ddd');

/** `Mon 25 Jan` */
export const formatDate = (date) => parseDate(date).format('ddd D MMM');

/** `Mon 25 Jan 2027` */
export const formatDateWithYear = (date) => parseDate(date).format('ddd D MMM YYYY');

/** `Monday 25 January` */
export const formatLongDate = (date) => parseDate(date).format('dddd D MMMM');

/** `January 2027` */
export const formatMonth = (date) => parseDate(date).format('MMMM YYYY');

/** `Mon 25 Jan · 05:12` */
export const formatDateTime = (wallClock) =>
  `${formatDate(getDatePart(wallClock))} · ${formatTime(wallClock)}`;

/** `25 – 31 Jan` or `28 Dec – 3 Jan`, with the year if `to` is not in the year of `today`. */
export function formatDateRange({ from, to }, today = to) {
  const isSameMonth = from.slice(0, 7) === to.slice(0, 7);
  const isCurrentYear = to.slice(0, 4) === today.slice(0, 4);
  const start = parseDate(from).format(isSameMonth ? 'D' : 'D MMM');
  return `${start} – ${parseDate(to).format(isCurrentYear ? 'D MMM' : 'D MMM YYYY')}`;
}

/** `1 shift` or `3 shifts` */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${groupThousands(count)} ${count === 1 ? singular : plural}`;

/** `Route 431` or `Routes 431, 433` */
export const formatRoutes = (routes) =>
  `${routes.length === 1 ? 'Route' : 'Routes'} ${routes.join(', ')}`;
