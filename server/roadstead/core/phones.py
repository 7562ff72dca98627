import phonenumbers


def normalize_phone(text: str) -> str:
    """Return `text` in E.164. It may hold spaces, punctuation and 00 for the plus sign."""
    international_text = "+" + text[2:] if text.startswith("00") else text
    try:
        number = phonenumbers.parse(international_text)
    except phonenumbers.NumberParseException:
        raise ValueError("Start with the country code, like +1 305 555 0142.") from None
    # Not is_valid_number: that refuses ranges allocated after the library's release.
    if (
        phonenumbers.is_possible_number_with_reason(number)
        != phonenumbers.ValidationResult.IS_POSSIBLE
    ):
        raise ValueError("That number has too few or too many digits.")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
