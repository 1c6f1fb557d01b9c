"""Checks PostgreSQL and Redis, then creates, migrates and seeds the development database."""

import psycopg
from flask_migrate import upgrade
from redis import Redis, RedisError

from dev.databases import create_database_if_absent
from dev.demo.seed import LOGIN_DESCRIPTIONS, seed_demo_data
from dev.factories import PASSWORD
from dev.gateways import create_fake_gateways
from dev.settings import load_development_settings
from perkbell.application import create_app
from perkbell.config import CONNECT_TIMEOUT_SECONDS, Settings


def describe_failure(service_name: str, variable_name: str, error: Exception) -> str:
    reason = str(error).partition("\n")[0]
    return f"{service_name} is unavailable. Start it, or set {variable_name}. ({reason})"


def prepare_services(settings: Settings) -> None:
    """Create the database if it is absent, or exit with one line per unavailable service."""
    failures = []
    try:
        create_database_if_absent(settings.database_url)
    except psycopg.Error as error:
        failures.append(describe_failure("PostgreSQL", "DATABASE_URL", error))
    try:
        with Redis.from_url(
            settings.redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS
        ) as redis:
            redis.ping()
    except RedisError as error:
        failures.append(describe_failure("Redis", "REDIS_URL", error))
    if failures:
        raise SystemExit("\n".join(failures))


def prepare_development_environment() -> None:
    settings = load_development_settings()
    prepare_services(settings)
    with create_app(settings, create_fake_gateways()).app_context():
        upgrade()
        seed_demo_data()
    print(f"Test logins, all with the password {PASSWORD}:")
    for email, description in LOGIN_DESCRIPTIONS.items():
        print(f"  {email:<20}{description}")


if __name__ == "__main__":
    prepare_development_environment()
