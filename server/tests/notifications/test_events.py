from tests.drawings.factories import RevisionFactory
from tests.notifications.factories import EventFactory


def list_events(client):
    return client.get("/events").json()["results"]


def get_unread_count(client):
    return client.get("/events/unread-count").json()["unreadCount"]


def test_events_are_listed_newest_first(owner_client, project):
    EventFactory(project=project, actor="Meera")
    EventFactory(project=project, actor="Rohan")

    assert [event["actor"] for event in list_events(owner_client)] == ["Rohan", "Meera"]


def test_revision_event_names_its_project_and_drawing(owner_client, project):
    revision = RevisionFactory(drawing__project=project)
    EventFactory(project=project, ref_type="revision", ref_id=revision.id)

    [event] = list_events(owner_client)

    assert (event["projectName"], event["drawingId"]) == (project.name, str(revision.drawing_id))


def test_read_state_is_per_member(owner_client, teammate_client, project):
    event, _ = EventFactory.create_batch(2, project=project)

    owner_client.post(f"/events/{event.id}/read")

    assert (get_unread_count(owner_client), get_unread_count(teammate_client)) == (1, 2)


def test_reading_an_event_twice_succeeds(owner_client, project):
    event = EventFactory(project=project)
    owner_client.post(f"/events/{event.id}/read")

    assert owner_client.post(f"/events/{event.id}/read").json()["read"] is True


def test_read_all_clears_only_the_callers_count(owner_client, teammate_client, project):
    EventFactory.create_batch(2, project=project)

    assert owner_client.post("/events/read-all").json() == {"unreadCount": 0}
    assert get_unread_count(teammate_client) == 2


def test_unread_count_omits_other_studios(owner_client):
    EventFactory()

    assert get_unread_count(owner_client) == 0


def test_list_takes_two_queries(owner_client, project, django_assert_num_queries):
    EventFactory.create_batch(3, project=project)

    with django_assert_num_queries(2):
        assert len(list_events(owner_client)) == 3
