"""Sends email over SMTP. Call it from a job, which is repeated if the send fails."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from dutyline.config import get_settings

SMTP_TIMEOUT_SECONDS = 10


async def send_email(*, to: str, subject: str, body: str) -> None:
    settings = get_settings()
    _, sender_address = parseaddr(settings.email_sender)
    sender_domain = sender_address.rpartition("@")[2]

    message = EmailMessage()
    message["From"] = settings.email_sender
    message["To"] = to
    # A subject may contain a user's name, and a header cannot contain a line break.
    message["Subject"] = " ".join(subject.split())
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_domain)
    message.set_content(body)

    await aiosmtplib.send(
        message,
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        local_hostname=sender_domain,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SECONDS,
    )
