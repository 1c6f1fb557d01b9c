"""Runs long computations without blocking the other requests of a gevent worker."""

import codecs
import encodings
import pkgutil
from collections.abc import Callable
from contextlib import suppress
from typing import TypeVar

from gevent import get_hub
from gevent.util import wrap_errors

from perkbell.errors import ApiError

Result = TypeVar("Result")


def load_codecs() -> None:
    """Python imports a codec at its first use, and an uploaded file can name any of them."""
    for module in pkgutil.iter_modules(encodings.__path__):
        with suppress(LookupError):
            codecs.lookup(module.name)


load_codecs()


def run_in_thread(function: Callable[[], Result]) -> Result:
    """`function` must not use the database or the request, which belong to the caller.

    Nor may it import a module for the first time: gevent replaces the import locks, and two
    threads that wait for one of them can deadlock. Load a library's lazy parts at startup.
    """
    # The pool would log a raised ApiError as a crash.
    result: Result | ApiError = get_hub().threadpool.apply(wrap_errors(ApiError, function))
    if isinstance(result, ApiError):
        raise result
    return result
