"""Spreadsheet import and export."""

from apiflask import APIBlueprint

blueprint = APIBlueprint("editor_imports", __name__)
