import { getNextSaveInstant, listRosters } from './rosterVersions';
import { buildPattern } from '../test/builders';

const buildRoster = (name, overrides) =>
  buildPattern([Array(7).fill('06:00-14:00')], { name, ...overrides });

it('saves after the last pattern when the clock is behind it', () => {
  const patterns = [buildRoster('Term', { saved_at: '2027-03-01T00:00:00Z' })];

  const instant = getNextSaveInstant(patterns, Date.parse('2027-02-01T00:00:00Z'));

  expect(instant).toBe('2027-03-01T00:00:00.001Z');
});

it('lists the roster in effect, then upcoming, overridden and ended ones', () => {
  const patterns = [
    buildRoster('Summer', { effective_to: '2027-01-24' }),
    buildRoster('Old term'),
    buildRoster('Autumn', { effective_from: '2027-04-12' }),
    buildRoster('Term', { imported_at: '2027-01-02T00:00:00Z' }),
  ];

  const rosters = listRosters(patterns, '2027-02-01');

  expect(rosters.map(({ current, status }) => [current.name, status])).toEqual([
    ['Term', 'in_effect'],
    ['Autumn', 'upcoming'],
    ['Old term', 'overridden'],
    ['Summer', 'ended'],
  ]);
});

it('omits a version that a later one replaces from its first day', () => {
  const original = buildRoster('Term');
  const correction = { ...original, id: 'correction', saved_at: '2027-01-05T00:00:00Z' };

  expect(listRosters([original, correction], '2027-02-01')[0].versions).toEqual([correction]);
});
