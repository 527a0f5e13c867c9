import {
  CALENDAR_WEEK_CYCLE,
  formatFinancialYear,
  formatPeriodOffset,
  getPayPeriod,
  isCalendarWeekCycle,
  listFinancialYearMonths,
  listPeriodPage,
} from './payPeriods';

const WEDNESDAY_FORTNIGHTS = { pay_period_days: 14, pay_period_start: '2027-01-06' };

it.each([
  ['its first day', '2027-01-06', { from: '2027-01-06', to: '2027-01-19' }],
  ['its last day', '2027-01-19', { from: '2027-01-06', to: '2027-01-19' }],
  ['a day before the start date', '2027-01-05', { from: '2026-12-23', to: '2027-01-05' }],
  ['a daylight saving change', '2027-04-04', { from: '2027-03-31', to: '2027-04-13' }],
])('finds the fortnight of %s', (_name, date, expected) => {
  expect(getPayPeriod(WEDNESDAY_FORTNIGHTS, date)).toEqual(expected);
});

it.each([
  [7, '2023-05-01', true],
  [7, '2027-01-10', false],
  [14, '2027-01-04', false],
])('compares %i days from %s with the calendar week', (days, start, expected) => {
  expect(isCalendarWeekCycle({ pay_period_days: days, pay_period_start: start })).toBe(expected);
});

it.each([
  ['2027-01-27', '2027-01-25'],
  ['2026-12-07', '2027-01-25'],
  ['2026-12-06', '2026-11-30'],
  ['2027-02-01', '2027-03-22'],
])('ends the page that holds %s with the week of %s', (date, expected) => {
  const page = listPeriodPage({
    cycle: CALENDAR_WEEK_CYCLE,
    date,
    today: '2027-01-27',
    pageSize: 8,
  });

  expect(page.at(-1).from).toBe(expected);
});

it.each([
  [-2, '2 weeks ago'],
  [-1, 'Last week'],
  [0, 'This week'],
  [3, 'In 3 weeks'],
])('formats offset %i as %s', (offset, expected) => {
  expect(formatPeriodOffset(offset, 'week')).toBe(expected);
});

it.each([
  ['2027-06-30', '2026–27'],
  ['2027-07-01', '2027–28'],
])('puts %s in financial year %s', (date, expected) => {
  expect(formatFinancialYear(date)).toBe(expected);
});

it('lists the months of the financial year so far', () => {
  expect(listFinancialYearMonths('2027-08-01')).toEqual([
    { from: '2027-07-01', to: '2027-07-31' },
    { from: '2027-08-01', to: '2027-08-31' },
  ]);
});
