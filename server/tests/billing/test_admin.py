import pytest
from django.core import mail

from plinth.core.jobs import requeue_due_jobs
from plinth.core.models import Job
from plinth.studios.models import Invite
from tests.factories import UserFactory
from tests.studios.invites import invite_teammate


@pytest.fixture
def operator_client(db, client):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    return client


def submit_granted_plan(client, studio, plan):
    form = {"granted_plan": plan, "subscriptions-TOTAL_FORMS": 0, "subscriptions-INITIAL_FORMS": 0}
    return client.post(f"/admin/studios/studio/{studio.id}/change/", form)


def test_operator_finds_a_studio_by_the_address_of_a_member(operator_client, owner):
    assert owner.studio.name in operator_client.get("/admin/studios/studio/", {"q": owner.email}).text


def test_studio_page_shows_its_subscription(operator_client, owner_client, studio):
    owner_client.post("/billing/purchases", {"store": "play_store", "purchaseToken": "pro"})

    assert "Play Store" in operator_client.get(f"/admin/studios/studio/{studio.id}/change/").text


def test_operator_sets_the_plan(operator_client, owner_client, studio):
    submit_granted_plan(operator_client, studio, "solo")

    assert owner_client.get("/me").json()["plan"]["name"] == "solo"


def test_owner_cannot_set_the_plan_in_the_admin(client, owner, studio):
    client.force_login(owner.user)

    response = submit_granted_plan(client, studio, "solo")

    assert response.url.startswith("/admin/login/")


def test_operator_sees_the_error_of_a_failed_job(operator_client):
    Job.objects.create(name="example", arguments={}, status=Job.Status.FAILED, last_error="Mailbox is full")

    assert "Mailbox is full" in operator_client.get("/admin/core/job/", {"status__exact": "failed"}).text


def test_operator_retries_a_failed_job(operator_client, owner_client):
    member_id = invite_teammate(owner_client).json()["id"]
    Invite.objects.update(mail_status=Invite.MailStatus.FAILED)
    job = Job.objects.create(
        name="studios.send_invite_mail",
        arguments={"member_id": member_id},
        status=Job.Status.FAILED,
        attempt_count=8,
    )

    operator_client.post("/admin/core/job/", {"action": "retry_failed_jobs", "_selected_action": job.id})
    requeue_due_jobs()

    assert (len(mail.outbox), Job.objects.count()) == (2, 0)
