import json
import logging
from uuid import uuid4

import pytest

from okawari.logs import JsonFormatter


@pytest.fixture
def get_log_entries(caplog):
    caplog.set_level(logging.INFO, "okawari")
    return lambda: [json.loads(JsonFormatter().format(record)) for record in caplog.records]


async def test_a_request_is_logged_by_route_without_its_url_or_token(alice, get_log_entries):
    await alice.client.get(f"/media/{uuid4()}", params={"q": "private"})

    (entry,) = get_log_entries()
    del entry["time"], entry["duration_ms"]
    assert entry == {
        "level": "INFO",
        "logger": "okawari.access",
        "message": "GET /media/{media_id} 404",
        "method": "GET",
        "route": "/media/{media_id}",
        "status": 404,
    }


def test_an_exception_is_logged_by_type_and_stack_without_its_text(get_log_entries):
    try:
        raise ValueError("private")
    except ValueError as error:
        logging.getLogger("okawari").exception("Task raised %r", error)

    (entry,) = get_log_entries()
    assert (entry["exception"], len(entry["stack"])) == ("ValueError", 1)
    assert "private" not in json.dumps(entry)
