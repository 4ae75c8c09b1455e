import pytest

from tests.approvals.decisions import post_action, record_decision
from tests.drawings.factories import RevisionFactory


def release(client, revision, *names, **body):
    recipients = [{"name": name, "company": "Patil Builders"} for name in names]
    return post_action(client, revision, "release", recipients=recipients, **body)


def release_new_revision(client, drawing, *names):
    revision = RevisionFactory(drawing=drawing)
    record_decision(client, revision)
    release(client, revision, *names)


def list_entries(client, *field_names):
    entries = client.get("/register-entries").json()["results"]
    return sorted(tuple(entry[name] for name in field_names) for entry in entries)


def is_on_site(client, revision):
    return client.get(f"/revisions/{revision.id}").json()["isOnSite"]


@pytest.fixture
def released_revision(owner_client, approved_revision):
    release(owner_client, approved_revision, "Ramesh", "Sunil")
    return approved_revision


def test_release_logs_each_recipient_today(owner_client, studio, released_revision):
    today = studio.get_today().isoformat()

    entries = list_entries(owner_client, "recipient", "drawingNumber", "revisionLabel", "issuedOn")

    assert entries == [("Ramesh", "A-101", "A", today), ("Sunil", "A-101", "A", today)]


def test_unapproved_revision_cannot_be_released(owner_client, sent_revision):
    assert release(owner_client, sent_revision, "Ramesh").json()["code"] == "revision_not_approved"


def test_superseded_unreleased_revision_cannot_be_released(owner_client, drawing, approved_revision):
    RevisionFactory(drawing=drawing)

    assert release(owner_client, approved_revision, "Ramesh").json()["code"] == "newer_version_exists"


def test_release_needs_a_recipient(owner_client, approved_revision):
    assert release(owner_client, approved_revision).json()["fieldErrors"] == {"recipients": ["min_length"]}


def test_later_release_adds_recipients_and_keeps_the_release_time(owner_client, released_revision):
    released_at = released_revision.released_at

    release(owner_client, released_revision, "ramesh", "Vikram")

    assert list_entries(owner_client, "recipient") == [("Ramesh",), ("Sunil",), ("Vikram",)]
    assert released_revision.released_at == released_at


def test_released_revision_cannot_be_revised(owner_client, released_revision):
    assert post_action(owner_client, released_revision, "revise").json()["code"] == "revision_released"


def test_superseded_revision_stays_on_site_until_a_newer_release(owner_client, drawing, released_revision):
    RevisionFactory(drawing=drawing)
    assert is_on_site(owner_client, released_revision) is True

    release_new_revision(owner_client, drawing, "Ramesh")
    assert is_on_site(owner_client, released_revision) is False


def test_superseded_revision_on_site_takes_more_recipients(owner_client, drawing, released_revision):
    RevisionFactory(drawing=drawing)

    assert release(owner_client, released_revision, "Vikram").status_code == 200


def test_revision_replaced_on_site_takes_no_more_recipients(owner_client, drawing, released_revision):
    release_new_revision(owner_client, drawing, "Ramesh")

    assert release(owner_client, released_revision, "Vikram").json()["code"] == "newer_version_exists"


def test_register_flags_the_last_issue_of_each_outdated_holder(owner_client, drawing, released_revision):
    release_new_revision(owner_client, drawing, "ramesh", "Sunil")
    release_new_revision(owner_client, drawing, "Ramesh")

    entries = list_entries(owner_client, "isOutdated", "recipient", "revisionLabel", "newerLabel")

    assert [entry[1:] for entry in entries if entry[0]] == [("Sunil", "B", "C")]
