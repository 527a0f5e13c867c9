"""A swap that a restored backup holds as undecided may have been decided since."""

from dutyline.sync.epoch import start_new_epoch
from tests.swaps.support import read_refusal


async def test_restored_pending_swap_cannot_be_approved_again(pending_swap, approver):
    await start_new_epoch()

    assert read_refusal(await approver.post(pending_swap, "approve")) == (409, "swap_cancelled")


async def test_restored_offer_is_not_listed(offer, taker):
    await start_new_epoch()

    assert await taker.list_swaps("offers") == []


async def test_uploading_the_given_shift_sends_the_taker_no_cancellation(
    pending_swap, offer, offerer, taker
):
    await start_new_epoch()

    await offerer.push("shift", offer["given_shift_id"], "update", {"status": "cancelled"})

    assert await taker.list_notification_titles() == ["Check your swap"]


async def test_restore_leaves_an_approved_swap_approved(pending_swap, approver):
    await approver.change_swap(pending_swap, "approve")

    await start_new_epoch()

    assert (await approver.get_swap(pending_swap))["status"] == "approved"
