"""Decides once, when a visit is created, whether it is "Verified on site"."""

from datetime import timedelta
from math import asin, cos, radians, sin, sqrt

from plinth.visits.models import Visit

EARTH_RADIUS_M = 6_371_008.8
MAX_DISTANCE_M = 150
MAX_ACCURACY_M = 100
MAX_FIX_AGE = timedelta(minutes=2)


def compute_distance_m(lat_a: float, lng_a: float, lat_b: float, lng_b: float) -> float:
    haversine = (
        sin(radians(lat_b - lat_a) / 2) ** 2
        + cos(radians(lat_a)) * cos(radians(lat_b)) * sin(radians(lng_b - lng_a) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(haversine)))


def measure_distance_to_pin(visit: Visit) -> float | None:
    project = visit.project
    if visit.lat is None or visit.lng is None or project.pin_lat is None or project.pin_lng is None:
        return None
    return compute_distance_m(visit.lat, visit.lng, project.pin_lat, project.pin_lng)


def find_unverified_reason(visit: Visit, distance_m: float | None) -> Visit.UnverifiedReason | None:
    if visit.project.pin_lat is None:
        return Visit.UnverifiedReason.NO_PIN
    if distance_m is None or visit.located_at is None:
        return Visit.UnverifiedReason.NO_FIX
    if visit.is_mocked:
        return Visit.UnverifiedReason.MOCKED
    # iOS reports an unknown accuracy as a negative number, and Android as zero.
    if visit.accuracy_m is None or not 0 < visit.accuracy_m <= MAX_ACCURACY_M:
        return Visit.UnverifiedReason.INACCURATE
    if abs((visit.saved_at or visit.created_at) - visit.located_at) > MAX_FIX_AGE:
        return Visit.UnverifiedReason.STALE_FIX
    if visit.located_at.astimezone(visit.project.studio.zone_info).date() != visit.date:
        return Visit.UnverifiedReason.OTHER_DAY
    return Visit.UnverifiedReason.TOO_FAR if distance_m > MAX_DISTANCE_M else None


def verify_visit(visit: Visit) -> None:
    distance_m = measure_distance_to_pin(visit)
    reason = find_unverified_reason(visit, distance_m)
    visit.distance_m = None if distance_m is None else round(distance_m)
    visit.verified = reason is None
    visit.unverified_reason = reason or ""
