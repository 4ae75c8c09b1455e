from tests.extra_work.factories import ExtraWorkFactory
from tests.factories import ProjectFactory


def fetch_summary(client, project):
    return client.get("/extra-work/summary", {"projectId": project.id}).json()


def test_summary_totals_approved_and_waiting_items(teammate_client, project):
    ExtraWorkFactory(project=project, approval_status="approved", cost="18500.50", days=2)
    ExtraWorkFactory(project=project, approval_status="approved", cost="-4000", days=1)
    ExtraWorkFactory(project=project, approval_status="sent", cost="700", days=5)
    ExtraWorkFactory(project=project, approval_status="draft")
    ExtraWorkFactory(project=project, approval_status="change_requested")

    assert fetch_summary(teammate_client, project) == {
        "projectId": str(project.id),
        "approvedCount": 2,
        "approvedCost": "14500.50",
        "approvedDays": 3,
        "waitingCount": 1,
        "waitingCost": "700.00",
        "waitingDays": 5,
    }


def test_summary_leaves_out_other_projects(owner_client, studio, project):
    ExtraWorkFactory(project=ProjectFactory(studio=studio), approval_status="approved")

    summary = fetch_summary(owner_client, project)

    assert (summary["approvedCost"], summary["approvedDays"]) == ("0.00", 0)


def test_total_can_exceed_the_largest_single_cost(owner_client, project):
    ExtraWorkFactory.create_batch(2, project=project, approval_status="approved", cost="999999999999.99")

    assert fetch_summary(owner_client, project)["approvedCost"] == "1999999999999.98"


def test_summary_requires_a_project(owner_client):
    assert owner_client.get("/extra-work/summary").json()["fieldErrors"] == {"projectId": ["required"]}
