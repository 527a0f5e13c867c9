// Valid records for tests and seed data.
import { v4 as createId } from 'uuid';

import { EMPTY_BREAK_FORM, EMPTY_DUTY_FORM, parseDutyForm } from '../domain/dutyForm';
import { DEFAULT_RATES } from '../domain/rates';
import { buildShift } from '../domain/shift';

export const USER_ID = '7b0d5e0e-3c1f-4a56-9d1c-2f6a8e4b9c01';
export const DEPOT_ID = '1f3e9a52-8c47-4b0d-a6e1-5d2c7b9f4e02';

export const buildProfile = (overrides) => ({
  id: USER_ID,
  email: 'driver@example.com',
  employee_id: 'D1042',
  name: 'Test Driver',
  phone: null,
  emergency_contact: null,
  is_driver: true,
  role: 'driver',
  depot_id: DEPOT_ID,
  ...overrides,
});

export const buildRateTable = (overrides) => ({
  id: createId(),
  effective_from: '2020-01-01',
  employment: 'full_time',
  holiday_state: 'NSW',
  base_rate_millicents: 3_000_000,
  ...DEFAULT_RATES,
  ...overrides,
});

/** `times` is like `08:00-16:00`, and so is each of `breaks`. */
export function buildDuty(times, { breaks = [], routes = '', duty_number = '' } = {}) {
  const [sign_on, sign_off] = times.split('-');
  return parseDutyForm({
    ...EMPTY_DUTY_FORM,
    sign_on,
    sign_off,
    routes,
    duty_number,
    breaks: breaks.map((interval) => {
      const [start, end] = interval.split('-');
      return { ...EMPTY_BREAK_FORM, start, end };
    }),
  });
}

export function buildManualShift(date, times, { breaks, routes, duty_number, ...overrides } = {}) {
  const duty = buildDuty(times, { breaks, routes, duty_number });
  return { ...buildShift({ id: createId(), duty, date, source: 'manual' }), ...overrides };
}

const DAY_OFF = { sign_on_minutes: null, sign_off_minutes: null, breaks: [], routes: [] };

/** `lines` has one array per line, holding for each day a duty, its times, or null for a day off. */
export function buildPattern(lines, overrides) {
  const anchorDate = overrides?.anchor_date ?? '2027-01-04';
  return {
    id: createId(),
    roster_id: createId(),
    name: 'Term roster',
    source_file: null,
    imported_at: '2027-01-01T00:00:00Z',
    saved_at: '2027-01-01T00:00:00Z',
    effective_from: anchorDate,
    effective_to: null,
    line_count: lines.length,
    days_per_line: lines[0].length,
    anchor_line: 1,
    anchor_date: anchorDate,
    lines: lines.flatMap((days, lineIndex) =>
      days.map((day, dayIndex) => ({
        line_no: lineIndex + 1,
        line_label: String(lineIndex + 1),
        day_index: dayIndex,
        day_code: null,
        duty_number: null,
        ...(typeof day === 'string' ? buildDuty(day) : (day ?? DAY_OFF)),
      })),
    ),
    ...overrides,
  };
}
