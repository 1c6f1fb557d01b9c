"""Password hashing that does not block the other requests of a gevent worker."""

from gevent import get_hub
from werkzeug.security import check_password_hash, generate_password_hash


def hash_password(password: str) -> str:
    password_hash: str = get_hub().threadpool.apply(generate_password_hash, (password,))
    return password_hash


def verify_password(password_hash: str | None, password: str) -> bool:
    if password_hash is None:
        # Spend the same time, so that latency does not reveal whether an account exists.
        hash_password(password)
        return False
    is_valid: bool = get_hub().threadpool.apply(check_password_hash, (password_hash, password))
    return is_valid
