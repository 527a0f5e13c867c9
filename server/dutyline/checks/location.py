"""SQL expressions for a check's distance from its depot, so that lists can filter and count."""

from sqlalchemy import ColumnElement, Double, Integer, case, cast, func, literal, null

from dutyline.checks.models import BusCheck
from dutyline.depots.models import Depot

EARTH_RADIUS_METRES = 6_371_000

Degrees = ColumnElement[float | None] | float


def build_haversine_distance(lat: Degrees, lng: Degrees, depot: Depot) -> ColumnElement[int]:
    """Return the great-circle distance in metres to `depot`, whose position must be set."""
    lat_radians = func.radians(cast(lat, Double), type_=Double)
    depot_lat_radians = func.radians(cast(depot.lat, Double), type_=Double)
    lng_difference = func.radians(cast(lng, Double) - depot.lng, type_=Double)
    lat_term = func.power(func.sin((lat_radians - depot_lat_radians) * 0.5), 2)
    lng_term = func.power(func.sin(lng_difference * 0.5), 2)
    haversine = lat_term + func.cos(lat_radians) * func.cos(depot_lat_radians) * lng_term
    return cast(func.asin(func.sqrt(func.least(haversine, 1))) * 2 * EARTH_RADIUS_METRES, Integer)


def build_current_distance(depot: Depot) -> ColumnElement[int | None]:
    """Use the stored distance, or the rounded coordinates if the depot's position has changed."""
    if depot.lat is None:
        return cast(null(), Integer)
    is_same_position = (BusCheck.depot_lat == depot.lat) & (BusCheck.depot_lng == depot.lng)
    return case(
        (BusCheck.lat.is_(None), null()),
        (is_same_position, BusCheck.distance_m),
        else_=build_haversine_distance(BusCheck.lat.expression, BusCheck.lng.expression, depot),
    )


def build_location_status(depot: Depot) -> ColumnElement[str]:
    return case(
        (BusCheck.lat.is_(None), "no_location"),
        (literal(depot.lat is None), "depot_not_set"),
        (build_current_distance(depot) > depot.radius_m, "away"),
        else_="at_depot",
    )
