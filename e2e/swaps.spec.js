import { getButton, getVisibleText, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { NEXT_MONDAY, approveSwap, createAdmin, openNextWeek } from './support/swaps';
import { listMail } from '../dev/testAccounts.mjs';
import { addDays } from '../domain/calendar';
import { buildPattern } from '../test/builders';

// The estimates must hold when next Wednesday is a public holiday.
const RATES = { public_holiday_multiplier: 1 };

/** Builds a roster whose only shift is on next Wednesday. */
const buildWednesdayRoster = (times) =>
  buildPattern([[null, null, times, null, null, null, null]], {
    anchor_date: NEXT_MONDAY,
    effective_to: addDays(NEXT_MONDAY, 6),
  });

/** Opens a phone each for an offerer at $30/h, a taker at $40/h and their depot's admin. */
async function openDepotPhones({ createDriver, openPhone, takerRosters = [] }) {
  const admin = await createAdmin(createDriver);
  const offerer = await createDriver({
    name: 'Test Offerer',
    depotId: admin.depotId,
    rates: RATES,
    records: { roster_pattern: [buildWednesdayRoster('07:00-15:00')] },
  });
  const taker = await createDriver({
    name: 'Sample Taker',
    depotId: admin.depotId,
    rates: { ...RATES, base_rate_millicents: 4_000_000 },
    records: { roster_pattern: takerRosters },
  });
  const [offererPage, takerPage, adminPage] = await Promise.all(
    [offerer, taker, admin].map((user) => openPhone({ user })),
  );
  return { taker, offererPage, takerPage, adminPage };
}

async function offerShift(page) {
  await openTab(page, 'Swaps');
  await pressButton(page, 'Offer a shift');
  await pressButton(page, /07:00 – 15:00/);
  await pressButton(page, 'Offer to the depot');
  await expect(getVisibleText(page, 'On offer')).toBeVisible();
}

async function returnToNextWeek(page) {
  await pressButton(page, 'Back');
  await openNextWeek(page);
}

test('acceptance 11: an approved swap moves the shift to the taker', async ({
  createDriver,
  openPhone,
  services,
}) => {
  const { taker, offererPage, takerPage, adminPage } = await openDepotPhones({
    createDriver,
    openPhone,
  });
  await offerShift(offererPage);

  await openTab(takerPage, 'Swaps');
  await pressButton(takerPage, 'Take shift');
  await pressButton(takerPage, 'Take it');
  await expect(getVisibleText(takerPage, 'Pending approval')).toBeVisible();
  await approveSwap(adminPage);

  await returnToNextWeek(takerPage);
  await expect(getButton(takerPage, /^Wed .*07:00 – 15:00.*\$320\.00$/)).toBeVisible();
  await returnToNextWeek(offererPage);
  await expect(getVisibleText(offererPage, 'Swapped out · 07:00 – 15:00')).toBeVisible();
  await expect(offererPage.getByLabel(/^Week total: \$0\.00/)).toBeVisible();
  await expect
    .poll(async () => (await listMail(services, taker.email)).at(-1).text)
    .toContain('You now work Wed');
});

test('an approved trade exchanges two overlapping shifts', async ({ createDriver, openPhone }) => {
  const { offererPage, takerPage, adminPage } = await openDepotPhones({
    createDriver,
    openPhone,
    takerRosters: [buildWednesdayRoster('10:00-14:00')],
  });
  await offerShift(offererPage);

  await openTab(takerPage, 'Swaps');
  await pressButton(takerPage, 'Trade for mine');
  await pressButton(takerPage, /^Wed.* 10:00 – 14:00/);
  await pressButton(takerPage, 'Propose trade');
  await pressButton(offererPage, 'Agree to trade');
  await approveSwap(adminPage);

  await returnToNextWeek(takerPage);
  await expect(getButton(takerPage, /^Wed .*07:00 – 15:00.*\$320\.00$/)).toBeVisible();
  await expect(getVisibleText(takerPage, 'Swapped out · 10:00 – 14:00')).toBeVisible();
  await returnToNextWeek(offererPage);
  await expect(getButton(offererPage, /^Wed .*10:00 – 14:00.*\$120\.00$/)).toBeVisible();
  await expect(getVisibleText(offererPage, 'Swapped out · 07:00 – 15:00')).toBeVisible();
});

test('an edit made offline does not bring back a swapped-out shift', async ({
  createDriver,
  openPhone,
}) => {
  const { taker, offererPage, adminPage } = await openDepotPhones({ createDriver, openPhone });
  await offerShift(offererPage);
  await returnToNextWeek(offererPage);
  await offererPage.context().setOffline(true);
  await pressButton(offererPage, /^Wed .*07:00 – 15:00/);
  await pressButton(offererPage, /Remove shift/);
  await pressButton(offererPage, 'Restore shift');
  const [offer] = (await taker.api.get('/swaps/offers')).data.items;
  await taker.api.post(`/swaps/${offer.id}/accept`, {});
  await approveSwap(adminPage);

  await offererPage.context().setOffline(false);

  await expect(getVisibleText(offererPage, /Another driver works this shift now/)).toBeVisible();
  await pressButton(offererPage, 'Back');
  await expect(offererPage.getByLabel(/^Week total: \$0\.00/)).toBeVisible();
});
