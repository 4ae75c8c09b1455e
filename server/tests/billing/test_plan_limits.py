"""Every plan against every limit and feature, through the routes that enforce them."""

import wave
from functools import partial
from io import BytesIO
from uuid import uuid4

import pytest

from plinth.projects.models import Project
from tests.api_client import create_client
from tests.concurrency import run_concurrently
from tests.factories import MemberFactory, ProjectFactory, VisitFactory
from tests.fees.factories import FeeStageFactory, PaymentFactory, build_payment_body
from tests.studios.invites import invite_teammate
from tests.uploads import create_upload, upload_photo

FEATURES_BY_PLAN = {
    "free": set(),
    "solo": {"fees"},
    "pro": {"fees", "client_link", "branding"},
    "studio": {"fees", "client_link", "branding", "teammates", "voice_notes"},
    "firm": {"fees", "client_link", "branding", "teammates", "voice_notes"},
}


def encode_silence():
    output = BytesIO()
    with wave.open(output, "wb") as audio:
        audio.setparams((1, 2, 16_000, 0, "NONE", ""))
        audio.writeframes(bytes(16_000))
    return output.getvalue()


def use_each_feature(client, project):
    recording = {"id": uuid4(), "projectId": project.id, "file": create_upload(encode_silence(), "note.wav")}
    return {
        "fees": client.post("/payments", build_payment_body(FeeStageFactory(project=project))),
        "client_link": client.post(f"/projects/{project.id}/regenerate-link"),
        "branding": upload_photo(client, "studio", project.studio),
        "teammates": invite_teammate(client),
        "voice_notes": client.post("/transcribe", recording, format="multipart"),
    }


def create_project(client):
    return client.post("/projects", {"name": "Loft"})


def add_projects(studio, project_count):
    Project.objects.bulk_create(ProjectFactory.build_batch(project_count, studio=studio))


def get_outcome(response):
    return "allowed" if response.status_code < 300 else response.json()["code"]


def buy_plan(client, plan):
    client.post("/billing/purchases", {"store": "app_store", "purchaseToken": plan})


def read_collections(client, paths):
    return {path: client.get(path).json()["results"] for path in paths}


@pytest.mark.parametrize(("plan", "features"), FEATURES_BY_PLAN.items())
def test_plan_permits_exactly_its_features(owner_client, project, set_plan, plan, features):
    set_plan(plan)

    outcomes = {
        name: get_outcome(response) for name, response in use_each_feature(owner_client, project).items()
    }

    assert outcomes == {
        name: "allowed" if name in features else f"plan_lacks_{name}" for name in FEATURES_BY_PLAN["firm"]
    }


@pytest.mark.parametrize(("plan", "limit"), [("free", 1), ("solo", 5), ("pro", 20), ("studio", 60)])
def test_plan_permits_projects_up_to_its_limit(owner_client, studio, set_plan, plan, limit):
    set_plan(plan)
    add_projects(studio, limit - 1)

    outcomes = [get_outcome(create_project(owner_client)) for _ in range(2)]

    assert outcomes == ["allowed", "project_limit_reached"]


def test_firm_plan_has_no_project_limit(owner_client, studio):
    add_projects(studio, 200)

    assert get_outcome(create_project(owner_client)) == "allowed"


@pytest.mark.parametrize(("plan", "limit"), [("studio", 5), ("firm", 25)])
def test_open_invites_count_against_the_teammate_limit(owner_client, studio, set_plan, plan, limit):
    set_plan(plan)
    MemberFactory.create_batch(limit - 1, studio=studio)

    outcomes = [get_outcome(invite_teammate(owner_client, f"{name}@example.com")) for name in ("asha", "dev")]

    assert outcomes == ["allowed", "teammate_limit_reached"]


def test_plan_table_lists_the_features_that_are_enforced(owner_client):
    plans = owner_client.get("/billing/plans").json()["plans"]

    assert {plan["name"]: set(plan["features"]) for plan in plans} == FEATURES_BY_PLAN


def test_usage_counts_active_projects_teammates_and_invites(owner_client, studio, project, teammate):
    ProjectFactory(studio=studio, status=Project.Status.ARCHIVED)
    invite_teammate(owner_client)

    assert owner_client.get("/billing/plans").json()["usage"] == {"projectCount": 1, "teammateCount": 2}


@pytest.mark.django_db(transaction=True)
def test_concurrent_creates_never_exceed_the_project_limit(owner, studio, set_plan):
    set_plan("solo")

    run_concurrently([partial(create_project, create_client(owner)) for _ in range(12)])

    assert studio.projects.count() == 5


@pytest.mark.django_db(transaction=True)
def test_concurrent_invites_never_exceed_the_teammate_limit(owner, studio, set_plan):
    set_plan("studio")

    run_concurrently(
        [partial(invite_teammate, create_client(owner), f"invited{index}@example.com") for index in range(12)]
    )

    assert studio.members.filter(role="teammate").count() == 5


def test_fees_stay_readable_after_a_downgrade(owner_client, project):
    PaymentFactory(fee_stage__project=project)
    expected = read_collections(owner_client, ["/fees", "/payments"])

    buy_plan(owner_client, "free")

    assert read_collections(owner_client, expected) == expected


def test_downgrade_leaves_the_oldest_project_writable(owner_client, studio):
    visits = VisitFactory.create_batch(2, project__studio=studio)

    buy_plan(owner_client, "free")

    outcomes = [
        get_outcome(owner_client.patch(f"/visits/{visit.id}", {"note": "Edited"})) for visit in visits
    ]
    assert outcomes == ["allowed", "project_over_limit"]


def test_downgrade_makes_a_teammate_read_only(owner_client, teammate_client, project):
    buy_plan(owner_client, "pro")

    response = teammate_client.post("/visits", {"projectId": project.id, "date": "2025-01-10"})

    assert get_outcome(response) == "member_over_limit"


def test_downgrade_and_upgrade_lose_nothing(owner_client, studio, teammate):
    for project in ProjectFactory.create_batch(2, studio=studio):
        VisitFactory(project=project)
        use_each_feature(owner_client, project)
    expected = read_collections(owner_client, ["/projects", "/visits", "/fees", "/payments", "/members"])
    logo_url = owner_client.get("/me").json()["studio"]["logoUrl"]

    buy_plan(owner_client, "free")
    buy_plan(owner_client, "firm")

    assert read_collections(owner_client, expected) == expected
    assert owner_client.get(logo_url).status_code == 200
