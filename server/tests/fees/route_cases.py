from tests.fees.factories import FeeStageFactory, PaymentFactory, build_payment_body
from tests.route_case import Access, RouteCase, build_collection_cases


def build_cases(project):
    fee_stage = FeeStageFactory(project=project)
    payment = PaymentFactory(fee_stage=fee_stage)
    fee_body = {"projectId": project.id, "title": "Handover", "amount": "100", "dueDate": "2025-01-10"}
    return [
        *build_collection_cases("fees", fee_stage, fee_body, access=Access.OWNER),
        RouteCase("GET /fees/summary", Access.OWNER, body={"projectId": project.id}),
        RouteCase("GET /payments", Access.OWNER, other_studio_status=200),
        RouteCase("POST /payments", Access.OWNER, body=build_payment_body(fee_stage)),
        RouteCase("GET /payments/{id}", Access.OWNER, payment.id),
        RouteCase("POST /payments/{id}/void", Access.OWNER, payment.id, body={"reason": "Entered twice"}),
    ]
