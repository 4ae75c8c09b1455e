from typing import cast

from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from plinth.accounts.models import Session, User
from plinth.accounts.sessions import find_session


class BearerAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, Session] | None:
        scheme, _, token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        session = find_session(token)
        if session is None:
            raise AuthenticationFailed("The bearer token matches no session.")
        return session.user, session

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


def get_session(request: Request) -> Session:
    return cast(Session, request.auth)
