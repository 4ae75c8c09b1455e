"""Turns typed text into regular expressions that PostgreSQL and Python read alike."""

import re
import unicodedata

MAX_TERM_COUNT = 8
TRIGRAM_LENGTH = 3
# pg_trgm derives trigrams from a short list of characters, but not from `\m` or `\W`.
WORD_START = "[ \n(\"'/.,:-]"
CODE_SEPARATORS = "-/"

NUKTA = "\u093c"
# A Hindi letter such as ज़ is stored as one code point, as the base letter and a nukta, or without its nukta.
PATTERN_BY_BASE_LETTER = {
    base_letter: f"(?:{base_letter}{NUKTA}?|{letter})"
    for letter in map(chr, range(0x0958, 0x0960))
    for base_letter in unicodedata.normalize("NFD", letter)[0]
}


def split_terms(query: str) -> list[str]:
    """Split at white space, without nuktas, invisible characters and the lone dash of `A - 10`."""
    characters = unicodedata.normalize("NFC", query).replace(NUKTA, "")
    words = "".join(character for character in characters if unicodedata.category(character) != "Cf").split()
    return [word for word in words if word.strip(CODE_SEPARATORS)][:MAX_TERM_COUNT]


def build_pattern(term: str) -> str:
    """Match `term` anywhere, or at a word's start if it is short: only there does it yield a trigram."""
    pattern = "".join(PATTERN_BY_BASE_LETTER.get(character, re.escape(character)) for character in term)
    is_short_word = len(term) < TRIGRAM_LENGTH and term[0].isalnum()
    return WORD_START + pattern if is_short_word else pattern


def build_patterns(query: str) -> list[str]:
    return [build_pattern(term) for term in split_terms(query)]
