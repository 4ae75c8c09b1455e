from plinth.core.viewsets import create_router
from plinth.projects.views import ProjectViewSet

router = create_router()
router.register("projects", ProjectViewSet)

urlpatterns = router.urls
