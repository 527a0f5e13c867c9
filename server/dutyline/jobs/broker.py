"""The Celery application and the publishing of job ids."""

import asyncio
import logging
from functools import cache
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError

from dutyline.config import get_settings

logger = logging.getLogger(__name__)

DEFAULT_QUEUE = "default"
BROKER_TIMEOUT_SECONDS = 2


@cache
def get_celery_app() -> Celery:
    settings = get_settings()
    app = Celery("dutyline", broker=settings.redis_url)
    app.conf.update(
        task_default_queue=DEFAULT_QUEUE,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:",
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
    )
    return app


def send_job_message(job_id: UUID, name: str, queue: str) -> None:
    app = get_celery_app()
    transport_options = {"max_retries": 0, "socket_timeout": BROKER_TIMEOUT_SECONDS}
    with app.connection_for_write(transport_options=transport_options) as connection:
        app.send_task(name, [str(job_id)], queue=queue, connection=connection, retry=False)


async def publish_job(job_id: UUID, name: str, queue: str) -> None:
    try:
        await asyncio.to_thread(send_job_message, job_id, name, queue)
    except OperationalError:
        logger.warning("Broker unreachable; job %s will be requeued by beat", job_id)
