import logging
import re

TOKEN_PARAMETER = re.compile(r"([?&]token=)[^&\s\"]*")
# Uvicorn logs a WebSocket handshake to its error logger, and a plain request to its access logger.
LOGGER_NAMES = ("uvicorn.error", "uvicorn.access")


def redact_token(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            TOKEN_PARAMETER.sub(r"\1REDACTED", argument) if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def install_token_redaction() -> None:
    for name in LOGGER_NAMES:
        logging.getLogger(name).addFilter(redact_token)
