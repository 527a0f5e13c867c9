// Works out what a change of roster does to the shifts that are already stored.
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { addDays } from './calendar';
import { getRosterShiftId } from './recordIds';
import { findPattern, generateRosterDay } from './roster';
import { buildShift, doShiftsOverlap } from './shift';

/**
 * @typedef {import('./shift').Shift} Shift
 *
 * @typedef {object} Conflict A stored shift that differs from the new roster.
 * @property {string} date The roster date, which a moved shift no longer has.
 * @property {Shift} storedShift
 * @property {Shift | undefined} rosterShift Undefined if the new roster has no shift there.
 * @property {boolean} isKeptByDefault
 *
 * @typedef {object} RosterPlan
 * @property {Shift[]} newShifts The shifts to store whatever the driver chooses.
 * @property {Conflict[]} conflicts
 */

/** How far from its roster date a moved shift is still recognised. */
export const MAX_MOVE_DAY_COUNT = 366;
const MAX_SHIFTS_PER_DAY = 2;
const ROSTERED_FIELDS = ['date', 'sign_on', 'sign_off', 'breaks', 'routes', 'duty_number'];

const getComparedFields = (shift) =>
  shift?.status === 'planned' && {
    ...pick(shift, ROSTERED_FIELDS),
    breaks: sortBy(shift.breaks, 'start').map((item) =>
      pick(item, 'start', 'end', 'paid', 'outside_depot'),
    ),
  };

/** A cancelled shift is the same as none. */
export const isSameShift = (first, second) =>
  isEqual(getComparedFields(first) || null, getComparedFields(second) || null);

const cancelShift = (shift, edited = false) => ({ ...shift, status: 'cancelled', edited });

const listRosterShifts = (userId, patterns, date) =>
  generateRosterDay({ userId, patterns, date })?.shifts ?? [];

/** Returns the date that a roster shift's id was derived from, searching out from its own. */
function findRosterDate(userId, shift) {
  const isRosteredOn = (date) =>
    range(MAX_SHIFTS_PER_DAY).some((index) => getRosterShiftId(userId, date, index) === shift.id);
  for (let offset = 0; offset <= MAX_MOVE_DAY_COUNT; offset += 1) {
    const date = [addDays(shift.date, offset), addDays(shift.date, -offset)].find(isRosteredOn);
    if (date) return date;
  }
  return null;
}

/**
 * `getNewShifts(date)` lists the new roster's shifts, or is null where the change does not apply.
 * With `isCorrection`, a shift that another import stored is kept like an edited one.
 */
function listConflicts({ userId, patterns, storedShifts, getNewShifts, isCorrection }) {
  const storedIds = new Set(storedShifts.map((shift) => shift.id));

  function findConflict(storedShift) {
    const isRostered = storedShift.source === 'roster';
    const date = isRostered ? findRosterDate(userId, storedShift) : storedShift.date;
    const newShifts = date && getNewShifts(date);
    if (!newShifts) return null;

    const isCounterpart = (shift) =>
      isRostered
        ? shift.id === storedShift.id
        : !storedIds.has(shift.id) && doShiftsOverlap(shift, storedShift);
    const rosterShift = newShifts.find(isCounterpart);
    const oldRosterShift = listRosterShifts(userId, patterns, date).find(isCounterpart);
    if (isCorrection && isSameShift(oldRosterShift, rosterShift)) return null;

    const conflict = { date, storedShift, rosterShift };
    if (!isRostered) {
      const isClash = rosterShift && storedShift.status === 'planned';
      return isClash ? { ...conflict, isKeptByDefault: true } : null;
    }
    if (isSameShift(storedShift, rosterShift)) return null;
    const isFromOtherImport = isCorrection && !isSameShift(storedShift, oldRosterShift);
    return { ...conflict, isKeptByDefault: storedShift.edited || isFromOtherImport };
  }

  const changeableShifts = storedShifts.filter((shift) => shift.status !== 'swapped_out');
  return sortBy(changeableShifts.map(findConflict).filter(Boolean), 'date');
}

/**
 * Plans replacing `patterns` with `newPatterns`, for the dates from `from`.
 * @returns {RosterPlan}
 */
export function planPatternChange({ newPatterns, from, ...context }) {
  const { userId, patterns } = context;
  const getNewShifts = (date) =>
    date >= from && findPattern(patterns, date) !== findPattern(newPatterns, date)
      ? listRosterShifts(userId, newPatterns, date)
      : null;
  return { newShifts: [], conflicts: listConflicts({ ...context, getNewShifts }) };
}

/**
 * Plans storing `datedDays`, each `{ date, duty }`, over whatever the patterns roster.
 * @returns {RosterPlan}
 */
export function planDatedImport({ datedDays, ...context }) {
  const { userId, patterns, storedShifts } = context;
  const storedShiftsById = keyBy(storedShifts, 'id');
  const shiftsByDate = new Map(
    datedDays.map(({ date, duty }) => {
      const id = getRosterShiftId(userId, date, 0);
      return [date, duty ? [buildShift({ id, duty, date, source: 'roster' })] : []];
    }),
  );
  const shiftsToStore = [...shiftsByDate].flatMap(([date, shifts]) => {
    const displacedShifts = listRosterShifts(userId, patterns, date).slice(shifts.length);
    return [...shifts, ...displacedShifts.map((shift) => cancelShift(shift))];
  });
  return {
    newShifts: shiftsToStore.filter((shift) => !storedShiftsById[shift.id]),
    conflicts: listConflicts({ ...context, getNewShifts: (date) => shiftsByDate.get(date) }),
  };
}

/** `choices` maps a stored shift's id to true for "Keep mine" and false for "Use new roster". */
export const isShiftKept = (conflict, choices) =>
  choices[conflict.storedShift.id] ?? conflict.isKeptByDefault;

function resolveConflict({ storedShift, rosterShift }, isKept) {
  // A shift that the driver added has an id of its own, so one of the two has to be cancelled.
  if (storedShift.source !== 'roster') {
    return isKept ? cancelShift(rosterShift, true) : cancelShift(storedShift);
  }
  if (isKept) return [];
  if (!rosterShift) return cancelShift(storedShift);
  return { ...storedShift, ...pick(rosterShift, [...ROSTERED_FIELDS, 'status', 'edited']) };
}

/** Lists the shifts to create or update, each as it will be stored. */
export function listShiftWrites({ newShifts, conflicts }, choices = {}) {
  const resolvedShifts = conflicts.flatMap((conflict) =>
    resolveConflict(conflict, isShiftKept(conflict, choices)),
  );
  return Object.values(keyBy([...newShifts, ...resolvedShifts], 'id'));
}
