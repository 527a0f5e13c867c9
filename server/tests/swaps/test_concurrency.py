import asyncio
from collections import Counter
from datetime import timedelta

from tests.factories import build_mutation, create_signed_in_user, push_mutations
from tests.swaps.support import NEXT_DATE, SHIFT_DATE, SwapClient, read_body

ROUND_COUNT = 10


async def create_pending_trade(offerer, taker, day_offset):
    shift_date = SHIFT_DATE + timedelta(days=day_offset)
    offer = await offerer.offer_shift("05:00-09:00", shift_date)
    return_shift_id = await taker.create_shift("15:00-19:00", shift_date)
    await taker.change_swap(offer, "accept", return_shift_id=return_shift_id)
    return await offerer.change_swap(offer, "agree"), return_shift_id


def edit_shifts(driver, *shift_ids):
    mutations = [build_mutation("shift", id, "update", {"routes": ["M30"]}) for id in shift_ids]
    return push_mutations(driver.client, driver.user, *mutations)


async def test_twenty_simultaneous_accepts_give_one_taker(client, depot, offer):
    takers = [SwapClient(client, await create_signed_in_user(depot)) for _ in range(20)]

    responses = await asyncio.gather(*(taker.post(offer, "accept") for taker in takers))

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 19}


async def test_double_tapped_offer_gives_one_offer(offerer):
    shift_id = await offerer.create_shift()

    responses = await asyncio.gather(offerer.post_offer(shift_id), offerer.post_offer(shift_id))

    [offer] = await offerer.list_swaps("mine")
    assert [read_body(response)["id"] for response in responses] == [offer["id"], offer["id"]]


async def test_double_tapped_approval_gives_one_copy(taker, approver, pending_swap):
    await asyncio.gather(*(approver.change_swap(pending_swap, "approve") for _ in range(2)))

    assert len(await taker.pull_shifts()) == 1


async def test_simultaneous_approvals_cannot_give_a_taker_overlapping_shifts(
    offerer, colleague, taker, approver
):
    offers = [await driver.offer_shift(on=NEXT_DATE) for driver in (offerer, colleague)]
    for offer in offers:
        await taker.change_swap(offer, "accept")

    responses = await asyncio.gather(*(approver.post(offer, "approve") for offer in offers))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_approval_and_pushes_in_opposite_order_do_not_deadlock(offerer, taker, approver):
    for round_index in range(ROUND_COUNT):
        first, first_return_id = await create_pending_trade(offerer, taker, 2 * round_index)
        second, second_return_id = await create_pending_trade(offerer, taker, 2 * round_index + 1)

        approval, *_ = await asyncio.gather(
            approver.post(first, "approve"),
            edit_shifts(offerer, first["given_shift_id"], second["given_shift_id"]),
            edit_shifts(taker, second_return_id, first_return_id),
        )

        assert approval.status_code in (200, 409)


async def test_edit_during_a_withdrawal_leaves_no_stale_offer(offerer, taker):
    for round_index in range(ROUND_COUNT):
        trade, _ = await create_pending_trade(offerer, taker, round_index)

        await asyncio.gather(
            taker.post(trade, "withdraw"), edit_shifts(offerer, trade["given_shift_id"])
        )

        assert await taker.list_swaps("offers") == []
