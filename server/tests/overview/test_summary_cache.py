from datetime import timedelta

from tests.factories import ProjectFactory
from tests.fees.factories import FeeStageFactory, PaymentFactory, build_payment_body
from tests.overview.clock import NOW, get_past_date


def get_overview(client):
    return client.get("/overview").json()


def test_unchanged_studio_is_read_from_the_cache(owner_client, project, django_assert_num_queries):
    expected_overview = get_overview(owner_client)

    with django_assert_num_queries(2):
        assert get_overview(owner_client) == expected_overview


def test_new_visit_shows_at_once(owner_client, project):
    get_overview(owner_client)

    owner_client.post("/visits", {"projectId": project.id, "date": "2027-01-10", "note": "Plaster is dry."})

    assert get_overview(owner_client)["recentVisits"]["count"] == 1


def test_payment_shows_at_once(owner_client, project):
    fee_stage = FeeStageFactory(project=project, amount=10_000, due_date=get_past_date(1))
    get_overview(owner_client)

    owner_client.post("/payments", build_payment_body(fee_stage, amount="4000"))

    assert get_overview(owner_client)["overdueAmount"] == "6000.00"


def test_voided_payment_shows_at_once(owner_client, project):
    payment = PaymentFactory(fee_stage__project=project, fee_stage__amount=10_000, amount=4_000)
    get_overview(owner_client)

    owner_client.post(f"/payments/{payment.id}/void", {"reason": "Cheque bounced"})

    assert get_overview(owner_client)["overdueAmount"] == "10000.00"


def test_deletion_of_an_older_project_shows_at_once(owner_client, project, studio):
    ProjectFactory(studio=studio)
    get_overview(owner_client)

    project.delete()

    assert get_overview(owner_client)["projectCount"] == 1


def test_fee_becomes_overdue_at_midnight_without_a_write(owner_client, project, time_machine):
    FeeStageFactory(project=project, amount=500, due_date=get_past_date(0))
    time_machine.move_to((NOW + timedelta(hours=23, minutes=29)).timestamp())
    assert get_overview(owner_client)["overdueAmount"] == "0.00"

    time_machine.shift(timedelta(minutes=1))

    assert get_overview(owner_client)["overdueAmount"] == "500.00"
