from django.contrib.auth import authenticate
from django.db import IntegrityError, transaction

from plinth.accounts.models import User
from plinth.core.errors import ConflictError, InvalidFieldError, InvalidRequestError


def create_account(name: str, email: str, password: str) -> User:
    try:
        with transaction.atomic():
            return User.objects.create_user(email, name, password)
    except IntegrityError as error:
        raise InvalidFieldError("email", "email_in_use", "An account with this email exists.") from error


def authenticate_with_password(email: str, password: str) -> User:
    user = authenticate(email=email, password=password)
    if user is None:
        raise InvalidRequestError("invalid_credentials", "email and password match no account.")
    return user


def lock_user(user: User) -> User:
    """Serialise the changes to an account's sign-in methods, and return its current row."""
    return User.objects.select_for_update(no_key=True).get(id=user.id)


def require_other_sign_in_method(user: User) -> None:
    """Lock the account until the transaction ends, and refuse if it has only one way to sign in."""
    user = lock_user(user)
    if user.has_usable_password() + user.identities.count() + user.passkeys.count() <= 1:
        raise ConflictError("last_sign_in_method", "The account has no other way to sign in.")
