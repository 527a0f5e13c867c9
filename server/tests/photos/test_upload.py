import asyncio
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from dutyline.config import get_settings
from dutyline.database import get_api_engine
from dutyline.photos import images, service
from tests.factories import create_signed_in_user
from tests.photos.builders import encode_image, post_photo, upload_photo


async def download_image(client, user, photo_id, **params):
    response = await client.get(f"/photos/{photo_id}", params=params, headers=user.headers)
    return Image.open(BytesIO(response.content))


def list_file_names(user):
    return sorted(path.name for path in (get_settings().media_directory / str(user.id)).iterdir())


async def test_upload_returns_the_id_url_and_size(client, driver):
    photo_id = uuid4()

    response = await post_photo(client, driver, photo_id)

    assert response.json() == {
        "id": str(photo_id),
        "url": f"/photos/{photo_id}",
        "width": 80,
        "height": 60,
    }


async def test_upload_scales_the_long_edge_to_1600_pixels(client, driver):
    photo_id = await upload_photo(client, driver, content=encode_image((3000, 4000), "PNG", "P"))

    assert (await download_image(client, driver, photo_id)).size == (1200, 1600)


async def test_download_serves_a_thumbnail(client, driver):
    photo_id = await upload_photo(client, driver, content=encode_image((1600, 1200)))

    assert (await download_image(client, driver, photo_id, size="thumbnail")).size == (400, 300)


async def test_upload_removes_metadata(client, driver):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "S"
    photo_id = await upload_photo(client, driver, content=encode_image(exif=exif, comment="Home"))

    image = await download_image(client, driver, photo_id)

    assert image.info.keys().isdisjoint({"exif", "comment"})


async def test_upload_applies_the_exif_orientation(client, driver):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo_id = await upload_photo(client, driver, content=encode_image((80, 60), exif=exif))

    assert (await download_image(client, driver, photo_id)).size == (60, 80)


async def test_concurrent_retries_store_one_photo(client, driver):
    photo_id = uuid4()

    await asyncio.gather(*(upload_photo(client, driver, photo_id=photo_id) for _ in range(4)))

    assert list_file_names(driver) == [f"{photo_id}.full.jpg", f"{photo_id}.thumbnail.jpg"]


async def test_a_retry_cannot_replace_the_image(client, driver):
    photo_id = await upload_photo(client, driver)

    await upload_photo(client, driver, photo_id=photo_id, content=encode_image((10, 10)))

    assert (await download_image(client, driver, photo_id)).size == (80, 60)


async def test_upload_refuses_the_id_of_another_users_photo(client, driver, depot):
    photo_id = await upload_photo(client, driver)

    response = await post_photo(client, await create_signed_in_user(depot), photo_id)

    assert response.status_code == 409


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", encode_image((800, 600))[:900], encode_image(image_format="TIFF")],
    ids=["empty", "pdf", "truncated", "tiff"],
)
async def test_upload_refuses_a_file_that_is_not_a_supported_image(client, driver, content):
    response = await post_photo(client, driver, content=content)

    assert (response.status_code, response.json()["code"]) == (415, "not_an_image")


async def test_upload_refuses_more_than_10_megabytes(client, driver):
    response = await post_photo(client, driver, content=bytes(11 * 1024 * 1024))

    assert (response.status_code, response.json()["message"]) == (
        413,
        "A photo can be up to 10 MB.",
    )


async def test_upload_accepts_more_than_the_limit_of_other_requests(client, driver):
    response = await post_photo(client, driver, content=encode_image() + bytes(9 * 1024 * 1024))

    assert response.status_code == 200


@pytest.mark.parametrize("size", [(8000, 6500), (14_000, 14_000)])
async def test_upload_refuses_more_than_50_megapixels(client, driver, size):
    response = await post_photo(client, driver, content=encode_image(size, "PNG", "1"))

    assert response.json()["message"] == "A photo can be up to 50 megapixels."


async def test_upload_defers_photos_past_the_unclaimed_limit(client, driver, monkeypatch):
    monkeypatch.setattr(service, "MAX_UNCLAIMED_COUNT", 1)
    await upload_photo(client, driver)

    assert (await post_photo(client, driver)).status_code == 429


async def test_upload_requires_a_token(client):
    assert (await post_photo(client, None)).status_code == 401


async def test_conversion_holds_no_database_connection(client, driver, monkeypatch):
    connection_counts = []
    convert_photo = images.convert_photo

    def count_connections_and_convert(file):
        connection_counts.append(get_api_engine().pool.checkedout())
        return convert_photo(file)

    monkeypatch.setattr(images, "convert_photo", count_connections_and_convert)

    await upload_photo(client, driver)

    assert connection_counts == [0]


async def test_download_returns_404_for_an_unknown_photo(client, driver):
    assert (await client.get(f"/photos/{uuid4()}", headers=driver.headers)).status_code == 404
