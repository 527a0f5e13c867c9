from zoneinfo import ZoneInfo

from dutyline.depots.models import Depot

TIME_ZONE_BY_STATE = {
    "NSW": "Australia/Sydney",
    "VIC": "Australia/Melbourne",
    "QLD": "Australia/Brisbane",
    "SA": "Australia/Adelaide",
    "WA": "Australia/Perth",
    "TAS": "Australia/Hobart",
    "ACT": "Australia/Sydney",
    "NT": "Australia/Darwin",
}


def get_depot_zone(depot: Depot) -> ZoneInfo:
    return ZoneInfo(TIME_ZONE_BY_STATE[depot.state])
