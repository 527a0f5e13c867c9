"""The error type that services raise and its JSON representation."""

from collections.abc import Sequence
from typing import Any

from pydantic import BaseModel


class ErrorResponse(BaseModel):
    code: str
    message: str


class ApiError(Exception):
    """A refusal. The app branches on `code` and shows `message` to the user."""

    def __init__(self, status_code: int, code: str, message: str) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message

    def to_response(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=self.message)


def convert_validation_errors(errors: Sequence[Any]) -> ApiError:
    """Describe the first of Pydantic's `errors`, naming its field."""
    error = errors[0]
    message = error["msg"].removeprefix("Value error, ")
    field_names = [part for part in error["loc"] if isinstance(part, str) and part != "body"]
    if field_names:
        message = f"{field_names[-1].replace('_', ' ').capitalize()}: {message}"
    return ApiError(422, "invalid_input", message)
