"""The unsubscribe link of reminder emails."""

from apiflask import APIBlueprint

blueprint = APIBlueprint("unsubscribe", __name__)
