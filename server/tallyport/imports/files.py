"""Keeps an uploaded file on disk until its import ends."""

from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os
from starlette.datastructures import UploadFile

from tallyport.settings.server import Settings

MAX_REPORT_BYTE_COUNT = 200 * 1024 * 1024

_CHUNK_BYTE_COUNT = 1024 * 1024


def get_upload_directory(settings: Settings) -> Path:
    return settings.data_directory / "uploads"


def get_upload_path(settings: Settings, import_id: UUID) -> Path:
    return get_upload_directory(settings) / import_id.hex


async def save_upload(file: UploadFile, path: Path) -> None:
    await aiofiles.os.makedirs(path.parent, mode=0o700, exist_ok=True)
    async with aiofiles.open(path, "wb") as target:
        while chunk := await file.read(_CHUNK_BYTE_COUNT):
            await target.write(chunk)
