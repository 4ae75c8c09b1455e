from dev.demo.clock import backdate
from dev.demo.photos import add_photo
from dev.demo.projects import Projects
from plinth.media.models import Media
from plinth.projects.models import Project
from plinth.snags.models import Snag
from plinth.snags.services import close_snag, create_snag, fix_snag
from plinth.studios.models import Member


def add_snag(
    member: Member, project: Project, day_offset: int, title: str, assignee: str, photo_name: str
) -> Snag:
    with backdate(day_offset, hour=11):
        snag = Snag(project=project, title=title, assignee=assignee)
        create_snag(member, snag)
        add_photo(snag, photo_name, Media.Side.BEFORE)
    return snag


def close_snag_with_photo(member: Member, snag: Snag, day_offset: int, photo_name: str) -> None:
    with backdate(day_offset, hour=11):
        add_photo(snag, photo_name, Media.Side.AFTER)
        close_snag(member, snag)


def seed_snags(member: Member, projects: Projects) -> None:
    baner = projects.baner
    tiles = add_snag(member, baner, -21, "Three hollow tiles by the basin", "Ramesh (tiling)", "tiles-before")
    close_snag_with_photo(member, tiles, -13, "tiles-after")
    switch = add_snag(
        member, baner, -13, "Bare wires by the study door", "Salim (electrical)", "switch-before"
    )
    close_snag_with_photo(member, switch, -7, "switch-after")
    tread = add_snag(member, baner, -7, "Fourth stair tread creaks", "Mahesh (carpentry)", "staircase")
    with backdate(-3):
        fix_snag(member, tread)
    add_snag(member, baner, -3, "Left basin drains slowly", "Dinesh (plumbing)", "bathroom")
    add_snag(member, baner, 0, "Tall unit shutters are out of line", "Mahesh (carpentry)", "kitchen")
    add_snag(
        member,
        projects.lakeview,
        -10,
        "Switch plate missing in the passage",
        "Salim (electrical)",
        "switch-before",
    )
    add_snag(
        member, projects.hillside, -19, "Uneven joints in the east wall", "Patil Constructions", "brickwork"
    )
    add_snag(member, projects.sharma, -5, "बेसिन के पास टाइलें निकल गई हैं", "रमेश", "tiles-before")
