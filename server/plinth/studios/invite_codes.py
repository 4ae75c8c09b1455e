import unicodedata

from django.utils.crypto import get_random_string

from plinth.core.tokens import hash_token

# Consonants only: they spell no word, and none resembles a digit such as 0 or 1. A code has 50 bits.
CODE_ALPHABET = "BCDFGHJKMNPQRSTVWXZ"
GROUP_COUNT = 3
GROUP_LENGTH = 4


def generate_invite_code() -> str:
    return "-".join(get_random_string(GROUP_LENGTH, CODE_ALPHABET) for _ in range(GROUP_COUNT))


def hash_invite_code(code: str) -> str:
    """Hash the letters of `code`, whatever their case and whatever separates them."""
    return hash_token("".join(filter(str.isalnum, unicodedata.normalize("NFKC", code).upper())))
