from celery import shared_task
from django.conf import settings
from django.core.management import call_command
from django.db import connection
from django.utils import timezone


@shared_task
def purge_expired_cache_rows() -> None:
    """Django's database cache deletes an expired row only when it is read, or when the table is full."""
    table_name = connection.ops.quote_name(str(settings.CACHES["default"]["LOCATION"]))
    with connection.cursor() as cursor:
        cursor.execute(f"DELETE FROM {table_name} WHERE expires < %s", [timezone.now()])


@shared_task
def purge_expired_admin_sessions() -> None:
    call_command("clearsessions")
