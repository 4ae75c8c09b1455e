"""Turns typed text into the substrings that a record must contain."""

import unicodedata

MAX_TERM_COUNT = 8
TRIGRAM_LENGTH = 3
WORD_SEPARATORS = ' \n-/(,"'

# What keyboards type in more than one way. The migration that generates `search_text` has the same table.
FOLDING_TABLE = str.maketrans(
    {
        # A letter such as ज़ is one code point, or its base letter and a nukta, or typed without the nukta.
        **dict(zip("\u0958\u0959\u095a\u095b\u095c\u095d\u095e\u095f", "कखगजडढफय", strict=True)),
        # The nukta and the two zero-width joiners.
        **dict.fromkeys("\u093c\u200c\u200d", ""),
        # The chandrabindu of पाँच and the anusvara of पांच.
        "\u0901": "\u0902",
        **dict(zip("०१२३४५६७८९", "0123456789", strict=True)),
        **dict(zip("‘’′“”″–—", "'''\"\"\"--", strict=True)),
    }
)


def fold_text(text: str) -> str:
    return text.translate(FOLDING_TABLE).lower()


def split_words(query: str) -> list[str]:
    """Split at white space, without invisible characters and the lone dash of `A - 10`."""
    text = fold_text(query)
    words = "".join(character for character in text if unicodedata.category(character) != "Cf").split()
    return [word for word in words if word.strip("-/")][:MAX_TERM_COUNT]


def list_alternatives(word: str) -> list[str]:
    """A word matches anywhere, but a short one only at a word's start: elsewhere it yields no trigram."""
    if len(word) < TRIGRAM_LENGTH and word[0].isalnum():
        return [separator + word for separator in WORD_SEPARATORS]
    return [word]


def parse_terms(query: str) -> list[list[str]]:
    """Return a term for each word of `query`: the substrings of which a record must contain one."""
    return [list_alternatives(word) for word in split_words(query)]
