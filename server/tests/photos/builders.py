from io import BytesIO
from uuid import uuid4

from PIL import Image


def encode_image(size=(80, 60), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


async def post_photo(client, user, photo_id=None, content=None):
    return await client.post(
        "/photos",
        data={"id": str(photo_id or uuid4())},
        files={"file": ("photo.jpg", encode_image() if content is None else content, "image/jpeg")},
        headers=user.headers if user else {},
    )


async def upload_photo(client, user, **options):
    response = await post_photo(client, user, **options)
    assert response.status_code == 200, response.text
    return response.json()["id"]
