"""Adds the demo organizations, with their campaigns, privileges and branches, to the session."""

from datetime import date, timedelta
from typing import Any, NamedTuple
from uuid import uuid4

from dev.demo.files import DATA_DIRECTORY, convert_to_timestamp, read_csv, read_toml
from dev.demo.logos import draw_logo
from perkbell.domain.enums import Channel, PublicationStatus
from perkbell.extensions import db
from perkbell.models import Branch, Campaign, Organization, Privilege
from perkbell.services.logos import store_logo

DEFAULT_VERIFICATION_AGE = timedelta(days=2)


class DemoCatalog(NamedTuple):
    organizations: dict[str, Organization]
    """By file name, such as `larkfield`."""
    privileges: dict[str, Privilege]
    """By file name and key, such as `larkfield/cinema`."""


def build_campaign(organization: Organization, key: str, fields: dict[str, Any]) -> Campaign:
    defaults = {
        "id": uuid4(),
        "status": PublicationStatus.PUBLISHED,
        "page_url": f"{organization.website_url}campaigns/{key}",
    }
    return Campaign(organization=organization, **defaults | fields)


def build_privilege(
    organization: Organization, key: str, fields: dict[str, Any], today: date
) -> Privilege:
    defaults = {
        "id": uuid4(),
        "status": PublicationStatus.PUBLISHED,
        "channels": list(Channel),
        # 1 January, so that months, quarters and years follow the calendar.
        "valid_from": date(today.year - 2, 1, 1),
        "currency": "USD" if "value_amount" in fields else None,
        "verification_date": today - DEFAULT_VERIFICATION_AGE,
        "redeem_url": f"{organization.website_url}offers/{key}",
    }
    privilege = Privilege(organization=organization, **defaults | fields)
    if privilege.status != PublicationStatus.DRAFT:
        privilege.published_at = convert_to_timestamp(
            fields.get("published_at", privilege.valid_from)
        )
    return privilege


def add_branches(
    organization: Organization, org_key: str, privileges: dict[str, Privilege]
) -> None:
    db.session.add_all(
        Branch(
            organization=organization,
            status=PublicationStatus.PUBLISHED,
            name=row["name"],
            address=row["address"],
            lat=float(row["lat"]),
            lon=float(row["lon"]),
            has_all_privileges=not row["privileges"],
            privilege_ids=[privileges[key].id for key in row["privileges"].split()],
        )
        for row in read_csv(DATA_DIRECTORY / "branches.csv")
        if row["organization"] == org_key
    )


def add_organization(
    org_key: str, fields: dict[str, Any], logo: dict[str, Any] | None, today: date
) -> dict[str, Privilege]:
    campaign_fields_by_key = fields.pop("campaigns", {})
    privilege_fields_by_key = fields.pop("privileges")
    general_terms = fields.pop("general_terms")
    organization = Organization(
        **fields,
        **(dict(store_logo(draw_logo(**logo))) if logo else {}),
        status=PublicationStatus.PUBLISHED,
        website_url=f"https://{org_key}.example/",
    )
    campaigns = {
        key: build_campaign(organization, key, campaign_fields)
        for key, campaign_fields in campaign_fields_by_key.items()
    }
    db.session.add_all([organization, *campaigns.values()])
    db.session.flush()

    privileges = {}
    for key, privilege_fields in privilege_fields_by_key.items():
        privilege_fields["terms"] += f"\n\n{general_terms}"
        if "campaign" in privilege_fields:
            privilege_fields["campaign_id"] = campaigns[privilege_fields.pop("campaign")].id
        privileges[key] = build_privilege(organization, key, privilege_fields, today)
    db.session.add_all(privileges.values())
    add_branches(organization, org_key, privileges)
    return privileges


def add_catalog(today: date) -> DemoCatalog:
    logos = read_toml(DATA_DIRECTORY / "logos.toml", today)
    catalog = DemoCatalog({}, {})
    for path in sorted((DATA_DIRECTORY / "organizations").glob("*.toml")):
        org_key = path.stem
        privileges = add_organization(org_key, read_toml(path, today), logos.get(org_key), today)
        for key, privilege in privileges.items():
            catalog.organizations[org_key] = privilege.organization
            catalog.privileges[f"{org_key}/{key}"] = privilege
    db.session.flush()
    return catalog
