"""Editing of the catalog."""

from apiflask import APIBlueprint

blueprint = APIBlueprint("editor", __name__)
