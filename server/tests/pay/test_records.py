from uuid import uuid4

from tests.factories import build_mutation, pull_records, push_mutations

PAYSLIP = {"period_start": "2027-01-04", "period_end": "2027-01-17", "gross_cents": 391_050}


async def test_pull_returns_pushed_payslip(client, driver):
    record_id = str(uuid4())
    await push_mutations(client, driver, build_mutation("payslip", record_id, "create", PAYSLIP))

    payslips = await pull_records(client, driver, "payslip")

    assert payslips[record_id]["gross_cents"] == 391_050


async def test_admin_cannot_update_member_payslip(client, driver, admin):
    record_id = str(uuid4())
    await push_mutations(client, driver, build_mutation("payslip", record_id, "create", PAYSLIP))

    await push_mutations(
        client, admin, build_mutation("payslip", record_id, "update", {"gross_cents": 1})
    )

    assert (await pull_records(client, driver, "payslip"))[record_id]["gross_cents"] == 391_050


async def test_admin_pull_excludes_member_payslip(client, driver, admin):
    await push_mutations(client, driver, build_mutation("payslip", uuid4(), "create", PAYSLIP))

    assert await pull_records(client, admin, "payslip") == {}


async def test_push_refuses_period_that_ends_before_it_starts(client, driver):
    fields = PAYSLIP | {"period_end": "2027-01-03"}

    response = await push_mutations(
        client, driver, build_mutation("payslip", uuid4(), "create", fields)
    )

    assert response["results"][0]["status"] == "refused"
