"""Runs the Procfile's commands as child processes."""

import json
import os
import shlex
import socket
import subprocess
import sys
import time
from pathlib import Path

import requests

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 60


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := condition()):
        assert time.monotonic() < deadline, f"condition stayed false for {TIMEOUT_SECONDS} s"
        time.sleep(0.05)
    return result


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def get_procfile_command(process_name):
    lines = (SERVER_DIRECTORY / "Procfile").read_text().splitlines()
    commands = dict(line.split(": ", 1) for line in lines)
    return [sys.executable, "-m", *shlex.split(commands[process_name])]


def build_environment(settings, **variables):
    return {
        "PATH": os.environ["PATH"],
        **{name: value for name, value in os.environ.items() if name.startswith("PG")},
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "JWT_SECRET_KEY": settings.jwt_secret_key,
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
        **variables,
    }


def run_command(command, environment, directory=SERVER_DIRECTORY):
    return subprocess.run(
        command,
        env=environment,
        cwd=directory,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


class LoggedProcess:
    def __init__(self, command, environment, log_path):
        self.log_path = log_path
        with log_path.open("w") as log_file:
            self.process = subprocess.Popen(
                command, env=environment, cwd=SERVER_DIRECTORY, stdout=log_file
            )

    def __enter__(self):
        return self

    def __exit__(self, *_exception):
        self.process.terminate()
        self.process.wait(TIMEOUT_SECONDS)

    def read_log(self):
        complete_lines = self.log_path.read_text().split("\n")[:-1]
        return [json.loads(line) for line in complete_lines]


class ApiServer(LoggedProcess):
    """gunicorn with one worker, so that a test chooses which worker holds a socket."""

    def __init__(self, settings, log_path, **variables):
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        environment = build_environment(
            settings,
            BIND_ADDRESS="127.0.0.1",
            PORT=str(self.port),
            WEB_CONCURRENCY="1",
            **variables,
        )
        super().__init__(get_procfile_command("web"), environment, log_path)

    def is_ready(self):
        try:
            return self.send_request("GET", "/healthz").ok
        except requests.ConnectionError:
            return False

    def send_request(self, method, path, token=None, body=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        return requests.request(
            method, self.url + path, headers=headers, json=body, timeout=TIMEOUT_SECONDS
        )
