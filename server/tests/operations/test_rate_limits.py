import httpx
import pytest

from okawari.main import create_app
from okawari.rate_limits import RateLimit, get_subscriber_network

PROXY_IP = "10.0.0.1"
VERIFICATION = {"email": "cook@example.com", "code": "000000"}


@pytest.fixture
async def verify_from(settings, adapters, monkeypatch):
    monkeypatch.setattr("okawari.auth.router.VERIFICATIONS_PER_IP", RateLimit("test", "1/hour"))
    proxy_settings = {"trusted_proxies": ["10.0.0.0/8"], "ip_rate_limit_multiplier": 1}
    app = create_app(settings.model_copy(update=proxy_settings), adapters)

    async def verify(peer_ip, forwarded_for):
        client = httpx.AsyncClient(transport=httpx.ASGITransport(app, client=(peer_ip, 50000)))
        headers = {"X-Forwarded-For": forwarded_for}
        return await client.post("http://test/auth/verify-code", json=VERIFICATION, headers=headers)

    yield verify
    await app.state.context.close()


async def test_a_limited_response_says_when_to_retry(verify_from):
    await verify_from(PROXY_IP, "203.0.113.1")

    response = await verify_from(PROXY_IP, "203.0.113.1")

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 3600


async def test_clients_behind_a_trusted_proxy_have_separate_limits(verify_from):
    await verify_from(PROXY_IP, "203.0.113.1")

    assert (await verify_from(PROXY_IP, "203.0.113.2")).status_code == 400


async def test_an_address_that_the_client_prepends_is_ignored(verify_from):
    await verify_from(PROXY_IP, "203.0.113.1")

    assert (await verify_from(PROXY_IP, "198.51.100.9, 203.0.113.1")).status_code == 429


async def test_the_header_of_an_untrusted_peer_is_ignored(verify_from):
    await verify_from("203.0.113.1", "198.51.100.1")

    assert (await verify_from("203.0.113.1", "198.51.100.2")).status_code == 429


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("2001:db8:1:2:aaaa::1", "2001:db8:1:2::/64"),
        ("::ffff:203.0.113.1", "203.0.113.1"),
        ("unknown", "unknown"),
    ],
)
def test_one_subscriber_has_one_limit(host, expected):
    assert get_subscriber_network(host) == expected
