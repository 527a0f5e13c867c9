"""The entry point of `celery -A dutyline.worker`, for the workers and beat."""

import asyncio
from datetime import timedelta
from uuid import UUID

import dutyline.models  # noqa: F401  Registers every table, so that foreign keys resolve.
from dutyline.accounts import tasks as account_tasks
from dutyline.jobs.broker import get_celery_app
from dutyline.jobs.service import (
    JobType,
    PeriodicTask,
    requeue_stale_jobs,
    run_job,
    run_periodic_task,
)
from dutyline.notifications import tasks as notification_tasks
from dutyline.photos import tasks as photo_tasks
from dutyline.rosters import tasks as roster_tasks
from dutyline.swaps import tasks as swap_tasks

JOB_TYPES = [*account_tasks.JOB_TYPES, *roster_tasks.JOB_TYPES, *swap_tasks.JOB_TYPES]
PERIODIC_TASKS = [
    PeriodicTask("requeue_stale_jobs", requeue_stale_jobs, timedelta(seconds=5)),
    *account_tasks.PERIODIC_TASKS,
    *notification_tasks.PERIODIC_TASKS,
    *photo_tasks.PERIODIC_TASKS,
    *roster_tasks.PERIODIC_TASKS,
    *swap_tasks.PERIODIC_TASKS,
]

app = get_celery_app()


def register_job_type(job_type: JobType) -> None:
    @app.task(name=job_type.name, time_limit=job_type.timeout_seconds)
    def run_task(job_id: str) -> None:
        asyncio.run(run_job(job_type, UUID(job_id)))


def register_periodic_task(task: PeriodicTask) -> None:
    @app.task(name=task.name)
    def run_task() -> None:
        asyncio.run(run_periodic_task(task))

    interval_seconds = task.interval.total_seconds()
    app.add_periodic_task(interval_seconds, run_task.s(), name=task.name, expires=interval_seconds)


for job_type in JOB_TYPES:
    register_job_type(job_type)
for periodic_task in PERIODIC_TASKS:
    register_periodic_task(periodic_task)
