from typing import TYPE_CHECKING

from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from plinth.core.errors import ForbiddenError
from plinth.studios.models import Member

if TYPE_CHECKING:
    from rest_framework.views import APIView


def get_member(request: Request) -> Member:
    member: Member | None = getattr(request.user, "member", None)
    if member is None:
        raise ForbiddenError("studio_required", "The account belongs to no studio.")
    return member


def require_owner(member: Member) -> None:
    if not member.is_owner:
        raise ForbiddenError("owner_only", "The request requires the role owner.")


class IsMember(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        return request.auth is not None and get_member(request) is not None


class IsOwner(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        if request.auth is None:
            return False
        require_owner(get_member(request))
        return True
