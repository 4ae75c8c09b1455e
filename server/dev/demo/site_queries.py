from dev.demo.clock import backdate, get_date
from dev.demo.projects import Projects
from dev.demo.team import Team
from plinth.projects.access import save_record
from plinth.projects.models import Project
from plinth.site_queries.models import SiteQuery
from plinth.site_queries.services import set_answer

DAYS_UNTIL_NEEDED = 5


def add_query(team: Team, project: Project, day_offset: int, question: str, answer: str = "") -> None:
    with backdate(day_offset):
        query = SiteQuery(project=project, question=question, needed_by=get_date(DAYS_UNTIL_NEEDED))
        save_record(query, team.teammate.name)
    if answer:
        with backdate(day_offset + 1):
            set_answer(team.owner, query, answer)
            save_record(query, team.owner.name)


def seed_queries(team: Team, projects: Projects) -> None:
    baner = projects.baner
    add_query(
        team, baner, -28, "Does the skirting run behind the wardrobes?", "No. Stop it at the side panel."
    )
    add_query(
        team, baner, -13, "How high do the island pendants hang?", "1,900 mm from the floor to the rim."
    )
    add_query(team, baner, -7, "Is the hob 750 or 900 mm wide? The stone cutter is waiting.")
    add_query(team, baner, -2, "Which way should the grain run on the pantry shutters?")
    add_query(team, projects.lakeview, -1, "Can the outdoor unit move to the utility balcony?")
    add_query(
        team, projects.hillside, -37, "Are the sills stone or concrete?", "Kota stone, 30 mm, with a drip."
    )
