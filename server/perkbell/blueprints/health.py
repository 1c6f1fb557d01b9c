"""The health check."""

from apiflask import APIBlueprint

from perkbell.schemas.health import HealthOutput
from perkbell.services import health

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/healthz")
@blueprint.output(HealthOutput)
def get_health() -> HealthOutput:
    return health.check_health()
