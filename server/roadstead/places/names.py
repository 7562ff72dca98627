import re

from anyascii import anyascii

# Dropped without leaving a space, so that "L'Aquila" equals "Laquila" and "D.C." equals "DC".
JOINING_PUNCTUATION = re.compile(r"['`.]")
WORD = re.compile(r"[a-z0-9]+")


def normalize_name(text: str) -> str:
    """Return lower-case ASCII words with single spaces: "Šibenik " becomes "sibenik"."""
    lower_text = anyascii(text).lower()
    if lower_text.isalnum():
        return lower_text
    return " ".join(WORD.findall(JOINING_PUNCTUATION.sub("", lower_text)))
