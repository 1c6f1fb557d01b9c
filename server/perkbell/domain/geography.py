"""The bounding box of a circle on a spherical Earth."""

import math
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0088


class BoundingBox(NamedTuple):
    min_lat: float
    max_lat: float
    min_lon: float
    max_lon: float


def compute_bounding_box(lat: float, lon: float, radius_km: float) -> BoundingBox:
    """A circle that contains a pole or crosses the antimeridian gets every longitude."""
    angular_radius = radius_km / EARTH_RADIUS_KM
    lat_offset = math.degrees(angular_radius)
    min_lat, max_lat = lat - lat_offset, lat + lat_offset
    # The ratio reaches 1 when the circle touches a pole.
    sine_ratio = math.sin(angular_radius) / math.cos(math.radians(lat))
    if sine_ratio < 1:
        lon_offset = math.degrees(math.asin(sine_ratio))
        if abs(lon) + lon_offset < 180:
            return BoundingBox(min_lat, max_lat, lon - lon_offset, lon + lon_offset)
    return BoundingBox(min_lat, max_lat, -180.0, 180.0)
