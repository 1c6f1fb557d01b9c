"""City search by name prefix."""

import sqlite3
import subprocess
import sys
from functools import lru_cache
from pathlib import Path
from threading import Condition

from cachetools import cached

from perkbell.extensions import db
from perkbell.schemas.nearby import CityListOutput, CityOutput
from perkbell.services import city_index

MAX_CITY_COUNT = 10
MAX_CACHED_SEARCH_COUNT = 256
IMPORT_ROOT = Path(__file__).parent.parent.parent

# An alternate name finds a city but is never shown: GeoNames does not give its language here.
SELECT_CITIES = """
SELECT id, name, region, country, lat, lon
FROM (
    SELECT DISTINCT city_id, population FROM names WHERE {condition}
    ORDER BY population DESC, city_id LIMIT :limit
) JOIN cities ON id = city_id
ORDER BY population DESC, id
"""
HAS_PREFIX = "search_key BETWEEN :key AND :key || char(0x10FFFF)"
# Partial matches of other languages' names come last, or "san" would list Shanghai ("Sanghaj").
STATEMENTS_BY_RELEVANCE = [
    SELECT_CITIES.format(condition=condition)
    for condition in (
        f"(is_alternate = 0 AND {HAS_PREFIX}) OR (is_alternate = 1 AND search_key = :key)",
        f"is_alternate = 1 AND {HAS_PREFIX}",
    )
]


@cached({}, condition=Condition())
def load_city_index() -> sqlite3.Connection:
    """Build it in a child process: parsing the source would block this worker and bloat it."""
    process = subprocess.run(
        [sys.executable, "-m", city_index.__name__],
        cwd=IMPORT_ROOT,
        stdout=subprocess.PIPE,
        check=True,
    )
    connection = sqlite3.connect(":memory:", check_same_thread=False)
    connection.deserialize(process.stdout)
    connection.row_factory = sqlite3.Row
    return connection


@lru_cache(maxsize=MAX_CACHED_SEARCH_COUNT)
def find_cities(key: str) -> CityListOutput:
    """Cached because the shortest prefixes are both the most frequent and the slowest."""
    city_by_id: dict[int, CityOutput] = {}
    for statement in STATEMENTS_BY_RELEVANCE:
        for row in load_city_index().execute(statement, {"key": key, "limit": MAX_CITY_COUNT}):
            city_by_id.setdefault(row["id"], CityOutput(**row))
        if len(city_by_id) >= MAX_CITY_COUNT:
            break
    return CityListOutput(items=list(city_by_id.values())[:MAX_CITY_COUNT])


def search_cities(query_text: str) -> CityListOutput:
    # Return the PostgreSQL connection to the pool: a worker's first search waits for the index.
    db.session.close()
    key = city_index.build_search_key(query_text)
    return find_cities(key) if key else CityListOutput(items=[])
