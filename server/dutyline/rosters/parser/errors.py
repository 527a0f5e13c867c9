"""The reasons for which a whole import fails."""

from typing import Literal

ParseErrorCode = Literal["corrupt", "password_protected", "no_text", "no_roster", "too_large"]


class RosterParseError(Exception):
    def __init__(self, code: ParseErrorCode) -> None:
        super().__init__(code)
        self.code = code
