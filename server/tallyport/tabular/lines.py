"""Decodes a file line by line, in constant memory."""

import io
from collections.abc import Iterator, Sequence
from typing import IO, Any

import charset_normalizer

from tallyport.tabular.errors import TableError, TableErrorCode

_MAX_LINE_LENGTH = 1_000_000
BLOCK_BYTE_COUNT = 4 * 1024 * 1024
_BUFFER_BYTE_COUNT = 64 * 1024


class _FileCursor(io.RawIOBase):
    """Reads `file` from an offset of its own, so that several passes over it can interleave."""

    def __init__(self, file: IO[bytes]) -> None:
        self._file = file
        self._offset = 0

    def readable(self) -> bool:
        return True

    def readinto(self, buffer: Any) -> int:
        self._file.seek(self._offset)
        data = self._file.read(len(buffer))
        buffer[: len(data)] = data
        self._offset += len(data)
        return len(data)


def iterate_blocks(file: IO[bytes]) -> Iterator[bytes]:
    """Yield all of `file` in blocks that end after two ASCII bytes, and so split no character."""
    file.seek(0)
    while block := bytearray(file.read(BLOCK_BYTE_COUNT)):
        while not block[-2:].isascii() and len(block) < 2 * BLOCK_BYTE_COUNT:
            if not (byte_pair := file.read(2)):
                break
            block += byte_pair
        yield bytes(block)


def detect_encoding(file: IO[bytes], encodings: Sequence[str]) -> str:
    """Let charset-normalizer choose among `encodings` on the first block that is not ASCII."""
    sample = next((block for block in iterate_blocks(file) if not block.isascii()), b"")
    matches = charset_normalizer.from_bytes(sample, cp_isolation=list(encodings), threshold=1)
    if not matches:
        raise TableError(TableErrorCode.UNREADABLE_FILE)
    # Short files match several encodings about equally, and valid UTF-8 is never a coincidence.
    return min(
        matches,
        key=lambda match: (match.encoding != "utf_8", match.chaos, match.encoding != "cp1252"),
    ).encoding


def read_lines(file: IO[bytes], encoding: str) -> Iterator[str]:
    stream = io.TextIOWrapper(io.BufferedReader(_FileCursor(file), _BUFFER_BYTE_COUNT), encoding)
    try:
        line = stream.readline(_MAX_LINE_LENGTH).removeprefix("\ufeff")
        while line:
            if "\0" in line or len(line) == _MAX_LINE_LENGTH:
                raise TableError(TableErrorCode.UNREADABLE_FILE)
            yield line
            line = stream.readline(_MAX_LINE_LENGTH)
    except UnicodeError as error:
        raise TableError(TableErrorCode.UNREADABLE_FILE) from error
