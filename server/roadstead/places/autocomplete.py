"""Place search: by the first letters of a name, or for the town in an address."""

import sys

from sqlalchemy import ColumnElement, Select, Text, and_, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from roadstead.core.direct_pool import CompiledStatement, DirectPool
from roadstead.core.sql import inline_constant
from roadstead.models.place import ALTERNATE_NAME_DIVISOR, MAJOR_NAME_WEIGHT, Place, PlaceName
from roadstead.places.addresses import list_phrases, score_match
from roadstead.places.names import normalize_name

MAX_RESULT_COUNT = 8
MAX_EXACT_MATCH_COUNT = 5
# An alternate name that is typed in full counts the whole population: "Roma" is Rome.
EXACT_MATCH_MULTIPLIER = ALTERNATE_NAME_DIVISOR
MAX_ADDRESS_CANDIDATE_COUNT = 300

NAME = bindparam("name", type_=Text)
IS_EXACT = PlaceName.name == NAME
LAST_CHARACTER = chr(sys.maxunicode)
HAS_PREFIX = and_(PlaceName.name > NAME, PlaceName.name < NAME.concat(LAST_CHARACTER))
IS_MAJOR = PlaceName.weight >= inline_constant(MAJOR_NAME_WEIGHT)


def select_best_matches(
    condition: ColumnElement[bool], limit: int, multiplier: int = 1
) -> Select[int, int]:
    score = (func.max(PlaceName.weight) * inline_constant(multiplier)).label("score")
    return (
        select(PlaceName.place_id, score)
        .where(condition)
        .group_by(PlaceName.place_id)
        .order_by(score.desc(), PlaceName.place_id)
        .limit(inline_constant(limit))
    )


def select_name_matches() -> Select[Place]:
    # UNION ALL stops at the limit. So the exact matches are always among the results, and a prefix
    # of many major names never reads the minor ones.
    matches = (
        select_best_matches(IS_EXACT, MAX_EXACT_MATCH_COUNT, EXACT_MATCH_MULTIPLIER)
        .union_all(
            select_best_matches(HAS_PREFIX & IS_MAJOR, MAX_RESULT_COUNT),
            select_best_matches(HAS_PREFIX & ~IS_MAJOR, MAX_RESULT_COUNT),
        )
        .limit(inline_constant(MAX_RESULT_COUNT))
        .subquery()
    )
    return (
        select(Place)
        .join(matches, matches.c.place_id == Place.id)
        .order_by(matches.c.score.desc(), Place.id)
    )


SELECT_NAME_MATCHES = CompiledStatement(select_name_matches())
SELECT_ADDRESS_CANDIDATES = CompiledStatement(
    select(PlaceName.name.label("phrase"), Place)
    .join(Place, Place.id == PlaceName.place_id)
    .where(PlaceName.name == any_(bindparam("names", type_=ARRAY(Text))))
    .order_by(PlaceName.weight.desc(), Place.id)
    .limit(inline_constant(MAX_ADDRESS_CANDIDATE_COUNT))
)


async def find_by_name(pool: DirectPool, query: str) -> list[Place]:
    name = normalize_name(query)
    if not name:
        return []
    return [Place(**row) for row in await pool.fetch_all(SELECT_NAME_MATCHES, {"name": name})]


async def find_in_address(pool: DirectPool, address: str) -> list[Place]:
    """Return the places that share the best score, the most populous first."""
    phrases = list_phrases(address)
    matches = []
    for row in await pool.fetch_all(SELECT_ADDRESS_CANDIDATES, {"names": list(phrases)}):
        columns = dict(row)
        phrase = phrases[columns.pop("phrase")]
        place = Place(**columns)
        matches.append((score_match(phrase, place), place))
    best_score = max((score for score, _ in matches), default=None)
    return [place for score, place in matches if score == best_score]


async def find_places(pool: DirectPool, query: str) -> list[Place]:
    if "," in query:
        # The last part of an address may be a town whose name is not fully typed yet.
        last_part = query.rpartition(",")[2]
        places = await find_in_address(pool, query) or await find_by_name(pool, last_part)
    else:
        places = await find_by_name(pool, query) or await find_in_address(pool, query)
    places_by_id = {place.id: place for place in places}
    return list(places_by_id.values())[:MAX_RESULT_COUNT]
