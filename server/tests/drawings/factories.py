import factory

from plinth.drawings.models import Drawing, PinComment, Revision
from plinth.drawings.services import get_next_label
from plinth.drawings.supersession import select_newest_first, update_current_revision
from plinth.media.models import Media
from tests.factories import ProjectFactory


class DrawingFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Drawing

    project = factory.SubFactory(ProjectFactory)
    title = "Ground floor plan"
    number = "A-101"


class DrawingFileFactory(factory.django.DjangoModelFactory):
    """The row of a rendered file. No file is stored."""

    class Meta:
        model = Media

    class Params:
        drawing = factory.SubFactory(DrawingFactory)

    project = factory.SelfAttribute("drawing.project")
    studio = factory.SelfAttribute("project.studio")
    kind = Media.Kind.DRAWING
    parent_type = Media.ParentType.DRAWING
    parent_id = factory.SelfAttribute("drawing.id")
    file_name = "plan.pdf"
    content_type = "application/pdf"
    sha256 = factory.Sequence(lambda index: f"{index:064x}")
    status = Media.Status.READY


class RevisionFactory(factory.django.DjangoModelFactory):
    """A rendered revision, which supersedes the drawing's earlier ones."""

    class Meta:
        model = Revision
        skip_postgeneration_save = True

    drawing = factory.SubFactory(DrawingFactory)
    project = factory.SelfAttribute("drawing.project")
    media = factory.SubFactory(DrawingFileFactory, drawing=factory.SelfAttribute("..drawing"))
    pages = [{"width": 4800, "height": 3396}]

    @factory.lazy_attribute
    def label(self):
        newest_revision = select_newest_first(self.drawing).first()
        return get_next_label(newest_revision.label if newest_revision else "")

    @factory.post_generation
    def make_current(self, create, extracted):
        update_current_revision(self.drawing, "Asha")


class PinCommentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PinComment

    revision = factory.SubFactory(RevisionFactory)
    project = factory.SelfAttribute("revision.project")
    number = factory.LazyAttribute(lambda comment: comment.revision.pin_comments.count() + 1)
    page_index = 0
    x = 0.25
    y = 0.1
    text = "Can this door open outwards?"
    author = "Meera"
