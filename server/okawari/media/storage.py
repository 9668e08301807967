import os
import shutil
from pathlib import Path
from typing import BinaryIO, Protocol

from fastapi import Response
from fastapi.responses import FileResponse

from okawari.errors import NotFoundError, ServiceUnavailableError
from okawari.settings import Settings


class MediaStorage(Protocol):
    """Stores files by key. The methods block, so the API calls them in a thread."""

    def write(self, key: str, content: BinaryIO) -> None: ...

    def delete(self, key: str) -> None:
        """Delete the file if it exists."""

    def create_response(self, key: str, content_type: str, range_header: str | None) -> Response:
        """Stream the file, or the requested byte range, which audio players need."""


class DiskStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def write(self, key: str, content: BinaryIO) -> None:
        path = self._directory / key
        try:
            path.parent.mkdir(parents=True, exist_ok=True)
            with path.open("wb") as file:
                shutil.copyfileobj(content, file)
                file.flush()
                os.fsync(file.fileno())
        except OSError as error:
            raise ServiceUnavailableError(f"Media storage failed: {error.strerror}") from error

    def delete(self, key: str) -> None:
        (self._directory / key).unlink(missing_ok=True)

    def create_response(self, key: str, content_type: str, range_header: str | None) -> Response:
        path = self._directory / key
        if not path.is_file():
            raise NotFoundError("The media file is missing from storage")
        # FileResponse reads the Range header from the request itself.
        return FileResponse(path, media_type=content_type)


def create_media_storage(settings: Settings) -> MediaStorage:
    if settings.s3_bucket is None:
        return DiskStorage(settings.media_directory)
    # Imported here because boto3 adds tens of megabytes to a process that does not use it.
    from okawari.media.s3_storage import S3Storage

    return S3Storage(settings.s3_bucket, settings.s3_endpoint_url)
