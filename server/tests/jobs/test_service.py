import asyncio
from unittest.mock import ANY, AsyncMock
from uuid import uuid4

import pytest
from redis import Redis
from sqlalchemy import select

from dutyline.config import get_settings
from dutyline.jobs.models import Job
from dutyline.jobs.service import JobType, enqueue_job, run_job
from tests.factories import begin_privileged_transaction


async def create_job(**options):
    job_type = JobType(name=uuid4().hex, queue=uuid4().hex, **{"handler": AsyncMock()} | options)
    async with begin_privileged_transaction() as session:
        await enqueue_job(session, job_type, value="1")
        return job_type, await session.scalar(select(Job.id).where(Job.name == job_type.name))


async def test_enqueue_publishes_one_message():
    job_type, _ = await create_job()

    with Redis.from_url(get_settings().redis_url) as redis:
        assert redis.llen(f"{get_settings().redis_namespace}:{job_type.queue}") == 1


async def test_job_delivered_twice_runs_once():
    job_type, job_id = await create_job()

    await asyncio.gather(run_job(job_type, job_id), run_job(job_type, job_id))

    job_type.handler.assert_awaited_once_with(ANY, value="1")


async def test_failure_handler_runs_after_max_attempts():
    job_type, job_id = await create_job(
        handler=AsyncMock(side_effect=RuntimeError),
        failure_handler=AsyncMock(),
        max_attempts=1,
        timeout_seconds=0,
    )
    with pytest.raises(RuntimeError):
        await run_job(job_type, job_id)

    await run_job(job_type, job_id)

    job_type.failure_handler.assert_awaited_once_with(ANY, value="1")
