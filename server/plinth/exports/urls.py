from plinth.core.viewsets import create_router
from plinth.exports.views import ExportViewSet

router = create_router()
router.register("exports", ExportViewSet, basename="export")

urlpatterns = router.urls
