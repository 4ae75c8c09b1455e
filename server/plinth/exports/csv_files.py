"""CSV that a spreadsheet opens correctly."""

import csv
import json
from collections.abc import Iterable
from datetime import datetime
from io import TextIOWrapper
from typing import IO, Any
from zoneinfo import ZoneInfo

FORMULA_PREFIXES = ("=", "+", "-", "@")


def format_header(column: str) -> str:
    return column.replace(".", " ").replace("_", " ").capitalize()


def format_cell(value: Any, zone_info: ZoneInfo) -> Any:
    if isinstance(value, bool):
        return "yes" if value else "no"
    if isinstance(value, datetime):
        return f"{value.astimezone(zone_info):%Y-%m-%d %H:%M:%S}"
    if isinstance(value, dict):
        return json.dumps(value, ensure_ascii=False)
    if isinstance(value, str) and value.lstrip().startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value


def write_csv(
    file: IO[bytes], columns: Iterable[str], rows: Iterable[Iterable[Any]], zone_info: ZoneInfo
) -> None:
    """Write and close `file`. Excel reads UTF-8 only after a byte order mark."""
    with TextIOWrapper(file, encoding="utf-8-sig", newline="") as text_file:
        # Quoting all text keeps it in one cell where the spreadsheet also splits at semicolons.
        writer = csv.writer(text_file, quoting=csv.QUOTE_NONNUMERIC)
        writer.writerow(map(format_header, columns))
        writer.writerows([format_cell(value, zone_info) for value in row] for row in rows)
