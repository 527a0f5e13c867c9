from tests.row_security.access import ADMIN, OWNER, RowAccess, build_owner_values

PHOTO_CLAIM_COLUMNS = {"owner_kind", "owner_id", "driver_id", "depot_id"}


def build_report_values(scenario):
    return {"user_id": scenario.owner.id, "depot_id": scenario.depot_id}


def build_claimed_photo_values(scenario):
    return build_report_values(scenario) | {
        "id": scenario.photo_id,
        "owner_kind": "check",
        "owner_id": scenario.check_id,
        "driver_id": scenario.owner.id,
    }


ROW_ACCESS = [
    RowAccess(
        "bus_checks",
        lambda scenario: build_report_values(scenario) | {"id": scenario.check_id},
        readers=OWNER | ADMIN,
        inserters=OWNER,
    ),
    RowAccess(
        "faults",
        lambda scenario: build_report_values(scenario) | {"check_id": scenario.check_id},
        readers=OWNER | ADMIN,
        inserters=OWNER,
        updaters=ADMIN,
        updatable_columns={"status", "admin_note", "updated_at", "resolved_at"},
    ),
    RowAccess("incidents", build_report_values, readers=OWNER | ADMIN, inserters=OWNER),
    RowAccess(
        "photos",
        build_owner_values,
        variant="unclaimed",
        readers=OWNER,
        inserters=OWNER,
        updaters=OWNER,
        updatable_columns=PHOTO_CLAIM_COLUMNS,
    ),
    RowAccess(
        "photos",
        build_claimed_photo_values,
        variant="claimed",
        readers=OWNER | ADMIN,
        updaters=OWNER,
        updatable_columns=PHOTO_CLAIM_COLUMNS,
    ),
]
