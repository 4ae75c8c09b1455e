from uuid import UUID

from django.db.models import QuerySet

from plinth.approvals.models import Decision, ItemType
from plinth.extra_work.models import ExtraWork
from plinth.fees.models import Payment
from plinth.media.models import Media
from plinth.studios.models import Studio


def is_currency_fixed(studio: Studio) -> bool:
    """Return whether an amount in the studio's currency is on a receipt or has reached a client."""
    return (
        Payment.objects.filter(project__studio=studio).exists()
        or ExtraWork.objects.filter(project__studio=studio, sent_at__isnull=False).exists()
        or Decision.objects.filter(project__studio=studio, item_type=ItemType.EXTRA_WORK).exists()
    )


def select_logo_uploads(studio_id: UUID) -> QuerySet[Media]:
    return Media.objects.filter(parent_type=Media.ParentType.STUDIO, parent_id=studio_id)
