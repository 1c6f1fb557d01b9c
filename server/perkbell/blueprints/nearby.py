"""Branches near a position, and city search."""

from apiflask import APIBlueprint

blueprint = APIBlueprint("nearby", __name__)
