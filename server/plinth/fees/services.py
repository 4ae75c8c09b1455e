from uuid import UUID

from plinth.fees.models import ReceiptCounter


def take_receipt_number(studio_id: UUID) -> int:
    """Return the studio's next receipt number. A rollback of the caller's transaction returns it unused."""
    counter, _ = ReceiptCounter.objects.select_for_update().get_or_create(studio_id=studio_id)
    counter.last_number += 1
    counter.save(update_fields=["last_number"])
    return counter.last_number
