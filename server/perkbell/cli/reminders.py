"""Runs the reminder jobs by hand, with no Celery worker."""

import click
from flask.cli import with_appcontext

from perkbell.services.reminders.daily_job import run_daily_job
from perkbell.services.reminders.dispatch import dispatch_members, list_due_user_ids


@click.command("schedule-reminders")
@with_appcontext
def schedule_reminders() -> None:
    """Store every member's reminders for today and the next two days."""
    run_daily_job()
    click.echo("Reminders are scheduled.")


@click.command("dispatch-reminders")
@with_appcontext
def dispatch_reminders() -> None:
    """Send the stored reminders that are due."""
    user_ids = list_due_user_ids()
    dispatch_members(user_ids)
    click.echo(f"Members with due reminders: {len(user_ids)}.")
