"""CSV that a spreadsheet opens correctly."""

import csv
import json
import re
from collections.abc import Iterable
from datetime import datetime
from io import TextIOWrapper
from typing import IO, Any
from zoneinfo import ZoneInfo

FORMULA_PREFIXES = ("=", "+", "-", "@")
# Quotes do not stop a spreadsheet from parsing these: `000451` becomes 451, and `1/2` and `MAR-01` dates.
NUMBER_OR_DATE = re.compile(
    r"[(.]?\d[\d\s.,:/%)-]*(e[+-]?\d+)?|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[ /-]?\d+",
    re.IGNORECASE,
)
# Excel displays a longer integer in scientific notation.
LOSSLESS_INTEGER = re.compile(r"[1-9][0-9]{0,10}")


def is_altered_by_spreadsheet(text: str) -> bool:
    if text.startswith(FORMULA_PREFIXES):
        return True
    return bool(NUMBER_OR_DATE.fullmatch(text)) and not LOSSLESS_INTEGER.fullmatch(text)


def format_header(column: str) -> str:
    return column.replace(".", " ").replace("_", " ").capitalize()


def format_cell(value: Any, zone_info: ZoneInfo) -> Any:
    if isinstance(value, bool):
        return "yes" if value else "no"
    if isinstance(value, datetime):
        return f"{value.astimezone(zone_info):%Y-%m-%d %H:%M:%S}"
    if isinstance(value, dict):
        return json.dumps(value, ensure_ascii=False)
    if isinstance(value, str) and is_altered_by_spreadsheet(value.strip()):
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
