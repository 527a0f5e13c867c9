from tests.row_security.access import ADMIN, OWNER, SIGNED_IN_USERS, RowAccess

ROW_ACCESS = [
    RowAccess(
        "depots",
        lambda scenario: {"id": scenario.depot_id},
        readers=SIGNED_IN_USERS,
        inserters=SIGNED_IN_USERS,
        updaters=ADMIN,
        updatable_columns={"lat", "lng", "radius_m"},
        has_user_data=False,
    ),
    RowAccess(
        "depot_removals",
        lambda scenario: {"user_id": scenario.owner.id, "depot_id": scenario.depot_id},
        readers=OWNER | ADMIN,
        deleters=ADMIN,
    ),
]
