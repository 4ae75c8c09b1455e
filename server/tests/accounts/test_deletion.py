import pytest
from django.apps import apps
from django.core.management import CommandError, call_command

from plinth.accounts.models import User
from plinth.studios.models import Member, Studio
from tests.accounts.api_calls import create_session_client, sign_in
from tests.accounts.factories import IdentityFactory, PasskeyFactory
from tests.api_client import create_client
from tests.factories import MemberFactory, ProjectFactory, UserFactory, VisitFactory
from tests.fees.factories import PaymentFactory
from tests.job_attempts import run_next_attempt
from tests.uploads import upload_photo


def delete_account(client, studio_name="Northlight Design"):
    return client.post("/account/delete", {"studioName": studio_name})


def list_studio_directories(media_root):
    return {path.parent.parent.name for path in media_root.rglob("*") if path.is_file()}


@pytest.mark.parametrize("studio_name", ["", "Northlight"])
def test_owner_must_type_the_studio_name(owner_client, studio_name):
    response = delete_account(owner_client, studio_name)

    assert response.data["fieldErrors"] == {"studioName": ["name_mismatch"]}
    assert owner_client.get("/me").data["studio"] is not None


def test_typed_name_ignores_case_and_spacing(owner_client):
    assert delete_account(owner_client, " northlight  DESIGN ").status_code == 204


def test_owner_deletion_leaves_no_row(owner, owner_client, project):
    upload_photo(owner_client, "visit", VisitFactory(project=project), headers={"Idempotency-Key": "1"})
    PaymentFactory(fee_stage__project=project)
    IdentityFactory(user=owner.user)
    PasskeyFactory(user=owner.user)

    delete_account(owner_client)

    models = [model for model in apps.get_models() if model.__module__.startswith("plinth.")]
    assert [model for model in models if model.objects.exists()] == []


def test_owner_deletion_removes_only_the_files_of_that_studio(owner_client, studio, project, media_root):
    other_owner = MemberFactory(role=Member.Role.OWNER)
    other_visit = VisitFactory(project=ProjectFactory(studio=other_owner.studio))
    upload_photo(create_client(other_owner), "visit", other_visit)
    upload_photo(owner_client, "visit", VisitFactory(project=project))
    upload_photo(owner_client, "studio", studio)
    assert list_studio_directories(media_root) == {str(studio.id), str(other_owner.studio_id)}

    delete_account(owner_client)

    assert list_studio_directories(media_root) == {str(other_owner.studio_id)}


def test_owner_deletion_signs_teammates_out_and_keeps_their_accounts(owner_client, teammate, teammate_client):
    delete_account(owner_client)

    assert teammate_client.get("/me").status_code == 401
    assert create_session_client(sign_in(teammate.email)).get("/me").data["studio"] is None


def test_teammate_deletion_keeps_their_name_on_records(owner_client, teammate, teammate_client, project):
    visit = teammate_client.post("/visits", {"projectId": project.id, "date": "2025-01-05"}).data

    teammate_client.post("/account/delete")

    assert owner_client.get(f"/visits/{visit['id']}").data["createdByName"] == teammate.name


def test_teammate_deletion_removes_the_account_and_its_email(teammate, teammate_client):
    teammate_client.post("/account/delete")

    assert not User.objects.filter(id=teammate.user_id).exists()
    assert Member.objects.values_list("status", "email").get(id=teammate.id) == ("removed", "")


def test_deletion_erases_the_email_in_a_former_studio(owner_client, teammate):
    owner_client.delete(f"/members/{teammate.id}")

    create_session_client(sign_in(teammate.email)).post("/account/delete")

    assert Member.objects.get(id=teammate.id).email == ""


def test_account_without_a_studio_is_deleted(db):
    create_session_client(sign_in(UserFactory().email)).post("/account/delete")

    assert not User.objects.exists()


def test_deletion_revokes_the_apple_refresh_token(provider, owner, owner_client):
    IdentityFactory(user=owner.user, provider="apple", apple_refresh_token="refresh-1")

    delete_account(owner_client)

    assert provider.revoked_tokens == ["refresh-1"]


def test_revocation_is_retried_after_an_apple_outage(provider, owner, owner_client):
    IdentityFactory(user=owner.user, provider="apple", apple_refresh_token="refresh-1")
    provider.is_available = False
    response = delete_account(owner_client)
    provider.is_available = True

    run_next_attempt()

    assert (response.status_code, provider.revoked_tokens) == (204, ["refresh-1"])


def test_command_deletes_an_owner_with_the_studio(owner, studio):
    call_command("delete_account", owner.email, studio_name=studio.name)

    assert (User.objects.count(), Studio.objects.count()) == (0, 0)


def test_command_requires_the_studio_name_of_an_owner(owner):
    with pytest.raises(CommandError, match="--studio-name"):
        call_command("delete_account", owner.email)
