// Works out what a change of roster does to the shifts that are already stored.
import filter from 'lodash/filter';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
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
 * @property {Shift} [displacedShift] Another shift of the new roster, which overlaps `storedShift`.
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

/** Compares a stored roster shift with the new roster's shift of the same id. */
function findRosterConflict(storedShift, { userId, patterns, getNewShifts, isCorrection }) {
  if (storedShift.source !== 'roster' || storedShift.status === 'swapped_out') return null;
  const date = findRosterDate(userId, storedShift);
  const newShifts = date && getNewShifts(date);
  if (!newShifts) return null;

  const hasSameId = (shift) => shift.id === storedShift.id;
  const rosterShift = newShifts.find(hasSameId);
  const oldRosterShift = listRosterShifts(userId, patterns, date).find(hasSameId);
  if (isCorrection && isSameShift(oldRosterShift, rosterShift)) return null;
  if (isSameShift(storedShift, rosterShift)) return null;

  const isFromOtherImport = isCorrection && !isSameShift(storedShift, oldRosterShift);
  const isKeptByDefault = storedShift.edited || isFromOtherImport;
  return { date, storedShift, rosterShift, isKeptByDefault };
}

/** Returns the new roster's shift that overlaps one that the driver added, took or moved. */
function findDisplacedShift(storedShift, { userId, patterns, getNewShifts, isCorrection }) {
  const isDriversOwn = storedShift.source !== 'roster' || storedShift.edited;
  if (!isDriversOwn || storedShift.status !== 'planned') return undefined;

  const isOverlap = (shift) => shift.id !== storedShift.id && doShiftsOverlap(shift, storedShift);
  const rosterShift = getNewShifts(storedShift.date)?.find(isOverlap);
  const oldRosterShift = listRosterShifts(userId, patterns, storedShift.date).find(isOverlap);
  return isCorrection && isSameShift(oldRosterShift, rosterShift) ? undefined : rosterShift;
}

/**
 * `getNewShifts(date)` lists the new roster's shifts, or is null where the change does not apply.
 * With `isCorrection`, a shift that another import stored is kept like an edited one.
 */
function listConflicts({ storedShifts, ...context }) {
  const rosterConflictsById = new Map(
    storedShifts.map((shift) => [shift.id, findRosterConflict(shift, context)]),
  );
  function isOverriddenByStoredShift({ id }) {
    const conflict = rosterConflictsById.get(id);
    return conflict ? conflict.isKeptByDefault : rosterConflictsById.has(id);
  }

  function findConflict(storedShift) {
    const rosterConflict = rosterConflictsById.get(storedShift.id);
    const displacedShift = findDisplacedShift(storedShift, context);
    if (!displacedShift || isOverriddenByStoredShift(displacedShift)) return rosterConflict;
    const overlapConflict = { date: storedShift.date, storedShift, rosterShift: displacedShift };
    return { ...(rosterConflict ?? overlapConflict), displacedShift, isKeptByDefault: true };
  }

  return sortBy(storedShifts.map(findConflict).filter(Boolean), 'date');
}

/** Cancels each new shift that has the times of a swapped-out shift, under another id. */
function cancelSwappedOutRepeats({ storedShifts, getNewShifts }) {
  const storedIds = new Set(storedShifts.map((shift) => shift.id));
  return storedShifts
    .filter((shift) => shift.status === 'swapped_out')
    .flatMap(({ date, sign_on, sign_off }) => filter(getNewShifts(date), { sign_on, sign_off }))
    .filter((shift) => !storedIds.has(shift.id))
    .map((shift) => cancelShift(shift, true));
}

const buildPlan = (context, newShifts = []) => ({
  newShifts: [...newShifts, ...cancelSwappedOutRepeats(context)],
  conflicts: listConflicts(context),
});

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
  return buildPlan({ ...context, getNewShifts });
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
  return buildPlan(
    { ...context, getNewShifts: (date) => shiftsByDate.get(date) },
    shiftsToStore.filter((shift) => !storedShiftsById[shift.id]),
  );
}

/** `choices` maps a stored shift's id to true for "Keep mine" and false for "Use new roster". */
export const isShiftKept = (conflict, choices) =>
  choices[conflict.storedShift.id] ?? conflict.isKeptByDefault;

/** A roster shift with another id cannot replace the stored one, which is cancelled instead. */
const replaceStoredShift = ({ storedShift, rosterShift }) =>
  rosterShift?.id === storedShift.id
    ? { ...storedShift, ...pick(rosterShift, [...ROSTERED_FIELDS, 'status', 'edited']) }
    : cancelShift(storedShift);

/** Lists the shifts to create or update, each as it will be stored. The last write of an id wins. */
export function listShiftWrites({ newShifts, conflicts }, choices = {}) {
  const [kept, replaced] = partition(conflicts, (conflict) => isShiftKept(conflict, choices));
  const keptIds = new Set(kept.map(({ storedShift }) => storedShift.id));
  const displacedShifts = kept
    .map(({ displacedShift }) => displacedShift)
    .filter((shift) => shift && !keptIds.has(shift.id));
  const writes = [
    ...newShifts,
    ...replaced.map(replaceStoredShift),
    ...displacedShifts.map((shift) => cancelShift(shift, true)),
  ];
  return Object.values(keyBy(writes, 'id'));
}
