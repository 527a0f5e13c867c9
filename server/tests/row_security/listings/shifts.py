from tests.row_security.access import list_private_table


def build_attachment_values(scenario):
    return {"user_id": scenario.owner.id, "shift_id": scenario.shift_id}


ROW_ACCESS = [
    list_private_table(
        "shifts", lambda scenario: {"id": scenario.shift_id, "user_id": scenario.owner.id}
    ),
    list_private_table("overtime_entries", build_attachment_values),
    list_private_table("allowances", build_attachment_values),
    list_private_table("leave_entries"),
]
