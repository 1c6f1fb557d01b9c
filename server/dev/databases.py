"""Creates and drops development and test databases."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from redis import Redis
from sqlalchemy import make_url

from dev.settings import load_development_settings


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(replace_database_name(database_url, "postgres"), autocommit=True)


def create_database_if_absent(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(make_url(database_url).database or "")
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def delete_redis_keys(redis_url: str, key_prefix: str) -> None:
    with Redis.from_url(redis_url) as redis:
        for key in redis.scan_iter(f"*{key_prefix}*", count=1000):
            redis.delete(key)


@contextmanager
def create_temporary_storage() -> Iterator[dict[str, str]]:
    """Yield the settings of an empty database and a Redis key prefix that no one else uses."""
    settings = load_development_settings()
    name = f"perkbell_test_{secrets.token_hex(4)}"
    database_url = replace_database_name(settings.database_url, name)
    create_database_if_absent(database_url)
    try:
        yield {"database_url": database_url, "redis_key_prefix": name}
    finally:
        drop_database(database_url)
        delete_redis_keys(settings.redis_url, name)
