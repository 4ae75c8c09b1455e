from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(functions):
    """Start all `functions` together and return their results. The test needs `transactional_db`."""
    barrier = Barrier(len(functions))

    def run_in_thread(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_in_thread, functions))
