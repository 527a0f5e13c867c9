import sortBy from 'lodash/sortBy';

import { getDatePart } from './calendar';
import { formatDate, formatRoutes, formatTime } from './format';
import { listBrokenShiftGaps } from './shift';
import { wallClockToInstant } from './timeZone';

// iOS keeps only 64 pending notifications.
export const MAX_REMINDER_COUNT = 60;
export const MIN_LEAD_MINUTES = 15;
export const MAX_LEAD_MINUTES = 180;

const describeShift = (shift, start) =>
  [
    formatDate(getDatePart(start)),
    shift.duty_number && `Duty ${shift.duty_number}`,
    shift.routes.length > 0 && formatRoutes(shift.routes),
    `Sign off ${formatTime(shift.sign_off)}`,
  ]
    .filter(Boolean)
    .join(' · ');

function listShiftReminders(shift, { leadMinutes, timeZone }) {
  const toTime = (wallClock) => wallClockToInstant(wallClock, timeZone).getTime();
  const subtractLead = (wallClock) => toTime(wallClock) - leadMinutes * 60_000;
  const reminders = [
    {
      time: subtractLead(shift.sign_on),
      title: `Sign on at ${formatTime(shift.sign_on)}`,
      body: describeShift(shift, shift.sign_on),
    },
    ...sortBy(listBrokenShiftGaps(shift), 'start').map((gap) => ({
      // Never while the driver is still driving the previous half.
      time: Math.max(subtractLead(gap.end), toTime(gap.start)),
      title: `Second half starts at ${formatTime(gap.end)}`,
      body: describeShift(shift, gap.end),
    })),
  ];
  return reminders.map((reminder, index) => ({
    ...reminder,
    id: `reminder/${shift.id}/${index}`,
    screen: { name: 'ShiftDetail', params: { shiftId: shift.id, date: shift.date } },
  }));
}

/** Returns the nearest future reminders of `days`. `now` and each `time` are epoch milliseconds. */
export function planReminders({ days, now, leadMinutes, timeZone }) {
  const reminders = [];
  for (const { entries } of days) {
    if (reminders.length >= MAX_REMINDER_COUNT) break;
    const dayReminders = entries.flatMap(({ shift }) =>
      listShiftReminders(shift, { leadMinutes, timeZone }),
    );
    reminders.push(...dayReminders.filter(({ time }) => time > now));
  }
  return sortBy(reminders, 'time').slice(0, MAX_REMINDER_COUNT);
}
