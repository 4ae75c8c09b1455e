from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet
from django.utils import timezone

from plinth.accounts.sessions import SESSION_IDLE_TIMEOUT
from plinth.push.models import Device
from plinth.studios.models import Member


def select_recipients(studio_id: UUID) -> QuerySet[Device]:
    """Return the devices with alerts on and an unexpired session of an active member of the studio."""
    return Device.objects.filter(
        alerts_on=True,
        platform__in=list(settings.PUSH_SENDERS),
        session__last_used_at__gte=timezone.now() - SESSION_IDLE_TIMEOUT,
        session__user__member__studio_id=studio_id,
        session__user__member__status=Member.Status.ACTIVE,
    )
