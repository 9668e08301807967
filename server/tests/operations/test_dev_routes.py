import httpx
import pytest

from dev.app import create_dev_app
from dev.mail_sink import MailSink

LOGIN = {"email": "cook@example.com"}


@pytest.fixture
async def dev_app(settings, adapters):
    app = create_dev_app(settings, adapters, MailSink())
    yield app
    await app.state.context.close()


@pytest.mark.parametrize(("peer_ip", "expected_status"), [("127.0.0.1", 200), ("192.0.2.7", 404)])
async def test_test_logins_answer_loopback_clients_only(dev_app, peer_ip, expected_status):
    client = httpx.AsyncClient(transport=httpx.ASGITransport(dev_app, client=(peer_ip, 50000)))

    response = await client.post(
        "http://test/dev/sessions", json=LOGIN, headers={"X-Forwarded-For": "127.0.0.1"}
    )

    assert response.status_code == expected_status


async def test_the_production_app_has_no_test_login(client):
    assert (await client.post("/dev/sessions", json=LOGIN)).status_code == 404


def test_dev_routes_stay_out_of_the_openapi_document(dev_app, app):
    assert dev_app.openapi()["paths"].keys() == app.openapi()["paths"].keys()
