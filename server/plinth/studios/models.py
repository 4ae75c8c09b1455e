from datetime import date
from zoneinfo import ZoneInfo

from django.db import models
from django.utils import timezone

from plinth.billing.plans import PLAN_CHOICES
from plinth.core.limits import MAX_NAME_LENGTH
from plinth.core.models import Record


class Studio(Record):
    class Language(models.TextChoices):
        ENGLISH = "en"
        HINDI = "hi"

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    currency = models.CharField(max_length=3)
    language = models.CharField(max_length=2, choices=Language, default=Language.ENGLISH)
    time_zone = models.CharField(max_length=64)
    country_code = models.CharField(max_length=2)
    logo = models.ForeignKey(
        "media.Media", null=True, blank=True, on_delete=models.SET_NULL, related_name="+"
    )
    # The plan in force: the highest of `granted_plan` and the plans of the active subscriptions.
    plan = models.CharField(max_length=10, choices=PLAN_CHOICES, default="free")
    plan_renews_at = models.DateTimeField(null=True, blank=True)
    granted_plan = models.CharField(
        max_length=10,
        choices=PLAN_CHOICES,
        default="free",
        help_text="The plan without a purchase. A higher purchased plan takes precedence.",
    )

    def __str__(self) -> str:
        return self.name

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    def get_today(self) -> date:
        return timezone.localdate(timezone=self.zone_info)


class Member(Record):
    """A person in a studio. A removed member keeps `name` for their records, and has no `user`."""

    class Role(models.TextChoices):
        OWNER = "owner"
        TEAMMATE = "teammate"

    class Status(models.TextChoices):
        INVITED = "invited"
        ACTIVE = "active"
        REMOVED = "removed"

    studio = models.ForeignKey(Studio, on_delete=models.CASCADE, related_name="members")
    user = models.OneToOneField("accounts.User", null=True, on_delete=models.SET_NULL, related_name="member")
    name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    email = models.EmailField()
    role = models.CharField(max_length=10, choices=Role, default=Role.TEAMMATE)
    status = models.CharField(max_length=10, choices=Status, default=Status.ACTIVE)

    @property
    def is_owner(self) -> bool:
        return self.role == self.Role.OWNER


class Invite(models.Model):
    """The one-time code of an invited member. The row is deleted when the code is used."""

    class MailStatus(models.TextChoices):
        SENDING = "sending"
        SENT = "sent"
        FAILED = "failed"

    member = models.OneToOneField(Member, primary_key=True, on_delete=models.CASCADE, related_name="invite")
    # Null until the mail job has generated the code.
    code_hash = models.CharField(max_length=64, null=True, unique=True)  # noqa: DJ001
    expires_at = models.DateTimeField()
    mail_status = models.CharField(max_length=10, choices=MailStatus, default=MailStatus.SENDING)

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= timezone.now()
