from tests.row_security.access import OWNER, RowAccess, build_owner_values, list_private_table

ROW_ACCESS = [
    list_private_table("roster_patterns"),
    RowAccess("roster_imports", build_owner_values, readers=OWNER, inserters=OWNER),
]
