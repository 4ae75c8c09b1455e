"""The client page's text, from `locales/<language>.json`."""

import json
from functools import cache
from pathlib import Path
from typing import Any

from babel import Locale


@cache
def load_messages(language: str) -> dict[str, dict[str, str]]:
    return json.loads((Path(__file__).parent / "locales" / f"{language}.json").read_text("utf-8"))


def translate_message(language: str, key: str, **values: Any) -> str:
    """Return the message `key`, `<section>.<name>`. A `count` selects `<name>_one` or `<name>_other`."""
    section, name = key.split(".")
    if "count" in values:
        name = f"{name}_{Locale(language).plural_form(values['count'])}"
    return load_messages(language)[section][name].format(**values)
