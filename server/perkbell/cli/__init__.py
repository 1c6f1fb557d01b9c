"""Commands of `flask --app wsgi`."""

from perkbell.cli.reminders import dispatch_reminders, schedule_reminders
from perkbell.cli.roles import grant_role

COMMANDS = [dispatch_reminders, schedule_reminders, grant_role]
