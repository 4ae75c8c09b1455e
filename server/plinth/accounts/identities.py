"""Sign-in with Apple and Google, and the links between their identities and accounts."""

from django.db import IntegrityError, transaction
from django.db.models import QuerySet

from plinth.accounts.models import Identity, User
from plinth.accounts.services import require_other_sign_in_method
from plinth.accounts.tasks import revoke_apple_refresh_token, store_apple_refresh_token
from plinth.accounts.verification import VerifiedIdentity
from plinth.core.errors import ConflictError, InvalidRequestError
from plinth.core.limits import MAX_NAME_LENGTH


def create_provider_account(verified: VerifiedIdentity) -> User:
    if not verified.email:
        raise InvalidRequestError(
            "provider_email_missing", "A new account needs a token with an email claim."
        )
    name = verified.name or verified.email.partition("@")[0]
    try:
        return User.objects.create_user(
            verified.email, name[:MAX_NAME_LENGTH], is_email_verified=verified.is_email_verified
        )
    except IntegrityError as error:
        # Linking by address would let whoever registered the address first keep access to the account.
        raise ConflictError(
            "identity_not_linked", "An account with the token's email exists. Sign in to it and link there."
        ) from error


@transaction.atomic
def link_identity(user: User, provider: str, verified: VerifiedIdentity) -> None:
    """Link the identity to `user` unless it is linked already, and queue the fetch of its refresh token."""
    try:
        identity, _ = Identity.objects.get_or_create(
            provider=provider, subject=verified.subject, defaults={"user": user, "email": verified.email}
        )
    except IntegrityError as error:
        raise ConflictError("provider_linked", f"The account has another {provider} identity.") from error
    if identity.user_id != user.id:
        raise ConflictError("identity_in_use", f"The {provider} identity belongs to another account.")
    if verified.apple_authorization_code:
        store_apple_refresh_token.enqueue(
            identity_id=str(identity.id), authorization_code=verified.apple_authorization_code
        )


@transaction.atomic
def authenticate_with_identity(provider: str, verified: VerifiedIdentity) -> User:
    """Return the account of the identity, which is created at its first sign-in."""
    linked_users = User.objects.filter(identities__provider=provider, identities__subject=verified.subject)
    user = linked_users.first() or create_provider_account(verified)
    link_identity(user, provider, verified)
    return user


def delete_identities(identities: QuerySet[Identity]) -> None:
    """Delete `identities` in the caller's transaction, and queue the revocation of their refresh tokens."""
    for identity in identities.select_for_update():
        if identity.apple_refresh_token:
            revoke_apple_refresh_token.enqueue(refresh_token=identity.apple_refresh_token)
    identities.delete()


@transaction.atomic
def unlink_identity(identity: Identity) -> None:
    require_other_sign_in_method(identity.user)
    delete_identities(Identity.objects.filter(id=identity.id))
