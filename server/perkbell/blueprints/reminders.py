"""A member's reminder schedule and inbox."""

from apiflask import APIBlueprint

blueprint = APIBlueprint("reminders", __name__)
