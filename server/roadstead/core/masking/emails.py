import re
from collections.abc import Iterator

from roadstead.core.masking.normalization import Span

# Thai, kana and Han have no spaces, so an address in other letters ends where they begin.
UNSPACED_SCRIPTS = r"\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff"
SPACED_CHARACTER = rf"[^\W{UNSPACED_SCRIPTS}]"
LOCAL_CHARACTER = rf"(?:{SPACED_CHARACTER}|[.+%'-])"
UNSPACED_WORD = rf"(?<![{UNSPACED_SCRIPTS}])[{UNSPACED_SCRIPTS}]++"
LOCAL_PART = rf"(?:(?<!{LOCAL_CHARACTER}){LOCAL_CHARACTER}++|{UNSPACED_WORD})"
LABEL = rf"(?:(?:{SPACED_CHARACTER}|-)++|{UNSPACED_WORD})"

AT_NAME = "(?:at|arroba|arobase|chiocciola|собака)"
DOT_NAME = "(?:dot|punto|ponto|point|punkt|точка)"
BRACKETED_AT = rf" ?[(\[{{<] ?(?:{AT_NAME}|@) ?[)\]}}>] ?"
SPELLED_DOT = rf"(?: ?[(\[{{<] ?(?:{DOT_NAME}|\.) ?[)\]}}>] ?| {DOT_NAME} | \. ?)"
DOT = rf"(?:\.|{SPELLED_DOT})"
HOST = rf"{LABEL}(?:{DOT}{LABEL}){{0,6}}"

ANY_SUFFIX = rf"(?!\d)(?=\w\w){LABEL}"
COMMON_SUFFIX = r"(?:com|net|org|edu|gov|info|biz|dev|app|[a-z]{2})(?![a-z0-9])"
PROVIDER = "(?:gmail|googlemail|hotmail|outlook|yahoo|icloud|protonmail|proton|gmx|yandex|aol|qq)"

# The less the separator looks like the one in an address, the more the domain has to.
DOMAIN_FORMS = (
    rf"(?:@|{BRACKETED_AT}){HOST}{DOT}{ANY_SUFFIX}",
    rf" {{0,3}}@ {{0,3}}{HOST}{DOT}{COMMON_SUFFIX}",
    rf" {AT_NAME} (?!www\.){HOST}{DOT}(?:com|net|org|edu|co{DOT}[a-z]{{2}})\b",
    rf" {AT_NAME} {HOST} dot {COMMON_SUFFIX}",
    rf"(?: ?@ ?|{BRACKETED_AT}| {AT_NAME} ){PROVIDER}\b(?:{DOT}{COMMON_SUFFIX}){{0,2}}",
)
EMAIL = re.compile(rf"{LOCAL_PART}(?:{'|'.join(DOMAIN_FORMS)})")


def find_email_spans(normalized_text: str) -> Iterator[Span]:
    return (match.span() for match in EMAIL.finditer(normalized_text))
