"""Password hashing that does not block the other requests of a gevent worker."""

from werkzeug.security import check_password_hash, generate_password_hash

from perkbell.threads import run_in_thread


def hash_password(password: str) -> str:
    return run_in_thread(lambda: generate_password_hash(password))


def verify_password(password_hash: str | None, password: str) -> bool:
    if password_hash is None:
        # Spend the same time, so that latency does not reveal whether an account exists.
        hash_password(password)
        return False
    return run_in_thread(lambda: check_password_hash(password_hash, password))
