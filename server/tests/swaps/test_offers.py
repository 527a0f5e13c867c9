from datetime import date, timedelta
from uuid import uuid4

import pytest

from dutyline.swaps.guards import format_display_name
from tests.factories import create_depot, create_signed_in_user
from tests.swaps.support import NEXT_DATE, SHIFT_DATE, SwapClient, read_body, read_refusal


async def test_colleague_sees_only_the_copied_fields_and_display_name(offerer, colleague):
    meal = {"start": f"{SHIFT_DATE}T11:00", "end": f"{SHIFT_DATE}T11:40"}
    await offerer.offer_shift(
        breaks=[meal | {"allowance_removed": True}], routes=["431"], duty_number="1204"
    )

    [offer] = await colleague.list_swaps("offers")

    assert {name for name, value in offer.items() if value is not None} == {
        "id",
        "status",
        "shift",
        "offerer_display_name",
        "created_at",
        "expires_at",
    }
    assert offer["offerer_display_name"] == "Test O."
    assert offer["shift"] == {
        "date": str(SHIFT_DATE),
        "sign_on": f"{SHIFT_DATE}T07:00",
        "sign_off": f"{SHIFT_DATE}T15:00",
        "breaks": [meal | {"paid": False, "outside_depot": False}],
        "routes": ["431"],
    }


@pytest.mark.parametrize(
    ("name", "expected"), [("Test Driver", "Test D."), ("Test", "Test"), ("A b c", "A C.")]
)
def test_display_name_is_first_name_and_initial(name, expected):
    assert format_display_name(name) == expected


async def test_offers_exclude_the_viewers_own(offerer, offer):
    assert await offerer.list_swaps("offers") == []


async def test_offers_exclude_other_depots(offer, other_depot_admin):
    assert await other_depot_admin.list_swaps("offers") == []


async def test_offers_exclude_an_accepted_offer(pending_swap, colleague):
    assert await colleague.list_swaps("offers") == []


async def test_offers_are_paged_soonest_first(offerer, colleague):
    dates = [SHIFT_DATE + timedelta(days=index) for index in range(31)]
    for shift_date in reversed(dates):
        await offerer.offer_shift(on=shift_date)

    first_page = read_body(await colleague.get("offers"))
    second_page = read_body(await colleague.get("offers", cursor=first_page["next_cursor"]))

    offers = first_page["items"] + second_page["items"]
    assert [offer["shift"]["date"] for offer in offers] == [str(item) for item in dates]
    assert second_page["next_cursor"] is None


@pytest.mark.parametrize(
    ("state", "expected_time"), [("NSW", "01:00"), ("SA", "01:30"), ("WA", "04:00")]
)
async def test_offer_expires_at_sign_on_in_the_depots_zone(client, state, expected_time):
    admin = await create_signed_in_user(await create_depot(state=state), role="admin")

    offer = await SwapClient(client, admin).offer_shift("12:00-20:00")

    assert offer["expires_at"] == f"{SHIFT_DATE}T{expected_time}:00Z"


async def test_offer_rejects_a_shift_that_has_started(offerer):
    shift_id = await offerer.create_shift(on=date(2024, 7, 1))

    assert read_refusal(await offerer.post_offer(shift_id)) == (409, "shift_started")


async def test_offer_rejects_a_cancelled_shift(offerer):
    shift_id = await offerer.create_shift(status="cancelled")

    assert read_refusal(await offerer.post_offer(shift_id)) == (409, "shift_not_held")


async def test_offer_rejects_a_shift_replaced_by_leave(offerer):
    shift_id = await offerer.create_shift()
    await offerer.create_leave()

    assert read_refusal(await offerer.post_offer(shift_id)) == (409, "shift_not_held")


async def test_offer_rejects_an_unknown_shift(offerer):
    assert read_refusal(await offerer.post_offer(str(uuid4()))) == (404, "not_found")


async def test_offer_rejects_another_drivers_shift(offerer, taker):
    shift_id = await taker.create_shift()

    assert read_refusal(await offerer.post_offer(shift_id)) == (404, "not_found")


async def test_offer_rejects_a_depot_without_an_admin(colleague):
    shift_id = await colleague.create_shift()

    assert read_refusal(await colleague.post_offer(shift_id)) == (409, "no_admin")


async def test_offer_rejects_a_user_without_a_depot(client):
    driver = SwapClient(client, await create_signed_in_user())

    response = await driver.post_offer(await driver.create_shift())

    assert read_refusal(response) == (409, "profile_incomplete")


async def test_cancel_removes_the_offer_from_the_depot(offerer, offer, colleague):
    swap = await offerer.change_swap(offer, "cancel")

    assert swap["status"] == "cancelled"
    assert await colleague.list_swaps("offers") == []


async def test_cancel_tells_the_taker(offerer, taker, pending_swap):
    await offerer.change_swap(pending_swap, "cancel")

    assert await taker.list_notification_titles() == ["Offer cancelled"]


async def test_own_swaps_list_undecided_before_finished(offerer, offer):
    later_offer = await offerer.offer_shift(on=NEXT_DATE)
    await offerer.change_swap(later_offer, "cancel")

    swaps = await offerer.list_swaps("mine")

    assert [swap["status"] for swap in swaps] == ["open", "cancelled"]


async def test_own_swaps_filter_by_shift(offerer, offer):
    await offerer.offer_shift(on=NEXT_DATE)

    swaps = await offerer.list_swaps("mine", shift_id=offer["given_shift_id"])

    assert [swap["id"] for swap in swaps] == [offer["id"]]


async def test_summary_has_the_dates_of_both_sides_of_a_trade(taker, proposed_trade):
    assert read_body(await taker.get("summary")) == {
        "swap_count": 1,
        "dates": [str(SHIFT_DATE), str(NEXT_DATE)],
        "given_shift_ids": [proposed_trade["given_shift_id"]],
    }
