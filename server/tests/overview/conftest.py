import pytest

from tests.overview.clock import NOW


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(NOW.timestamp())
