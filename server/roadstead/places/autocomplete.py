"""Place search: exact names, then names with the typed prefix, then the town in an address."""

from sqlalchemy import ColumnElement, Select, Text, and_, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from roadstead.core.context import Context
from roadstead.core.sql import inline_constant
from roadstead.models.place import MAJOR_NAME_WEIGHT, Place, PlaceName
from roadstead.places.addresses import list_phrases, score_match
from roadstead.places.names import normalize_name

MAX_RESULT_COUNT = 8
MAX_EXACT_MATCH_COUNT = 5
MAX_ADDRESS_CANDIDATE_COUNT = 300

NAME = bindparam("name", type_=Text)
IS_EXACT = PlaceName.name == NAME
# "~" follows every character of a normalised name.
HAS_PREFIX = and_(PlaceName.name > NAME, PlaceName.name < NAME.concat("~"))
IS_MAJOR = PlaceName.weight >= inline_constant(MAJOR_NAME_WEIGHT)


def select_ranked_ids(
    condition: ColumnElement[bool], rank: int, limit: int
) -> Select[int, int, int]:
    weight = func.max(PlaceName.weight).label("weight")
    return (
        select(PlaceName.place_id, inline_constant(rank).label("rank"), weight)
        .where(condition)
        .group_by(PlaceName.place_id)
        .order_by(weight.desc(), PlaceName.place_id)
        .limit(inline_constant(limit))
    )


def select_name_matches() -> Select[Place]:
    # UNION ALL stops at the limit, so a prefix of many major names never reads the minor ones.
    # The limit leaves room for places that match in more than one branch.
    matches = (
        select_ranked_ids(IS_EXACT, 0, MAX_EXACT_MATCH_COUNT)
        .union_all(
            select_ranked_ids(HAS_PREFIX & IS_MAJOR, 1, MAX_RESULT_COUNT + 2),
            select_ranked_ids(HAS_PREFIX & ~IS_MAJOR, 2, MAX_RESULT_COUNT + 2),
        )
        .limit(inline_constant(MAX_RESULT_COUNT + 2))
        .subquery()
    )
    return (
        select(Place)
        .join(matches, matches.c.place_id == Place.id)
        .order_by(matches.c.rank, matches.c.weight.desc(), Place.id)
    )


SELECT_NAME_MATCHES = select_name_matches()
SELECT_ADDRESS_CANDIDATES = (
    select(PlaceName.name, Place)
    .join(Place, Place.id == PlaceName.place_id)
    .where(PlaceName.name == any_(bindparam("names", type_=ARRAY(Text))))
    .order_by(PlaceName.weight.desc(), Place.id)
    .limit(inline_constant(MAX_ADDRESS_CANDIDATE_COUNT))
)


async def find_by_name(context: Context, query: str) -> list[Place]:
    name = normalize_name(query)
    if not name:
        return []
    return list(await context.session.scalars(SELECT_NAME_MATCHES, {"name": name}))


async def find_in_address(context: Context, address: str) -> list[Place]:
    """Return the places that share the best score, the most populous first."""
    phrases = list_phrases(address)
    rows = await context.session.execute(SELECT_ADDRESS_CANDIDATES, {"names": list(phrases)})
    matches = [(score_match(phrases[name], place), place) for name, place in rows]
    best_score = max((score for score, _ in matches), default=None)
    return [place for score, place in matches if score == best_score]


async def find_places(context: Context, query: str) -> list[Place]:
    # A comma marks an address, whose words may also begin an alternate name of some other place.
    finders = (find_in_address, find_by_name) if "," in query else (find_by_name, find_in_address)
    for find in finders:
        if places := await find(context, query):
            return list(dict.fromkeys(places))[:MAX_RESULT_COUNT]
    return []
