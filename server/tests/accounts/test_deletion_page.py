import pytest

ENGLISH_HEADING = "<h1>Delete your account</h1>"
HINDI_HEADING = "<h1>अपना खाता हटाएँ</h1>"


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_heading"),
    [
        ("", "", ENGLISH_HEADING),
        ("", "hi-IN,hi;q=0.9", HINDI_HEADING),
        ("", "fr", ENGLISH_HEADING),
        ("?lang=hi", "en", HINDI_HEADING),
        ("?lang=unknown", "en-IN", ENGLISH_HEADING),
    ],
)
def test_language_follows_the_link_then_the_browser(client, query, accept_language, expected_heading):
    headers = {"Accept": "text/html", "Accept-Language": accept_language}

    assert expected_heading in client.get(f"/delete-account{query}", headers=headers).text


@pytest.mark.parametrize("language", ["en", "hi"])
def test_page_links_to_the_support_address(client, language):
    assert 'href="mailto:plinth@example.com?' in client.get(f"/delete-account?lang={language}").text
