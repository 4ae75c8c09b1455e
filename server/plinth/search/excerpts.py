from itertools import chain

from plinth.overview.rows import shorten_text
from plinth.search.terms import fold_text

EXCERPT_LENGTH = 120
LEADING_WORD_COUNT = 4


def find_matching_word_index(words: list[str], terms: list[list[str]]) -> int:
    for index, word in enumerate(words):
        folded_word = f" {fold_text(word)}"
        if any(substring in folded_word for substring in chain(*terms)):
            return index
    return 0


def build_excerpt(field_values: list[str], title: str, terms: list[list[str]]) -> str:
    """Return the text around the first match, from the fields that `title` does not already show."""
    texts = (" ".join(value.split()) for value in field_values)
    words = " · ".join(text for text in texts if text not in title).split()
    start_index = max(find_matching_word_index(words, terms) - LEADING_WORD_COUNT, 0)
    excerpt = shorten_text(" ".join(words[start_index:]), EXCERPT_LENGTH)
    return f"…{excerpt}" if start_index else excerpt
