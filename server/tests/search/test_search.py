import pytest
from django.contrib.postgres.fields.array import ArrayContains
from django.db import connection

from plinth.search.expressions import ContainsAny, Symbols, select_search_text
from plinth.search.sources import SOURCES
from plinth.search.terms import FOLDING_TABLE, fold_text, parse_terms
from plinth.visits.models import Visit
from tests.drawings.factories import DrawingFactory, RevisionFactory
from tests.extra_work.factories import ExtraWorkFactory
from tests.factories import ProjectFactory, VisitFactory
from tests.fees.factories import PaymentFactory
from tests.site_queries.factories import SiteQueryFactory
from tests.snags.factories import SnagFactory
from tests.specs.factories import SpecFactory
from tests.uploads import upload_photo

SEARCHED_MODELS = [source.records.model for source in SOURCES]


def find_values(client, query, name="title", **parameters):
    return [result[name] for result in client.get("/search", {"q": query, **parameters}).json()["results"]]


def create_teak_records(studio):
    project = ProjectFactory(studio=studio, address="12 Teak Lane")
    return {
        "project": project,
        "drawing": RevisionFactory(drawing__project=project, drawing__title="Teak door").drawing,
        "spec": SpecFactory(project=project, description="Burma teak"),
        "visit": VisitFactory(project=project, note="TEAK delivered"),
        "snag": SnagFactory(project=project, title="Scratch on teakwood"),
        "query": SiteQueryFactory(project=project, answer="Use teak"),
        "extra_work": ExtraWorkFactory(project=project, description="Teak shelf"),
    }


def test_every_type_is_found_with_its_project(owner_client, studio):
    records = create_teak_records(studio)

    results = owner_client.get("/search", {"q": "teak"}).json()["results"]

    assert {result["type"]: result["id"] for result in results} == {
        result_type: str(record.id) for result_type, record in records.items()
    }
    assert {result["projectId"] for result in results} == {str(records["project"].id)}


@pytest.mark.parametrize("source", SOURCES, ids=lambda source: source.type)
def test_every_field_of_a_type_is_searched(owner_client, studio, source):
    record = create_teak_records(studio)[source.type]
    words = {name: f"word{index}" for index, name in enumerate(source.fields)}
    type(record).objects.filter(id=record.id).update(**words)

    assert find_values(owner_client, " ".join(words.values()), "id") == [str(record.id)]


def test_query_count_does_not_grow_with_results(owner_client, studio, django_assert_num_queries):
    for _ in range(3):
        create_teak_records(studio)

    # The session, each type, and the thumbnails.
    with django_assert_num_queries(1 + len(SOURCES) + 1):
        owner_client.get("/search", {"q": "teak"})


@pytest.mark.parametrize("query", ["A-10", "a-10", " A - 10 ", "A\u00a010", "\u202dA-10\u202c", "plan  A-10"])
def test_partial_code_finds_its_drawing(owner_client, project, query):
    for number in ("A-101", "A-201", "S-101"):
        DrawingFactory(project=project, number=number, title="Plan")

    assert find_values(owner_client, query) == ["A-101 Plan"]


@pytest.mark.parametrize("query", ["रसोई", "टाइल", "छत", "छत रसोई"])
def test_hindi_word_is_found(owner_client, project, query):
    visit = VisitFactory(project=project, note="रसोई की टाइलें और छत")
    VisitFactory(project=project, note="बैठक की दीवार")

    assert find_values(owner_client, query) == [visit.note]


@pytest.mark.parametrize("query_letter", ["\u091c", "\u091c\u093c", "\u095b"])
def test_letter_matches_with_and_without_its_nukta(owner_client, project, query_letter):
    for letter in ("\u091c", "\u091c\u093c", "\u095b"):
        VisitFactory(project=project, note=f"दरवा{letter}ा")

    assert len(find_values(owner_client, f"दरवा{query_letter}ा")) == 3


@pytest.mark.parametrize(
    "text", ["%", "50%", "_", "a_b", "a.b", "\\", "(east", "[1]", "c++", "it's", "***=", "₹", "।"]
)
def test_special_characters_are_text(owner_client, project, text):
    VisitFactory(project=project, note=f"Note {text}")
    VisitFactory(project=project, note="Note 500 axb east 1 c its")

    assert find_values(owner_client, text) == [f"Note {text}"]


def test_stored_text_is_folded_as_a_query_is(project):
    note = "".join(map(chr, FOLDING_TABLE))
    VisitFactory(project=project, note=note)

    assert Visit.objects.values_list(select_search_text(Visit), flat=True).get() == f" {fold_text(note)}"


@pytest.mark.parametrize("query", ["owner's", '6"', "12”", "पांच", "4", "hw", "wc"])
def test_text_from_another_keyboard_is_found(owner_client, project, query):
    visit = VisitFactory(project=project, note='Owner’s room, 6” or 12" tile, ४ या पाँच, "HW" tap,wc')

    assert find_values(owner_client, query) == [visit.note]


@pytest.mark.parametrize("query", ["", "   ", "\u200b"])
def test_blank_query_finds_nothing(owner_client, project, query):
    assert find_values(owner_client, query) == []


@pytest.mark.parametrize("query", ["a" * 201, "a\x00"])
def test_invalid_query_returns_400(owner_client, query):
    assert owner_client.get("/search", {"q": query}).status_code == 400


def test_excerpt_shows_the_match_in_a_long_note(owner_client, project):
    VisitFactory(project=project, note=f"{'before ' * 50}granite\ncracked{' after' * 50}")

    [excerpt] = find_values(owner_client, "granite", "excerpt")

    assert excerpt == f"…{'before ' * 4}granite cracked{' after' * 12}…"


def test_excerpt_omits_what_the_title_shows(owner_client, project):
    SpecFactory(project=project, title="Kota stone", location="Hall", description="Leather finish")

    assert find_values(owner_client, "kota", "excerpt") == ["Hall · Leather finish"]


def test_results_have_their_thumbnails(owner_client, project):
    revision = RevisionFactory(drawing__project=project, drawing__title="Tile layout")
    photo = upload_photo(owner_client, "snag", SnagFactory(project=project, title="Chipped tile")).json()

    expected_urls = [f"/media/{revision.media_id}/thumbnail", photo["thumbnailUrl"]]
    assert find_values(owner_client, "tile", "thumbnailUrl") == expected_urls


def test_type_with_many_matches_returns_its_newest_ten(owner_client, project):
    for index in range(11):
        VisitFactory(project=project, note=f"Plaster {index}")

    body = owner_client.get("/search", {"q": "plaster"}).json()

    assert [result["title"] for result in body["results"]] == [
        f"Plaster {index}" for index in range(10, 0, -1)
    ]
    assert body["hasMore"]


def test_project_id_narrows_the_search(owner_client, studio):
    project = create_teak_records(studio)["project"]
    create_teak_records(studio)

    assert find_values(owner_client, "teak", "projectId", projectId=project.id) == [str(project.id)] * 7


def test_fees_are_not_searched(teammate_client, project):
    PaymentFactory(fee_stage__project=project, fee_stage__title="Retainer", reference="Retainer")

    assert find_values(teammate_client, "retainer") == []


def explain_with_index(model, condition):
    """Return the plan of a filter when the table is too large to scan, whatever its statistics say."""
    with connection.cursor() as cursor:
        cursor.execute("SET LOCAL enable_seqscan = off; SET LOCAL enable_indexscan = off")
    return model.objects.filter(condition).explain(analyze=True)


def explain_word_search(model, query):
    return explain_with_index(model, ContainsAny(select_search_text(model), parse_terms(query)[0]))


@pytest.mark.parametrize("model", SEARCHED_MODELS)
def test_search_text_matches_its_trigram_index(db, model):
    assert f"{model._meta.db_table}_search" in explain_word_search(model, "teak")


@pytest.mark.parametrize("model", SEARCHED_MODELS)
def test_symbols_match_their_index(db, model):
    condition = ArrayContains(Symbols(select_search_text(model)), ["%"])

    assert f"{model._meta.db_table}_symbols" in explain_with_index(model, condition)


@pytest.mark.parametrize("query", ["रसोई", "छत", "A-10"])
def test_index_alone_rejects_a_note_without_the_word(project, query):
    VisitFactory(project=project, note="बैठक की दीवार, drawing S-204")

    plan = explain_word_search(Visit, query)

    assert "visits_visit_search" in plan
    assert "Rows Removed" not in plan
