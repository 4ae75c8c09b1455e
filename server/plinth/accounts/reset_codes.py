"""The mailed one-time codes that reset a password. An account has at most one."""

import string
from datetime import timedelta

from django.db.models import F
from django.utils import timezone
from django.utils.crypto import get_random_string, salted_hmac

from plinth.accounts.models import PasswordResetCode, User

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 15
MAX_CODE_ATTEMPTS = 5


def hash_code(code: str) -> str:
    # An unkeyed hash of so few digits could be reversed by trying them all.
    return salted_hmac("password_reset_code", code, algorithm="sha256").hexdigest()


def issue_reset_code(user: User) -> str:
    code = get_random_string(CODE_LENGTH, string.digits)
    expires_at = timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    PasswordResetCode.objects.update_or_create(
        user=user, defaults={"code_hash": hash_code(code), "attempt_count": 0, "expires_at": expires_at}
    )
    return code


def consume_reset_code(email: str, code: str) -> bool:
    """Count one attempt and return whether `code` was valid. A rollback would undo the count."""
    usable_codes = PasswordResetCode.objects.filter(
        user__in=User.objects.filter(email=email), expires_at__gt=timezone.now()
    )
    if not usable_codes.filter(attempt_count__lt=MAX_CODE_ATTEMPTS).update(
        attempt_count=F("attempt_count") + 1
    ):
        return False
    deleted_count, _ = usable_codes.filter(code_hash=hash_code(code)).delete()
    return deleted_count > 0
