from django.db.models import F, Func, QuerySet, TextField, Value
from django.db.models.functions import Collate, Lower

from plinth.drawings.models import Drawing, Revision
from plinth.drawings.releases import select_can_release, select_is_on_site
from plinth.media.models import Media
from plinth.media.selectors import select_photos

PADDED_DIGIT_COUNT = 12


def replace_pattern(text: Func, pattern: str, replacement: str) -> Func:
    arguments = (text, Value(pattern), Value(replacement), Value("g"))
    return Func(*arguments, function="regexp_replace", output_field=TextField())


def select_drawings() -> QuerySet[Drawing]:
    """Annotate `sort_key`: the number with each run of digits zero-padded, so that A-2 precedes A-10."""
    prefixed = replace_pattern(Lower("number"), "([0-9]+)", "0" * PADDED_DIGIT_COUNT + r"\1")
    padded = replace_pattern(prefixed, f"0*([0-9]{{{PADDED_DIGIT_COUNT}}})(?![0-9])", r"\1")
    return Drawing.objects.annotate(sort_key=Collate(padded, "C"))


def select_revisions() -> QuerySet[Revision]:
    return Revision.objects.annotate(
        file_name=F("media__file_name"),
        content_type=F("media__content_type"),
        byte_count=F("media__byte_count"),
        sha256=F("media__sha256"),
        processing_status=F("media__status"),
        failure_code=F("media__failure_code"),
        is_on_site=select_is_on_site(),
        can_release=select_can_release(),
        photos=select_photos(Media.ParentType.REVISION),
    )
