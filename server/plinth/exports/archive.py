"""Writes a project's ZIP one row and one chunk at a time, so that memory does not grow with its files."""

from shutil import copyfileobj
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo
from zoneinfo import ZoneInfo

from django.core.files.storage import default_storage
from django.utils import timezone

from plinth.exports.csv_files import write_csv
from plinth.exports.project_files import ProjectFile, iterate_project_files
from plinth.exports.tables import TABLES
from plinth.projects.models import Project

FILE_INDEX_COLUMNS = (
    *("kind", "parent_type", "side", "uploaded_by", "uploader_name", "is_removed", "status", "created_at"),
    *("sha256", "id"),
)


def open_entry(archive: ZipFile, path: str, compression: int, zone_info: ZoneInfo) -> IO[bytes]:
    entry = ZipInfo(path, timezone.localtime(timezone=zone_info).timetuple()[:6])
    entry.compress_type = compression
    return archive.open(entry, "w")


def copy_file(archive: ZipFile, file: ProjectFile, zone_info: ZoneInfo) -> bool:
    """Return whether `file` exists. A damaged, unprocessed or just deleted photo has no copy."""
    try:
        source = default_storage.open(file.storage_path)
    except FileNotFoundError:
        return False
    # Photos, recordings and PDFs are already compressed.
    with source, open_entry(archive, file.archive_path, ZIP_STORED, zone_info) as destination:
        copyfileobj(source, destination)
    return True


def write_files(archive: ZipFile, project: Project) -> None:
    """Write the files, and `files.csv`, which lists a file that does not exist without a path."""
    zone_info = project.studio.zone_info
    rows = []
    for file in iterate_project_files(project.id):
        path = file.archive_path if copy_file(archive, file, zone_info) else ""
        rows.append([path, *(getattr(file.media, name) for name in FILE_INDEX_COLUMNS), file.record_id])
    columns = ["path", *FILE_INDEX_COLUMNS, "record_id"]
    write_csv(open_entry(archive, "files.csv", ZIP_DEFLATED, zone_info), columns, rows, zone_info)


def write_archive(project: Project, output: IO[bytes]) -> None:
    zone_info = project.studio.zone_info
    with ZipFile(output, "w") as archive:
        for table in TABLES:
            entry = open_entry(archive, table.file_name, ZIP_DEFLATED, zone_info)
            write_csv(entry, table.columns, table.iterate_rows(project.id), zone_info)
        write_files(archive, project)
