"""Records which installation of the app a member uses."""

from perkbell.extensions import db
from perkbell.gateways.interfaces import get_gateways
from perkbell.models import Profile
from perkbell.services.changes import begin_member_change


def register_installation(profile: Profile, token: str) -> None:
    """Commit without a signal: phones register when they sync, so one would cause a sync loop."""
    begin_member_change(profile)
    get_gateways().push.register(token)
    db.session.commit()
