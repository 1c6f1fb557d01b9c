"""Runs long computations without blocking the other requests of a gevent worker."""

from collections.abc import Callable
from typing import TypeVar

from gevent import get_hub
from gevent.util import wrap_errors

from perkbell.errors import ApiError

Result = TypeVar("Result")


def run_in_thread(function: Callable[[], Result]) -> Result:
    """`function` must not use the database or the request, which belong to the caller."""
    # The pool would log a raised ApiError as a crash.
    result: Result | ApiError = get_hub().threadpool.apply(wrap_errors(ApiError, function))
    if isinstance(result, ApiError):
        raise result
    return result
