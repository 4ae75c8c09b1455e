from django.db import transaction

from plinth.accounts.identities import delete_identities
from plinth.accounts.models import Session, User
from plinth.accounts.reset_codes import consume_reset_code
from plinth.accounts.services import lock_user
from plinth.accounts.sessions import end_sessions
from plinth.core.errors import InvalidFieldError


def reset_password(email: str, code: str, password: str) -> User:
    if not consume_reset_code(email, code):
        raise InvalidFieldError("code", "code_invalid", "code is incorrect, expired or out of attempts.")
    with transaction.atomic():
        user = User.objects.select_for_update(no_key=True).get(email=email)
        if not user.is_email_verified:
            # Someone who does not own the address may have created the account and added these.
            user.passkeys.all().delete()
            delete_identities(user.identities.all())
        user.is_email_verified = True
        user.set_password(password)
        user.save()
        end_sessions(user.sessions.all())
    return user


@transaction.atomic
def change_password(session: Session, current_password: str, new_password: str) -> None:
    """Set the password and end the other sessions. An account without a password needs no current one."""
    user = lock_user(session.user)
    if user.has_usable_password() and not user.check_password(current_password):
        raise InvalidFieldError("currentPassword", "password_incorrect", "currentPassword is incorrect.")
    user.set_password(new_password)
    user.save()
    end_sessions(user.sessions.exclude(id=session.id))
