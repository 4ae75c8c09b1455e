from collections.abc import Callable
from typing import cast
from uuid import UUID

from django.db import transaction
from rest_framework.request import Request

from plinth.core.errors import InvalidRequestError
from plinth.core.models import IdempotencyKey
from plinth.studios.permissions import get_member

MAX_KEY_LENGTH = 200


@transaction.atomic
def run_once(request: Request, write: Callable[[], UUID]) -> UUID:
    """Run `write` in a transaction and return the record id that it returns.

    A replay of the request's `Idempotency-Key` returns the stored id without running `write`. The key's
    unique index makes a concurrent replay wait for the first request; a refusal rolls the key back.
    """
    key = request.headers.get("Idempotency-Key")
    if not key:
        return write()
    if len(key) > MAX_KEY_LENGTH:
        raise InvalidRequestError(
            "invalid_idempotency_key", f"Idempotency-Key exceeds {MAX_KEY_LENGTH} characters."
        )
    stored_key, is_new = IdempotencyKey.objects.get_or_create(member=get_member(request), key=key)
    if is_new:
        stored_key.record_id = write()
        stored_key.save(update_fields=["record_id"])
    return cast(UUID, stored_key.record_id)
