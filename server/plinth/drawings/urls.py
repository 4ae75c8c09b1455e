from plinth.core.viewsets import create_router
from plinth.drawings.views import DrawingViewSet, PinCommentViewSet, RegisterEntryViewSet, RevisionViewSet

router = create_router()
router.register("drawings", DrawingViewSet)
router.register("revisions", RevisionViewSet)
router.register("pin-comments", PinCommentViewSet)
router.register("register-entries", RegisterEntryViewSet)

urlpatterns = router.urls
