from tests.row_security.access import OWNER, RowAccess, build_owner_values

ROW_ACCESS = [
    RowAccess("sync_counters", build_owner_values, readers=OWNER),
    RowAccess("sync_changes", build_owner_values, readers=OWNER),
    RowAccess("applied_mutations", build_owner_values, readers=OWNER, inserters=OWNER),
]
