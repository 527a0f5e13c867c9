"""Drives swaps through the API. Shifts are dated from today, so that offers have not expired."""

from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

from sqlalchemy import select, update

from dutyline.notifications.models import Notification
from dutyline.swaps.models import Swap
from tests.factories import (
    begin_privileged_transaction,
    build_mutation,
    pull_records,
    push_mutations,
)

SHIFT_DATE = date(date.today().year + 2, 1, 20)
NEXT_DATE = SHIFT_DATE + timedelta(days=1)
PREVIOUS_DATE = SHIFT_DATE - timedelta(days=1)


def build_shift_fields(times="07:00-15:00", on=SHIFT_DATE, **overrides):
    sign_on, sign_off = times.split("-")
    sign_off_date = on + timedelta(days=1) if sign_off < sign_on else on
    return {
        "date": str(on),
        "sign_on": f"{on}T{sign_on}",
        "sign_off": f"{sign_off_date}T{sign_off}",
        "source": "roster",
    } | overrides


class SwapClient:
    """One user's requests. `post` and `get` return the response; other methods require success."""

    def __init__(self, client, user):
        self.client = client
        self.user = user

    async def post(self, swap, action, **body):
        url = f"/swaps/{swap['id']}/{action}"
        return await self.client.post(url, json=body, headers=self.user.headers)

    async def get(self, path, **params):
        return await self.client.get(f"/swaps/{path}", params=params, headers=self.user.headers)

    async def post_offer(self, shift_id):
        body = {"shift_id": shift_id}
        return await self.client.post("/swaps", json=body, headers=self.user.headers)

    async def change_swap(self, swap, action, **body):
        return read_body(await self.post(swap, action, **body))

    async def get_swap(self, swap):
        return read_body(await self.get(swap["id"]))

    async def list_swaps(self, path, **params):
        return read_body(await self.get(path, **params))["items"]

    async def offer_shift(self, *args, **kwargs):
        return read_body(await self.post_offer(await self.create_shift(*args, **kwargs)))

    async def push(self, record_type, record_id, operation, fields):
        mutation = build_mutation(record_type, record_id, operation, fields)
        [result] = (await push_mutations(self.client, self.user, mutation))["results"]
        assert result["status"] == "applied", result

    async def create_shift(self, *args, **kwargs):
        shift_id = str(uuid4())
        await self.push("shift", shift_id, "create", build_shift_fields(*args, **kwargs))
        return shift_id

    async def create_leave(self, on=SHIFT_DATE):
        fields = {"date": str(on), "kind": "annual", "paid_minutes": 456, "loading_pct": 17.5}
        await self.push("leave_entry", uuid4(), "create", fields)

    async def pull_shifts(self):
        return await pull_records(self.client, self.user, "shift")

    async def list_notification_titles(self):
        async with begin_privileged_transaction() as session:
            titles = await session.scalars(
                select(Notification.title)
                .where(Notification.user_id == self.user.id)
                .order_by(Notification.created_at)
            )
            return list(titles)


def read_body(response):
    assert response.status_code == 200, response.text
    return response.json()


def read_refusal(response):
    return response.status_code, response.json()["code"]


async def set_expiry_in_past(swap):
    async with begin_privileged_transaction() as session:
        await session.execute(
            update(Swap)
            .where(Swap.id == swap["id"])
            .values(expires_at=datetime.now(UTC) - timedelta(minutes=1))
        )
