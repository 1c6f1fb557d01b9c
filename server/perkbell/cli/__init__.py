"""Commands of `flask --app wsgi`."""

from perkbell.cli.roles import grant_role

COMMANDS = [grant_role]
