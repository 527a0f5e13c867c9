from tests.row_security.access import list_private_table

ROW_ACCESS = [
    list_private_table("rate_tables"),
    list_private_table("preferences"),
    list_private_table("payslips"),
]
