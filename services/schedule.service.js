import { keepPreviousData } from '@tanstack/react-query';
import unionBy from 'lodash/unionBy';

import { HOLIDAY_TOPICS, loadHolidayLookup } from './holidays.service';
import { useLocalQuery } from './localQuery';
import { memoizeUntilChange } from './storeCache';
import { listDates } from '../domain/calendar';
import { generateRosterDay } from '../domain/roster';
import { buildSchedule } from '../domain/schedule';
import { PERIOD_UNITS } from '../domain/schedulePeriod';

export const SCHEDULE_TOPICS = [
  'roster_pattern',
  'shift',
  'overtime_entry',
  'allowance',
  'leave_entry',
  'rate_table',
  ...HOLIDAY_TOPICS,
];

/** Patterns are large and rarely change, so they are parsed once per change, not once per week. */
export const loadPatterns = memoizeUntilChange(['roster_pattern'], (store) =>
  store.list('roster_pattern'),
);

/** @returns {Promise<import('../domain/schedule').ScheduleDay[]>} One day per date of `range`. */
export async function loadSchedule(account, range) {
  const { store, userId } = account;
  const patterns = await loadPatterns(store);
  const rosterDays = listDates(range).map((date) => ({
    date,
    roster: generateRosterDay({ userId, patterns, date }),
  }));
  const rosterShiftIds = rosterDays
    .flatMap(({ roster }) => roster?.shifts ?? [])
    .map(({ id }) => id);
  const storedShifts = unionBy(
    await store.list('shift', range),
    await store.list('shift', { ids: rosterShiftIds }),
    'id',
  );
  const parentIds = storedShifts.map((shift) => shift.id);
  return buildSchedule({
    rosterDays,
    storedShifts,
    leaveEntries: await store.list('leave_entry', range),
    overtimeEntries: await store.list('overtime_entry', { parentIds }),
    allowances: await store.list('allowance', { parentIds }),
    rateTables: await store.list('rate_table'),
    getHolidays: await loadHolidayLookup(account),
  });
}

/** While a new range loads, `data` is the previous range's and `isPlaceholderData` is true. */
export const useSchedule = ({ from, to }, options) =>
  useLocalQuery({
    key: ['schedule', from, to],
    topics: SCHEDULE_TOPICS,
    load: (account) => loadSchedule(account, { from, to }),
    placeholderData: keepPreviousData,
    ...options,
  });

/** Loads `{ unit, range, days }` together, so that a view never pairs a range with another's days. */
export const useSchedulePeriod = (unit, range) =>
  useLocalQuery({
    key: ['schedulePeriod', unit, range.from],
    topics: SCHEDULE_TOPICS,
    load: async (account) => ({
      unit,
      range,
      days: await loadSchedule(account, PERIOD_UNITS[unit].getLoadRange(range)),
    }),
    placeholderData: keepPreviousData,
  });
