from tests.row_security.access import SIGNED_IN_USERS, RowAccess

ROW_ACCESS = [
    RowAccess("jobs", lambda scenario: {}, inserters=SIGNED_IN_USERS, has_user_data=False),
]
