from tests.row_security.access import ADMIN, OWNER, RowAccess, build_owner_values


def build_admin_values(scenario, recipient_name):
    return {
        "user_id": scenario.users[recipient_name].id,
        "admin_depot_id": scenario.users[recipient_name].depot_id,
        "actor_id": scenario.owner.id,
    }


ROW_ACCESS = [
    RowAccess("notifications", build_owner_values, readers=OWNER, deleters=OWNER),
    RowAccess(
        "notifications",
        lambda scenario: build_admin_values(scenario, "admin"),
        variant="for_admin",
        readers=ADMIN,
        deleters=ADMIN,
    ),
    RowAccess(
        "notifications",
        lambda scenario: build_admin_values(scenario, "former_admin"),
        variant="for_former_admin",
    ),
]
