"""Members' reports and the editors' review list."""

from apiflask import APIBlueprint

blueprint = APIBlueprint("feedback", __name__)
