from datetime import date, timedelta
from itertools import pairwise

import pytest

from tests.factories import ProjectFactory, VisitFactory
from tests.fees.factories import FeeStageFactory, PaymentFactory
from tests.insights.factories import DecisionFactory
from tests.overview.clock import MIDNIGHT, NOW, get_past_date, get_past_time
from tests.stages.factories import StageFactory


def get_insights(client, days=30):
    return client.get("/insights", {"days": days}).json()


def get_nonzero_values(chart, name):
    return {bucket["startDate"]: bucket[name] for bucket in chart["series"] if float(bucket[name])}


@pytest.mark.parametrize(
    ("days", "bucket_size", "bucket_count", "first_starts"),
    [
        (30, "day", 30, ["2026-12-12", "2026-12-13"]),
        (90, "week", 13, ["2026-10-13", "2026-10-19"]),
        (365, "month", 13, ["2026-01-11", "2026-02-01"]),
    ],
)
def test_buckets_cover_the_period_without_gaps(owner_client, days, bucket_size, bucket_count, first_starts):
    insights = get_insights(owner_client, days)

    series = insights["visits"]["series"]
    assert (insights["period"]["bucketSize"], len(series)) == (bucket_size, bucket_count)
    assert [bucket["startDate"] for bucket in series[:2]] == first_starts
    assert series[-1]["endDate"] == "2027-01-10"
    for earlier, later in pairwise(series):
        assert date.fromisoformat(later["startDate"]) - date.fromisoformat(earlier["endDate"]) == timedelta(1)


def test_other_period_returns_400(owner_client):
    assert get_insights(owner_client, 7)["fieldErrors"] == {"days": ["invalid_choice"]}


def test_empty_studio_has_no_shares_or_median(owner_client):
    insights = get_insights(owner_client)

    assert insights["progress"]["signedOffShare"] is None
    assert insights["decisions"]["medianResponseHours"] is None
    assert insights["visits"]["verifiedShare"] is None


def test_visits_count_from_the_first_day_with_their_verified_share(owner_client, project):
    for days, verified in [(30, True), (29, True), (0, True), (0, True), (0, False)]:
        VisitFactory(project=project, date=get_past_date(days), verified=verified)

    visits = get_insights(owner_client)["visits"]

    assert (visits["visitCount"], visits["verifiedCount"], visits["verifiedShare"]) == (4, 3, 0.75)
    assert get_nonzero_values(visits, "visitCount") == {"2026-12-12": 1, "2027-01-10": 3}


def test_week_runs_from_monday_to_sunday(owner_client, project):
    for day in (3, 4, 10):
        VisitFactory(project=project, date=date(2027, 1, day))

    visits = get_insights(owner_client, 90)["visits"]

    assert get_nonzero_values(visits, "visitCount") == {"2026-12-28": 1, "2027-01-04": 2}


def test_decisions_change_day_at_midnight_in_the_studios_time_zone(owner_client, project):
    for midnight in (MIDNIGHT, MIDNIGHT - timedelta(days=29)):
        DecisionFactory(project=project, created_at=midnight, outcome="approve")
        DecisionFactory(project=project, created_at=midnight - timedelta(seconds=1), outcome="change")

    decisions = get_insights(owner_client)["decisions"]

    assert get_nonzero_values(decisions, "approvedCount") == {"2026-12-12": 1, "2027-01-10": 1}
    assert get_nonzero_values(decisions, "changeRequestedCount") == {"2027-01-09": 1}


@pytest.mark.parametrize(("response_hours", "expected"), [([1, 5, 200], 5), ([1, 4, 7, 200], 5.5)])
def test_median_response_time_omits_decisions_on_unsent_items(
    owner_client, project, response_hours, expected
):
    for hours in response_hours:
        DecisionFactory(project=project, created_at=NOW, sent_at=get_past_time(hours=hours))
    DecisionFactory(project=project, created_at=NOW, sent_at=None)

    assert get_insights(owner_client)["decisions"]["medianResponseHours"] == expected


def test_sign_offs_are_the_approvals_of_stages(owner_client, project):
    for item_type, outcome in [("stage", "approve"), ("stage", "change"), ("spec", "approve")]:
        DecisionFactory(project=project, item_type=item_type, outcome=outcome)

    assert get_insights(owner_client)["decisions"]["signedOffCount"] == 1


def test_progress_is_the_signed_off_share_of_active_projects(owner_client, project, studio):
    for status in ("approved", "sent", "draft", "change_requested"):
        StageFactory(project=project, approval_status=status)
    StageFactory(project=ProjectFactory(studio=studio, status="archived"), approval_status="approved")

    counts = {"stageCount": 4, "signedOffCount": 1, "awaitingSignoffCount": 1, "signedOffShare": 0.25}
    assert get_insights(owner_client)["progress"] == {
        **counts,
        "projectCount": 1,
        "projects": [{**counts, "id": str(project.id), "name": project.name}],
    }


def test_received_amount_omits_voided_and_earlier_payments(owner_client, project):
    fee_stage = FeeStageFactory(project=project)
    PaymentFactory(fee_stage=fee_stage, amount="100.50", paid_on=get_past_date(29))
    PaymentFactory(fee_stage=fee_stage, amount=200, paid_on=get_past_date(30))
    PaymentFactory(fee_stage=fee_stage, amount=400, paid_on=get_past_date(0), voided_at=NOW)

    fees = get_insights(owner_client)["fees"]

    assert fees["receivedAmount"] == "100.50"
    assert get_nonzero_values(fees, "receivedAmount") == {"2026-12-12": "100.50"}


def test_fees_due_yesterday_today_and_tomorrow_are_told_apart(owner_client, project):
    for days, amount in [(1, 1000), (0, 200), (-1, 30)]:
        FeeStageFactory(project=project, amount=amount, due_date=get_past_date(days))

    fees = get_insights(owner_client)["fees"]

    amounts = (fees["overdueAmount"], fees["dueAmount"], fees["outstandingAmount"])
    assert amounts == ("1000.00", "1200.00", "1230.00")


def test_teammate_gets_no_fees_after_the_owners_request(owner_client, teammate_client, project):
    PaymentFactory(fee_stage__project=project)
    get_insights(owner_client)

    assert get_insights(teammate_client)["fees"] is None


def test_records_of_another_studio_change_no_figure(owner_client, project):
    expected_insights = get_insights(owner_client)
    other_project = ProjectFactory()
    VisitFactory(project=other_project, author=project.studio.members.get())
    DecisionFactory(project=other_project, sent_at=NOW)
    PaymentFactory(fee_stage__project=other_project)
    StageFactory(project=other_project)
    # Saving the project makes the next request count it again.
    project.save()

    assert get_insights(owner_client) == expected_insights
