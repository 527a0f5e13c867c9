"""Enqueues, runs and requeues jobs."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import delete, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.database import begin_transaction, get_unpooled_engine, run_after_commit
from dutyline.jobs.broker import DEFAULT_QUEUE, publish_job
from dutyline.jobs.models import Job

STALE_JOB_AGE = timedelta(seconds=5)

# Called with a privileged session and the job's arguments as keywords.
JobHandler = Callable[..., Awaitable[None]]


@dataclass(frozen=True)
class JobType:
    name: str
    handler: JobHandler
    queue: str = DEFAULT_QUEUE
    # An attempt is killed after this time, and a failed attempt is repeated after it.
    timeout_seconds: int = 30
    # None repeats the job until it succeeds.
    max_attempts: int | None = None
    # Runs instead of `handler` once `max_attempts` have failed.
    failure_handler: JobHandler | None = None


@dataclass(frozen=True)
class PeriodicTask:
    name: str
    handler: Callable[[AsyncSession], Awaitable[None]]
    interval: timedelta


async def enqueue_job(session: AsyncSession, job_type: JobType, **arguments: str) -> None:
    """Store a job in the caller's transaction and publish it after the commit."""
    job_id = uuid4()
    await session.execute(
        insert(Job).values(id=job_id, name=job_type.name, queue=job_type.queue, arguments=arguments)
    )
    run_after_commit(session, partial(publish_job, job_id, job_type.name, job_type.queue))


async def claim_job(job_type: JobType, job_id: UUID) -> Job | None:
    """Count an attempt, or return None if the job is finished or another worker holds it."""
    async with begin_transaction(get_unpooled_engine()) as session:
        job: Job | None = await session.scalar(
            update(Job)
            .where(Job.id == job_id, Job.available_at <= func.now())
            .values(
                attempt_count=Job.attempt_count + 1,
                available_at=func.now() + timedelta(seconds=job_type.timeout_seconds),
            )
            .returning(Job)
        )
    return job


async def run_job(job_type: JobType, job_id: UUID) -> None:
    job = await claim_job(job_type, job_id)
    if job is None:
        return
    has_failed = job_type.max_attempts is not None and job.attempt_count > job_type.max_attempts
    handler = job_type.failure_handler if has_failed else job_type.handler
    async with begin_transaction(get_unpooled_engine()) as session:
        if handler is not None:
            await handler(session, **job.arguments)
        await session.execute(delete(Job).where(Job.id == job_id))


async def run_periodic_task(task: PeriodicTask) -> None:
    async with begin_transaction(get_unpooled_engine()) as session:
        await task.handler(session)


async def requeue_stale_jobs(session: AsyncSession) -> None:
    """Publish again the jobs whose message was lost or whose last attempt failed."""
    stale_jobs = await session.scalars(
        select(Job).where(Job.available_at < func.now() - STALE_JOB_AGE).order_by(Job.available_at)
    )
    for job in stale_jobs.all():
        await publish_job(job.id, job.name, job.queue)
