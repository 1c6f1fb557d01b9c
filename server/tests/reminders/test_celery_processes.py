"""The Procfile's beat and worker as child processes, with the production gateways."""

import os
import signal
from contextlib import ExitStack, contextmanager
from datetime import timedelta

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox
from sqlalchemy import select, text

from dev.factories import ProfileFactory
from perkbell.extensions import db
from perkbell.models import JobRun, Profile
from perkbell.services.reminders.organization_job import reschedule_organization
from perkbell.task_queue import enqueue_task
from perkbell.tasks.reminders import DAILY_JOB_TASK, DISPATCH_TASK
from tests.operations.processes import (
    LoggedProcess,
    build_environment,
    find_free_port,
    get_procfile_command,
    wait_until,
)
from tests.support.database import list_rows
from tests.support.reminders import JOB_TIME, create_expiring_privilege, list_statuses

SELECT_BLOCKED_BY_THIS_CONNECTION = text(
    "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


class ObservedMailbox(Mailbox):
    def __init__(self, directory):
        super().__init__(directory)
        self.greeting_callbacks = []

    async def handle_EHLO(self, _server, session, _envelope, name, responses):  # noqa: N802
        session.host_name = name
        while self.greeting_callbacks:
            self.greeting_callbacks.pop()()
        return responses


def kill_pool_process(tmp_path):
    os.kill(int((tmp_path / "pool.pid").read_text()), signal.SIGKILL)


@pytest.fixture
def smtp_server(tmp_path):
    server = Controller(
        ObservedMailbox(tmp_path / "mail"), hostname="127.0.0.1", port=find_free_port()
    )
    server.start()
    yield server
    server.stop()


@pytest.fixture
def start_process(app, settings, smtp_server, tmp_path, monkeypatch):
    environment = build_environment(
        settings,
        POOL_PID_PATH=str(tmp_path / "pool.pid"),
        PUBLIC_URL=settings.public_url,
        MAIL_SERVER=smtp_server.hostname,
        MAIL_PORT=str(smtp_server.port),
        MAIL_USE_TLS="false",
        MAIL_DEFAULT_SENDER="perkbell@example.com",
    )
    celery_app = app.extensions["celery"]
    monkeypatch.setitem(celery_app.conf, "task_always_eager", False)
    with ExitStack() as processes:

        def start_celery(process_name, *options):
            command = [
                argument.replace("wsgi:", "tests.reminders.celery_entry:")
                for argument in [*get_procfile_command(process_name), *options]
            ]
            log_path = tmp_path / f"{process_name}.log"
            processes.enter_context(LoggedProcess(command, environment, log_path))

        yield start_celery
    celery_app.control.purge()


@pytest.fixture
def kill_blocked_worker(start_process, tmp_path):
    """Locks a profile during the block, then kills the worker process that waits for the lock."""

    @contextmanager
    def hold_profile_lock(profile):
        with db.engine.connect() as connection:
            connection.execute(select(Profile.id).filter_by(id=profile.id).with_for_update())
            start_process("worker", "--concurrency=1")
            yield
            wait_until(lambda: connection.scalar(SELECT_BLOCKED_BY_THIS_CONNECTION))
            kill_pool_process(tmp_path)

    return hold_profile_lock


@pytest.fixture
def due_member(app, clock):
    """A member whose stored reminder fires at `JOB_TIME`, which is 10:00 in Dubai."""
    clock.move_to(JOB_TIME - timedelta(hours=1))
    profile = ProfileFactory(
        time_zone="Asia/Dubai", email_reminders_enabled=True, is_email_confirmed=True
    )
    reschedule_organization(create_expiring_privilege(profile).org_id)
    return profile


def is_job_finished():
    return bool(list_rows(JobRun, name="schedule-reminders"))


def test_beat_starts_daily_job_and_dispatcher(
    member, due_member, start_process, smtp_server, tmp_path
):
    create_expiring_privilege(member)

    start_process("worker", "--concurrency=2")
    start_process("beat", f"--schedule={tmp_path / 'schedule'}")

    wait_until(lambda: is_job_finished() and list_statuses(user_id=due_member.id) == ["sent"])
    assert list_statuses(user_id=member.id) == ["scheduled"]
    assert len(smtp_server.handler.mailbox) == 1


def test_worker_killed_in_daily_job_stores_each_row_once(member, kill_blocked_worker):
    for _ in range(3):
        create_expiring_privilege(member)

    with kill_blocked_worker(member):
        enqueue_task(DAILY_JOB_TASK)

    wait_until(is_job_finished)
    assert list_statuses() == ["scheduled"] * 3


def test_worker_killed_between_send_and_commit_emails_once(
    due_member, kill_blocked_worker, smtp_server
):
    with kill_blocked_worker(due_member):
        enqueue_task(DISPATCH_TASK)

    wait_until(lambda: list_statuses() == ["sent"])
    assert len(smtp_server.handler.mailbox) == 1


def test_worker_killed_while_it_connects_to_the_mail_server_emails_once(
    due_member, start_process, smtp_server, tmp_path
):
    smtp_server.handler.greeting_callbacks.append(lambda: kill_pool_process(tmp_path))
    start_process("worker", "--concurrency=1")

    enqueue_task(DISPATCH_TASK)

    wait_until(lambda: list_statuses() == ["sent"])
    assert len(smtp_server.handler.mailbox) == 1
