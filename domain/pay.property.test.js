import * as fc from 'fast-check';
import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';

import { addDays, toWallClock } from './calendar';
import { formatClockTime } from './format';
import { estimateShiftPay } from './pay';
import { MAX_BASE_RATE_MILLICENTS } from './rates';

const hundredths = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const clockTime = (min, max) => fc.integer({ min, max }).map(formatClockTime);

const rateTableArbitrary = fc.record({
  employment: fc.constantFrom('full_time', 'part_time', 'casual', 'standby'),
  base_rate_millicents: fc.integer({ min: 1, max: MAX_BASE_RATE_MILLICENTS }),
  sat_before_noon_multiplier: hundredths(1, 10),
  sat_after_noon_multiplier: hundredths(1, 10),
  sunday_multiplier: hundredths(1, 10),
  public_holiday_multiplier: hundredths(1, 10),
  casual_weekday_multiplier: hundredths(1, 10),
  casual_saturday_multiplier: hundredths(1, 10),
  casual_sunday_multiplier: hundredths(1, 10),
  casual_public_holiday_multiplier: hundredths(1, 10),
  casual_brackets_enabled: fc.boolean(),
  bracket_early_pct: hundredths(0, 200),
  bracket_late_pct: hundredths(0, 200),
  bracket_early_end: clockTime(0, 720),
  bracket_late_start: clockTime(720, 1439),
});

const inputArbitrary = fc
  .record({
    rateTable: rateTableArbitrary,
    date: fc.nat(1500).map((dayCount) => addDays('2024-01-01', dayCount)),
    signOn: fc.nat(30 * 60),
    length: fc.integer({ min: 1, max: 16 * 60 }),
    breakBounds: fc.uniqueArray(fc.nat(16 * 60), { maxLength: 8 }),
    paidFlags: fc.array(fc.boolean(), { minLength: 4, maxLength: 4 }),
    holidayStarts: fc.array(fc.constantFrom(null, null, '00:00', '19:00'), {
      minLength: 2,
      maxLength: 2,
    }),
  })
  .map(({ rateTable, date, signOn, length, breakBounds, paidFlags, holidayStarts }) => {
    const getTime = (offset) => toWallClock(date, signOn + offset);
    const breaks = chunk(sortBy(breakBounds.filter((offset) => offset <= length)), 2)
      .filter((bounds) => bounds.length === 2)
      .map(([start, end], index) => ({
        start: getTime(start),
        end: getTime(end),
        paid: paidFlags[index],
      }));
    return {
      rateTable,
      shift: { date, sign_on: getTime(0), sign_off: getTime(length), breaks: breaks.reverse() },
      holidays: holidayStarts
        .map((startTime, index) => ({ date: addDays(date, index), start_time: startTime }))
        .filter((holiday) => holiday.start_time),
    };
  });

// The reference shares no code with the engine: it uses Date, text comparison and BigInt.

const toHundredths = (value) => BigInt(value.toFixed(2).replace('.', ''));

/** Returns the category of one minute and its multiplier in basis points. */
function classifyMinute(instant, { rateTable: rates, holidays }) {
  const [date, time] = instant.toISOString().slice(0, 16).split('T');
  const isCasual = rates.employment === 'casual';
  const read = (name) => toHundredths(rates[`${name}_multiplier`]) * 100n;

  if (holidays.some((holiday) => holiday.date === date && time >= holiday.start_time)) {
    return ['public_holiday', read(isCasual ? 'casual_public_holiday' : 'public_holiday')];
  }
  if (instant.getUTCDay() === 0) return ['sunday', read(isCasual ? 'casual_sunday' : 'sunday')];
  if (instant.getUTCDay() === 6) {
    if (isCasual) return ['saturday', read('casual_saturday')];
    if (time < '12:00') return ['saturday_before_noon', read('sat_before_noon')];
    return ['saturday_after_noon', read('sat_after_noon')];
  }
  const weekday = isCasual ? read('casual_weekday') : 10_000n;
  const hasBrackets = !isCasual || rates.casual_brackets_enabled;
  if (hasBrackets && time < rates.bracket_early_end) {
    return ['weekday_early', weekday + toHundredths(rates.bracket_early_pct)];
  }
  if (hasBrackets && time >= rates.bracket_late_start) {
    return ['weekday_late', weekday + toHundredths(rates.bracket_late_pct)];
  }
  return ['weekday', weekday];
}

function priceMinuteByMinute(input) {
  const { shift, rateTable } = input;
  const runs = [];
  let currentRun = null;
  const endTime = Date.parse(`${shift.sign_off}Z`);
  for (let time = Date.parse(`${shift.sign_on}Z`); time < endTime; time += 60_000) {
    const clock = new Date(time).toISOString().slice(0, 16);
    if (shift.breaks.some(({ start, end, paid }) => !paid && start <= clock && clock < end)) {
      currentRun = null;
      continue;
    }
    const [category, basisPoints] = classifyMinute(new Date(time), input);
    if (currentRun?.category !== category || clock.endsWith('T00:00')) {
      currentRun = { start: clock, category, minutes: 0, numerator: 0n };
      runs.push(currentRun);
    }
    currentRun.minutes += 1;
    currentRun.numerator += BigInt(rateTable.base_rate_millicents) * basisPoints;
  }
  const divisor = 60n * 1000n * 10_000n;
  return runs.map(({ numerator, ...run }) => ({
    ...run,
    amount_cents: Number((numerator + divisor / 2n) / divisor),
  }));
}

const OPTIONS = { seed: 20270111, numRuns: 500 };

it('prices every segment as a minute-by-minute reference does', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      expect(estimateShiftPay(input).segments).toMatchObject(priceMinuteByMinute(input));
    }),
    OPTIONS,
  );
});

it('totals the amounts of the segments', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const pay = estimateShiftPay(input);
      const segmentCents = pay.segments.reduce((sum, segment) => sum + segment.amount_cents, 0);

      expect([pay.total_cents, pay.ordinary_cents + pay.penalty_cents]).toEqual([
        segmentCents,
        segmentCents,
      ]);
    }),
    OPTIONS,
  );
});
