import { fillField, getButton, getVisibleText, openTab, pressButton } from './support/actions';
import { test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import { NEXT_MONDAY, createAdmin } from './support/swaps';
import { createRecords } from '../dev/testAccounts.mjs';
import { addDays } from '../domain/calendar';
import { buildManualShift, buildPattern } from '../test/builders';

const roster = buildPattern(
  [['09:10-17:30', '09:10-17:30', '05:12-13:40', null, '09:10-17:30', '10:00-18:10', null]],
  { anchor_date: NEXT_MONDAY },
);

const postSwap = async (user, path, body = {}) => (await user.api.post(`/swaps${path}`, body)).data;

async function createShift(user, dayOffset, times, options) {
  const shift = buildManualShift(addDays(NEXT_MONDAY, dayOffset), times, options);
  await createRecords(user, { shift: [shift] });
  return shift.id;
}

const createOffer = async (user, ...shiftArguments) =>
  postSwap(user, '', { shift_id: await createShift(user, ...shiftArguments) });

async function createDepotMembers(createDriver) {
  const admin = await createAdmin(createDriver);
  const { depotId } = admin;
  const driver = await createDriver({ depotId, records: { roster_pattern: [roster] } });
  const colleague = await createDriver({
    depotId,
    name: 'Sample Colleague With-A-Long-Name',
    employee_id: 'D2077',
  });
  return { admin, driver, colleague };
}

async function captureAfter(page, text, name) {
  await getVisibleText(page, text).first().waitFor();
  await captureScreen(page, `swaps-${name}`);
}

test('taking and trading', async ({ createDriver, openPhone }) => {
  const { driver, colleague } = await createDepotMembers(createDriver);
  await createOffer(colleague, 3, '07:00-15:10', { routes: '431, 433', breaks: ['11:00-11:40'] });
  await createOffer(colleague, 6, '00:30-07:00', { routes: 'N10' });
  await createOffer(colleague, 7, '13:05-21:20', { routes: 'M30' });
  const page = await openPhone({ user: driver });

  await openTab(page, 'Swaps');
  await captureAfter(page, /^Overlaps your/, 'offers');
  await page.context().setOffline(true);
  await captureAfter(page, /You’re offline/, 'offline');
  await page.context().setOffline(false);
  await pressButton(page, /00:30 – 07:00/);
  await captureAfter(page, 'Rest warning', 'offer-detail');
  await pressButton(page, 'Take shift');
  await captureAfter(page, 'Take this shift?', 'take');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Trade for mine');
  await captureAfter(page, '05:12 – 13:40', 'pick-trade');
  await getButton(page, /05:12 – 13:40/)
    .first()
    .click();
  await captureAfter(page, 'Propose this trade?', 'propose-trade');
  await pressButton(page, 'Propose trade');
  await captureAfter(page, 'Trade proposed', 'trade-proposed');
});

test('offering and approving', async ({ createDriver, openPhone }) => {
  const { admin, driver, colleague } = await createDepotMembers(createDriver);
  const [declined, approved, pending, trade] = await Promise.all(
    [10, 13, 17, 20].map((dayOffset) =>
      createOffer(driver, dayOffset, '06:05-14:20', { routes: '438X, 601' }),
    ),
  );
  for (const { id } of [declined, approved, pending]) await postSwap(colleague, `/${id}/accept`);
  await postSwap(admin, `/${declined.id}/decline`, { reason: 'Not trained on route 601 yet.' });
  await postSwap(admin, `/${approved.id}/approve`);
  await postSwap(colleague, `/${trade.id}/accept`, {
    return_shift_id: await createShift(colleague, 24, '08:30-16:45', { routes: '431' }),
  });

  const page = await openPhone({ user: driver });
  await openTab(page, 'Swaps');
  await captureAfter(page, 'No shifts on offer', 'empty');
  await openTab(page, 'Mine');
  await captureAfter(page, 'Needs your answer', 'mine');
  await pressButton(page, /Needs your answer/);
  await captureAfter(page, 'Agree to trade', 'trade-answer');
  await pressButton(page, 'Back');
  await pressButton(page, /Declined/);
  await captureAfter(page, 'Offer it again', 'declined');
  await pressButton(page, 'Offer it again');
  await captureAfter(page, 'What happens next', 'offer');
  await pressButton(page, 'Back');
  await pressButton(page, 'Offer a shift');
  await captureAfter(page, '05:12 – 13:40', 'pick-offer');

  const adminPage = await openPhone({ user: admin });
  await openTab(adminPage, 'Approvals');
  await captureAfter(adminPage, '06:05 – 14:20', 'approvals');
  await openTab(adminPage, 'History');
  await captureAfter(adminPage, 'Declined', 'approvals-history');
  await openTab(adminPage, 'Waiting');
  await pressButton(adminPage, /06:05 – 14:20/);
  await captureAfter(adminPage, 'ID D2077', 'approval-detail');
  await pressButton(adminPage, 'Decline');
  await fillField(adminPage, 'Reason', 'Not trained on route 601 yet.');
  await captureAfter(adminPage, 'Decline this swap', 'decline');
});

test('a depot without an admin', async ({ createDriver, openPhone }) => {
  const page = await openPhone({ user: await createDriver() });

  await openTab(page, 'Swaps');
  await captureAfter(page, 'Swaps are off for now', 'no-admin');
});
