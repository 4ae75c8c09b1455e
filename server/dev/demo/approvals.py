from typing import NamedTuple

from dev.demo.clock import backdate
from plinth.approvals.models import ApprovableRecord, Decision
from plinth.approvals.services import save_client_decision, save_decision, send_item
from plinth.studios.models import Member

ANJALI = "Anjali Kulkarni"
ROHAN = "Rohan Kulkarni"
FARAH = "Farah Sheikh"
KETAN = "Ketan Shah"
SUNITA = "सुनीता शर्मा"
NIKHIL = "Dr Nikhil Patil"


class Approval(NamedTuple):
    """When an item was sent and, unless it is still waiting, how the client answered."""

    sent_offset: int
    decided_offset: int | None = None
    responder_name: str = ""
    comment: str = ""
    outcome: str = Decision.Outcome.APPROVE
    channel: str = Decision.Channel.CLIENT_LINK


def apply_approval(member: Member, item: ApprovableRecord, approval: Approval | None) -> None:
    """Send `item` and save its decision. Without `approval` it stays a draft."""
    if approval is None:
        return
    with backdate(approval.sent_offset, hour=12):
        send_item(member, item, item.item_version)
    if approval.decided_offset is None:
        return
    with backdate(approval.decided_offset, hour=18):
        decision = Decision(
            item_version=item.item_version,
            outcome=approval.outcome,
            comment=approval.comment,
            responder_name=approval.responder_name,
            channel=approval.channel,
        )
        if approval.channel == Decision.Channel.CLIENT_LINK:
            save_client_decision(item, decision)
        else:
            decision.recorded_by_name = member.name
            save_decision(item, decision)
