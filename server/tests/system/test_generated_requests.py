import subprocess
import sys

import httpx
import pytest

from dev.databases import add_database_suffix, drop_database
from dev.deployment import is_responding
from dev.processes import find_free_port, run_process, wait_until
from dev.records import COMPLETE_FIELDS, build_create
from dev.settings import load_development_settings

SESSION_ENDING_OPERATIONS = "^(signOut|deleteAccount)$"


@pytest.fixture
def api_url(log_file):
    """The test server, whose identity provider is local."""
    database_url = add_database_suffix(load_development_settings().database_url, "generated")
    port = find_free_port()
    command = [sys.executable, "-m", "dev.serve", "--test", "--port", str(port)]
    with run_process(command, {"DATABASE_URL": database_url}, log_file):
        wait_until(lambda: is_responding(f"http://127.0.0.1:{port}/health"))
        yield f"http://127.0.0.1:{port}"
    drop_database(add_database_suffix(database_url, "e2e"))


def create_member_with_data(api_url):
    with httpx.Client(base_url=api_url) as client:
        login = {"email": "cook@example.com", "displayName": "Cook"}
        token = client.post("/dev/sessions", json=login).json()["token"]
        client.headers["Authorization"] = f"Bearer {token}"
        client.post("/groups", json={"name": "Household"})
        client.post("/sync/push", json={"changes": list(map(build_create, COMPLETE_FIELDS))})
    return token


@pytest.mark.parametrize("selection", ["--exclude", "--include"])
def test_requests_generated_from_the_openapi_document_get_no_5xx(api_url, tmp_path, selection):
    command = [
        *(sys.executable, "-m", "schemathesis.cli", "run", f"{api_url}/openapi.json"),
        *("--header", f"Authorization: Bearer {create_member_with_data(api_url)}"),
        *(f"{selection}-operation-id-regex", SESSION_ENDING_OPERATIONS),
        *("--checks", "not_a_server_error", "--seed", "1", "--max-examples", "100"),
        *("--max-time", "180" if selection == "--exclude" else "5"),
        *("--suppress-health-check", "all", "--warnings", "off"),
    ]

    assert subprocess.run(command, cwd=tmp_path, check=False).returncode == 0
