import pytest
import time_machine

from tests.support.reminders import JOB_TIME


@pytest.fixture(autouse=True)
def clock():
    """The current time, stopped at `JOB_TIME`."""
    with time_machine.travel(JOB_TIME, tick=False) as traveller:
        yield traveller
