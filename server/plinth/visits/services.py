from datetime import date, timedelta
from typing import Any

from plinth.core.errors import ForbiddenError, InvalidFieldError
from plinth.projects.access import save_record
from plinth.studios.models import Member, Studio
from plinth.visits.models import Visit
from plinth.visits.verification import verify_visit


def require_visit_editor(member: Member, visit: Visit) -> None:
    if not member.is_owner and visit.author_id != member.id:
        raise ForbiddenError(
            "author_or_owner_only", f"Only its author or the owner changes visit {visit.id}."
        )


def require_past_date(studio: Studio, visit_date: date) -> None:
    # A phone whose clock is ahead of the server's may already be on the next day.
    if visit_date > studio.get_today() + timedelta(days=1):
        raise InvalidFieldError("date", "date_in_future", f"date {visit_date} is in the future.")


def create_visit(member: Member, visit: Visit) -> None:
    require_past_date(member.studio, visit.date)
    visit.author = member
    verify_visit(visit)
    save_record(visit, member.name)


def validate_visit_changes(member: Member, visit: Visit, changes: dict[str, Any]) -> None:
    require_visit_editor(member, visit)
    if "date" not in changes:
        return
    if visit.verified:
        raise InvalidFieldError("date", "verified_date_fixed", "The date of a verified visit cannot change.")
    require_past_date(member.studio, changes["date"])
