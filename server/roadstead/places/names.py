import unicodedata

from anyascii import anyascii

# Dropped without leaving a space, so that "L'Aquila" equals "Laquila" and "D.C." equals "DC".
JOINING_PUNCTUATION = "'’‘ʻʼ`."
MAX_CACHED_CHARACTER_COUNT = 20_000


def fold_character(character: str) -> str:
    if unicodedata.combining(character) or character in JOINING_PUNCTUATION:
        return ""
    if unicodedata.category(character)[0] not in "LMN":
        return " "
    # Letters such as "ø" and "ł" do not decompose. Other scripts stay as they are: transliterated,
    # the vowelless spelling of one town would match the name of another.
    is_latin = unicodedata.name(character, "").startswith("LATIN")
    return anyascii(character).lower() if is_latin else character


class FoldingTable(dict[int, str]):
    """A table for `str.translate`, which folds each code point on first use."""

    def __missing__(self, code_point: int) -> str:
        folded = fold_character(chr(code_point))
        if len(self) < MAX_CACHED_CHARACTER_COUNT:
            self[code_point] = folded
        return folded


FOLDING_TABLE = FoldingTable()


def normalize_name(text: str) -> str:
    """Return lower-case words without accents, one space apart: "Šibenik " becomes "sibenik"."""
    name = " ".join(unicodedata.normalize("NFKD", text.casefold()).translate(FOLDING_TABLE).split())
    return f"saint {name[3:]}" if name.startswith("st ") else name
