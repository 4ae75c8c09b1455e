"""File names that Windows, macOS, iOS and Android all accept."""

import re
import unicodedata

# File systems permit 255 bytes, but Windows also limits the whole path to 260 characters.
MAX_STEM_BYTES = 120
FORBIDDEN_CHARACTERS = re.compile(r'[<>:"/\\|?*\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069]')
WINDOWS_DEVICE_NAME = re.compile(r"(con|prn|aux|nul|com\d|lpt\d)(\.|$)", re.IGNORECASE)


def build_safe_stem(title: str) -> str:
    """Return `title` as a file name without extension: `AR/GF/01` becomes `AR-GF-01`."""
    text = FORBIDDEN_CHARACTERS.sub("-", " ".join(unicodedata.normalize("NFC", title).split()))
    stem = text.encode()[:MAX_STEM_BYTES].decode(errors="ignore").strip(" .-") or "Untitled"
    return f"_{stem}" if WINDOWS_DEVICE_NAME.match(stem) else stem


class PathAllocator:
    """Numbers repeated paths, also those that differ only in case."""

    def __init__(self) -> None:
        self.used_paths: set[str] = set()

    def allocate_path(self, directory: str, title: str, extension: str) -> str:
        base_path = f"{directory}/{build_safe_stem(title)}"
        path = f"{base_path}{extension}"
        copy_number = 1
        while path.casefold() in self.used_paths:
            copy_number += 1
            path = f"{base_path} ({copy_number}){extension}"
        self.used_paths.add(path.casefold())
        return path
