import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from dutyline.config import get_settings


def find_free_port():
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return probe.getsockname()[1]


class Mailbox:
    """An aiosmtpd handler. While `reply` is an error, it keeps each message and still fails."""

    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  aiosmtpd's hook name.
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@pytest.fixture
def unused_port():
    return find_free_port()


@pytest.fixture
def mailbox(monkeypatch):
    controller = Controller(Mailbox(), "127.0.0.1", find_free_port(), server_hostname="localhost")
    controller.start()
    monkeypatch.setattr(get_settings(), "smtp_port", controller.port)
    yield controller.handler
    controller.stop()
