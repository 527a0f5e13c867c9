from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field

MAX_PHOTO_COUNT = 6

PhotoSize = Literal["full", "thumbnail"]
PhotoIds = Annotated[
    list[UUID],
    Field(max_length=MAX_PHOTO_COUNT),
    AfterValidator(lambda ids: list(dict.fromkeys(ids))),
]


class PhotoResponse(BaseModel):
    id: UUID
    url: str = Field(description="Relative to the API's address. It needs the bearer token.")
    width: int
    height: int
