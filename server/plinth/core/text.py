import unicodedata


def normalize_typed_text(text: str) -> str:
    """Return `text` with ordinary spaces, and without the invisible characters that pasting adds."""
    compatible_text = unicodedata.normalize("NFKC", text)
    return "".join(character for character in compatible_text if unicodedata.category(character) != "Cf")
