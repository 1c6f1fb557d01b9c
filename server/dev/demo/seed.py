"""Writes the demo data into an empty database."""


def seed_demo_data() -> None:
    pass
