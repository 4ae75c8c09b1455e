from uuid import uuid4

from dev.demo.approvals import ANJALI, FARAH, ROHAN, Approval, apply_approval
from dev.demo.clock import backdate
from dev.demo.drawing_files import add_drawing_file, encode_drawing
from dev.demo.projects import Projects
from plinth.client_page.services import add_pin_comment
from plinth.drawings.models import Drawing, Revision
from plinth.drawings.releases import release_revision
from plinth.drawings.services import create_revision
from plinth.projects.access import save_record
from plinth.projects.models import Project
from plinth.studios.models import Member

CONTRACTOR = {"name": "Suresh Patil", "company": "Patil Constructions"}
CARPENTER = {"name": "Mahesh Suthar", "company": "Suthar Woodworks"}
STONE_SUPPLIER = {"name": "Iqbal Khan", "company": "Deccan Stone"}


def add_drawing(member: Member, project: Project, day_offset: int, number: str, title: str) -> Drawing:
    with backdate(day_offset):
        drawing = Drawing(project=project, number=number, title=title)
        save_record(drawing, member.name)
    return drawing


def add_revision(
    member: Member, drawing: Drawing, file_name: str, note: str, approval: Approval | None
) -> Revision:
    with backdate(approval.sent_offset if approval else -12):
        media = add_drawing_file(drawing, file_name)
        page_sizes = encode_drawing(file_name).page_sizes
        revision = Revision(
            project=drawing.project, drawing=drawing, media=media, pages=page_sizes, note=note
        )
        create_revision(member, revision)
    apply_approval(member, revision, approval)
    return revision


def add_comment(revision: Revision, day_offset: int, author: str, text: str, *, x: float, y: float) -> None:
    values = {"id": uuid4(), "revision_id": revision.id, "page_index": 0, "x": x, "y": y, "text": text}
    with backdate(day_offset, hour=17):
        add_pin_comment(revision.project, {**values, "responder_name": author})


def add_release(
    member: Member, revision: Revision, day_offset: int, recipients: list[dict[str, str]]
) -> None:
    with backdate(day_offset):
        release_revision(member, revision, revision.item_version, recipients)


def seed_floor_plan(member: Member, project: Project) -> None:
    """Revision A is on site while B waits for the client."""
    drawing = add_drawing(member, project, -298, "A-101", "Ground floor")
    first = add_revision(
        member, drawing, "ground-floor-plan-a.pdf", "First issue.", Approval(-298, -296, ROHAN)
    )
    add_release(member, first, -295, [CONTRACTOR])
    second = add_revision(
        member, drawing, "ground-floor-plan-b.pdf", "Pantry widened by 600 mm.", Approval(-9)
    )
    add_comment(second, -2, ROHAN, "Can this door open outwards?", x=0.31, y=0.38)
    add_comment(second, -1, ANJALI, "Happy with the larger pantry.", x=0.69, y=0.27)


def seed_kitchen_elevation(member: Member, project: Project) -> None:
    """Revision B is released, but the stone supplier still holds A."""
    drawing = add_drawing(member, project, -70, "I-301", "Kitchen elevation")
    first = add_revision(
        member, drawing, "kitchen-elevation-a.pdf", "First issue.", Approval(-70, -67, ANJALI)
    )
    add_release(member, first, -65, [CARPENTER, STONE_SUPPLIER])
    add_comment(first, -43, ANJALI, "Drawers here would be easier for the big pots.", x=0.21, y=0.68)
    second = add_revision(
        member, drawing, "kitchen-elevation-b.pdf", "Drawers in three base units.", Approval(-41, -38, ANJALI)
    )
    add_release(member, second, -37, [CARPENTER, CONTRACTOR])


def seed_drawings(member: Member, projects: Projects) -> None:
    seed_floor_plan(member, projects.baner)
    seed_kitchen_elevation(member, projects.baner)

    layout = add_drawing(member, projects.baner, -8, "E-201", "Ceiling and electrical layout")
    add_revision(
        member,
        layout,
        "ceiling-and-electrical-layout.pdf",
        "Final light and socket positions.",
        Approval(-8, -1, ROHAN),
    )

    interior = add_drawing(member, projects.lakeview, -14, "V-01", "Living room view")
    change_request = Approval(-14, -9, FARAH, "We love the sofa. Can the table be smaller?", "change")
    view = add_revision(member, interior, "lounge.jpg", "With the sage walls.", change_request)
    add_comment(view, -9, FARAH, "The children need room to play here.", x=0.41, y=0.75)

    exterior = add_drawing(member, projects.hillside, -12, "V-01", "View from the gate")
    add_revision(member, exterior, "facade.jpg", "Brick screen on the first floor.", approval=None)
