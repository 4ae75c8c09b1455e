import phonenumbers

from plinth.core.errors import InvalidFieldError
from plinth.core.text import normalize_typed_text


def normalize_whatsapp_number(text: str, country_code: str) -> str:
    """Return `text` in E.164 form. A number without a calling code is read as one of `country_code`."""
    error = InvalidFieldError(
        "clientWhatsapp", "invalid_phone_number", f"Not a phone number in {country_code}."
    )
    try:
        number = phonenumbers.parse(normalize_typed_text(text), country_code)
    except phonenumbers.NumberParseException as cause:
        raise error from cause
    if not phonenumbers.is_valid_number(number):
        raise error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
