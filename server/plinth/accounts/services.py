from django.contrib.auth import authenticate
from django.db import IntegrityError, transaction

from plinth.accounts.models import User
from plinth.core.errors import InvalidFieldError, InvalidRequestError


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
