import { getVisibleText, openTab, pressButton } from './actions';
import { expect } from './fixtures';
import { addDays, getDatePart, getWeekRange } from '../../domain/calendar';
import { instantToWallClock } from '../../domain/timeZone';

// The server expires offers by its own clock, so swap tests use next week's dates.
const today = getDatePart(instantToWallClock(Date.now(), 'Australia/Sydney'));
export const NEXT_MONDAY = addDays(getWeekRange(today).from, 7);

export const createAdmin = (createDriver) =>
  createDriver({
    name: 'Sample Admin',
    isAdmin: true,
    profile: { is_driver: false },
    records: { rate_table: [] },
  });

export async function openNextWeek(page) {
  await openTab(page, 'Roster');
  await pressButton(page, 'Next week');
}

export async function approveSwap(adminPage) {
  await openTab(adminPage, 'Approvals');
  await pressButton(adminPage, 'Approve');
  await pressButton(adminPage, 'Approve swap');
  await expect(getVisibleText(adminPage, 'No swaps to approve')).toBeVisible();
}
