import re
import unicodedata
from functools import lru_cache

from anyascii import anyascii

# Dropped without leaving a space, so that "L'Aquila" equals "Laquila" and "D.C." equals "DC".
JOINING_PUNCTUATION = "'’‘ʻʼ`."
SAINT_ABBREVIATION = re.compile(r"^st ")


@lru_cache(maxsize=20_000)
def fold_character(character: str) -> str:
    if unicodedata.combining(character) or character in JOINING_PUNCTUATION:
        return ""
    if unicodedata.category(character)[0] not in "LMN":
        return " "
    # Letters such as "ø" and "ł" do not decompose. Other scripts stay as they are: transliterated,
    # the vowelless spelling of one town would match the name of another.
    is_latin = unicodedata.name(character, "").startswith("LATIN")
    return anyascii(character).lower() if is_latin else character


def normalize_name(text: str) -> str:
    """Return lower-case words without accents, one space apart: "Šibenik " becomes "sibenik"."""
    characters = unicodedata.normalize("NFKD", text.casefold())
    name = " ".join("".join(map(fold_character, characters)).split())
    return SAINT_ABBREVIATION.sub("saint ", name)
