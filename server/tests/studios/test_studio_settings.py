import pytest

from tests.fees.factories import FeeStageFactory, PaymentFactory


def change_currency(client):
    return client.patch("/studio", {"currency": "USD"})


def send_extra_work(client, project):
    body = {"projectId": project.id, "description": "Extra socket", "cost": "500"}
    extra_work = client.post("/extra-work", body).json()
    client.post(f"/extra-work/{extra_work['id']}/send", {"itemVersion": extra_work["itemVersion"]})


def test_changed_settings_reach_a_teammate(owner_client, teammate_client):
    changes = {"name": "श्री लक्ष्मी & Sons", "currency": "AED", "language": "hi", "timeZone": "Asia/Dubai"}

    owner_client.patch("/studio", changes)

    assert changes.items() <= teammate_client.get("/me").json()["studio"].items()


@pytest.mark.parametrize(
    ("field_name", "value"), [("name", " "), ("currency", "RUPEE"), ("language", "fr"), ("timeZone", "IST+5")]
)
def test_invalid_setting_returns_400(owner_client, field_name, value):
    assert list(owner_client.patch("/studio", {field_name: value}).json()["fieldErrors"]) == [field_name]


def test_owner_cannot_set_the_plan(owner_client, set_plan):
    set_plan("free")

    response = owner_client.patch("/studio", {"plan": "firm", "grantedPlan": "firm"})

    assert response.json()["studio"]["plan"] == "free"


def test_unpaid_fee_leaves_the_currency_changeable(owner_client, project):
    FeeStageFactory(project=project)

    studio = change_currency(owner_client).json()["studio"]

    assert (studio["currency"], studio["isCurrencyFixed"]) == ("USD", False)


def test_payment_fixes_the_currency(owner_client, project):
    PaymentFactory(fee_stage__project=project)

    assert change_currency(owner_client).json()["fieldErrors"] == {"currency": ["currency_fixed"]}
    assert owner_client.get("/me").json()["studio"]["isCurrencyFixed"] is True


def test_sent_extra_work_fixes_the_currency(owner_client, project):
    send_extra_work(owner_client, project)

    assert change_currency(owner_client).json()["fieldErrors"] == {"currency": ["currency_fixed"]}


def test_fixed_currency_can_be_sent_unchanged(owner_client, project):
    PaymentFactory(fee_stage__project=project)

    assert owner_client.patch("/studio", {"name": "Atelier", "currency": "INR"}).status_code == 200
