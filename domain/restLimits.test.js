import { findProposalWarnings, findRestWarnings } from './restLimits';
import { buildManualShift } from '../test/builders';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const settings = { minimumRestMinutes: 600, timeZone: 'Australia/Sydney' };

const listMessages = (kind, shifts, overrides) =>
  findRestWarnings({ shifts, ...settings, ...overrides })
    .filter((warning) => warning.kind === kind)
    .map((warning) => warning.message);

const buildMondayShift = (times, ...breaks) => buildManualShift(MONDAY, times, { breaks });

describe('the minimum rest between shifts', () => {
  const lateShift = buildMondayShift('17:00-22:00');

  it('allows exactly the minimum', () => {
    expect(
      listMessages('minimum_rest', [lateShift, buildManualShift(TUESDAY, '08:00-12:00')]),
    ).toEqual([]);
  });

  it('warns one minute short of it', () => {
    expect(
      listMessages('minimum_rest', [lateShift, buildManualShift(TUESDAY, '07:59-12:00')]),
    ).toEqual(['Only 9 h 59 min rest between shifts. Your minimum is 10 h.']);
  });

  it('starts after overtime', () => {
    const shifts = [
      { ...lateShift, overtime_minutes: 30 },
      buildManualShift(TUESDAY, '08:00-12:00'),
    ];

    expect(listMessages('minimum_rest', shifts)).toEqual([
      'Only 9 h 30 min rest between shifts. Your minimum is 10 h.',
    ]);
  });

  it('is off at zero', () => {
    const shifts = [lateShift, buildMondayShift('22:00-23:00')];

    expect(listMessages('minimum_rest', shifts, { minimumRestMinutes: 0 })).toEqual([]);
  });

  it('loses an hour when daylight saving starts', () => {
    const shifts = [
      buildManualShift('2027-10-02', '17:00-22:00'),
      buildManualShift('2027-10-03', '08:00-12:00'),
    ];

    expect(listMessages('minimum_rest', shifts)).toEqual([
      'Only 9 h rest between shifts. Your minimum is 10 h.',
    ]);
  });

  it('gains an hour when daylight saving ends', () => {
    const shifts = [
      buildManualShift('2027-04-03', '17:00-22:00'),
      buildManualShift('2027-04-04', '07:00-12:00'),
    ];

    expect(listMessages('minimum_rest', shifts)).toEqual([]);
  });

  it('is unchanged on that night in a zone without daylight saving', () => {
    const shifts = [
      buildManualShift('2027-10-02', '17:00-22:00'),
      buildManualShift('2027-10-03', '08:00-12:00'),
    ];

    expect(listMessages('minimum_rest', shifts, { timeZone: 'Australia/Brisbane' })).toEqual([]);
  });
});

describe.each([
  {
    kind: 'work_in_5_5_hours',
    atLimit: [buildMondayShift('06:00-14:00', '11:15-12:00')],
    pastLimit: [buildMondayShift('06:00-14:00', '11:16-12:00')],
    message: '5 h 16 min of work in 5 h 30 min. The standard limit is 5 h 15 min.',
  },
  {
    kind: 'work_in_8_hours',
    atLimit: [buildMondayShift('06:00-14:00', '10:00-10:30')],
    pastLimit: [buildMondayShift('06:00-14:00', '10:00-10:29')],
    message: '7 h 31 min of work in 8 h. The standard limit is 7 h 30 min.',
  },
  {
    kind: 'work_in_11_hours',
    atLimit: [buildMondayShift('06:00-17:00', '09:30-10:00', '13:00-13:30')],
    pastLimit: [buildMondayShift('06:00-17:00', '09:30-10:00', '13:00-13:29')],
    message: '10 h 1 min of work in 11 h. The standard limit is 10 h.',
  },
  {
    kind: 'work_in_24_hours',
    atLimit: [buildMondayShift('12:00-20:00'), buildManualShift(TUESDAY, '08:00-14:00')],
    pastLimit: [buildMondayShift('12:00-20:00'), buildManualShift(TUESDAY, '07:59-14:00')],
    message: '12 h 1 min of work in 24 h. The standard limit is 12 h.',
  },
  {
    kind: 'continuous_rest',
    atLimit: [buildMondayShift('05:00-11:00'), buildMondayShift('17:00-22:00')],
    pastLimit: [buildMondayShift('05:00-11:00'), buildMondayShift('17:00-22:01')],
    message: 'No 7 h of continuous rest in 24 h.',
  },
])('$kind', ({ kind, atLimit, pastLimit, message }) => {
  it('allows the limit itself', () => {
    expect(listMessages(kind, atLimit)).toEqual([]);
  });

  it('warns one minute past the limit', () => {
    expect(listMessages(kind, pastLimit)).toEqual([message]);
  });
});

it.each([
  ['accepts 7 h', '18:00-23:00', 0],
  ['does not accept 6 h 59 min', '17:59-23:00', 1],
])('%s between shifts as continuous rest', (_, times, warningCount) => {
  const shifts = [buildMondayShift('05:00-11:00'), buildMondayShift(times)];

  expect(listMessages('continuous_rest', shifts)).toHaveLength(warningCount);
});

it('does not judge a shift without break data on breaks', () => {
  expect(findRestWarnings({ shifts: [buildMondayShift('06:00-17:00')], ...settings })).toEqual([]);
});

it('counts the repeated hour of a night shift when daylight saving ends', () => {
  const shift = buildManualShift('2027-04-03', '23:00-06:00', { breaks: ['03:30-04:00'] });

  expect(listMessages('work_in_5_5_hours', [shift])).toHaveLength(1);
});

describe('findProposalWarnings', () => {
  const shifts = [buildMondayShift('17:00-22:00'), buildManualShift(TUESDAY, '06:00-10:00')];

  it('leaves out warnings that the proposal has no part in', () => {
    const proposedShifts = [buildManualShift('2027-01-13', '12:00-16:00')];

    expect(findProposalWarnings({ shifts, proposedShifts, ...settings })).toEqual([]);
  });

  it('replaces the shift that has the same id', () => {
    const proposedShifts = [buildManualShift(TUESDAY, '08:00-12:00', { id: shifts[1].id })];

    expect(findProposalWarnings({ shifts, proposedShifts, ...settings })).toEqual([]);
  });
});
