"""Bodies of /nearby and /cities."""

from uuid import UUID

from pydantic import Field

from perkbell.schemas.base import InputModel, OutputModel, PageOutput
from perkbell.schemas.catalog import BranchOutput
from perkbell.schemas.fields import Latitude, Longitude, SearchText


class NearbyInput(InputModel):
    lat: Latitude
    lon: Longitude
    radius_km: float = Field(default=5, gt=0, le=20)
    privilege_id: UUID | None = Field(
        default=None, description="Lists this privilege's branches, whatever `radiusKm` is."
    )
    cursor: UUID | None = None


class NearbyBranchOutput(BranchOutput):
    privilege_ids: list[UUID] = Field(description="The matching privileges, ordered by title.")
    distance_km: float


class NearbyOutput(PageOutput):
    items: list[NearbyBranchOutput]
    total_count: int
    nearest_distance_km: float | None = Field(
        description="Set only if every matching branch is outside `radiusKm`."
    )


class CityQuery(InputModel):
    q: SearchText = ""


class CityOutput(OutputModel):
    id: int
    name: str
    region: str | None
    country: str
    lat: float
    lon: float


class CityListOutput(OutputModel):
    items: list[CityOutput]
