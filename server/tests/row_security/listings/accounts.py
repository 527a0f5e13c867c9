from tests.row_security.access import ADMIN, OWNER, RowAccess, build_owner_values

ROW_ACCESS = [
    RowAccess(
        "users",
        lambda scenario: {"id": scenario.owner.id},
        readers=OWNER | ADMIN,
        updaters=OWNER,
        updatable_columns={"name", "phone", "emergency_contact", "is_driver", "depot_id"},
    ),
    RowAccess(
        "user_sessions",
        build_owner_values,
        readers=OWNER,
        updaters=OWNER,
        updatable_columns={"platform", "device_name", "renewed_at"},
        deleters=OWNER,
    ),
    RowAccess("user_pins", build_owner_values, readers=OWNER, inserters=OWNER, updaters=OWNER),
    RowAccess("sign_in_codes", lambda scenario: {"email": scenario.owner.email}),
    RowAccess("account_tombstones", lambda scenario: {}, has_user_data=False),
]
