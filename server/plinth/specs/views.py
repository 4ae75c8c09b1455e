from plinth.approvals.views import ApprovableViewSet
from plinth.media.models import Media
from plinth.media.selectors import select_photos
from plinth.specs.models import Spec
from plinth.specs.serializers import SpecSerializer


class SpecViewSet(ApprovableViewSet):
    """Finishes and fittings that the client signs off."""

    queryset = Spec.objects.annotate(photos=select_photos(Media.ParentType.SPEC))
    serializer_class = SpecSerializer
