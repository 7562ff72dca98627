"""Finding the town in a street address, such as "1200 Brickell Ave, Miami, FL 33131"."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from roadstead.models.place import Place
from roadstead.places.names import normalize_name

MAX_NAME_WORD_COUNT = 5
MIN_AREA_PREFIX_LENGTH = 3
DIGIT = re.compile(r"\d")
SEGMENT_SEPARATOR = re.compile(r"[,;，、\n]| [-–] ")
COUNTRY_ALIASES = {
    "US": ("usa", "united states of america"),
    "GB": ("uk", "england", "scotland", "wales", "northern ireland"),
    "AE": ("uae",),
    "NL": ("netherlands", "holland"),
}


@dataclass(frozen=True)
class Phrase:
    """Adjacent words of one comma-separated segment, which may be the name of a town."""

    name: str
    segment_index: int
    starts_segment: bool
    ends_segment: bool
    following_words: list[str]


def split_segments(address: str) -> list[list[str]]:
    """Return the words of each segment, without house numbers and postal codes."""
    return [
        [word for word in normalize_name(segment).split() if not DIGIT.search(word)]
        for segment in SEGMENT_SEPARATOR.split(address)
    ]


def list_phrases(address: str) -> dict[str, Phrase]:
    """Return the phrases by name. Of a repeated one, the last counts: streets precede towns."""
    segments = split_segments(address)
    phrases = {}
    for segment_index, words in enumerate(segments):
        later_words = [word for segment in segments[segment_index + 1 :] for word in segment]
        for start in range(len(words)):
            for end in range(start + 1, min(start + MAX_NAME_WORD_COUNT, len(words)) + 1):
                name = " ".join(words[start:end])
                phrases[name] = Phrase(
                    name, segment_index, start == 0, end == len(words), words[end:] + later_words
                )
    return phrases


def mentions_area(words: list[str], area_names: Iterable[str | None]) -> bool:
    """Return whether `words` hold one of `area_names`, or end with the first letters of one."""
    suffixes = [" ".join(words[index:]) for index in range(len(words))]
    return any(
        f"{suffix} ".startswith(f"{name} ")
        or (len(suffix) >= MIN_AREA_PREFIX_LENGTH and name.startswith(suffix))
        for name in map(normalize_name, filter(None, area_names))
        for suffix in suffixes
    )


def score_match(phrase: Phrase, place: Place) -> tuple[int, ...]:
    """Score the evidence that `phrase` names `place`. A higher tuple is a better match."""
    words = phrase.following_words
    aliases = COUNTRY_ALIASES.get(place.country_code, ())
    mentions_region = mentions_area(words, [place.region, place.region_code])
    mentions_country = mentions_area(words, [place.country, place.country_code, *aliases])
    area_score = 2 * mentions_region + mentions_country
    boundary_count = phrase.starts_segment + phrase.ends_segment
    if boundary_count == 2:
        # A district, a town and a region may each fill a segment, so population decides.
        return area_score, boundary_count
    # In "Via Roma 5, Milano MI", the town is in the later segment.
    return area_score, boundary_count, phrase.segment_index, len(phrase.name.split())
