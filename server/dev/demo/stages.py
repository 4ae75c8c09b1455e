from typing import NamedTuple

from dev.demo.approvals import ANJALI, FARAH, KETAN, NIKHIL, ROHAN, SUNITA, Approval, apply_approval
from dev.demo.clock import backdate, get_date
from dev.demo.photos import add_photo
from dev.demo.projects import Projects
from plinth.projects.access import save_record
from plinth.projects.models import Project
from plinth.stages.models import ClientTodo, Stage
from plinth.stages.services import get_next_order, start_stage
from plinth.studios.models import Member


class StageData(NamedTuple):
    title: str
    area: str
    start_offset: int
    end_offset: int
    approval: Approval | None = None
    todo_texts: tuple[str, ...] = ()
    photo_names: tuple[str, ...] = ()


BANER_STAGES = (
    StageData("Structure", "Whole house", -295, -195, Approval(-194, -191, ROHAN), ("Apply for site water",)),
    StageData("Walls and services", "Both floors", -194, -100, Approval(-99, -97, ANJALI)),
    StageData(
        "Ceilings and floors",
        "Both floors",
        -99,
        -35,
        Approval(-34, -30, ANJALI, "Beautifully done."),
        photo_names=("ceiling-framing",),
    ),
    StageData(
        "Joinery",
        "Kitchen and bedrooms",
        -34,
        49,
        todo_texts=("Choose the hob and chimney", "Confirm the wardrobe handles", "Send the television size"),
        photo_names=("joinery", "kitchen"),
    ),
    StageData("Handover", "Whole house", 50, 79, todo_texts=("Pick a date for the walk-through",)),
)
LAKEVIEW_STAGES = (
    StageData("Demolition", "Kitchen and passage", -160, -130, Approval(-129, -124, FARAH)),
    StageData("Services and floors", "Whole flat", -129, -60, Approval(-59, -56, FARAH)),
    StageData("Furniture", "Living room", -59, 20, todo_texts=("Book the service lift with the society",)),
    StageData("Styling", "Whole flat", 21, 35),
)
HILLSIDE_STAGES = (
    StageData("Foundation", "Lower terrace", -130, -75, Approval(-74, -66, KETAN, channel="in_person")),
    StageData("Frame", "Both floors", -74, 25, todo_texts=("Renew the temporary power connection",)),
    StageData("Walls and roof", "Both floors", 26, 110),
    StageData("Interiors", "Whole house", 111, 220),
    StageData("Landscape", "Garden", 200, 260),
)
SHARMA_STAGES = (
    StageData("तोड़-फोड़ और प्लंबिंग", "रसोई और बाथरूम", -100, -55, Approval(-54, -52, SUNITA)),
    StageData("रसोई", "भूतल", -54, -5, Approval(-3)),
    StageData("रंगाई और सजावट", "पूरा घर", 4, 30, todo_texts=("पर्दों का कपड़ा चुनें",)),
)
CLINIC_STAGES = (
    StageData("Fit-out", "First floor", -360, -210, Approval(-209, -205, NIKHIL)),
    StageData("Handover", "First floor", -209, -178, Approval(-177, -175, NIKHIL, "Thank you, all of you.")),
)


def add_stage(owner: Member, project: Project, data: StageData) -> None:
    stage = Stage(
        project=project,
        created_at=project.created_at,
        order=get_next_order(project),
        title=data.title,
        area=data.area,
        start_date=get_date(data.start_offset),
        end_date=get_date(data.end_offset),
    )
    with backdate(min(data.start_offset, -30)):
        save_record(stage, owner.name)
        if data.start_offset <= 0:
            start_stage(owner, stage)
        for name in data.photo_names:
            add_photo(stage, name)
        for text in data.todo_texts:
            todo = ClientTodo(project=project, stage=stage, text=text, done=data.end_offset < 0)
            save_record(todo, owner.name)
    apply_approval(owner, stage, data.approval)


def seed_stages(owner: Member, projects: Projects) -> None:
    for project, stages in (
        (projects.baner, BANER_STAGES),
        (projects.lakeview, LAKEVIEW_STAGES),
        (projects.hillside, HILLSIDE_STAGES),
        (projects.sharma, SHARMA_STAGES),
        (projects.clinic, CLINIC_STAGES),
    ):
        for data in stages:
            add_stage(owner, project, data)
