"""A PostgreSQL and a Redis that belong to the tests, which may therefore stop them."""

import os
import shutil
import signal
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from redis import Redis, RedisError

from tests.operations.processes import find_free_port, wait_until

# PostgreSQL refuses to run as root.
POSTGRES_USER = "nobody" if os.geteuid() == 0 else None


def find_postgres_program(name):
    if path := shutil.which(name):
        return path
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip()) / name


class PostgresServer:
    def __init__(self, data_directory):
        self.data_directory = data_directory
        self.port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{self.port}/postgres"
        self.run_program("initdb", "-U", "postgres", "-E", "UTF8", "--no-locale", "--no-sync")

    def run_program(self, name, *arguments):
        subprocess.run(
            [find_postgres_program(name), "-D", self.data_directory, *arguments],
            user=POSTGRES_USER,
            cwd=self.data_directory,
            check=True,
        )

    def start(self):
        options = f"-h 127.0.0.1 -p {self.port} -k '' -c fsync=off"
        self.run_program("pg_ctl", "start", "-o", options, "-l", "server.log")

    def stop(self):
        self.run_program("pg_ctl", "stop", "-m", "fast")


class RedisServer:
    def __init__(self, data_directory):
        self.data_directory = data_directory
        self.port = find_free_port()
        self.url = f"redis://127.0.0.1:{self.port}/0"

    def is_ready(self):
        try:
            with Redis.from_url(self.url) as redis:
                return redis.ping()
        except RedisError:
            return False

    def start(self):
        self.process = subprocess.Popen(
            ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""],
            cwd=self.data_directory,
            stdout=subprocess.DEVNULL,
        )
        wait_until(self.is_ready)

    def stop(self):
        self.process.kill()
        self.process.wait()


@contextmanager
def run_server(server_class):
    with TemporaryDirectory() as data_directory:
        if POSTGRES_USER:
            shutil.chown(data_directory, POSTGRES_USER)
        server = server_class(data_directory)
        server.start()
        try:
            yield server
        finally:
            server.stop()


@contextmanager
def stop_temporarily(server):
    server.stop()
    try:
        yield
    finally:
        server.start()


@contextmanager
def suspend_temporarily(server):
    """The server accepts TCP connections and answers nothing."""
    server.process.send_signal(signal.SIGSTOP)
    try:
        yield
    finally:
        server.process.send_signal(signal.SIGCONT)
