"""The one table of plan limits and features."""

from dataclasses import dataclass
from enum import StrEnum


class Feature(StrEnum):
    FEES = "fees"
    CLIENT_LINK = "client_link"
    BRANDING = "branding"
    TEAMMATES = "teammates"
    VOICE_NOTES = "voice_notes"


@dataclass(frozen=True)
class Plan:
    name: str
    project_limit: int | None
    teammate_limit: int
    features: tuple[Feature, ...]

    @property
    def product_id(self) -> str | None:
        """The id of the plan's monthly subscription in both stores."""
        return None if self.name == "free" else f"plinth.{self.name}.monthly"


PRO_FEATURES = (Feature.FEES, Feature.CLIENT_LINK, Feature.BRANDING)

# In ascending order.
PLANS = {
    "free": Plan("free", project_limit=1, teammate_limit=0, features=()),
    "solo": Plan("solo", project_limit=5, teammate_limit=0, features=(Feature.FEES,)),
    "pro": Plan("pro", project_limit=20, teammate_limit=0, features=PRO_FEATURES),
    "studio": Plan("studio", project_limit=60, teammate_limit=5, features=tuple(Feature)),
    "firm": Plan("firm", project_limit=None, teammate_limit=25, features=tuple(Feature)),
}
PLAN_CHOICES = [(name, name) for name in PLANS]
PLAN_BY_PRODUCT_ID = {plan.product_id: plan.name for plan in PLANS.values() if plan.product_id}


def get_plan_rank(plan_name: str) -> int:
    return list(PLANS).index(plan_name)
