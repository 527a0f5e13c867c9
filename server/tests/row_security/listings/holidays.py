from tests.row_security.access import SIGNED_IN_USERS, RowAccess, list_private_table

ROW_ACCESS = [
    RowAccess("public_holidays", lambda scenario: {}, readers=SIGNED_IN_USERS, has_user_data=False),
    list_private_table("holiday_overrides"),
]
