import asyncio
import threading
from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
from sqlalchemy import func, select, update

from dutyline.jobs.models import Job
from dutyline.jobs.service import claim_job, run_job
from dutyline.rosters import import_service
from dutyline.rosters.import_models import RosterImport
from dutyline.rosters.import_service import PARSE_JOB, purge_old_imports
from dutyline.rosters.parser import RosterParseError
from tests.factories import begin_privileged_transaction, create_signed_in_user, insert_rows
from tests.rosters.samples import read_sample

MEGABYTE = 1024 * 1024


async def upload_documents(client, user, *documents):
    files = [("files", ("roster.pdf", document, "application/pdf")) for document in documents]
    return await client.post("/roster/parse", files=files, headers=user.headers)


async def upload_sample(client, user, name="rows-ruled"):
    return (await upload_documents(client, user, read_sample(name))).json()["id"]


async def get_import(client, user, import_id):
    return await client.get(f"/roster/parse/{import_id}", headers=user.headers)


async def get_job(import_id):
    async with begin_privileged_transaction() as session:
        return await session.scalar(select(Job).filter_by(arguments={"import_id": import_id}))


async def run_parse_job(import_id):
    await run_job(PARSE_JOB, (await get_job(import_id)).id)


async def get_stored_documents(import_id):
    async with begin_privileged_transaction() as session:
        return await session.scalar(select(RosterImport.documents).filter_by(id=UUID(import_id)))


async def test_upload_answers_with_queued_import(client, driver):
    response = await upload_documents(client, driver, read_sample("rows-ruled"))

    assert response.status_code == 202
    assert response.json() | {"id": None} == {
        "id": None,
        "status": "queued",
        "parsed_page_count": 0,
        "page_count": None,
        "result": None,
        "error_code": None,
    }


async def test_job_uses_rosters_queue(client, driver):
    import_id = await upload_sample(client, driver)

    assert (await get_job(import_id)).queue == "rosters"


async def test_upload_requires_sign_in(client):
    response = await client.post("/roster/parse", files={"files": b"%PDF"})

    assert response.status_code == 401


async def test_upload_requires_a_file(client, driver):
    response = await upload_documents(client, driver)

    assert response.status_code == 422


async def test_upload_of_20_megabytes_is_accepted(client, driver):
    response = await upload_documents(client, driver, bytes(20 * MEGABYTE))

    assert response.status_code == 202


async def test_oversized_upload_is_refused_with_the_limit(client, driver):
    response = await upload_documents(client, driver, bytes(11 * MEGABYTE), bytes(10 * MEGABYTE))

    assert response.status_code == 413
    assert response.json()["message"] == "Roster PDFs can be up to 20 MB in all."


async def test_oversized_chunked_upload_is_refused_before_its_end(client, driver):
    sent_megabytes = 0

    async def stream_body():
        nonlocal sent_megabytes
        yield b'--x\r\nContent-Disposition: form-data; name="files"; filename="a.pdf"\r\n\r\n'
        for _ in range(100):
            sent_megabytes += 1
            yield bytes(MEGABYTE)

    headers = driver.headers | {"Content-Type": "multipart/form-data; boundary=x"}
    response = await client.post("/roster/parse", content=stream_body(), headers=headers)

    assert (response.status_code, sent_megabytes) == (413, 21)


async def test_eleventh_unfinished_import_is_refused(client, driver):
    await insert_rows(*[RosterImport(user_id=driver.id, documents=[b"%PDF"]) for _ in range(10)])

    response = await upload_documents(client, driver, b"%PDF")

    assert (response.status_code, response.json()["code"]) == (429, "too_many_imports")


async def test_another_users_import_is_not_found(client, driver, depot):
    import_id = await upload_sample(client, driver)

    response = await get_import(client, await create_signed_in_user(depot, "admin"), import_id)

    assert response.status_code == 404


@pytest.mark.parametrize("name", ["rows-ruled", "unreadable-scan"])
async def test_upload_is_deleted_once_parsed(client, driver, name):
    import_id = await upload_sample(client, driver, name)

    await run_parse_job(import_id)

    assert await get_stored_documents(import_id) is None


async def test_progress_is_visible_while_parsing(client, driver, monkeypatch):
    can_finish = threading.Event()

    def parse_until_released(documents, report_progress):
        report_progress(3, 8)
        can_finish.wait(timeout=10)
        raise RosterParseError("no_roster")

    monkeypatch.setattr(import_service, "parse_roster", parse_until_released)
    import_id = await upload_sample(client, driver)

    job = asyncio.create_task(run_parse_job(import_id))
    async with asyncio.timeout(10):
        body = {}
        while not body.get("page_count"):
            await asyncio.sleep(0.02)
            body = (await get_import(client, driver, import_id)).json()
    can_finish.set()
    await job

    assert (body["status"], body["parsed_page_count"], body["page_count"]) == ("parsing", 3, 8)


async def test_killed_attempt_fails_the_import_without_parsing_again(client, driver):
    import_id = await upload_sample(client, driver)
    job = await claim_job(PARSE_JOB, (await get_job(import_id)).id)
    async with begin_privileged_transaction() as session:
        await session.execute(update(Job).filter_by(id=job.id).values(available_at=func.now()))

    await run_parse_job(import_id)

    body = (await get_import(client, driver, import_id)).json()
    assert (body["status"], body["error_code"]) == ("failed", "timeout")
    assert await get_stored_documents(import_id) is None


@pytest.mark.parametrize(("age_minutes", "expected_status_code"), [(59, 200), (61, 404)])
async def test_purge_deletes_imports_after_an_hour(
    client, driver, age_minutes, expected_status_code
):
    created_at = datetime.now(UTC) - timedelta(minutes=age_minutes)
    roster_import = RosterImport(user_id=driver.id, created_at=created_at)
    await insert_rows(roster_import)

    async with begin_privileged_transaction() as session:
        await purge_old_imports(session)

    assert (await get_import(client, driver, roster_import.id)).status_code == expected_status_code


async def test_finished_import_has_the_rows_and_page_counts(client, driver):
    import_id = await upload_sample(client, driver)

    await run_parse_job(import_id)

    body = (await get_import(client, driver, import_id)).json()
    assert (body["status"], body["parsed_page_count"], body["page_count"]) == ("succeeded", 2, 2)
    assert body["result"]["rows"][1]["sign_on"] == "08:03"


async def test_unreadable_file_fails_with_its_cause(client, driver):
    import_id = await upload_sample(client, driver, "unreadable-password")

    await run_parse_job(import_id)

    body = (await get_import(client, driver, import_id)).json()
    assert (body["status"], body["error_code"]) == ("failed", "password_protected")
