from celery import shared_task
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.utils import timezone

from plinth.accounts import apple
from plinth.accounts.models import Challenge, Identity, PasswordResetCode, User
from plinth.accounts.reset_codes import CODE_LIFETIME_MINUTES, issue_reset_code
from plinth.accounts.sessions import end_sessions, select_expired_sessions
from plinth.core.jobs import define_job


@define_job("accounts.send_reset_code", max_attempts=8)
def send_reset_code(email: str, default_language: str) -> None:
    """Mail a new code if `email` has an account. The code is generated here so that no job row holds it."""
    user = User.objects.filter(email=email).first()
    if user is None:
        return
    language = user.member.studio.language if hasattr(user, "member") else default_language
    context = {"code": issue_reset_code(user), "lifetime_minutes": CODE_LIFETIME_MINUTES}
    subject, body = render_to_string(f"accounts/reset_code.{language}.txt", context).split("\n\n", 1)
    send_mail(subject, body, from_email=None, recipient_list=[user.email])


@define_job("accounts.revoke_apple_refresh_token", max_attempts=36)
def revoke_apple_refresh_token(refresh_token: str) -> None:
    apple.revoke_refresh_token(refresh_token)


# An authorization code expires after five minutes, which covers six attempts.
@define_job("accounts.store_apple_refresh_token", max_attempts=6)
def store_apple_refresh_token(identity_id: str, authorization_code: str) -> None:
    refresh_token = apple.fetch_refresh_token(authorization_code)
    if refresh_token is None:
        return
    updated_count = Identity.objects.filter(id=identity_id).update(apple_refresh_token=refresh_token)
    if not updated_count:
        # The identity was deleted while this job waited.
        revoke_apple_refresh_token.enqueue(refresh_token=refresh_token)


@shared_task
def purge_expired_credentials() -> None:
    now = timezone.now()
    Challenge.objects.filter(expires_at__lte=now).delete()
    PasswordResetCode.objects.filter(expires_at__lte=now).delete()
    end_sessions(select_expired_sessions())
