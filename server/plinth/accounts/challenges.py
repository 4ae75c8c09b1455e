import secrets
from datetime import timedelta

from django.utils import timezone

from plinth.accounts.models import Challenge, User
from plinth.core.errors import InvalidRequestError
from plinth.core.tokens import hash_token

CHALLENGE_LIFETIME = timedelta(minutes=10)


def issue_challenge(purpose: Challenge.Purpose, user: User | None = None) -> str:
    """Return 32 random bytes in unpadded base64url."""
    value = secrets.token_urlsafe(32)
    Challenge.objects.create(
        value_hash=hash_token(value),
        purpose=purpose,
        user=user,
        expires_at=timezone.now() + CHALLENGE_LIFETIME,
    )
    return value


def consume_challenge(value: str, purpose: Challenge.Purpose, user: User | None = None) -> None:
    deleted_count, _ = Challenge.objects.filter(
        value_hash=hash_token(value), purpose=purpose, user=user, expires_at__gt=timezone.now()
    ).delete()
    if not deleted_count:
        raise InvalidRequestError("challenge_invalid", "The nonce or challenge is unknown, used or expired.")
