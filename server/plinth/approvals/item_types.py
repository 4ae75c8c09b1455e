from plinth.approvals.models import ApprovableRecord
from plinth.drawings.models import Revision
from plinth.extra_work.models import ExtraWork
from plinth.specs.models import Spec
from plinth.stages.models import Stage

MODEL_BY_ITEM_TYPE: dict[str, type[ApprovableRecord]] = {
    model.item_type: model for model in (Revision, Spec, ExtraWork, Stage)
}
