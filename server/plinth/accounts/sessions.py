import secrets
from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone

from plinth.accounts.models import Session, User
from plinth.core.live import send_after_commit
from plinth.core.tokens import hash_token

SESSION_IDLE_TIMEOUT = timedelta(days=180)
LAST_USED_RESOLUTION = timedelta(hours=1)


def create_session(user: User, device_name: str = "") -> str:
    """Return the token of a new session. Only its hash is stored."""
    token = secrets.token_urlsafe(32)
    Session.objects.create(user=user, token_hash=hash_token(token), device_name=device_name)
    return token


def find_session(token: str) -> Session | None:
    """Return the unexpired session of `token`, with its user, member and studio loaded."""
    now = timezone.now()
    try:
        session = Session.objects.select_related("user__member__studio").get(token_hash=hash_token(token))
    except Session.DoesNotExist:
        return None
    idle_time = now - session.last_used_at
    if idle_time > SESSION_IDLE_TIMEOUT:
        return None
    if idle_time > LAST_USED_RESOLUTION:
        Session.objects.filter(id=session.id).update(last_used_at=now)
    return session


def select_expired_sessions() -> QuerySet[Session]:
    return Session.objects.filter(last_used_at__lt=timezone.now() - SESSION_IDLE_TIMEOUT)


def get_session_group(session: Session) -> str:
    return f"session.{session.id}"


def end_sessions(sessions: QuerySet[Session]) -> None:
    """Delete `sessions` and close their WebSockets."""
    for session in sessions:
        send_after_commit(get_session_group(session), {"type": "end_session"})
    sessions.delete()
