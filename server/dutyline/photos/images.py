"""Decodes an upload and encodes it again as JPEG, without its metadata."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from dutyline.errors import ApiError
from dutyline.photos.schemas import PhotoSize

MAX_MEGAPIXELS = 50
LONG_EDGE_PIXELS = 1600
THUMBNAIL_LONG_EDGE_PIXELS = 400
JPEG_QUALITY = 82
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")

# A decoded image takes up to 200 MB, so the thread count bounds the memory of a burst of uploads.
encoding_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="photo")


@dataclass(frozen=True)
class EncodedPhoto:
    width: int
    height: int
    contents: dict[PhotoSize, bytes]


class TooManyPixelsError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            413, "too_many_pixels", f"A photo can be up to {MAX_MEGAPIXELS} megapixels."
        )


def decode_image(file: BinaryIO) -> Image.Image:
    """Return the image upright, in RGB, and no larger than `LONG_EDGE_PIXELS`."""
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
                raise TooManyPixelsError
            image.thumbnail((LONG_EDGE_PIXELS, LONG_EDGE_PIXELS))
            return ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(
            415, "not_an_image", "This file isn’t a photo. Use a JPEG, PNG or WebP image."
        ) from error


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def convert_photo(file: BinaryIO) -> EncodedPhoto:
    image = decode_image(file)
    # Pillow would copy a JPEG comment from `info` into the output.
    image.info.clear()
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_LONG_EDGE_PIXELS, THUMBNAIL_LONG_EDGE_PIXELS))
    contents: dict[PhotoSize, bytes] = {
        "full": encode_jpeg(image),
        "thumbnail": encode_jpeg(thumbnail),
    }
    return EncodedPhoto(image.width, image.height, contents)


async def convert_photo_in_thread(file: BinaryIO) -> EncodedPhoto:
    return await asyncio.get_running_loop().run_in_executor(encoding_executor, convert_photo, file)
