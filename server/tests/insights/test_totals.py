from datetime import timedelta

from plinth.insights.tasks import update_all_totals
from plinth.insights.totals import PROJECT_BATCH_SIZE, update_totals
from tests.concurrency import run_concurrently
from tests.factories import ProjectFactory, VisitFactory
from tests.fees.factories import PaymentFactory
from tests.insights.factories import DecisionFactory
from tests.insights.test_insights import get_insights, get_nonzero_values
from tests.overview.clock import MIDNIGHT, get_past_date


def get_visit_counts(client):
    return get_nonzero_values(get_insights(client)["visits"], "visitCount")


def test_new_visit_adds_to_another_projects_total(owner_client, project, studio):
    VisitFactory(project=ProjectFactory(studio=studio))
    get_insights(owner_client)

    owner_client.post("/visits", {"projectId": project.id, "date": "2027-01-10", "note": "Plaster is dry."})

    assert get_visit_counts(owner_client) == {"2027-01-10": 2}


def test_visit_with_a_changed_date_moves_to_that_day(owner_client, project):
    visit = VisitFactory(project=project)
    get_insights(owner_client)

    owner_client.patch(f"/visits/{visit.id}", {"date": "2027-01-08"})

    assert get_visit_counts(owner_client) == {"2027-01-08": 1}


def test_voided_payment_is_subtracted(owner_client, project):
    payment = PaymentFactory(fee_stage__project=project, amount="100.50", paid_on=get_past_date(1))
    get_insights(owner_client)

    owner_client.post(f"/payments/{payment.id}/void", {"reason": "Cheque bounced"})

    assert get_insights(owner_client)["fees"]["receivedAmount"] == "0.00"


def test_deleted_project_is_subtracted(owner_client, project, studio):
    VisitFactory(project=project)
    VisitFactory(project=ProjectFactory(studio=studio))
    get_insights(owner_client)

    project.delete()

    assert get_visit_counts(owner_client) == {"2027-01-10": 1}


def test_changed_time_zone_moves_a_decision_to_its_new_day(owner_client, project):
    DecisionFactory(project=project, created_at=MIDNIGHT - timedelta(days=1))
    get_insights(owner_client)

    owner_client.patch("/studio", {"timeZone": "Europe/London"})

    assert get_nonzero_values(get_insights(owner_client)["decisions"], "approvedCount") == {"2027-01-08": 1}


def test_median_response_time_follows_a_decision_that_replaces_a_deleted_one(owner_client, project, studio):
    DecisionFactory(project=project, created_at=MIDNIGHT, sent_at=MIDNIGHT - timedelta(hours=2))
    get_insights(owner_client)

    project.delete()
    DecisionFactory(project__studio=studio, created_at=MIDNIGHT, sent_at=MIDNIGHT - timedelta(hours=7))

    assert get_insights(owner_client)["decisions"]["medianResponseHours"] == 7


def test_projects_beyond_the_first_batch_are_counted(owner_client, studio):
    for project in ProjectFactory.create_batch(PROJECT_BATCH_SIZE + 1, studio=studio):
        VisitFactory(project=project)

    assert get_visit_counts(owner_client) == {"2027-01-10": PROJECT_BATCH_SIZE + 1}


def test_concurrent_updates_count_a_visit_once(transactional_db, project, studio):
    VisitFactory(project=project)

    run_concurrently([lambda: update_totals(studio.id)] * 3)

    assert list(studio.daily_totals.values_list("name", "value")) == [("visit_count", 1)]


def test_scheduled_task_counts_without_a_request(project, studio):
    VisitFactory(project=project)

    update_all_totals()

    assert list(studio.daily_totals.values_list("name", "value")) == [("visit_count", 1)]
