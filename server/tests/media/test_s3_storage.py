"""Error and range handling, on botocore's stubber. tests/system uses a real store."""

from io import BytesIO

import pytest
from botocore.response import StreamingBody
from botocore.stub import Stubber

from dev.settings import load_development_settings
from okawari.errors import NotFoundError, ServiceUnavailableError
from okawari.media.storage import create_media_storage


@pytest.fixture(scope="module")
def storage():
    with pytest.MonkeyPatch.context() as patch:
        # Without keys in the environment, boto3 would search for credentials on the network.
        patch.setenv("AWS_ACCESS_KEY_ID", "test")
        patch.setenv("AWS_SECRET_ACCESS_KEY", "test")
        patch.setenv("AWS_DEFAULT_REGION", "us-east-1")
        return create_media_storage(
            load_development_settings(s3_bucket="media", s3_endpoint_url="http://127.0.0.1:1")
        )


@pytest.fixture
def stubber(storage):
    with Stubber(storage._client) as stubber:
        yield stubber


async def test_a_range_request_streams_a_partial_response(storage, stubber):
    stubber.add_response(
        "get_object",
        {
            "Body": StreamingBody(BytesIO(b"RI"), 2),
            "ContentLength": 2,
            "ContentRange": "bytes 0-1/9",
        },
        {"Bucket": "media", "Key": "key", "Range": "bytes=0-1"},
    )

    response = storage.create_response("key", "audio/wav", "bytes=0-1")

    assert (response.status_code, response.headers["Content-Range"]) == (206, "bytes 0-1/9")
    assert [chunk async for chunk in response.body_iterator] == [b"RI"]


def test_a_missing_object_is_not_found(storage, stubber):
    stubber.add_client_error("get_object", "NoSuchKey")

    with pytest.raises(NotFoundError):
        storage.create_response("key", "image/jpeg", None)


def test_a_failed_write_is_an_outage_so_that_the_device_retries(storage, stubber):
    stubber.add_client_error("put_object", "AccessDenied")

    with pytest.raises(ServiceUnavailableError, match="AccessDenied"):
        storage.write("key", BytesIO(b"content"))
