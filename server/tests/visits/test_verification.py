import pytest

from tests.factories import PIN

METRES_PER_DEGREE_OF_LATITUDE = 111_195.08
VERIFIED = (True, "")


def move_north(distance_m):
    return PIN["pin_lat"] + distance_m / METRES_PER_DEGREE_OF_LATITUDE


@pytest.fixture
def log_visit(owner_client, project):
    """Log a visit with a good fix at the pin, changed by `fields`."""

    def post_visit(**fields):
        body = {
            "projectId": project.id,
            "date": "2025-01-10",
            "lat": PIN["pin_lat"],
            "lng": PIN["pin_lng"],
            "accuracyM": 20,
            "locatedAt": "2025-01-10T06:00:00Z",
            "savedAt": "2025-01-10T06:00:00Z",
        }
        return owner_client.post("/visits", {**body, **fields}).json()

    return post_visit


def get_verification(visit):
    return visit["verified"], visit["unverifiedReason"]


@pytest.mark.parametrize(
    ("distance_m", "expected"),
    [(50, VERIFIED), (149.99, VERIFIED), (150.01, (False, "too_far")), (2000, (False, "too_far"))],
)
def test_fix_must_be_within_150_m_of_the_pin(log_visit, distance_m, expected):
    assert get_verification(log_visit(lat=move_north(distance_m))) == expected


def test_distance_accounts_for_shorter_degrees_of_longitude(log_visit, project):
    project.pin_lat = 60
    project.save()

    assert log_visit(lat=60, lng=PIN["pin_lng"] + 0.002)["distanceM"] == 111


@pytest.mark.parametrize(("accuracy_m", "expected"), [(100, VERIFIED), (100.01, (False, "inaccurate"))])
def test_fix_must_be_accurate_to_100_m(log_visit, accuracy_m, expected):
    assert get_verification(log_visit(accuracyM=accuracy_m)) == expected


@pytest.mark.parametrize("accuracy_m", [None, pytest.param(-1, id="iOS"), pytest.param(0, id="Android")])
def test_visit_with_unknown_accuracy_is_saved_unverified(log_visit, accuracy_m):
    assert get_verification(log_visit(accuracyM=accuracy_m)) == (False, "inaccurate")


@pytest.mark.parametrize(
    ("located_at", "expected"),
    [
        ("2025-01-10T06:00:15Z", VERIFIED),
        ("2025-01-10T05:58:00Z", VERIFIED),
        ("2025-01-10T05:57:59Z", (False, "stale_fix")),
        ("2025-01-10T05:50:00Z", (False, "stale_fix")),
    ],
)
def test_fix_must_be_within_two_minutes_of_the_save(log_visit, located_at, expected):
    assert get_verification(log_visit(locatedAt=located_at)) == expected


def test_mocked_fix_is_unverified(log_visit):
    assert get_verification(log_visit(isMocked=True)) == (False, "mocked")


def test_visit_without_a_fix_is_saved_unverified(log_visit):
    visit = log_visit(lat=None, lng=None, accuracyM=None, locatedAt=None)

    assert get_verification(visit) == (False, "no_fix")


def test_visit_to_a_project_without_a_pin_is_unverified(log_visit, project):
    project.pin_lat = project.pin_lng = None
    project.save()

    assert get_verification(log_visit()) == (False, "no_pin")


def test_backdated_visit_is_unverified(log_visit):
    assert get_verification(log_visit(date="2025-01-09")) == (False, "other_day")


@pytest.mark.parametrize(
    ("time_zone", "now"),
    [("Asia/Kolkata", "2025-01-09T19:00:00Z"), ("America/Sao_Paulo", "2025-01-11T02:30:00Z")],
)
def test_date_is_a_calendar_date_in_the_studio_time_zone(log_visit, studio, time_zone, now):
    studio.time_zone = time_zone
    studio.save()

    visit = log_visit(date="2025-01-10", locatedAt=now, savedAt=now)

    assert (visit["date"], visit["verified"]) == ("2025-01-10", True)


def test_request_cannot_set_the_badge(log_visit):
    assert log_visit(lat=move_north(2000), verified=True)["verified"] is False


def test_edit_cannot_change_the_verification(owner_client, log_visit):
    visit = log_visit(lat=move_north(2000))

    response = owner_client.patch(f"/visits/{visit['id']}", {"lat": PIN["pin_lat"], "verified": True})

    assert response.json() == visit


def test_moving_the_pin_changes_no_past_visit(owner_client, project, log_visit):
    visit = log_visit()

    owner_client.patch(f"/projects/{project.id}", {"pinLat": move_north(300), "pinLng": PIN["pin_lng"]})

    assert owner_client.patch(f"/visits/{visit['id']}", {"note": "Slab cast."}).json()["verified"] is True


def test_date_of_a_verified_visit_is_fixed(owner_client, log_visit):
    response = owner_client.patch(f"/visits/{log_visit()['id']}", {"date": "2025-01-09"})

    assert response.json()["fieldErrors"] == {"date": ["verified_date_fixed"]}


def test_response_holds_the_time_of_the_save(log_visit):
    assert log_visit(savedAt="2025-01-10T06:00:30Z")["savedAt"] == "2025-01-10T06:00:30Z"


def test_response_holds_no_coordinates(log_visit):
    assert log_visit().keys().isdisjoint({"lat", "lng"})
