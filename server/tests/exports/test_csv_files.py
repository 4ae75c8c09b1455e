import codecs
import json
from datetime import UTC, datetime

import pytest
from django.apps import apps
from django.utils import timezone

from plinth.exports.tables import TABLES
from plinth.projects.models import ProjectRecord
from tests.drawings.factories import PinCommentFactory
from tests.exports.downloads import download_archive, read_csv
from tests.extra_work.factories import ExtraWorkFactory
from tests.factories import ProjectFactory, VisitFactory
from tests.fees.factories import FeeStageFactory, PaymentFactory
from tests.insights.factories import DecisionFactory
from tests.notifications.factories import EventFactory
from tests.site_queries.factories import SiteQueryFactory
from tests.snags.factories import SnagFactory
from tests.specs.factories import SpecFactory
from tests.stages.factories import TodoFactory
from tests.transcription.factories import VoiceNoteFactory


def create_one_of_each_record(project):
    VoiceNoteFactory(visit__project=project)
    TodoFactory(stage__project=project)
    revision = PinCommentFactory(revision__drawing__project=project).revision
    revision.register_entries.create(project=project, recipient="Ramesh", issued_on="2027-01-09")
    PaymentFactory(fee_stage__project=project)
    for factory in (
        SpecFactory,
        SnagFactory,
        SiteQueryFactory,
        ExtraWorkFactory,
        DecisionFactory,
        EventFactory,
    ):
        factory(project=project)


def test_every_model_of_a_project_has_a_table():
    record_models = {model for model in apps.get_models() if issubclass(model, ProjectRecord)}

    assert record_models - {table.records.model for table in TABLES} == set()


def test_each_table_holds_the_records_of_its_own_project(owner_client, project, studio):
    create_one_of_each_record(project)
    create_one_of_each_record(ProjectFactory(studio=studio))

    archive = download_archive(owner_client, project)

    row_counts = {table.file_name: len(read_csv(archive, table.file_name)) for table in TABLES}
    assert row_counts == dict.fromkeys(row_counts, 1)


def test_text_is_utf_8_after_a_byte_order_mark_and_stays_as_typed(owner_client, project):
    visit = VisitFactory(project=project, note='श्री लक्ष्मी & Sons, "पुणे";\nदूसरी पंक्ति')

    archive = download_archive(owner_client, project)

    assert archive.read("visits.csv").startswith(codecs.BOM_UTF8)
    assert read_csv(archive, "visits.csv")[0]["Note"] == visit.note


@pytest.mark.parametrize("note", ["=1+1", "+91 98765", "- fix the door", "@Ramesh", "\t=1+1"])
def test_text_that_resembles_a_formula_is_escaped(owner_client, project, note):
    VisitFactory(project=project, note=note)

    assert read_csv(download_archive(owner_client, project), "visits.csv")[0]["Note"] == f"'{note}"


@pytest.mark.parametrize("reference", ["000451", "412345678901234567", "1E5", "1/2", "2.10", "MAR-01"])
def test_text_that_resembles_a_number_or_date_is_escaped(owner_client, project, reference):
    PaymentFactory(fee_stage__project=project, reference=reference)

    payment = read_csv(download_archive(owner_client, project), "payments.csv")[0]

    assert payment["Reference"] == f"'{reference}"


@pytest.mark.parametrize("code", ["101", "VN-02", "12 mm ply"])
def test_text_that_a_spreadsheet_preserves_is_not_escaped(owner_client, project, code):
    SpecFactory(project=project, code=code)

    assert read_csv(download_archive(owner_client, project), "specs.csv")[0]["Code"] == code


def test_negative_number_stays_a_number(owner_client, studio):
    project = ProjectFactory(studio=studio, pin_lat=-23.55)

    assert read_csv(download_archive(owner_client, project), "project.csv")[0]["Pin lat"] == "-23.55"


def test_time_is_in_the_studios_time_zone(owner_client, project):
    VisitFactory(project=project, created_at=datetime(2027, 1, 9, 19, 0, tzinfo=UTC))

    visit = read_csv(download_archive(owner_client, project), "visits.csv")[0]

    assert visit["Created at"] == "2027-01-10 00:30:00"


def test_fee_balance_omits_a_voided_payment(owner_client, project):
    fee_stage = FeeStageFactory(project=project, amount=10_000)
    PaymentFactory(fee_stage=fee_stage, amount=4_000)
    PaymentFactory(fee_stage=fee_stage, amount=1_000, voided_at=timezone.now())

    assert read_csv(download_archive(owner_client, project), "fees.csv")[0]["Balance"] == "6000.00"


def test_decision_holds_what_the_client_was_shown(owner_client, project):
    DecisionFactory(project=project, snapshot={"title": "कोटा पत्थर"})

    decision = read_csv(download_archive(owner_client, project), "decisions.csv")[0]

    assert json.loads(decision["Snapshot"]) == {"title": "कोटा पत्थर"}


def test_client_token_is_not_exported(owner_client, project):
    assert project.client_token.encode() not in download_archive(owner_client, project).read("project.csv")
