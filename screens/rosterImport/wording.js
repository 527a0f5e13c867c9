// The text that the import and the line editor build from their data.
import { addDays } from '../../domain/calendar';
import {
  formatClockTime,
  formatCount,
  formatDateWithYear,
  formatLongDate,
  formatRosterTime,
} from '../../domain/format';
import { MAX_LINE_COUNT } from '../../domain/rosterDraft';
import { MAX_UPLOAD_MEGABYTES } from '../../services/rosterImport.service';

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export const UNREADABLE_MESSAGE = "Couldn't read this PDF; add lines manually";

export const UNREADABLE_CAUSES = {
  no_text: 'It’s a scan or a photo, so it has no text to read. Your depot may have the original.',
  password_protected: 'It needs a password. Ask your depot for a copy without one.',
  no_roster: 'There’s no roster table in it.',
  corrupt: 'The file is damaged or isn’t a PDF. Downloading it again may fix it.',
  too_large: `It’s too large. The limit is ${MAX_UPLOAD_MEGABYTES} MB, 200 pages and ${MAX_LINE_COUNT} lines.`,
  timeout: 'It took longer than the 30 seconds allowed.',
};

const REVIEW_SUBJECTS = {
  sign_on: 'sign-on',
  sign_off: 'sign-off',
  breaks: 'break',
  duty_number: 'duty',
  day: 'entry',
};

const REVIEW_PROBLEMS = {
  missing: 'is missing',
  unreadable: 'couldn’t be read',
  impossible: 'doesn’t add up',
  struck_through: 'is crossed out',
  conflicting: 'disagrees with the rest of the roster',
  unknown_duty: 'isn’t in the duty table',
};

/** `Friday’s sign-off couldn’t be read: it was printed as “0O48”.` */
export function describeReviewReason({ field, problem, printed_text }, dayName) {
  const printed = printed_text ? `: it was printed as “${printed_text}”` : '';
  return `${dayName}’s ${REVIEW_SUBJECTS[field]} ${REVIEW_PROBLEMS[problem]}${printed}.`;
}

export const getWeekdayName = (firstWeekday, dayIndex) =>
  WEEKDAY_NAMES[(firstWeekday + dayIndex) % 7];

/** `Friday`, `Friday, week 2` or `Friday 5 February` */
export function getDayName(line, firstWeekday, dayIndex) {
  if (line.start_date) return formatLongDate(addDays(line.start_date, dayIndex));
  const weekday = getWeekdayName(firstWeekday, dayIndex);
  return line.days.length > 7 ? `${weekday}, week ${Math.floor(dayIndex / 7) + 1}` : weekday;
}

export const getLineTitle = (line) => `${line.start_date ? 'Week of' : 'Line'} ${line.label}`;

export const formatDutyTimes = (duty) =>
  `${formatRosterTime(duty.sign_on_minutes)} – ${formatClockTime(duty.sign_off_minutes)}`;

/** `12 lines of 7 days` */
export const describeRotation = ({ line_count, days_per_line }) =>
  `${formatCount(line_count, 'line')} of ${days_per_line} days`;

export const describePeriod = ({ from, to }) =>
  to
    ? `${formatDateWithYear(from)} to ${formatDateWithYear(to)}`
    : `From ${formatDateWithYear(from)}, with no end date`;
