"""SQLAlchemy models. Importing this package registers every table."""

from perkbell.models.account import AuthSession, DeletionRequest, Profile, VerificationCode
from perkbell.models.catalog import Branch, Campaign, Organization, Privilege
from perkbell.models.editorial import CatalogChange, Feedback
from perkbell.models.membership import Membership, OfferClickEvent, UsageEvent, UserPrivilegeState
from perkbell.models.reminder import JobRun, Reminder

__all__ = [
    "AuthSession",
    "Branch",
    "Campaign",
    "CatalogChange",
    "DeletionRequest",
    "Feedback",
    "JobRun",
    "Membership",
    "OfferClickEvent",
    "Organization",
    "Privilege",
    "Profile",
    "Reminder",
    "UsageEvent",
    "UserPrivilegeState",
    "VerificationCode",
]
