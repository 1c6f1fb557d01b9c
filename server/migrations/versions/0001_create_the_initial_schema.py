"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None

# unaccent and array_to_string are declared STABLE, and a generated column needs IMMUTABLE.
CREATE_FOLD_SEARCH_TEXT = """
CREATE FUNCTION fold_search_text(parts text[]) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(unaccent('unaccent'::regdictionary, array_to_string(parts, ' ')))
"""
# RFC 9562, version 7: Unix milliseconds, the version digit, then the rest of a random UUID.
CREATE_GENERATE_UUID_V7 = """
CREATE FUNCTION generate_uuid_v7() RETURNS uuid
LANGUAGE sql VOLATILE PARALLEL SAFE
RETURN (
    lpad(to_hex((date_part('epoch', clock_timestamp()) * 1000)::bigint), 12, '0')
    || '7' || substr(gen_random_uuid()::text, 16)
)::uuid
"""
ENUM_NAMES = [
    "category",
    "codepurpose",
    "deletionstatus",
    "feedbackkind",
    "organizationtype",
    "publicationstatus",
    "reminderkind",
    "reminderstatus",
    "renewanchor",
    "renewperiod",
    "role",
]


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.execute(CREATE_FOLD_SEARCH_TEXT)
    op.execute(CREATE_GENERATE_UUID_V7)
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.Enum("pending", "done", name="deletionstatus"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_requests")),
        sa.UniqueConstraint("user_id", name=op.f("uq_deletion_requests_user_id")),
    )
    op.create_table(
        "job_runs",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_job_runs")),
    )
    op.create_table(
        "organizations",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("bank", "insurer", "employer", "merchant", "other", name="organizationtype"),
            nullable=False,
        ),
        sa.Column("logo_url", sa.Text(), nullable=True),
        sa.Column("brand_color", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("website_url", sa.Text(), nullable=False),
        sa.Column("tiers", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("catalog_revision", sa.Text(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_search_text(ARRAY[name])", persisted=True),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "published", "archived", name="publicationstatus"),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("status <> 'draft'", name=op.f("ck_organizations_status")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organizations")),
    )
    op.create_index(op.f("ix_organizations_name_id"), "organizations", ["name", "id"], unique=False)
    op.create_index(
        "ix_organizations_search_text",
        "organizations",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("role", sa.Enum("member", "editor", name="role"), nullable=False),
        sa.Column("reminder_lead_days", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("quiet_start", sa.Text(), nullable=False),
        sa.Column("quiet_end", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("location_enabled", sa.Boolean(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("email_reminders_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_email_confirmed", sa.Boolean(), nullable=False),
        sa.Column("is_onboarded", sa.Boolean(), nullable=False),
        sa.Column("disabled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "quiet_end ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'", name=op.f("ck_profiles_quiet_end")
        ),
        sa.CheckConstraint(
            "quiet_start ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'", name=op.f("ck_profiles_quiet_start")
        ),
        sa.CheckConstraint(
            "reminder_lead_days <@ '{1,3,5,7,14}'", name=op.f("ck_profiles_reminder_lead_days")
        ),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_profiles_email_lower_case")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profiles")),
        sa.UniqueConstraint("email", name=op.f("uq_profiles_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_profiles_phone")),
    )
    op.create_table(
        "verification_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("phone_sign_in", "password_reset", "email_confirmation", name="codepurpose"),
            nullable=False,
        ),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verification_codes")),
        sa.UniqueConstraint(
            "purpose", "recipient", name=op.f("uq_verification_codes_purpose_recipient")
        ),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "branches",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("has_all_privileges", sa.Boolean(), nullable=False),
        sa.Column("privilege_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_search_text(ARRAY[name, address])", persisted=True),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "published", "archived", name="publicationstatus"),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("status <> 'draft'", name=op.f("ck_branches_status")),
        sa.CheckConstraint("lat BETWEEN -90 AND 90", name=op.f("ck_branches_lat_range")),
        sa.CheckConstraint("lon BETWEEN -180 AND 180", name=op.f("ck_branches_lon_range")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_branches_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_branches")),
    )
    op.create_index(
        op.f("ix_branches_org_id_lat_lon"), "branches", ["org_id", "lat", "lon"], unique=False
    )
    op.create_index(
        op.f("ix_branches_org_id_name_id"), "branches", ["org_id", "name", "id"], unique=False
    )
    op.create_index(op.f("ix_branches_name_id"), "branches", ["name", "id"], unique=False)
    op.create_table(
        "campaigns",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("page_url", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.Date(), nullable=False),
        sa.Column("ends_at", sa.Date(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_search_text(ARRAY[title])", persisted=True),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "published", "archived", name="publicationstatus"),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("page_url LIKE 'https://%%'", name=op.f("ck_campaigns_page_url_https")),
        sa.CheckConstraint(
            "char_length(title) BETWEEN 3 AND 80", name=op.f("ck_campaigns_title_length")
        ),
        sa.CheckConstraint("ends_at >= starts_at", name=op.f("ck_campaigns_date_order")),
        sa.ForeignKeyConstraint(["org_id"], ["organizations.id"], name=op.f("fk_campaigns_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_campaigns")),
        sa.UniqueConstraint("org_id", "id", name=op.f("uq_campaigns_org_id_id")),
    )
    op.create_table(
        "catalog_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("row_id", sa.Uuid(), nullable=False),
        sa.Column("editor_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("field_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["editor_id"],
            ["profiles.id"],
            name=op.f("fk_catalog_changes_editor_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_changes")),
    )
    op.create_index(
        op.f("ix_catalog_changes_editor_id"), "catalog_changes", ["editor_id"], unique=False
    )
    op.create_index(op.f("ix_catalog_changes_row_id"), "catalog_changes", ["row_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("tier", sa.Text(), nullable=True),
        sa.Column("nickname", sa.Text(), nullable=True),
        sa.Column("membership_start_date", sa.Date(), nullable=True),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(nickname) <= 40", name=op.f("ck_memberships_nickname_length")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_memberships_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("user_id", "org_id", name=op.f("uq_memberships_user_id_org_id")),
    )
    op.create_index(op.f("ix_memberships_org_id"), "memberships", ["org_id"], unique=False)
    op.create_table(
        "offer_click_events",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "food",
                "travel",
                "health",
                "transportation",
                "sports",
                "entertainment",
                "shopping",
                "other",
                name="category",
            ),
            nullable=False,
        ),
        sa.Column("clicked_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["profiles.id"],
            name=op.f("fk_offer_click_events_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_offer_click_events")),
    )
    op.create_table(
        "privileges",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "food",
                "travel",
                "health",
                "transportation",
                "sports",
                "entertainment",
                "shopping",
                "other",
                name="category",
            ),
            nullable=False,
        ),
        sa.Column("rule_summary", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("terms", sa.Text(), nullable=False),
        sa.Column("eligible_tiers", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("channels", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("valid_to", sa.Date(), nullable=True),
        sa.Column(
            "renew_period",
            sa.Enum("none", "weekly", "monthly", "yearly", name="renewperiod"),
            nullable=False,
        ),
        sa.Column("renew_interval", sa.Integer(), nullable=False),
        sa.Column(
            "renew_anchor",
            sa.Enum("valid_from", "membership_start_date", "birth_date", name="renewanchor"),
            nullable=False,
        ),
        sa.Column("window_days", sa.Integer(), nullable=True),
        sa.Column("uses_per_period", sa.Integer(), nullable=True),
        sa.Column("value_amount", sa.Integer(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("is_credit", sa.Boolean(), nullable=False),
        sa.Column("valid_weekdays", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("promo_code", sa.Text(), nullable=True),
        sa.Column("requires_enrollment", sa.Boolean(), nullable=False),
        sa.Column("verification_date", sa.Date(), nullable=True),
        sa.Column("redeem_url", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("fold_search_text(ARRAY[title] || rule_summary)", persisted=True),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("draft", "published", "archived", name="publicationstatus"),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("channels <@ '{online,in_store}'", name=op.f("ck_privileges_channels")),
        sa.CheckConstraint(
            "redeem_url LIKE 'https://%%'", name=op.f("ck_privileges_redeem_url_https")
        ),
        sa.CheckConstraint(
            "renew_anchor <> 'birth_date' OR renew_period = 'yearly'",
            name=op.f("ck_privileges_birth_date_is_yearly"),
        ),
        sa.CheckConstraint(
            "status <> 'published' OR published_at IS NOT NULL",
            name=op.f("ck_privileges_published_at"),
        ),
        sa.CheckConstraint(
            "valid_weekdays <@ '{1,2,3,4,5,6,7}'", name=op.f("ck_privileges_valid_weekdays")
        ),
        sa.CheckConstraint(
            "(value_amount IS NULL) = (currency IS NULL)",
            name=op.f("ck_privileges_value_has_currency"),
        ),
        sa.CheckConstraint(
            "NOT is_credit OR value_amount IS NOT NULL", name=op.f("ck_privileges_credit_has_value")
        ),
        sa.CheckConstraint("cardinality(rule_summary) <= 6", name=op.f("ck_privileges_rule_count")),
        sa.CheckConstraint(
            "char_length(title) BETWEEN 3 AND 80", name=op.f("ck_privileges_title_length")
        ),
        sa.CheckConstraint(
            "renew_interval > 0 AND window_days > 0 AND uses_per_period > 0 AND value_amount > 0",
            name=op.f("ck_privileges_positive_numbers"),
        ),
        sa.CheckConstraint("valid_to >= valid_from", name=op.f("ck_privileges_date_order")),
        sa.ForeignKeyConstraint(
            ["org_id", "campaign_id"],
            ["campaigns.org_id", "campaigns.id"],
            name=op.f("fk_privileges_org_id_campaign_id"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organizations.id"], name=op.f("fk_privileges_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_privileges")),
    )
    op.create_index(
        op.f("ix_privileges_category_title_id"),
        "privileges",
        ["category", "title", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_privileges_org_id"), "privileges", ["org_id"], unique=False)
    op.create_index(
        "ix_privileges_search_text",
        "privileges",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_privileges_title_id"), "privileges", ["title", "id"], unique=False)
    op.create_table(
        "feedback",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("wrong", "ended", "missing_organization", name="feedbackkind"),
            nullable=False,
        ),
        sa.Column("privilege_id", sa.Uuid(), nullable=True),
        sa.Column("organization_name", sa.Text(), nullable=True),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(kind = 'missing_organization') = (privilege_id IS NULL)",
            name=op.f("ck_feedback_report_has_privilege"),
        ),
        sa.ForeignKeyConstraint(
            ["privilege_id"], ["privileges.id"], name=op.f("fk_feedback_privilege_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_feedback_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feedback")),
    )
    op.create_index(op.f("ix_feedback_user_id"), "feedback", ["user_id"], unique=False)
    op.create_table(
        "reminders",
        sa.Column("id", sa.Uuid(), server_default=sa.text("generate_uuid_v7()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("privilege_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("expiry", "renewal", "reset", name="reminderkind"), nullable=False
        ),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("fire_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("days_left", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("scheduled", "sent", "cancelled", "failed", name="reminderstatus"),
            nullable=False,
        ),
        sa.Column("is_inbox_only", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["privilege_id"], ["privileges.id"], name=op.f("fk_reminders_privilege_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_reminders_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminders")),
        sa.UniqueConstraint(
            "privilege_id",
            "due_date",
            "user_id",
            name=op.f("uq_reminders_privilege_id_due_date_user_id"),
        ),
    )
    op.create_index(op.f("ix_reminders_user_id_due_date"), "reminders", ["user_id", "due_date"])
    op.create_index(
        op.f("ix_reminders_fire_at"),
        "reminders",
        ["fire_at"],
        unique=False,
        postgresql_where=sa.text("status IN ('scheduled', 'failed')"),
    )
    op.create_table(
        "usage_events",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("usage_date", sa.Date(), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=True),
        sa.Column("is_reverted", sa.Boolean(), nullable=False),
        sa.Column("value_amount", sa.Integer(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("privilege_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_usage_events_amount_positive")),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_usage_events_membership_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["privilege_id"], ["privileges.id"], name=op.f("fk_usage_events_privilege_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_usage_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_usage_events")),
    )
    op.create_index(
        op.f("ix_usage_events_membership_id"), "usage_events", ["membership_id"], unique=False
    )
    op.create_index(
        op.f("ix_usage_events_user_id_privilege_id"),
        "usage_events",
        ["user_id", "privilege_id"],
        unique=False,
    )
    op.create_table(
        "user_privilege_states",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("remind", sa.Boolean(), nullable=False),
        sa.Column("dismissed", sa.Boolean(), nullable=False),
        sa.Column("is_enrolled", sa.Boolean(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("privilege_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_user_privilege_states_membership_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["privilege_id"], ["privileges.id"], name=op.f("fk_user_privilege_states_privilege_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["profiles.id"],
            name=op.f("fk_user_privilege_states_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_privilege_states")),
        sa.UniqueConstraint(
            "user_id", "privilege_id", name=op.f("uq_user_privilege_states_user_id_privilege_id")
        ),
    )
    op.create_index(
        op.f("ix_user_privilege_states_membership_id"),
        "user_privilege_states",
        ["membership_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_user_privilege_states_membership_id"), table_name="user_privilege_states"
    )
    op.drop_table("user_privilege_states")
    op.drop_index(op.f("ix_usage_events_user_id_privilege_id"), table_name="usage_events")
    op.drop_index(op.f("ix_usage_events_membership_id"), table_name="usage_events")
    op.drop_table("usage_events")
    op.drop_index(
        op.f("ix_reminders_fire_at"),
        table_name="reminders",
        postgresql_where=sa.text("status IN ('scheduled', 'failed')"),
    )
    op.drop_table("reminders")
    op.drop_index(op.f("ix_feedback_user_id"), table_name="feedback")
    op.drop_table("feedback")
    op.drop_index(op.f("ix_privileges_title_id"), table_name="privileges")
    op.drop_index(
        "ix_privileges_search_text",
        table_name="privileges",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_privileges_org_id"), table_name="privileges")
    op.drop_index(op.f("ix_privileges_category_title_id"), table_name="privileges")
    op.drop_table("privileges")
    op.drop_table("offer_click_events")
    op.drop_index(op.f("ix_memberships_org_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_catalog_changes_row_id"), table_name="catalog_changes")
    op.drop_index(op.f("ix_catalog_changes_editor_id"), table_name="catalog_changes")
    op.drop_table("catalog_changes")
    op.drop_table("campaigns")
    op.drop_index(op.f("ix_branches_name_id"), table_name="branches")
    op.drop_index(op.f("ix_branches_org_id_name_id"), table_name="branches")
    op.drop_index(op.f("ix_branches_org_id_lat_lon"), table_name="branches")
    op.drop_table("branches")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("verification_codes")
    op.drop_table("profiles")
    op.drop_index(
        "ix_organizations_search_text",
        table_name="organizations",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_organizations_name_id"), table_name="organizations")
    op.drop_table("organizations")
    op.drop_table("job_runs")
    op.drop_table("deletion_requests")
    for enum_name in ENUM_NAMES:
        sa.Enum(name=enum_name).drop(op.get_bind())
    op.execute("DROP FUNCTION generate_uuid_v7")
    op.execute("DROP FUNCTION fold_search_text")
