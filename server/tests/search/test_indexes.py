import re

from roadstead.models.search_indexes import FILTERED_COLUMNS
from roadstead.search.filters import MATCHES_PRICE, build_match_predicate


def test_search_indexes_cover_every_column_that_a_filter_reads():
    sql = str(MATCHES_PRICE & build_match_predicate(has_dates=True))

    column_names = set(re.findall(r"\blistings\.(\w+)", sql))

    # The indexes hold live listings only, so they need no `state`.
    assert column_names == {*FILTERED_COLUMNS, "state"}
