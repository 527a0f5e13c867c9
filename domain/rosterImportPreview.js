// What the driver's days look like before and after a roster is saved.
import groupBy from 'lodash/groupBy';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import zip from 'lodash/zip';

import { addDays, listDates } from './calendar';
import { generateRosterDay } from './roster';
import { isSameShift, listShiftWrites } from './rosterImportPlan';

const FIRST_DAY_COUNT = 14;
export const COMPARED_WEEK_COUNT = 8;

function createDayReader({ userId, patterns, storedShifts }) {
  const storedIds = new Set(storedShifts.map((shift) => shift.id));
  const storedShiftsByDate = groupBy(storedShifts, 'date');
  return (date) => {
    const roster = generateRosterDay({ userId, patterns, date });
    const generatedShifts = (roster?.shifts ?? []).filter((shift) => !storedIds.has(shift.id));
    const shifts = sortBy([...generatedShifts, ...(storedShiftsByDate[date] ?? [])], 'sign_on');
    return {
      date,
      roster,
      shifts: shifts.filter((shift) => shift.status === 'planned'),
      isSwappedOut: shifts.some((shift) => shift.status === 'swapped_out'),
    };
  };
}

const listFirstDates = ({ from, to }, dayCount) =>
  listDates({ from, to: min([addDays(from, dayCount - 1), to ?? undefined]) });

const isChanged = ({ before, after }) =>
  (before.roster || before.shifts.length > 0) &&
  zip(before.shifts, after.shifts).some(([first, second]) => !isSameShift(first, second));

/**
 * Returns the new roster's `firstDays`, and as `changes` each coming day whose known shifts differ.
 * A day is `{ date, roster, shifts, isSwappedOut }`, and a change is `{ before, after }`.
 */
export function previewProposal(proposal, { choices, today }) {
  const { userId, patterns, newPatterns, storedShifts, plan, period } = proposal;
  const readOldDay = createDayReader({ userId, patterns, storedShifts });
  const readNewDay = createDayReader({
    userId,
    patterns: newPatterns,
    storedShifts: unionBy(listShiftWrites(plan, choices), storedShifts, 'id'),
  });
  const comingPeriod = { ...period, from: period.from > today ? period.from : today };
  return {
    firstDays: listFirstDates(period, FIRST_DAY_COUNT).map(readNewDay),
    changes: listFirstDates(comingPeriod, COMPARED_WEEK_COUNT * 7)
      .map((date) => ({ before: readOldDay(date), after: readNewDay(date) }))
      .filter(isChanged),
  };
}
