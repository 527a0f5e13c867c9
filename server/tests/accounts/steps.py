"""The steps of signing in, with the worker's part run in the test process."""

import re
from uuid import uuid4

from sqlalchemy import select

from dutyline.accounts.codes import SEND_CODE_JOB
from dutyline.jobs.models import Job
from dutyline.jobs.service import run_job
from tests.factories import begin_privileged_transaction


def build_identity(**overrides):
    return {"email": f"{uuid4().hex}@example.com", "employee_id": "E1234"} | overrides


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


async def list_jobs(job_type, **arguments):
    async with begin_privileged_transaction() as session:
        query = select(Job).where(Job.name == job_type.name, Job.arguments.contains(arguments))
        return (await session.scalars(query)).all()


async def run_jobs(job_type, **arguments):
    for job in await list_jobs(job_type, **arguments):
        await run_job(job_type, job.id)


async def execute_statement(statement):
    async with begin_privileged_transaction() as session:
        await session.execute(statement)


def read_code(message):
    return re.search(r"\b\d{6}\b", message.get_content())[0]


async def receive_email(client, mailbox, identity):
    response = await client.post("/auth/request-code", json=identity)
    assert response.status_code == 204, response.text
    await run_jobs(SEND_CODE_JOB, email=identity["email"].strip().lower())
    return mailbox.messages[-1]


async def receive_code(client, mailbox, identity):
    return read_code(await receive_email(client, mailbox, identity))


async def verify_code(client, identity, code, **fields):
    return await client.post("/auth/verify", json=identity | {"code": code} | fields)


async def sign_in(client, mailbox, identity, **fields):
    code = await receive_code(client, mailbox, identity)
    response = await verify_code(client, identity, code, **fields)
    assert response.status_code == 200, response.text
    return response.json()


async def get_token_status(client, token):
    return (await client.get("/auth/sessions", headers=build_headers(token))).status_code
