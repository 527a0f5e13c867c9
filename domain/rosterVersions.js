// A roster is the patterns that share a `roster_id`. Each of them is one immutable version.
import findLast from 'lodash/findLast';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';

import { findPattern, isSupersededOn } from './roster';

/** @typedef {import('./roster').RosterPattern} RosterPattern */

const STATUS_ORDER = ['in_effect', 'upcoming', 'overridden', 'ended'];
const IDENTITY_FIELDS = ['id', 'sync', 'roster_id', 'imported_at', 'saved_at', 'source_file'];

/** Returns `now` as an instant, moved past every saved pattern's if the clock is behind them. */
export function getNextSaveInstant(patterns, now) {
  const savedTimes = patterns.flatMap(({ imported_at, saved_at }) => [imported_at, saved_at]);
  return new Date(Math.max(now, ...savedTimes.map((time) => Date.parse(time) + 1))).toISOString();
}

/** Lists the versions of one roster that still decide some date, oldest first. */
export const listVersions = (patterns, rosterId) =>
  sortBy(
    patterns.filter(
      (pattern) =>
        pattern.roster_id === rosterId &&
        !isSupersededOn(pattern, patterns, pattern.effective_from),
    ),
    'effective_from',
  );

export const findVersionOn = (versions, date) =>
  findLast(versions, (version) => version.effective_from <= date) ?? versions[0];

function getRosterStatus({ id, from, to }, patterns, today) {
  if (findPattern(patterns, today)?.roster_id === id) return 'in_effect';
  if (from > today) return 'upcoming';
  return to && to < today ? 'ended' : 'overridden';
}

/**
 * Lists each roster as `{ id, versions, current, from, to, status }`, the one in effect first.
 * @param {RosterPattern[]} patterns
 */
export function listRosters(patterns, today) {
  const rosters = Object.keys(groupBy(patterns, 'roster_id')).map((id) => {
    const versions = listVersions(patterns, id);
    const period = { id, from: versions[0].effective_from, to: versions.at(-1).effective_to };
    const status = getRosterStatus(period, patterns, today);
    return { ...period, versions, current: findVersionOn(versions, today), status };
  });
  return sortBy(rosters, [
    (roster) => STATUS_ORDER.indexOf(roster.status),
    (roster) => -Date.parse(roster.current.imported_at),
  ]);
}

/** Returns the fields of the version that ends a roster after `lastDate`. */
export const buildEndedVersion = (patterns, { rosterId, lastDate, now }) => ({
  ...omit(findVersionOn(listVersions(patterns, rosterId), lastDate), 'id', 'sync'),
  effective_to: lastDate,
  saved_at: getNextSaveInstant(patterns, now),
});

/** Returns whether `pattern` repeats the last import, so that saving it would change nothing. */
export function isRepeatedImport(patterns, pattern) {
  const lastImport = maxBy(patterns, ({ imported_at }) => Date.parse(imported_at));
  const versions = lastImport ? listVersions(patterns, lastImport.roster_id) : [];
  return (
    versions.length === 1 &&
    isEqual(omit(versions[0], IDENTITY_FIELDS), omit(pattern, IDENTITY_FIELDS))
  );
}
