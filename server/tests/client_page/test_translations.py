import re
from pathlib import Path

import pytest

from plinth import client_page
from plinth.approvals.models import Decision
from plinth.client_page.translations import load_messages
from plinth.stages.models import Stage

APP_DIRECTORY = Path(client_page.__file__).parent


def get_placeholders_by_key(language):
    return {
        f"{section}.{name}": set(re.findall(r"{\w+}", text))
        for section, messages in load_messages(language).items()
        for name, text in messages.items()
    }


def find_in_sources(file_pattern, pattern):
    sources = (path.read_text("utf-8") for path in APP_DIRECTORY.rglob(file_pattern))
    return {match for source in sources for match in re.findall(pattern, source)}


def test_hindi_has_every_message_with_the_same_placeholders():
    assert get_placeholders_by_key("hi") == get_placeholders_by_key("en")


def test_every_key_in_a_template_or_script_has_a_message():
    template_keys = find_in_sources("*.html", r"""(?:{% t |submit_key=)["'](\w+\.\w+)""")
    script_names = find_in_sources("*.js", r"(?:getMessage|showToast|showSavedWrite|RequestError)\('(\w+)'")
    used_keys = template_keys | {f"script.{name}" for name in script_names}

    known_keys = {key.removesuffix("_other") for key in get_placeholders_by_key("en")}
    assert template_keys
    assert script_names
    assert used_keys - known_keys == set()


@pytest.mark.parametrize(
    ("section", "choices"),
    [("stage_status", Stage.Status), ("outcome", Decision.Outcome), ("channel", Decision.Channel)],
)
def test_every_choice_has_a_message(section, choices):
    assert set(load_messages("en")[section]) == set(choices.values)


def test_page_is_in_the_studios_language_by_default(link, studio):
    studio.language = "hi"
    studio.save()

    assert "अभी कोई साइट विज़िट नहीं" in link.get_page().text


def test_chosen_language_is_remembered(link):
    link.get_page(lang="hi")

    assert '<html lang="hi">' in link.get_page().text


def test_unknown_language_is_ignored(link):
    assert '<html lang="en">' in link.get_page(lang="../fr").text
