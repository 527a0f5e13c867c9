from datetime import UTC, datetime

from tests.row_security.access import ADMIN, COLLEAGUE, DEPOT_MEMBERS, OWNER, RowAccess
from tests.swaps.support import build_shift_fields


def build_offer_values(scenario):
    return {
        "depot_id": scenario.depot_id,
        "offerer_id": scenario.owner.id,
        "shift_id": scenario.shift_id,
        "shift_details": build_shift_fields(breaks=[], routes=[]),
        "status": "open",
    }


def build_declined_swap_values(scenario):
    return build_offer_values(scenario) | {
        "status": "declined",
        "taker_id": scenario.users["colleague"].id,
        "closed_at": datetime.now(UTC),
    }


ROW_ACCESS = [
    RowAccess("swaps", build_offer_values, variant="open", readers=DEPOT_MEMBERS),
    RowAccess(
        "swaps", build_declined_swap_values, variant="declined", readers=OWNER | COLLEAGUE | ADMIN
    ),
]
