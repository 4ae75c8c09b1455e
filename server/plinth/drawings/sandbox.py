"""Runs the renderer in a subprocess under time and memory limits.

PDFium is not thread-safe, and a bad file can crash it. `multiprocessing` is no option, because a Celery
prefork worker is a daemonic process.
"""

import json
import os
import subprocess
import sys
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import Any

from django.conf import settings
from django.core.files import File

from plinth.core.errors import InvalidRequestError
from plinth.core.limits import MAX_DRAWING_PAGES, MEGABYTE

MEMORY_LIMIT_BYTES = 1536 * MEGABYTE
PAGE_TIMEOUT_SECONDS = 60
FILE_TIMEOUT_SECONDS = 10 * 60
# What the interpreter needs to start. The rest of the environment holds the server's secrets.
INHERITED_VARIABLES = ("HOME", "LD_LIBRARY_PATH", "PYTHONHOME", "PYTHONPATH")

MESSAGE_BY_CODE = {
    "drawing_damaged": "file is truncated or damaged. Export it again.",
    "drawing_dwg": "file is a DWG. Export it as a PDF.",
    "drawing_password_protected": "file is a password-protected PDF. Export it without a password.",
    "drawing_too_complex": "file exceeds the renderer's time or memory limit. Export it flattened.",
    "drawing_too_many_pages": f"file exceeds {MAX_DRAWING_PAGES} pages.",
    "drawing_unsupported": "file is not a PDF, JPEG, PNG, WebP or HEIC file.",
}


class DrawingFileError(InvalidRequestError):
    def __init__(self, code: str) -> None:
        super().__init__(code, MESSAGE_BY_CODE[code])
        self.code = code


def run_renderer(file: File, content_type: str, output_directory: Path | None) -> list[dict[str, int]]:
    with NamedTemporaryFile() as local_file:
        local_file.writelines(file.chunks())
        local_file.flush()
        request = {
            "path": local_file.name,
            "content_type": content_type,
            "output_directory": str(output_directory) if output_directory else None,
            "memory_bytes": MEMORY_LIMIT_BYTES,
            "page_timeout_seconds": PAGE_TIMEOUT_SECONDS,
        }
        try:
            process = subprocess.run(
                [sys.executable, "-m", "plinth.drawings.renderer", json.dumps(request)],
                cwd=settings.BASE_DIR,
                env={name: os.environ[name] for name in INHERITED_VARIABLES if name in os.environ},
                capture_output=True,
                timeout=FILE_TIMEOUT_SECONDS,
            )
        except subprocess.TimeoutExpired as error:
            raise DrawingFileError("drawing_too_complex") from error
    return parse_result(process)["page_sizes"]


def parse_result(process: subprocess.CompletedProcess[bytes]) -> dict[str, Any]:
    # A signal ends the renderer when a page times out, or when PDFium cannot allocate memory.
    if process.returncode < 0:
        raise DrawingFileError("drawing_too_complex")
    if process.returncode > 0:
        raise RuntimeError(f"The renderer exited with {process.returncode}: {process.stderr[-2000:]!r}")
    result = json.loads(process.stdout)
    if "error_code" in result:
        raise DrawingFileError(result["error_code"])
    return result


def check_file(file: File, content_type: str) -> None:
    """Raise `DrawingFileError` for a file that is known, without rendering its pages, to be unusable."""
    run_renderer(file, content_type, None)


def render_file(file: File, content_type: str, output_directory: Path) -> list[dict[str, int]]:
    """Write each variant to `output_directory` under its name, and return the size of each zoom image."""
    return run_renderer(file, content_type, output_directory)
