from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import update

from dutyline.photos.models import Photo
from dutyline.photos.service import purge_unclaimed_photos
from dutyline.photos.storage import get_photo_path
from tests.checks.builders import build_incident, create_incident, list_items, push_report
from tests.factories import begin_privileged_transaction, create_signed_in_user
from tests.photos.builders import upload_photo


async def get_status(client, user, photo_id):
    return (await client.get(f"/photos/{photo_id}", headers=user.headers)).status_code


async def purge_at_age(photo_id, day_count):
    uploaded_at = datetime.now(UTC) - timedelta(days=day_count)
    async with begin_privileged_transaction() as session:
        await session.execute(update(Photo).filter_by(id=photo_id).values(uploaded_at=uploaded_at))
        await purge_unclaimed_photos(session)


async def test_admin_cannot_download_an_unclaimed_photo(client, driver, admin):
    assert await get_status(client, admin, await upload_photo(client, driver)) == 404


async def test_admin_downloads_the_photo_of_an_incident(client, driver, admin):
    photo_id = await upload_photo(client, driver)

    await create_incident(client, driver, photo_ids=[photo_id])

    assert await get_status(client, admin, photo_id) == 200


async def test_incident_does_not_reach_the_admin_before_all_its_photos(client, driver, admin):
    fields = build_incident(photo_ids=[await upload_photo(client, driver), str(uuid4())])

    result = await push_report(client, driver, "incident", fields)

    assert result["error"]["code"] == "photo_missing"
    assert await list_items(client, admin, "/admin/incidents") == []


async def test_record_cannot_claim_another_users_photo(client, driver, depot):
    photo_id = await upload_photo(client, await create_signed_in_user(depot))

    result = await push_report(client, driver, "incident", build_incident(photo_ids=[photo_id]))

    assert result["error"]["code"] == "photo_missing"


async def test_record_cannot_claim_the_photo_of_another_record(client, driver):
    photo_id = await upload_photo(client, driver)
    await create_incident(client, driver, photo_ids=[photo_id])

    result = await push_report(client, driver, "incident", build_incident(photo_ids=[photo_id]))

    assert result["error"]["code"] == "photo_in_use"


async def test_record_cannot_have_seven_photos(client, driver):
    photo_ids = [await upload_photo(client, driver) for _ in range(7)]

    result = await push_report(client, driver, "incident", build_incident(photo_ids=photo_ids))

    assert result["error"]["code"] == "invalid_input"


async def test_purge_deletes_the_file_of_an_old_unclaimed_photo(client, driver):
    photo_id = await upload_photo(client, driver)

    await purge_at_age(photo_id, 22)

    assert not get_photo_path(driver.id, UUID(photo_id), "full").exists()


async def test_purge_keeps_a_recent_unclaimed_photo(client, driver):
    photo_id = await upload_photo(client, driver)

    await purge_at_age(photo_id, 20)

    assert await get_status(client, driver, photo_id) == 200


async def test_purge_keeps_an_old_claimed_photo(client, driver):
    photo_id = await upload_photo(client, driver)
    await create_incident(client, driver, photo_ids=[photo_id])

    await purge_at_age(photo_id, 400)

    assert await get_status(client, driver, photo_id) == 200


async def test_purged_photo_can_be_uploaded_again_and_claimed(client, driver, admin):
    photo_id = await upload_photo(client, driver)
    await purge_at_age(photo_id, 60)

    await upload_photo(client, driver, photo_id=photo_id)
    await create_incident(client, driver, photo_ids=[photo_id])

    assert await get_status(client, admin, photo_id) == 200
