from django.urls import path

from plinth.overview import sections
from plinth.overview.views import OverviewView, SectionView
from plinth.studios.permissions import IsOwner

urlpatterns = [
    path("overview", OverviewView.as_view()),
    path("overview/waiting-on-clients", SectionView.as_view(section=sections.WAITING_ON_CLIENTS)),
    path("overview/recent-visits", SectionView.as_view(section=sections.RECENT_VISITS)),
    path("overview/unvisited-sites", SectionView.as_view(section=sections.UNVISITED_SITES)),
    path("overview/fees", SectionView.as_view(section=sections.FEES, permission_classes=[IsOwner])),
    path("overview/changed-projects", SectionView.as_view(section=sections.CHANGED_PROJECTS)),
]
