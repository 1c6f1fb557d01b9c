"""Logo upload and download."""

from apiflask import APIBlueprint

blueprint = APIBlueprint("logos", __name__)
