"""Creates committed rows. Tests share one database, so each creates its own users and depots."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from dutyline.accounts.models import User, UserSession
from dutyline.accounts.tokens import TokenClaims, encode_token
from dutyline.database import begin_transaction, get_unpooled_engine
from dutyline.depots.models import Depot


@dataclass(frozen=True)
class SignedInUser:
    id: UUID
    email: str
    depot_id: UUID | None
    session_id: UUID
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


def begin_privileged_transaction():
    return begin_transaction(get_unpooled_engine())


async def insert_rows(*rows):
    async with begin_privileged_transaction() as session:
        for row in rows:
            session.add(row)
            await session.flush()


async def create_depot(**overrides):
    values = {"name": f"Depot {uuid4().hex[:8]}", "suburb": "Riverside", "state": "NSW"}
    depot = Depot(**values | overrides)
    await insert_rows(depot)
    return depot


async def create_signed_in_user(depot=None, role="driver", **overrides):
    user_id = uuid4()
    values = {"email": f"{user_id.hex}@example.com", "employee_id": "E1234", "name": "Test Driver"}
    user = User(id=user_id, role=role, depot_id=depot and depot.id, **values | overrides)
    user_session = UserSession(id=uuid4(), user_id=user_id)
    await insert_rows(user, user_session)
    token = encode_token(TokenClaims(user_id, user_session.id, role))
    return SignedInUser(user_id, user.email, user.depot_id, user_session.id, token)


def build_mutation(record_type, record_id, operation, fields=None, **overrides):
    return {
        "id": str(uuid4()),
        "record_type": record_type,
        "record_id": str(record_id),
        "operation": operation,
        "fields": fields or {},
    } | overrides


async def push_mutations(client, user, *mutations):
    response = await client.post("/sync/push", json={"mutations": mutations}, headers=user.headers)
    assert response.status_code == 200, response.text
    return response.json()


async def pull_records(client, user, record_type):
    """Return the user's records of `record_type` by id, with None for a tombstone."""
    response = await client.get("/sync/pull", headers=user.headers)
    assert response.status_code == 200, response.text
    return {
        change["record_id"]: change["record"]
        for change in response.json()["changes"]
        if change["record_type"] == record_type
    }
