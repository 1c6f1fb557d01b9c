"""The health check."""

from apiflask import APIBlueprint

blueprint = APIBlueprint("health", __name__)
