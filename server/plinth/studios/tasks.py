from datetime import timedelta

from babel.dates import format_datetime
from celery import shared_task
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone

from plinth.core.jobs import define_job
from plinth.core.live import publish_change
from plinth.media.images import DECODING_ERRORS, LONG_EDGE_BY_VARIANT
from plinth.media.models import Media
from plinth.media.services import delete_media
from plinth.media.tasks import (
    finish_processing,
    mark_processing_failed,
    read_original,
    select_unprocessed_media,
)
from plinth.studios.invite_codes import generate_invite_code, hash_invite_code
from plinth.studios.logo_images import decode_logo, encode_logo
from plinth.studios.models import Invite, Member
from plinth.studios.selectors import select_logo_uploads
from plinth.studios.services import lock_studio, update_studio

# Until then, the team screen shows the invite as expired and offers to send it again.
EXPIRED_INVITE_RETENTION = timedelta(days=30)


def find_invite(member_id: str) -> Invite | None:
    return Invite.objects.select_related("member__studio").filter(member__id=member_id).first()


def set_mail_status(invite: Invite, mail_status: str) -> None:
    Invite.objects.filter(pk=invite.pk).update(mail_status=mail_status)
    publish_change(invite.member.studio_id, "members")


def mark_invite_mail_failed(member_id: str) -> None:
    if invite := find_invite(member_id):
        set_mail_status(invite, Invite.MailStatus.FAILED)


def render_invite_mail(invite: Invite, code: str) -> tuple[str, str]:
    """Return the subject and the body in the studio's language. A template's first line is the subject."""
    studio = invite.member.studio
    context = {
        # A mail header cannot hold a line break.
        "studio_name": " ".join(studio.name.split()),
        "code": code,
        "expires_at": format_datetime(
            invite.expires_at, "d MMMM y, HH:mm", tzinfo=studio.zone_info, locale=studio.language
        ),
    }
    text = render_to_string(f"studios/invite_mail.{studio.language}.txt", context)
    subject, body = text.split("\n\n", maxsplit=1)
    return subject, body


@define_job("studios.send_invite_mail", max_attempts=8, on_failure=mark_invite_mail_failed)
def send_invite_mail(member_id: str) -> None:
    """Generate the code here, so that no job row or queue message holds it. Each attempt replaces it."""
    invite = find_invite(member_id)
    if invite is None or invite.mail_status == Invite.MailStatus.SENT:
        return
    code = generate_invite_code()
    Invite.objects.filter(pk=invite.pk).update(code_hash=hash_invite_code(code))
    subject, body = render_invite_mail(invite, code)
    send_mail(subject, body, from_email=None, recipient_list=[invite.member.email])
    set_mail_status(invite, Invite.MailStatus.SENT)


@shared_task
def purge_expired_invites() -> None:
    invited_members = Member.objects.filter(invite__expires_at__lt=timezone.now() - EXPIRED_INVITE_RETENTION)
    for studio_id in set(invited_members.values_list("studio_id", flat=True)):
        with transaction.atomic():
            lock_studio(studio_id)
            invited_members.filter(studio_id=studio_id).delete()
            publish_change(studio_id, "members")


@transaction.atomic
def activate_logo(logo: Media, width: int, height: int) -> None:
    """Replace the earlier uploads with `logo`, unless a later upload or a removal has deleted it."""
    lock_studio(logo.studio_id)
    finish_processing(logo, status=Media.Status.READY, width=width, height=height)
    uploads = select_logo_uploads(logo.studio_id)
    if uploads.filter(id=logo.id).exists():
        update_studio(logo.studio_id, {"logo": logo})
        delete_media(uploads.exclude(id=logo.id).filter(created_at__lte=logo.created_at))


@define_job("studios.process_logo", on_failure=mark_processing_failed)
def process_logo(media_id: str) -> None:
    logo = select_unprocessed_media(media_id).first()
    if logo is None:
        return
    original = read_original(logo)
    try:
        image = decode_logo(original)
    except DECODING_ERRORS:
        finish_processing(logo, status=Media.Status.FAILED, failure_code="photo_damaged")
        return
    for variant, long_edge in LONG_EDGE_BY_VARIANT.items():
        default_storage.save(logo.get_path(variant), ContentFile(encode_logo(image, long_edge)))
    activate_logo(logo, image.width, image.height)
