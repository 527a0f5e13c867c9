import pytest

from tests.swaps.support import NEXT_DATE, PREVIOUS_DATE, read_refusal


async def test_accept_sends_the_swap_to_the_admin(approver, pending_swap):
    [swap] = await approver.list_swaps("pending")

    assert swap["id"] == pending_swap["id"]
    assert swap["offerer_member"] == {"name": "Test Offerer", "employee_id": "E1234"}
    assert swap["taker_member"] == {"name": "Sample Taker", "employee_id": "E1234"}


async def test_accept_notifies_the_offerer_and_the_admin(offerer, approver, pending_swap):
    assert await offerer.list_notification_titles() == ["Your offer was accepted"]
    assert await approver.list_notification_titles() == ["Swap to approve"]


async def test_repeated_accept_notifies_once(offerer, taker, pending_swap):
    await taker.change_swap(pending_swap, "accept")

    assert await offerer.list_notification_titles() == ["Your offer was accepted"]


async def test_accept_rejects_an_overlap(taker, offer):
    await taker.create_shift("14:59-20:00")

    assert read_refusal(await taker.post(offer, "accept")) == (409, "shift_overlap")


@pytest.mark.parametrize("times", ["15:00-20:00", "03:00-07:00"])
async def test_accept_allows_an_adjacent_shift(taker, offer, times):
    await taker.create_shift(times)

    assert (await taker.change_swap(offer, "accept"))["status"] == "pending"


async def test_accept_ignores_a_cancelled_shift(taker, offer):
    await taker.create_shift("08:00-12:00", status="cancelled")

    assert (await taker.change_swap(offer, "accept"))["status"] == "pending"


async def test_accept_ignores_a_shift_replaced_by_leave(taker, offer):
    await taker.create_shift("23:00-08:00", PREVIOUS_DATE)
    await taker.create_leave(PREVIOUS_DATE)

    assert (await taker.change_swap(offer, "accept"))["status"] == "pending"


async def test_accept_rejects_a_shift_on_a_day_of_leave(taker, offer):
    await taker.create_leave()

    assert read_refusal(await taker.post(offer, "accept")) == (409, "on_leave")


async def test_accept_rejects_a_cancelled_offer(offerer, taker, offer):
    await offerer.change_swap(offer, "cancel")

    assert read_refusal(await taker.post(offer, "accept")) == (409, "offer_unavailable")


async def test_withdraw_offers_the_shift_again(taker, colleague, pending_swap):
    swap = await taker.change_swap(pending_swap, "withdraw")

    [new_offer] = await colleague.list_swaps("offers")
    assert swap["status"] == "withdrawn"
    assert (new_offer["shift"], new_offer["taker_display_name"]) == (swap["shift"], None)


async def test_withdraw_clears_the_admins_notification(taker, approver, pending_swap):
    await taker.change_swap(pending_swap, "withdraw")

    assert await approver.list_notification_titles() == []


async def test_trade_waits_for_the_offerer(offerer, approver, proposed_trade):
    assert proposed_trade["status"] == "proposed"
    assert await offerer.list_notification_titles() == ["Trade proposed"]
    assert await approver.list_swaps("pending") == []


async def test_trade_ignores_an_overlap_with_the_return_shift(taker, offer):
    shift_id = await taker.create_shift("09:00-17:00")

    swap = await taker.change_swap(offer, "accept", return_shift_id=shift_id)

    assert swap["status"] == "proposed"


async def test_trade_rejects_another_drivers_return_shift(taker, colleague, offer):
    shift_id = await colleague.create_shift(on=NEXT_DATE)

    response = await taker.post(offer, "accept", return_shift_id=shift_id)

    assert read_refusal(response) == (404, "not_found")


async def test_trade_rejects_a_return_shift_that_is_on_offer(taker, offer):
    own_offer = await taker.offer_shift(on=NEXT_DATE)

    response = await taker.post(offer, "accept", return_shift_id=own_offer["given_shift_id"])

    assert read_refusal(response) == (409, "shift_in_swap")


async def test_return_shift_cannot_be_offered(taker, proposed_trade):
    response = await taker.post_offer(proposed_trade["given_shift_id"])

    assert read_refusal(response) == (409, "shift_in_swap")


async def test_agree_sends_the_trade_to_the_admin(offerer, approver, proposed_trade):
    await offerer.change_swap(proposed_trade, "agree")

    assert [swap["id"] for swap in await approver.list_swaps("pending")] == [proposed_trade["id"]]


async def test_agree_rejects_an_overlap_in_the_offerers_roster(offerer, proposed_trade):
    await offerer.create_shift("10:00-12:00", NEXT_DATE)

    assert read_refusal(await offerer.post(proposed_trade, "agree")) == (409, "shift_overlap")


async def test_refuse_offers_the_shift_again(offerer, colleague, proposed_trade):
    swap = await offerer.change_swap(proposed_trade, "refuse")

    assert swap["status"] == "refused"
    assert len(await colleague.list_swaps("offers")) == 1
