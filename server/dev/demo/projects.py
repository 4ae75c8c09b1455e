from dataclasses import dataclass

from dev.demo.clock import backdate, get_timestamp
from plinth.projects.models import Project
from plinth.projects.services import archive_project, create_project
from plinth.studios.models import Member

BANER_CLIENT_TOKEN = "demo0baner0residence000000000000"


@dataclass(frozen=True)
class Projects:
    baner: Project
    lakeview: Project
    hillside: Project
    sharma: Project
    cafe: Project
    clinic: Project


def seed_projects(owner: Member) -> Projects:
    # The phone numbers are in the range that the United Kingdom reserves for fiction, so that a
    # WhatsApp reminder reaches nobody.
    projects = Projects(
        baner=Project(
            name="Baner Residence",
            client_name="Kulkarni family",
            client_whatsapp="+442079460101",
            address="Plot 14, Pancard Club Road, Baner, Pune 411045",
            pin_lat=18.5590,
            pin_lng=73.7768,
        ),
        lakeview=Project(
            name="Lakeview Apartment",
            client_name="Farah and Imran Sheikh",
            client_whatsapp="+442079460102",
            address="B-1102, Sus Road, Pashan, Pune 411021",
            pin_lat=18.5385,
            pin_lng=73.7858,
        ),
        hillside=Project(
            name="Hillside House",
            client_name="Shah & Sons",
            client_whatsapp="+442079460103",
            address="Survey 62, Paud Road, Bhugaon, Pune 412115",
            pin_lat=18.5002,
            pin_lng=73.7490,
        ),
        sharma=Project(
            name="शर्मा निवास",
            client_name="सुनीता शर्मा",
            client_whatsapp="+442079460104",
            address="21, मयूर कॉलोनी, कोथरूड, पुणे 411038",
            pin_lat=18.5074,
            pin_lng=73.8177,
        ),
        cafe=Project(
            name="Koregaon Park Café", client_name="Tara Menon", address="Lane 6, Koregaon Park, Pune"
        ),
        clinic=Project(
            name="Aundh Dental Clinic",
            client_name="Dr Nikhil Patil",
            address="ITI Road, Aundh, Pune 411007",
            pin_lat=18.5580,
            pin_lng=73.8075,
        ),
    )
    for project, day_offset in (
        (projects.clinic, -375),
        (projects.baner, -300),
        (projects.lakeview, -190),
        (projects.hillside, -160),
        (projects.sharma, -120),
        (projects.cafe, -3),
    ):
        with backdate(day_offset):
            project.created_at = get_timestamp(0)
            create_project(owner, project)
    projects.baner.client_token = BANER_CLIENT_TOKEN
    projects.baner.save()
    return projects


def finish_projects(projects: Projects) -> None:
    """Archive the completed project, and date each project by its last change rather than the last seeded."""
    archive_project(projects.clinic)
    for project, day_offset in (
        (projects.baner, 0),
        (projects.lakeview, -1),
        (projects.cafe, -2),
        (projects.sharma, -3),
        (projects.hillside, -12),
        (projects.clinic, -170),
    ):
        Project.objects.filter(id=project.id).update(updated_at=get_timestamp(day_offset, hour=19))
