from collections.abc import Iterator
from contextlib import closing, contextmanager
from typing import BinaryIO

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from botocore.response import StreamingBody
from fastapi import Response
from fastapi.responses import StreamingResponse
from starlette.exceptions import HTTPException

from okawari.errors import NotFoundError, ServiceUnavailableError

CHUNK_BYTES = 256 * 1024
CLIENT_CONFIG = Config(connect_timeout=5, read_timeout=30, retries={"total_max_attempts": 2})


@contextmanager
def convert_s3_errors() -> Iterator[None]:
    try:
        yield
    except ClientError as error:
        code = error.response["Error"]["Code"]
        if code == "NoSuchKey":
            raise NotFoundError("The media file is missing from storage") from error
        if code == "InvalidRange":
            raise HTTPException(416, "The Range header is outside the file") from error
        raise ServiceUnavailableError(f"Media storage failed: {code}") from error
    except BotoCoreError as error:
        raise ServiceUnavailableError(f"Media storage failed: {type(error).__name__}") from error


def read_chunks(body: StreamingBody) -> Iterator[bytes]:
    with closing(body):
        yield from body.iter_chunks(CHUNK_BYTES)


class S3Storage:
    """Credentials and region come from boto3's standard AWS_* variables."""

    def __init__(self, bucket: str, endpoint_url: str | None) -> None:
        self._bucket = bucket
        self._client = boto3.client("s3", endpoint_url=endpoint_url, config=CLIENT_CONFIG)

    def write(self, key: str, content: BinaryIO) -> None:
        with convert_s3_errors():
            self._client.put_object(Bucket=self._bucket, Key=key, Body=content)

    def delete(self, key: str) -> None:
        with convert_s3_errors():
            self._client.delete_object(Bucket=self._bucket, Key=key)

    def create_response(self, key: str, content_type: str, range_header: str | None) -> Response:
        with convert_s3_errors():
            if range_header is None:
                stored = self._client.get_object(Bucket=self._bucket, Key=key)
            else:
                stored = self._client.get_object(Bucket=self._bucket, Key=key, Range=range_header)
        headers = {"Accept-Ranges": "bytes", "Content-Length": str(stored["ContentLength"])}
        content_range = stored.get("ContentRange")
        if content_range:
            headers["Content-Range"] = content_range
        status_code = 206 if content_range else 200
        return StreamingResponse(read_chunks(stored["Body"]), status_code, headers, content_type)
