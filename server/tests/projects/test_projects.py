import pytest

from plinth.media.models import Media
from plinth.projects.models import Project
from tests.factories import ProjectFactory, VisitFactory
from tests.snags.factories import SnagFactory
from tests.uploads import upload_photo


@pytest.fixture
def path(project):
    return f"/projects/{project.id}"


def test_new_project_is_active_and_keeps_its_name_as_typed(owner_client):
    response = owner_client.post("/projects", {"name": " श्री लक्ष्मी & Sons <Pune> "})

    body = response.json()
    assert (response.status_code, body["name"], body["status"]) == (201, "श्री लक्ष्मी & Sons <Pune>", "active")


def test_id_of_another_studio_project_is_refused(owner_client):
    other_project = ProjectFactory()

    response = owner_client.post("/projects", {"id": other_project.id, "name": "Loft"})

    assert (response.status_code, response.json()["code"]) == (409, "id_in_use")


@pytest.mark.parametrize(
    "text",
    [
        "98765 43210",
        "098765-43210",
        "\u202d+91 98765 43210\u202c",
        "\u202a+91\u00a098765\u201143210\u202c",
        "+91\u202f98765\u202f43210",
        "+91 \u202d98765 43210\u202c",
        "(+91) 098765 43210",
        "91 9876543210",
        "0091 98765.43210",
        "९८७६५ ४३२१०",
        "Mob: 9876543210",
    ],
)
def test_whatsapp_number_is_stored_in_e164_form(owner_client, path, text):
    assert owner_client.patch(path, {"clientWhatsapp": text}).json()["clientWhatsapp"] == "+919876543210"


def test_foreign_whatsapp_number_keeps_its_calling_code(owner_client, path):
    body = owner_client.patch(path, {"clientWhatsapp": "+971 50 123 4567"}).json()

    assert body["clientWhatsapp"] == "+971501234567"


@pytest.mark.parametrize("text", ["98765", "ask Anita", "98765 43210 / 98765 43211", "9.87654E+09"])
def test_invalid_whatsapp_number_is_refused(owner_client, path, text):
    body = owner_client.patch(path, {"clientWhatsapp": text}).json()

    assert body["fieldErrors"] == {"clientWhatsapp": ["invalid_phone_number"]}


@pytest.mark.parametrize("text", ["", " ", None])
def test_whatsapp_number_can_be_cleared(owner_client, path, text):
    owner_client.patch(path, {"clientWhatsapp": "98765 43210"})

    assert owner_client.patch(path, {"clientWhatsapp": text}).json()["clientWhatsapp"] == ""


@pytest.mark.parametrize("body", [{"pinLat": 18.5}, {"pinLat": 18.5, "pinLng": None}])
def test_pin_needs_both_coordinates(owner_client, path, body):
    assert owner_client.patch(path, body).json()["fieldErrors"] == {"pinLat": ["incomplete_pin"]}


def test_teammate_cannot_move_the_pin(teammate_client, path):
    assert teammate_client.patch(path, {"pinLat": 19, "pinLng": 73}).json()["code"] == "owner_only"


def test_archived_project_refuses_an_edit(owner_client, path):
    owner_client.post(f"{path}/archive")

    assert owner_client.patch(path, {"name": "Loft"}).json()["code"] == "project_archived"


def test_archived_project_refuses_a_new_record(owner_client, project, path):
    owner_client.post(f"{path}/archive")

    response = owner_client.post("/visits", {"projectId": project.id, "date": "2025-01-10"})

    assert (response.status_code, response.json()["code"]) == (409, "project_archived")


def test_restored_project_is_writable(owner_client, path):
    owner_client.post(f"{path}/archive")

    body = owner_client.post(f"{path}/restore").json()

    assert (body["status"], body["readOnlyReason"]) == ("active", None)


@pytest.mark.parametrize("typed_name", ["D'Souza", "D'Souza Villa 3", "-"])
def test_delete_with_another_name_keeps_the_project(owner_client, studio, typed_name):
    project = ProjectFactory(studio=studio, name="D'Souza Villa 2")

    response = owner_client.delete(f"/projects/{project.id}", query_params={"name": typed_name})

    assert response.json()["fieldErrors"] == {"name": ["name_mismatch"]}
    assert Project.objects.exists()


@pytest.mark.parametrize(
    "typed_name", ["d'souza  villa 2 ", "D\u2019Souza Villa 2", "\u200eD'Souza\u00a0Villa 2"]
)
def test_delete_accepts_the_name_as_a_phone_keyboard_types_it(owner_client, studio, typed_name):
    project = ProjectFactory(studio=studio, name="D'Souza Villa 2")

    owner_client.delete(f"/projects/{project.id}", query_params={"name": typed_name})

    assert not Project.objects.exists()


def test_delete_removes_the_files_of_that_project_only(owner_client, studio, project, path, media_root):
    upload_photo(owner_client, "visit", VisitFactory(project=project))
    upload_photo(owner_client, "snag", SnagFactory(project=project))
    upload_photo(owner_client, "visit", VisitFactory(project=ProjectFactory(studio=studio)))

    owner_client.delete(path, query_params={"name": project.name})

    assert list(media_root.glob("*/*")) == [media_root / Media.objects.get().directory]
