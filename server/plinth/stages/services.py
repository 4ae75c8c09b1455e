from django.db.models import Max

from plinth.projects.access import save_record
from plinth.projects.models import Project
from plinth.stages.models import Stage
from plinth.studios.models import Member


def get_next_order(project: Project) -> int:
    stages = Stage.objects.filter(project=project)
    return stages.aggregate(last_order=Max("order", default=-1))["last_order"] + 1


def start_stage(member: Member, stage: Stage) -> None:
    if not stage.is_started:
        stage.is_started = True
        save_record(stage, member.name)
