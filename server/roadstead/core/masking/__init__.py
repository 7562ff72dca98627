"""Hides phone numbers and e-mail addresses in users' text.

Every pattern is bounded or possessive, so masking takes time linear in the length of the text.
"""

from roadstead.core.masking.emails import find_email_spans
from roadstead.core.masking.normalization import normalize_text
from roadstead.core.masking.phones import find_phone_spans

MASK = "•••••••"


def mask_contacts(text: str) -> str:
    """Replace each contact with `MASK`. The result is never longer than `text`."""
    normalized = normalize_text(text)
    spans = [*find_email_spans(normalized.text), *find_phone_spans(normalized.text)]
    parts: list[str] = []
    position = 0
    for start, end in sorted(map(normalized.get_source_span, spans)):
        if start >= position:
            parts += [text[position:start], MASK[: end - start]]
        position = max(position, end)
    return "".join(parts) + text[position:]
