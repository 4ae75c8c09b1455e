from plinth.core.viewsets import create_router
from plinth.extra_work.views import ExtraWorkViewSet

router = create_router()
router.register("extra-work", ExtraWorkViewSet)

urlpatterns = router.urls
