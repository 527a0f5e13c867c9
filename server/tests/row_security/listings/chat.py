from tests.row_security.access import ADMIN, OWNER, RowAccess


def build_message_values(scenario, sender_name, sender_role, sequence):
    return {
        "depot_id": scenario.depot_id,
        "thread_driver_id": scenario.owner.id,
        "sender_id": scenario.users[sender_name].id,
        "sender_role": sender_role,
        "sequence": sequence,
    }


ROW_ACCESS = [
    RowAccess(
        "chat_threads",
        lambda scenario: {"depot_id": scenario.depot_id, "driver_id": scenario.owner.id},
        readers=OWNER | ADMIN,
        inserters=OWNER | ADMIN,
        updaters=OWNER | ADMIN,
        updatable_columns={
            "last_sequence",
            "last_message_at",
            "driver_delivered_sequence",
            "driver_read_sequence",
            "admin_delivered_sequence",
            "admin_read_sequence",
        },
    ),
    RowAccess(
        "messages",
        lambda scenario: build_message_values(scenario, "owner", "driver", sequence=1),
        variant="from_driver",
        readers=OWNER | ADMIN,
        inserters=OWNER,
        updaters=OWNER | ADMIN,
        updatable_columns={"read_at"},
    ),
    RowAccess(
        "messages",
        lambda scenario: build_message_values(scenario, "admin", "admin", sequence=2),
        variant="from_admin",
        readers=OWNER | ADMIN,
        inserters=ADMIN,
        updaters=OWNER | ADMIN,
        updatable_columns={"read_at"},
    ),
]
