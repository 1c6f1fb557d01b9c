"""HTTP routes, one blueprint per domain. A handler validates, calls one service and returns."""

from perkbell.blueprints import (
    auth,
    catalog,
    editor,
    editor_imports,
    feedback,
    health,
    logos,
    memberships,
    nearby,
    privileges,
    profile,
    reminders,
    states,
    unsubscribe,
)

BLUEPRINTS = [
    auth.blueprint,
    catalog.blueprint,
    editor.blueprint,
    editor_imports.blueprint,
    feedback.blueprint,
    health.blueprint,
    logos.blueprint,
    memberships.blueprint,
    nearby.blueprint,
    privileges.blueprint,
    profile.blueprint,
    reminders.blueprint,
    states.blueprint,
    unsubscribe.blueprint,
]
