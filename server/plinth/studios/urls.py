from django.urls import path

from plinth.core.viewsets import create_router
from plinth.studios.member_views import JoinStudioView, MemberViewSet
from plinth.studios.views import MeView, StudioLogoView, StudioView

router = create_router()
router.register("members", MemberViewSet)

urlpatterns = [
    path("me", MeView.as_view()),
    path("studio", StudioView.as_view()),
    path("studio/join", JoinStudioView.as_view()),
    path("studio/logo", StudioLogoView.as_view()),
    *router.urls,
]
