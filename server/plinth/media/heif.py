from io import SEEK_END
from struct import Struct
from typing import IO

BOX_HEADER = Struct(">I4sQ")
# A photo has about four top-level boxes.
MAX_BOX_COUNT = 100


def is_heif_truncated(file: IO[bytes]) -> bool:
    """Return whether the image data box overruns `file`. libheif would paint the missing tiles green."""
    file_size = file.seek(0, SEEK_END)
    offset = 0
    for _ in range(MAX_BOX_COUNT):
        if offset + BOX_HEADER.size > file_size:
            break
        file.seek(offset)
        size, box_type, large_size = BOX_HEADER.unpack(file.read(BOX_HEADER.size))
        # Size 1 announces a 64-bit size, and size 0 extends the box to the end of the file.
        offset += (large_size if size == 1 else size) or file_size - offset
        if box_type == b"mdat" and offset > file_size:
            return True
    return False
