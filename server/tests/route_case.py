from dataclasses import dataclass, field
from enum import Enum, auto
from importlib import import_module
from pathlib import Path


class Access(Enum):
    PUBLIC = auto()
    ACCOUNT = auto()
    MEMBER = auto()
    OWNER = auto()


@dataclass
class RouteCase:
    """One operation of the API, as a request about the records of the studio under test.

    `route` is the method and the OpenAPI path. `record_id` fills `{id}`, and `path` replaces the whole path.
    `other_studio_status` is what the owner of another studio gets; a 2xx body must hold none of the records.
    """

    route: str
    access: Access = Access.MEMBER
    record_id: object = None
    path: str | None = None
    body: dict = field(default_factory=dict)
    body_format: str = "json"
    other_studio_status: int = 404


def build_collection_cases(collection, record, create_body, actions=(), access=Access.MEMBER):
    """Return the cases of a full collection and of its `POST /<collection>/{id}/<action>` routes."""
    detail = f"/{collection}/{{id}}"
    detail_routes = [f"GET {detail}", f"PATCH {detail}", f"DELETE {detail}"]
    action_routes = [f"POST {detail}/{action}" for action in actions]
    return [
        RouteCase(f"GET /{collection}", access, other_studio_status=200),
        RouteCase(f"POST /{collection}", access, body=create_body),
        *(RouteCase(route, access, record.id) for route in detail_routes + action_routes),
    ]


def build_all_cases(project):
    paths = sorted(Path(__file__).parent.glob("*/route_cases.py"))
    modules = [import_module(f"tests.{path.parent.name}.route_cases") for path in paths]
    return [case for module in modules for case in module.build_cases(project)]
