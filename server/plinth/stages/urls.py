from plinth.core.viewsets import create_router
from plinth.stages.views import StageViewSet, TodoViewSet

router = create_router()
router.register("stages", StageViewSet)
router.register("todos", TodoViewSet)

urlpatterns = router.urls
