from uuid import UUID

import pytest
from sqlalchemy import delete, select

from dutyline.accounts.models import User
from dutyline.jobs.models import Job
from dutyline.jobs.service import run_job
from dutyline.swaps import emails
from tests.factories import begin_privileged_transaction, create_signed_in_user
from tests.swaps.support import (
    NEXT_DATE,
    PREVIOUS_DATE,
    SHIFT_DATE,
    SwapClient,
    build_shift_fields,
    read_body,
    read_refusal,
)


async def list_shift_states(driver):
    shifts = (await driver.pull_shifts()).values()
    return sorted((shift["date"], shift["source"], shift["status"]) for shift in shifts)


@pytest.fixture
async def approved_swap(approver, pending_swap):
    return await approver.change_swap(pending_swap, "approve")


@pytest.fixture
async def pending_trade(offerer, proposed_trade):
    return await offerer.change_swap(proposed_trade, "agree")


async def test_approve_moves_the_shift(offerer, taker, approved_swap):
    assert await list_shift_states(offerer) == [(str(SHIFT_DATE), "roster", "swapped_out")]
    assert await list_shift_states(taker) == [(str(SHIFT_DATE), "swap", "planned")]


async def test_approve_copies_the_duty_without_the_offerers_pay_choices(offerer, taker, approver):
    meal = {"start": f"{SHIFT_DATE}T11:00", "end": f"{SHIFT_DATE}T11:40", "outside_depot": True}
    offer = await offerer.offer_shift(
        breaks=[meal | {"allowance_removed": True}], duty_number="1204", holiday_confirmed=True
    )
    await taker.change_swap(offer, "accept")

    await approver.change_swap(offer, "approve")

    copy = (await taker.pull_shifts())[(await taker.get_swap(offer))["received_shift_id"]]
    assert copy["breaks"] == [meal | {"paid": False, "allowance_removed": False}]
    assert (copy["duty_number"], copy["holiday_confirmed"]) == ("1204", False)


async def test_approve_moves_both_shifts_of_a_trade(offerer, taker, approver, pending_trade):
    await approver.change_swap(pending_trade, "approve")

    assert await list_shift_states(offerer) == [
        (str(SHIFT_DATE), "roster", "swapped_out"),
        (str(NEXT_DATE), "swap", "planned"),
    ]
    assert await list_shift_states(taker) == [
        (str(SHIFT_DATE), "swap", "planned"),
        (str(NEXT_DATE), "roster", "swapped_out"),
    ]


async def test_approve_allows_a_trade_of_overlapping_shifts(offerer, taker, approver, offer):
    shift_id = await taker.create_shift("09:00-17:00")
    await taker.change_swap(offer, "accept", return_shift_id=shift_id)
    await offerer.change_swap(offer, "agree")

    assert (await approver.change_swap(offer, "approve"))["status"] == "approved"


async def test_approve_rejects_a_trade_that_is_not_agreed(approver, proposed_trade):
    assert read_refusal(await approver.post(proposed_trade, "approve")) == (409, "swap_proposed")


@pytest.mark.parametrize(
    ("times", "shift_date"), [("12:00-18:00", SHIFT_DATE), ("23:00-07:30", PREVIOUS_DATE)]
)
async def test_overlap_after_accept_blocks_approval(
    taker, approver, pending_swap, times, shift_date
):
    await taker.create_shift(times, shift_date)

    response = await approver.post(pending_swap, "approve")

    assert read_refusal(response) == (409, "shift_overlap")
    assert response.json()["message"] == "Sample T. has another shift that overlaps this one."


async def test_next_days_shift_blocks_approval_of_an_overnight_offer(offerer, taker, approver):
    offer = await offerer.offer_shift("22:00-06:00")
    await taker.change_swap(offer, "accept")
    await taker.create_shift("05:00-13:00", NEXT_DATE)

    assert read_refusal(await approver.post(offer, "approve")) == (409, "shift_overlap")


async def test_blocked_trade_moves_neither_shift(offerer, taker, approver, pending_trade):
    await offerer.create_shift("10:00-12:00", NEXT_DATE)

    response = await approver.post(pending_trade, "approve")

    assert read_refusal(response) == (409, "shift_overlap")
    assert await list_shift_states(taker) == [(str(NEXT_DATE), "roster", "planned")]


async def test_approved_swap_cannot_be_withdrawn(taker, approved_swap):
    assert read_refusal(await taker.post(approved_swap, "withdraw")) == (409, "swap_approved")


@pytest.mark.parametrize(
    ("operation", "fields"),
    [
        ("update", {"status": "planned"}),
        ("update", build_shift_fields("08:00-16:00", edited=True)),
        ("create", build_shift_fields()),
    ],
)
async def test_stale_mutation_does_not_restore_a_swapped_out_shift(
    offerer, offer, approved_swap, operation, fields
):
    shifts_before = await offerer.pull_shifts()

    await offerer.push("shift", offer["given_shift_id"], operation, fields)

    assert await offerer.pull_shifts() == shifts_before


async def test_taker_keeps_the_shift_when_the_offerer_is_deleted(offerer, taker, approved_swap):
    async with begin_privileged_transaction() as session:
        await session.execute(delete(User).where(User.id == offerer.user.id))

    assert await list_shift_states(taker) == [(str(SHIFT_DATE), "swap", "planned")]


async def test_decline_shows_both_drivers_the_reason(offerer, taker, approver, pending_swap):
    await approver.change_swap(pending_swap, "decline", reason="Not route trained")

    assert (await offerer.get_swap(pending_swap))["decline_reason"] == "Not route trained"
    assert (await taker.get_swap(pending_swap))["decline_reason"] == "Not route trained"


async def test_decline_requires_a_reason(approver, pending_swap):
    response = await approver.post(pending_swap, "decline", reason="  ")

    assert read_refusal(response) == (422, "invalid_input")


async def test_declined_shift_can_be_offered_again(offerer, approver, offer, pending_swap):
    await approver.change_swap(pending_swap, "decline", reason="Not route trained")

    new_offer = read_body(await offerer.post_offer(offer["given_shift_id"]))

    assert new_offer["status"] == "open"
    assert new_offer["id"] != offer["id"]


async def test_history_lists_only_swaps_that_reached_the_admin(offerer, approver, approved_swap):
    await offerer.change_swap(await offerer.offer_shift(on=NEXT_DATE), "cancel")

    assert [swap["id"] for swap in await approver.list_swaps("history")] == [approved_swap["id"]]


async def test_decision_is_emailed_to_both_drivers(offerer, taker, approved_swap, monkeypatch):
    subjects_by_address = {}

    async def record_email(*, to, subject, body):
        subjects_by_address[to] = subject

    monkeypatch.setattr(emails, "send_email", record_email)
    async with begin_privileged_transaction() as session:
        jobs = (await session.scalars(select(Job).where(Job.name == "send_swap_email"))).all()

    for job in jobs:
        if UUID(job.arguments["user_id"]) in (offerer.user.id, taker.user.id):
            await run_job(emails.SEND_SWAP_EMAIL, job.id)

    assert subjects_by_address == {
        offerer.user.email: "Swap approved",
        taker.user.email: "Swap approved",
    }


async def test_decision_clears_the_other_admins_notification(client, depot, offer, taker, approver):
    other_admin = SwapClient(client, await create_signed_in_user(depot, role="admin"))
    await taker.change_swap(offer, "accept")
    assert await other_admin.list_notification_titles() == ["Swap to approve"]

    await approver.change_swap(offer, "approve")

    assert await other_admin.list_notification_titles() == []
