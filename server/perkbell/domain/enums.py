"""The closed value sets of the data model."""

from enum import StrEnum, auto


class Role(StrEnum):
    MEMBER = auto()
    EDITOR = auto()


class OrganizationType(StrEnum):
    BANK = auto()
    INSURER = auto()
    EMPLOYER = auto()
    MERCHANT = auto()
    OTHER = auto()


class PublicationStatus(StrEnum):
    DRAFT = auto()
    PUBLISHED = auto()
    ARCHIVED = auto()


class Category(StrEnum):
    FOOD = auto()
    TRAVEL = auto()
    HEALTH = auto()
    TRANSPORTATION = auto()
    SPORTS = auto()
    ENTERTAINMENT = auto()
    SHOPPING = auto()
    OTHER = auto()


class Channel(StrEnum):
    ONLINE = auto()
    IN_STORE = auto()


class RenewPeriod(StrEnum):
    NONE = auto()
    WEEKLY = auto()
    MONTHLY = auto()
    YEARLY = auto()


class RenewAnchor(StrEnum):
    VALID_FROM = auto()
    MEMBERSHIP_START_DATE = auto()
    BIRTH_DATE = auto()


class UsageStatus(StrEnum):
    ACTIVE = auto()
    EXPIRING = auto()
    USED = auto()
    UPCOMING = auto()
    EXPIRED = auto()
    MISSING_ANCHOR_DATE = auto()


class ReminderKind(StrEnum):
    EXPIRY = auto()
    RENEWAL = auto()
    RESET = auto()


class ReminderStatus(StrEnum):
    SCHEDULED = auto()
    SENT = auto()
    CANCELLED = auto()
    FAILED = auto()
