"""A phone number is a run of at least 7 digits that is no date, price, measurement or reference."""

import re
from collections.abc import Iterator

from roadstead.core.masking.normalization import Span

MIN_PHONE_DIGIT_COUNT = 7
MAX_MODEL_DIGIT_COUNT = 5

DIGIT_NAMES = (
    "zero one two three four five six seven eight nine",
    "cero uno dos tres cuatro cinco seis siete ocho nueve",
    "zéro un deux trois quatre cinq six sept huit neuf",
    "null eins zwei drei vier fünf sechs sieben acht neun",
    "zero uno due tre quattro cinque sei sette otto nove",
    "zero um dois três quatro cinco seis sete oito nove",
    "ноль один два три четыре пять шесть семь восемь девять",
)
DIGIT_NAME = rf"\b(?:{'|'.join(' '.join(DIGIT_NAMES).split())})\b"
DIGIT = re.compile(rf"\d|{DIGIT_NAME}")
SEPARATOR = r"(?:[.,]| \. | {0,3}\)? {0,3}(?:[-/_*·・~|]{1,2} {0,3})?\(?)"
DIGIT_RUN = re.compile(rf"\(?(?:\+ ?)?\(?\d(?:{SEPARATOR}\d)*+")
# Groups of 3, 3 and 4 digits with any separator, unless they end like a list of prices.
TEN_DIGIT_GROUPS = re.compile(
    r"(?<!\d)\d{3}(?:[^\w#]{1,3}|x)\d{3}(?:[^\w#]{1,3}|x)\d{3}[1-9](?!\d)"
)
SPELLED_RUN = re.compile(rf"(?:\d|{DIGIT_NAME})(?:[ ,-]{{0,3}}(?:\d|{DIGIT_NAME}))*+")

LOOKALIKE_DIGITS = str.maketrans("oil", "011")
LOOKALIKE_WORD = re.compile(r"(?<![a-z\d])(?=[oil]*+\d)[oil\d]++(?![a-z])")
# A model (i30, 740li), a volume (50l) or an ordinal (1o).
ALPHANUMERIC_VALUE = re.compile(r"[il]\d+|\d+[il]{1,2}|\d\d?o")

DAY = r"(?:[12]\d|3[01]|0?[1-9])"
YEAR = r"(?:19[4-9]\d|20[0-4]\d)"
HOUR = r"(?:2[0-4]|[01]?\d)"
DATE = rf"(?:{YEAR}[-./]{DAY}[-./]{DAY}|{DAY}[-./]{DAY}[-./]{YEAR})"
TIME = rf"(?:{HOUR}[:h][0-5]\d(?::[0-5]\d)?|{HOUR}(?:\.[0-5]\d)? ?[ap]\.?m\b)"
NUMBER = r"(?:[1-9]\d{0,2}(?:[ ,.']\d{2,3})?[ ,.']\d{3}|[1-9]\d{0,7})(?:[.,]\d{1,2})?"
ROUND_NUMBER = r"[1-9]\d{0,4}0"
CURRENCY = (
    r"(?:[$€£¥₹₩₽₺₫฿₪₱]|(?<![a-z])(?:usd|eur|gbp|jpy|chf|cad|aud|nzd|inr|idr|krw|vnd|cop|clp|ars"
    r"|mxn|brl|huf|czk|pln|sek|nok|dkk|thb|aed|zar|rub|cny|rp|rs|kr)(?![a-z]))"
)
UNIT = (
    r"(?:km|kms|mi|miles?|nm|m|cm|mm|ft|feet|kg|lbs?|l|lit(?:re|er)s?|gal(?:lon)?s?|hp|kw|cc|rpm"
    r"|kilomet(?:re|er)s?|hours?|hrs?|dollars?|euros?|pounds?|pesos?|yen|won|rupees?|rupiah"
    r"|км|руб)\b|[円元원]"
)
REFERENCE_SUBJECT = (
    r"(?:booking|confirmation|order|invoice|receipt|ticket|claim|policy|permit|registration"
    r"|serial|part)"
)
# A subject alone is prose: "call to confirm the booking: 5550100".
REFERENCE_LABEL = (
    rf"(?<!\d )\b(?:ref|reference|{REFERENCE_SUBJECT}(?: (?:number|no|code|id)|(?= #)))"
    r"(?: is)?[ .:#]{1,3}"
)
# Seven digits only: eight make a complete phone number in many countries.
REFERENCE = rf"{REFERENCE_LABEL}\d{{7}}(?!{SEPARATOR}\d)"

# These cannot be part of a phone number, so they end a run wherever they stand.
UNAMBIGUOUS_VALUE = re.compile(
    rf"(?<!\d)(?<!\d[-./]){DATE}(?:-{DATE})?(?![-./]?\d)"
    rf"|(?<!\d){TIME}(?!\d)"
    rf"|{CURRENCY} ?{NUMBER}(?: ?- ?{NUMBER})?(?![-., ]?\d{{3}}|\d)"
    rf"|{REFERENCE}"
)

# These also occur inside phone numbers, so they count only as a whole run.
SHORT_DATE = rf"{DAY}(?P<separator>[./]){DAY}(?:(?P=separator)\d\d)?\.?"
AMBIGUOUS_VALUE_FORMS = (
    rf"{SHORT_DATE} ?- ?{DAY}(?P=separator){DAY}(?:(?P=separator)\d\d)?",  # 10/07 - 12/07
    rf"{DAY} ?- ?{DAY}[./]{DAY}[./]\d\d",  # 10-12.07.27
    rf"{HOUR}\.?[0-5][05] ?- ?{HOUR}\.?[0-5][05]",  # 10.30-14.00
    rf"{ROUND_NUMBER}(?:[ /-]{{1,3}}{ROUND_NUMBER})(?: / {ROUND_NUMBER})?",  # 500-1000
    r"[1-9]\d?(?:[,.]\d{3}){1,2}(?:[.,]\d\d)?",  # 1,250,000
    r"[1-9]\d{0,2}[,.]\d{3}(?:[.,]\d\d| ?- ?[1-9]\d{0,2}[,.]\d{3})",  # 1,200-1,500
    r"[1-9]\d{0,3}[.,]\d\d ?[-/] ?[1-9]\d{0,3}[.,]\d\d",  # 120.50 - 150.00
    r"[1-9]\d?\.\d{5,6}",  # 25.761681
    rf"{DAY}(?:[,/]{DAY}){{3,5}}",  # 10,11,12,13
    r"[1-3]\d5/\d[05][/ -][12]\d",  # 225/45/17, a tyre size
)
AMBIGUOUS_VALUE = re.compile("|".join(AMBIGUOUS_VALUE_FORMS))
QUANTITY = re.compile(rf"(?:(?:\d{{1,4}} )?{YEAR}[ ,/-]{{1,3}})?{NUMBER}(?: ?[-/] ?{NUMBER})?")
QUANTITY_SUFFIX = re.compile(rf" ?(?:{CURRENCY}|{UNIT})")


def is_dated_value(run: str) -> bool:
    """Tell whether `run` is a year with days ("10-12 2027") or with a model ("911 2019")."""
    groups = re.findall(r"\d+", run)
    other_groups = [group for group in groups if not re.fullmatch(YEAR, group)]
    if len(other_groups) == len(groups):
        return False
    is_model = len("".join(other_groups)) <= MAX_MODEL_DIGIT_COUNT and " " in run
    return is_model or all(re.fullmatch(DAY, group) for group in other_groups)


def is_phone_number(match: re.Match[str]) -> bool:
    run = match[0].removeprefix("(")
    if len(DIGIT.findall(run)) < MIN_PHONE_DIGIT_COUNT:
        return False
    if run.startswith("+"):
        return True
    is_quantity = QUANTITY.fullmatch(run) and QUANTITY_SUFFIX.match(match.string, match.end())
    return not (is_quantity or AMBIGUOUS_VALUE.fullmatch(run) or is_dated_value(run))


def is_spelled_phone_number(match: re.Match[str]) -> bool:
    """One digit name beside a number is prose ("2019 two owners"); several spell a number."""
    digits = DIGIT.findall(match[0])
    name_count = sum(not digit.isdigit() for digit in digits)
    return len(digits) >= MIN_PHONE_DIGIT_COUNT and name_count >= 2


def replace_lookalikes(match: re.Match[str]) -> str:
    """Read "3o5" as "305"."""
    word = match[0]
    return word if ALPHANUMERIC_VALUE.fullmatch(word) else word.translate(LOOKALIKE_DIGITS)


def find_phone_spans(normalized_text: str) -> Iterator[Span]:
    text = LOOKALIKE_WORD.sub(replace_lookalikes, normalized_text)
    text = UNAMBIGUOUS_VALUE.sub(lambda match: "#" * len(match[0]), text)
    yield from (match.span() for match in DIGIT_RUN.finditer(text) if is_phone_number(match))
    yield from (match.span() for match in TEN_DIGIT_GROUPS.finditer(text))
    yield from (
        match.span() for match in SPELLED_RUN.finditer(text) if is_spelled_phone_number(match)
    )
