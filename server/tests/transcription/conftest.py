from unittest.mock import Mock

import pytest

from tests.factories import VisitFactory


@pytest.fixture
def recogniser(settings, monkeypatch):
    recognise_speech = Mock(return_value=" Plaster is dry. ")
    monkeypatch.setattr(settings.SPEECH_RECOGNISER, recognise_speech)
    return recognise_speech


@pytest.fixture
def visit(project):
    return VisitFactory(project=project)
