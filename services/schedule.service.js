import { keepPreviousData } from '@tanstack/react-query';
import differenceBy from 'lodash/differenceBy';
import memoize from 'lodash/memoize';

import { HOLIDAY_TOPICS, loadHolidayLookup } from './holidays.service';
import { useLocalQuery } from './localQuery';
import { memoizeUntilChange } from './storeCache';
import { selectPatternSummaries } from '../database/records';
import { listDates } from '../domain/calendar';
import { findPattern, generateRosterDay } from '../domain/roster';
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

/** Patterns are large and rarely change, so they are parsed once per change. */
export const loadPatterns = memoizeUntilChange(['roster_pattern'], (store) =>
  store.list('roster_pattern'),
);

const loadRateTables = memoizeUntilChange(['rate_table'], (store) => store.list('rate_table'));

const getPatternLoader = memoize((id) =>
  memoizeUntilChange(['roster_pattern'], (store) => store.get('roster_pattern', id)),
);

const loadRosterCache = memoizeUntilChange(['roster_pattern'], async (store) => ({
  summaries: await store.read(selectPatternSummaries),
  rosterByDate: new Map(),
}));

/** Reads only the patterns that decide a date of `range`, and generates each date once. */
async function loadRosterDays({ store, userId }, range) {
  const { summaries, rosterByDate } = await loadRosterCache(store);
  const dates = listDates(range);
  for (const date of dates) {
    if (rosterByDate.has(date)) continue;
    const summary = findPattern(summaries, date);
    const pattern = summary && (await getPatternLoader(summary.id)(store));
    rosterByDate.set(
      date,
      pattern ? generateRosterDay({ userId, patterns: [pattern], date }) : null,
    );
  }
  return dates.map((date) => ({ date, roster: rosterByDate.get(date) }));
}

/** Lists the stored shifts in `range`, and those of `rosterDays` that were moved out of it. */
async function loadStoredShifts(store, range, rosterDays) {
  const shifts = await store.list('shift', range);
  const rosterShifts = rosterDays.flatMap(({ roster }) => roster?.shifts ?? []);
  const ids = differenceBy(rosterShifts, shifts, 'id').map(({ id }) => id);
  return [...shifts, ...(await store.list('shift', { ids }))];
}

/** @returns {Promise<import('../domain/schedule').ScheduleDay[]>} One day per date of `range`. */
export async function loadSchedule(account, range) {
  const { store } = account;
  const rosterDays = await loadRosterDays(account, range);
  const storedShifts = await loadStoredShifts(store, range, rosterDays);
  const parentIds = storedShifts.map((shift) => shift.id);
  return buildSchedule({
    rosterDays,
    storedShifts,
    leaveEntries: await store.list('leave_entry', range),
    overtimeEntries: await store.list('overtime_entry', { parentIds }),
    allowances: await store.list('allowance', { parentIds }),
    rateTables: await loadRateTables(store),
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
