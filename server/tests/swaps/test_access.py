from uuid import uuid4

import pytest

from tests.swaps.support import read_refusal

ACTIONS = ["accept", "withdraw", "agree", "refuse", "cancel", "approve", "decline"]


@pytest.mark.parametrize("action", ACTIONS)
async def test_action_on_an_unknown_swap_is_not_found(approver, action):
    response = await approver.post({"id": uuid4()}, action, reason="No")

    assert read_refusal(response) == (404, "not_found")


@pytest.mark.parametrize("action", ACTIONS)
async def test_action_from_another_depot_is_not_found(other_depot_admin, pending_swap, action):
    response = await other_depot_admin.post(pending_swap, action, reason="No")

    assert read_refusal(response) == (404, "not_found")


@pytest.mark.parametrize("action", ["agree", "refuse", "cancel"])
async def test_taker_cannot_act_for_the_offerer(taker, proposed_trade, action):
    assert read_refusal(await taker.post(proposed_trade, action)) == (403, "forbidden")


@pytest.mark.parametrize("action", ["accept", "withdraw"])
async def test_offerer_cannot_act_for_the_taker(offerer, pending_swap, action):
    assert read_refusal(await offerer.post(pending_swap, action)) == (403, "forbidden")


@pytest.mark.parametrize("action", ["approve", "decline"])
async def test_driver_cannot_decide(offerer, pending_swap, action):
    response = await offerer.post(pending_swap, action, reason="No")

    assert read_refusal(response) == (403, "admin_required")


@pytest.mark.parametrize("path", ["pending", "history"])
async def test_driver_cannot_list_approvals(offerer, path):
    assert read_refusal(await offerer.get(path)) == (403, "admin_required")


@pytest.mark.parametrize("path", ["offers", "mine", "summary", "pending", "history"])
async def test_list_requires_a_token(client, path):
    assert (await client.get(f"/swaps/{path}")).status_code == 401


async def test_unknown_swap_is_not_found(offerer):
    assert read_refusal(await offerer.get(uuid4())) == (404, "not_found")


async def test_colleague_cannot_read_an_accepted_swap(colleague, pending_swap):
    assert read_refusal(await colleague.get(pending_swap["id"])) == (404, "not_found")


async def test_another_depots_admin_cannot_read_a_swap(other_depot_admin, pending_swap):
    assert read_refusal(await other_depot_admin.get(pending_swap["id"])) == (404, "not_found")


async def test_driver_does_not_see_the_other_drivers_member_details(offerer, pending_swap):
    assert (await offerer.get_swap(pending_swap))["taker_member"] is None
