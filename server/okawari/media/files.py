"""The stored files of one photo or recording. These functions block."""

import os
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO, get_args
from uuid import UUID

from okawari.media.audio import inspect_audio
from okawari.media.images import decode_photo, encode_jpeg
from okawari.media.schemas import MediaKind, MediaSize
from okawari.media.storage import MediaStorage

MAX_EDGE_BY_SIZE: dict[MediaSize, int] = {"full": 2048, "thumbnail": 640}


@dataclass(frozen=True)
class MediaFiles:
    content_type: str
    files_by_size: dict[MediaSize, BinaryIO]

    def count_bytes(self) -> int:
        return sum(file.seek(0, os.SEEK_END) for file in self.files_by_size.values())


def get_storage_key(storage_id: UUID, size: MediaSize) -> str:
    return f"{storage_id.hex[:2]}/{storage_id.hex}-{size}"


def prepare_files(kind: MediaKind, upload: BinaryIO) -> MediaFiles:
    """Validate an upload. A photo is re-encoded, which drops its metadata, GPS included."""
    if kind == "audio":
        return MediaFiles(inspect_audio(upload), {"full": upload})
    image = decode_photo(upload, MAX_EDGE_BY_SIZE["full"])
    return MediaFiles(
        "image/jpeg",
        {size: BytesIO(encode_jpeg(image, edge)) for size, edge in MAX_EDGE_BY_SIZE.items()},
    )


def write_files(storage: MediaStorage, storage_id: UUID, files: MediaFiles) -> None:
    for size, file in files.files_by_size.items():
        file.seek(0)
        storage.write(get_storage_key(storage_id, size), file)


def delete_files(storage: MediaStorage, storage_id: UUID) -> None:
    for size in get_args(MediaSize):
        storage.delete(get_storage_key(storage_id, size))
