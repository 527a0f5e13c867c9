from uuid import uuid4

from tests.checks.builders import create_check, list_items
from tests.factories import create_signed_in_user, pull_records


async def report_mirrors(client, driver, **overrides):
    return await create_check(client, driver, failed_items=["mirrors"], **overrides)


async def list_groups(client, admin, **params):
    return await list_items(client, admin, "/admin/faults", **params)


async def update_group(client, admin, group, status, admin_note=""):
    return await client.put(
        f"/admin/faults/{group['id']}",
        json={"status": status, "admin_note": admin_note},
        headers=admin.headers,
    )


async def update_only_group(client, admin, status, admin_note=""):
    [group] = await list_groups(client, admin)
    assert (await update_group(client, admin, group, status, admin_note)).status_code == 204


async def test_faults_are_grouped_by_bus_and_item(client, driver, admin):
    await create_check(client, driver, failed_items=["mirrors", "doors"])
    await report_mirrors(client, driver)
    await report_mirrors(client, driver, bus_no="3102")

    groups = await list_groups(client, admin)

    assert {(group["bus_no"], group["item"], group["report_count"]) for group in groups} == {
        ("2847", "mirrors", 2),
        ("2847", "doors", 1),
        ("3102", "mirrors", 1),
    }


async def test_search_matches_the_fleet_number(client, driver, admin):
    await report_mirrors(client, driver)
    await report_mirrors(client, driver, bus_no="3102")

    assert [group["bus_no"] for group in await list_groups(client, admin, search="31")] == ["3102"]


async def test_every_reporting_driver_pulls_the_status_and_note(client, driver, admin, depot):
    drivers = [driver, await create_signed_in_user(depot)]
    for reporter in drivers:
        await report_mirrors(client, reporter)

    await update_only_group(client, admin, "in_progress", "Part ordered.")

    for reporter in drivers:
        [fault] = (await pull_records(client, reporter, "fault")).values()
        assert (fault["status"], fault["admin_note"]) == ("in_progress", "Part ordered.")


async def test_repeated_update_notifies_the_driver_once(client, driver, admin):
    await report_mirrors(client, driver)
    [group] = await list_groups(client, admin)

    for _ in range(2):
        await update_group(client, admin, group, "resolved", "Replaced.")

    [notification] = await list_items(client, driver, "/notifications")
    assert notification["title"] == "Bus 2847 mirrors: resolved"


async def test_update_leaves_a_report_that_arrived_after_the_list_loaded(client, driver, admin):
    await report_mirrors(client, driver)
    [group] = await list_groups(client, admin)
    later_check = await report_mirrors(client, driver)

    await update_group(client, admin, group, "resolved")

    [open_group] = await list_groups(client, admin)
    assert (open_group["check_id"], open_group["report_count"]) == (later_check["id"], 1)


async def test_new_report_reopens_a_group_and_keeps_its_note(client, driver, admin):
    await report_mirrors(client, driver)
    await update_only_group(client, admin, "in_progress", "Part ordered.")

    await report_mirrors(client, driver)

    [group] = await list_groups(client, admin)
    assert (group["status"], group["admin_note"]) == ("open", "Part ordered.")


async def test_each_repair_is_its_own_resolved_group(client, driver, admin):
    for admin_note in ["Tightened.", "Replaced."]:
        await report_mirrors(client, driver)
        await update_only_group(client, admin, "resolved", admin_note)

    groups = await list_groups(client, admin, is_resolved=True)

    assert [group["admin_note"] for group in groups] == ["Replaced.", "Tightened."]


async def test_resolved_group_can_be_reopened(client, driver, admin):
    await report_mirrors(client, driver)
    await update_only_group(client, admin, "resolved")
    [group] = await list_groups(client, admin, is_resolved=True)

    await update_group(client, admin, group, "open")

    assert [group["status"] for group in await list_groups(client, admin)] == ["open"]


async def test_group_lists_the_checks_that_reported_it(client, driver, admin):
    await report_mirrors(client, driver, note="Loose", created_at="2027-01-20T00:00:00Z")
    await report_mirrors(client, driver, note="Cracked", created_at="2027-01-21T00:00:00Z")
    await create_check(client, driver)
    [group] = await list_groups(client, admin)

    checks = await list_items(client, admin, f"/admin/faults/{group['id']}/checks")

    assert [check["note"] for check in checks] == ["Cracked", "Loose"]


async def test_update_returns_404_for_an_unknown_fault(client, admin):
    assert (await update_group(client, admin, {"id": uuid4()}, "resolved")).status_code == 404


async def test_resolved_groups_are_paged_without_gaps(client, driver, admin):
    bus_numbers = [str(number) for number in range(62)]
    for bus_no in bus_numbers:
        await create_check(client, driver, bus_no=bus_no, failed_items=["tyres"])
        await update_only_group(client, admin, "resolved")

    listed_bus_numbers, params = [], {"is_resolved": True}
    for _ in range(3):
        page = (await client.get("/admin/faults", params=params, headers=admin.headers)).json()
        listed_bus_numbers += [group["bus_no"] for group in page["items"]]
        params["cursor"] = page["next_cursor"]

    assert (listed_bus_numbers, params["cursor"]) == (bus_numbers[::-1], None)
