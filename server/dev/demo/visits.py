from django.utils import timezone

from dev.demo import visit_data
from dev.demo.clock import backdate, get_date
from dev.demo.photos import add_photo
from dev.demo.projects import Projects
from dev.demo.team import Team
from plinth.projects.models import Project
from plinth.studios.models import Member
from plinth.visits.models import Visit
from plinth.visits.services import create_visit

METRES_PER_DEGREE_OF_LATITUDE = 111_195


def add_visit(author: Member, project: Project, data: visit_data.VisitData) -> None:
    visit_date = get_date(data.day_offset)
    with backdate(data.day_offset, hour=11):
        visit = Visit(project=project, date=visit_date, note=data.note, show_to_client=data.show_to_client)
        if data.distance_m is not None and project.pin_lat is not None:
            visit.lat = project.pin_lat + data.distance_m / METRES_PER_DEGREE_OF_LATITUDE
            visit.lng = project.pin_lng
            visit.accuracy_m = 12
            visit.located_at = visit.saved_at = timezone.now()
        create_visit(author, visit)
        for name in data.photo_names:
            add_photo(visit, name)


def seed_visits(team: Team, projects: Projects) -> None:
    for project, visits in (
        (projects.baner, visit_data.BANER_VISITS),
        (projects.lakeview, visit_data.LAKEVIEW_VISITS),
        (projects.hillside, visit_data.HILLSIDE_VISITS),
        (projects.sharma, visit_data.SHARMA_VISITS),
        (projects.cafe, visit_data.CAFE_VISITS),
        (projects.clinic, visit_data.CLINIC_VISITS),
    ):
        for index, data in enumerate(visits):
            add_visit(team.teammate if index % 3 == 1 else team.owner, project, data)
