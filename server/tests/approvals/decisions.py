from django.db import transaction

from plinth.approvals.models import Decision
from plinth.approvals.services import save_client_decision
from plinth.core.errors import ApiError
from plinth.projects.access import lock_record


def post_action(client, item, action, **body):
    """Call `action` on the current version of `item`, and reload `item`."""
    item.refresh_from_db()
    response = client.post(f"/{item.resource}/{item.id}/{action}", {"itemVersion": item.item_version, **body})
    item.refresh_from_db()
    return response


def record_decision(client, item, decision="approve", **body):
    body = {"decision": decision, "responderName": "Meera", "channel": "in_person", **body}
    return post_action(client, item, "record-decision", **body)


def respond_as_client(item, outcome="approve", **values):
    """Decide on the version that `item` holds. Return the code of the refusal, or None."""
    values = {"responder_name": "Meera", "item_version": item.item_version, **values}
    try:
        with transaction.atomic():
            locked_item = lock_record(item.project.studio, type(item), item.id)
            save_client_decision(locked_item, Decision(outcome=outcome, **values))
    except ApiError as error:
        return error.get_codes()
    return None


def get_status(item):
    return type(item).objects.get(id=item.id).approval_status
