import re

EXCERPT_LENGTH = 120
CONTEXT_LENGTH = 30


def build_excerpt(field_values: list[str], title: str, patterns: list[str]) -> str:
    """Return the text around the first match, from the fields that `title` does not already show."""
    texts = (" ".join(value.split()) for value in field_values)
    text = " · ".join(text for text in texts if text not in title)
    match = re.search("|".join(patterns), f" {text}", re.IGNORECASE)
    context_index = max(match.start() - CONTEXT_LENGTH, 0) if match else 0
    # Cutting only at spaces keeps a Devanagari letter together with its vowel signs.
    start_index = text.rfind(" ", 0, context_index) + 1
    end_index = text.find(" ", context_index + EXCERPT_LENGTH)
    excerpt = text[start_index:] if end_index == -1 else f"{text[start_index:end_index]}…"
    return f"…{excerpt}" if start_index else excerpt
