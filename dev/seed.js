// Sample accounts for development. Their sign-in codes are printed by `npm run dev`.
import { runSql } from './postgres.mjs';
import { createUser } from './testAccounts.mjs';
import { addDays, getDatePart, getWeekRange } from '../domain/calendar';
import { instantToWallClock } from '../domain/timeZone';
import { buildManualShift, buildRateTable } from '../test/builders';
import { buildSampleRoster } from '../test/sampleRoster';

export const TEST_LOGINS = {
  driver: { email: 'driver@example.com', employee_id: 'D1001', name: 'Sample Driver' },
  casual: { email: 'casual@example.com', employee_id: 'C2002', name: 'Casual Driver' },
  admin: { email: 'admin@example.com', employee_id: 'A3003', name: 'Sample Admin' },
};

const RATES = { base_rate_millicents: 3_400_000, meal_allowance_cents: 1672 };

export async function seedIfEmpty(stack) {
  const users = await runSql(stack.environment.DATABASE_URL, 'SELECT FROM users LIMIT 1');
  if (users.length > 0) return;

  const today = getDatePart(instantToWallClock(Date.now(), 'Australia/Sydney'));
  const monday = getWeekRange(today).from;
  const admin = await createUser(stack, {
    ...TEST_LOGINS.admin,
    isAdmin: true,
    profile: { is_driver: false },
    depot: { name: 'Riverside Depot', suburb: 'Parramatta', state: 'NSW' },
  });
  await createUser(stack, {
    ...TEST_LOGINS.driver,
    depotId: admin.depotId,
    records: {
      rate_table: [buildRateTable(RATES)],
      roster_pattern: [buildSampleRoster({ anchor_date: addDays(monday, -77) })],
    },
  });
  await createUser(stack, {
    ...TEST_LOGINS.casual,
    depotId: admin.depotId,
    records: {
      rate_table: [buildRateTable({ ...RATES, employment: 'casual' })],
      shift: [1, 2, 8].map((offset) =>
        buildManualShift(addDays(monday, offset), '06:45-09:15', { routes: '612S' }),
      ),
    },
  });
}
