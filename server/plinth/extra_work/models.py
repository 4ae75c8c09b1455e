from typing import Any

from django.db import models
from django.utils.text import Truncator

from plinth.approvals.models import ApprovableRecord, ItemType
from plinth.core.limits import MAX_TEXT_LENGTH

TITLE_LENGTH = 80


class ExtraWork(ApprovableRecord):
    resource = "extra-work"
    item_type = ItemType.EXTRA_WORK
    snapshot_fields = ("description", "cost", "days")

    description = models.TextField(max_length=MAX_TEXT_LENGTH)
    cost = models.DecimalField(max_digits=14, decimal_places=2)
    days = models.PositiveIntegerField(default=0)

    @property
    def status(self) -> str:
        return self.approval_status

    def get_title(self) -> str:
        return Truncator(self.description.partition("\n")[0]).chars(TITLE_LENGTH)

    def get_snapshot_values(self) -> dict[str, Any]:
        return {**super().get_snapshot_values(), "currency": self.project.studio.currency}
