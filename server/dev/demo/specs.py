from typing import NamedTuple

from dev.demo.approvals import ANJALI, FARAH, ROHAN, SUNITA, Approval, apply_approval
from dev.demo.clock import backdate
from dev.demo.photos import add_photo
from dev.demo.projects import Projects
from plinth.projects.access import save_record
from plinth.projects.models import Project
from plinth.specs.models import Spec
from plinth.studios.models import Member


class SpecData(NamedTuple):
    code: str
    title: str
    location: str
    description: str
    photo_name: str
    approval: Approval | None = None


BANER_SPECS = (
    SpecData(
        "ST-01",
        "Makrana marble",
        "Kitchen worktop",
        "20 mm, honed and sealed, with a pencil edge.",
        "swatch-marble",
        Approval(-93, -90, ANJALI),
    ),
    SpecData(
        "FL-02",
        "Terrazzo",
        "Main bathroom floor",
        "Cast in place, with terracotta and green chips.",
        "swatch-terrazzo",
        Approval(-72, -70, ROHAN, channel="whatsapp"),
    ),
    SpecData(
        "TL-01",
        "Handmade green tile",
        "Main bathroom walls",
        "115 × 255 mm, stacked upright to 1,300 mm.",
        "swatch-tile",
        Approval(-62, -61, ANJALI, "Exactly the green we wanted."),
    ),
    SpecData(
        "PT-03",
        "Clay limewash",
        "Main bedroom",
        "Two brushed coats over a mineral primer.",
        "swatch-limewash",
        Approval(-39, -36, ANJALI),
    ),
    SpecData(
        "FB-01",
        "Natural linen",
        "Living room curtains",
        "Ceiling to floor, with a double pleat.",
        "swatch-linen",
        Approval(-6, -2, ANJALI, "Could we see one shade lighter?", "change"),
    ),
    SpecData(
        "HW-01",
        "Brushed brass handles",
        "Wardrobes",
        "Solid brass, unlacquered, 200 mm long.",
        "swatch-brass",
    ),
)
LAKEVIEW_SPECS = (
    SpecData(
        "VN-02",
        "Rosewood veneer",
        "Storage wall",
        "Crown cut and book-matched, with a matt finish.",
        "swatch-veneer",
        Approval(-4),
    ),
    SpecData(
        "CN-01",
        "Woven cane",
        "Wardrobe shutters",
        "Open weave in a teak frame.",
        "swatch-cane",
        Approval(-10, -8, FARAH),
    ),
)
SHARMA_SPECS = (
    SpecData(
        "HW-01",
        "पीतल के हैंडल",
        "रसोई",
        "ठोस पीतल, ब्रश फ़िनिश।",
        "swatch-brass",
        Approval(-22, -17, SUNITA, "बहुत सुंदर!"),
    ),
)


def add_spec(member: Member, project: Project, data: SpecData) -> None:
    with backdate(data.approval.sent_offset if data.approval else -1):
        spec = Spec(
            project=project,
            code=data.code,
            title=data.title,
            location=data.location,
            description=data.description,
        )
        save_record(spec, member.name)
        add_photo(spec, data.photo_name)
    apply_approval(member, spec, data.approval)


def seed_specs(member: Member, projects: Projects) -> None:
    for project, specs in (
        (projects.baner, BANER_SPECS),
        (projects.lakeview, LAKEVIEW_SPECS),
        (projects.sharma, SHARMA_SPECS),
    ):
        for data in specs:
            add_spec(member, project, data)
