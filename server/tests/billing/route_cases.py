from tests.route_case import Access, RouteCase


def build_cases(project):
    purchase = {"store": "app_store", "purchaseToken": "firm"}
    return [RouteCase("POST /billing/purchases", Access.OWNER, body=purchase, other_studio_status=200)]
