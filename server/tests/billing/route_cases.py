from tests.route_case import Access, RouteCase


def build_cases(project):
    purchase = {"store": "app_store", "purchaseToken": "firm"}
    return [
        RouteCase("GET /billing/plans", Access.OWNER, other_studio_status=200),
        RouteCase("POST /billing/purchases", Access.OWNER, body=purchase, other_studio_status=200),
    ]
