import pytest
from sqlalchemy import update

from dutyline.accounts.authentication import authenticate_token
from dutyline.swaps.closing import close_user_offers, expire_swaps
from dutyline.swaps.models import Swap
from tests.factories import begin_privileged_transaction
from tests.swaps.support import NEXT_DATE, SHIFT_DATE, read_refusal, set_expiry_in_past


async def get_outcome(driver, swap):
    current = await driver.get_swap(swap)
    return current["status"], current["close_cause"]


async def leave_depot(driver):
    async with begin_privileged_transaction() as session:
        await authenticate_token(session, driver.user.token)
        await close_user_offers(session, driver.user.id)


async def run_expiry():
    async with begin_privileged_transaction() as session:
        await expire_swaps(session)


@pytest.mark.parametrize(
    "changes", [{"sign_off": f"{SHIFT_DATE}T16:00"}, {"routes": ["M30"]}, {"status": "cancelled"}]
)
async def test_changing_an_offered_shift_cancels_the_offer(offerer, offer, changes):
    await offerer.push("shift", offer["given_shift_id"], "update", changes)

    assert await get_outcome(offerer, offer) == ("cancelled", "shift_changed")


async def test_changing_a_private_field_keeps_the_offer(offerer, offer):
    await offerer.push("shift", offer["given_shift_id"], "update", {"holiday_confirmed": True})

    assert await get_outcome(offerer, offer) == ("open", None)


async def test_leave_over_an_offered_shift_cancels_the_offer(offerer, offer):
    await offerer.create_leave(SHIFT_DATE)

    assert await get_outcome(offerer, offer) == ("cancelled", "shift_changed")


async def test_leave_on_another_date_keeps_the_offer(offerer, offer):
    await offerer.create_leave(NEXT_DATE)

    assert await get_outcome(offerer, offer) == ("open", None)


async def test_changing_the_return_shift_withdraws_the_trade(taker, proposed_trade):
    await taker.push("shift", proposed_trade["given_shift_id"], "update", {"routes": ["M30"]})

    assert await get_outcome(taker, proposed_trade) == ("withdrawn", "shift_changed")


async def test_offerer_leaving_the_depot_cancels_the_swap(offerer, taker, pending_swap):
    await leave_depot(offerer)

    assert await get_outcome(taker, pending_swap) == ("cancelled", "left_depot")


async def test_taker_leaving_the_depot_offers_the_shift_again(offerer, taker, pending_swap):
    await leave_depot(taker)

    assert [swap["status"] for swap in await offerer.list_swaps("mine")] == ["open", "withdrawn"]


async def test_offer_past_sign_on_is_not_listed(offer, colleague):
    await set_expiry_in_past(offer)

    assert await colleague.list_swaps("offers") == []


async def test_offer_past_sign_on_cannot_be_accepted(offer, taker):
    await set_expiry_in_past(offer)

    assert read_refusal(await taker.post(offer, "accept")) == (409, "offer_unavailable")


async def test_swap_past_sign_on_cannot_be_approved(approver, pending_swap):
    await set_expiry_in_past(pending_swap)

    assert read_refusal(await approver.post(pending_swap, "approve")) == (409, "swap_expired")


async def test_expiry_closes_an_offer_whose_shift_has_started(offerer, offer):
    started_shift = offer["shift"] | {"sign_on": "2024-07-01T07:00"}
    async with begin_privileged_transaction() as session:
        await session.execute(
            update(Swap).where(Swap.id == offer["id"]).values(shift_details=started_shift)
        )
    await set_expiry_in_past(offer)

    await run_expiry()

    assert [swap["status"] for swap in await offerer.list_swaps("mine")] == ["expired"]
    assert await offerer.list_notification_titles() == ["Swap expired"]


async def test_expiry_of_the_return_shift_offers_the_shift_again(offerer, proposed_trade):
    await set_expiry_in_past(proposed_trade)

    await run_expiry()

    assert [swap["status"] for swap in await offerer.list_swaps("mine")] == ["open", "expired"]


async def test_trade_expires_at_the_earlier_sign_on(offerer, taker):
    offer = await offerer.offer_shift(on=NEXT_DATE)
    shift_id = await taker.create_shift("12:00-20:00", SHIFT_DATE)

    trade = await taker.change_swap(offer, "accept", return_shift_id=shift_id)

    assert trade["expires_at"] == f"{SHIFT_DATE}T01:00:00Z"
