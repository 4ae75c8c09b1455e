from tests.overview.conftest import set_clock

__all__ = ["set_clock"]
