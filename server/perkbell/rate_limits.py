"""Per-address and per-account limits on the routes that take a password or a code.

An account's key comes from the validated body, which Flask-Limiter's decorators cannot see, so
these functions call its strategy directly.
"""

from dataclasses import dataclass
from ipaddress import IPv6Address, IPv6Network

from flask import current_app
from flask_limiter.util import get_remote_address
from limits import parse_many

from perkbell.errors import RateLimitedError
from perkbell.extensions import limiter
from perkbell.services.keyed_hashes import compute_keyed_hash

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimitScope:
    """Routes of one scope share their counters."""

    name: str
    account_setting: str = "RATE_LIMIT_SIGN_IN_PER_ACCOUNT"
    address_setting: str = "RATE_LIMIT_SIGN_IN_PER_ADDRESS"


REGISTRATION = RateLimitScope("registration")
SIGN_IN = RateLimitScope("sign_in")
PASSWORD_CHANGE = RateLimitScope("password_change")
CODE_ATTEMPT = RateLimitScope("code_attempt")
CODE_REQUEST = RateLimitScope(
    "code_request", "RATE_LIMIT_CODE_PER_ACCOUNT", "RATE_LIMIT_CODE_PER_ADDRESS"
)


def get_client_network() -> str:
    """Return an IPv4 address, or an IPv6 prefix, since one subscriber controls all of it."""
    try:
        address = IPv6Address(get_remote_address())
    except ValueError:
        return get_remote_address()
    network = IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def count_request(scope_name: str, setting_name: str, subject: str) -> None:
    limits = parse_many(current_app.config[setting_name])
    key = (scope_name, compute_keyed_hash(subject))
    if not all(limiter.limiter.hit(limit, *key) for limit in limits):
        windows = [limiter.limiter.get_window_stats(limit, *key) for limit in limits]
        reset_times = [window.reset_time for window in windows if window.remaining == 0]
        raise RateLimitedError(max(reset_times, default=0))


def enforce_rate_limits(scope: RateLimitScope, account: str) -> None:
    """`account` is an email, a phone or a profile ID. It need not belong to a member."""
    # The address first, so that a blocked address cannot use up the limits of more accounts.
    count_request(scope.name, scope.address_setting, get_client_network())
    count_request(scope.name, scope.account_setting, account)


def clear_account_limit(scope: RateLimitScope, account: str) -> None:
    for limit in parse_many(current_app.config[scope.account_setting]):
        limiter.limiter.clear(limit, scope.name, compute_keyed_hash(account))
