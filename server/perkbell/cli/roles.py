"""The only way to change an account's role."""

import click
from flask.cli import with_appcontext
from sqlalchemy import select

from perkbell.domain.enums import Role
from perkbell.extensions import db
from perkbell.models import Profile
from perkbell.services.changes import begin_member_change, commit_member_change


@click.command("grant-role")
@click.argument("email")
@click.argument("role", type=click.Choice([role.value for role in Role]))
@click.option("--yes", "is_confirmed", is_flag=True, help="Do not ask for confirmation.")
@with_appcontext
def grant_role(email: str, role: str, is_confirmed: bool) -> None:
    """Give ROLE to the account with EMAIL."""
    profile = db.session.scalar(select(Profile).where(Profile.email == email.strip().lower()))
    if profile is None:
        raise click.ClickException(f"No account has the email {email}.")
    click.echo(
        f"Account {profile.id}: email {profile.email} "
        f"({'confirmed' if profile.is_email_confirmed else 'not confirmed'}), "
        f"name {profile.display_name!r}, role {profile.role}, "
        f"created {profile.created_at:%Y-%m-%d %H:%M} UTC"
    )
    if not is_confirmed:
        click.confirm(f"Grant the {role} role to this account?", abort=True)
    begin_member_change(profile)
    profile.role = Role(role)
    commit_member_change(profile, ["profile"])
    click.echo(f"The role is now {role}.")
