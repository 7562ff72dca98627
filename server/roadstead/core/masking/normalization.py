"""Reduces the many ways to write a digit or a separator to one, so that patterns stay short."""

import unicodedata
from dataclasses import dataclass

Span = tuple[int, int]

# Invisible characters and combining marks, such as the frame of a keycap emoji.
IGNORED_CATEGORIES = {"Cf", "Mn", "Mc", "Me"}
CHARACTER_REPLACEMENTS = {
    **dict(zip("〇零一二三四五六七八九", "00123456789", strict=True)),
    "。": ".",
    "−": "-",
    "ー": "-",
    "’": "'",
}


@dataclass(frozen=True)
class NormalizedText:
    text: str
    # For each character of `text`, its index in the source; then the length of the source.
    source_indexes: list[int]

    def get_source_span(self, span: Span) -> Span:
        start, end = span
        return self.source_indexes[start], self.source_indexes[end]


def normalize_character(character: str) -> str:
    """Return exactly one character: lower case, with ASCII digits, dashes and spaces."""
    if character.isdigit():
        return str(unicodedata.digit(character))
    if character.isspace():
        return " "
    if unicodedata.category(character) == "Pd":
        return "-"
    replacement = CHARACTER_REPLACEMENTS.get(character) or unicodedata.normalize("NFKC", character)
    return replacement.lower()[0] if len(replacement) == 1 else character


def normalize_text(source: str) -> NormalizedText:
    indexes = [
        index
        for index, character in enumerate(source)
        if unicodedata.category(character) not in IGNORED_CATEGORIES
    ]
    text = "".join(normalize_character(source[index]) for index in indexes)
    return NormalizedText(text, [*indexes, len(source)])
