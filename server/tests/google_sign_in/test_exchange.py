import time
from dataclasses import replace
from http import HTTPStatus
from unittest.mock import Mock

import pytest

from dev.identity_provider import LOCAL_CLIENT_ID, CertificateResponse, LocalIdentityProvider
from okawari.google_sign_in import transport


@pytest.fixture
def settings(settings):
    return settings.model_copy(
        update={"google_ios_client_id": LOCAL_CLIENT_ID, "google_android_client_id": None}
    )


@pytest.fixture
def create_token(client, identity_provider):
    async def create(email="mio@example.com", provider=identity_provider, **claims):
        nonce = (await client.post("/auth/google/nonce")).json()["nonce"]
        return provider.create_id_token(email, **{"nonce": nonce, **claims})

    return create


async def exchange_token(client, id_token):
    return await client.post("/auth/google/exchange", json={"idToken": id_token})


def get_error(response):
    return response.status_code, response.json()["code"]


async def test_client_ids_are_public(client):
    response = await client.get("/auth/google/client-ids")

    assert response.json() == {"iosClientId": LOCAL_CLIENT_ID, "androidClientId": None}


async def test_a_valid_token_starts_a_session(client, create_client, create_token):
    response = await exchange_token(client, await create_token())

    account = await create_client(response.json()["token"]).get("/account")
    assert account.json()["email"] == "mio@example.com"


async def test_a_verified_address_links_to_the_existing_account(client, create_token, alice):
    response = await exchange_token(client, await create_token(alice.email.upper()))

    assert response.json()["account"]["id"] == str(alice.id)


@pytest.mark.parametrize("email_verified", [False, "false"])
async def test_an_unverified_address_links_to_nothing(client, create_token, alice, email_verified):
    id_token = await create_token(alice.email, email_verified=email_verified)

    assert get_error(await exchange_token(client, id_token)) == (403, "email_not_verified")


async def test_a_linked_account_survives_a_change_of_address(client, create_token, alice):
    await exchange_token(client, await create_token(alice.email, sub="1"))

    response = await exchange_token(client, await create_token("new@example.com", sub="1"))

    assert response.json()["account"]["id"] == str(alice.id)


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "another-app"},
        {"iss": "https://issuer.example.com"},
        {"nonce": "not-issued-by-the-server"},
        {"nonce": None},
        {"exp": int(time.time()) - 3600},
    ],
    ids=["audience", "issuer", "unknown nonce", "missing nonce", "expiry"],
)
async def test_a_token_with_a_wrong_claim_is_refused(client, create_token, claims):
    response = await exchange_token(client, await create_token(**claims))

    assert get_error(response) == (400, "invalid_id_token")


async def test_a_token_signed_with_another_key_is_refused(client, create_token):
    response = await exchange_token(client, await create_token(provider=LocalIdentityProvider()))

    assert get_error(response) == (400, "invalid_id_token")


@pytest.mark.parametrize(
    "id_token", ["", "a.b.c", "eyJhbGciOiJub25lIn0.e30.", "W10.W10.", "鍵.鍵.鍵"]
)
async def test_a_malformed_or_unsigned_token_is_refused(client, id_token):
    assert get_error(await exchange_token(client, id_token)) == (400, "invalid_id_token")


async def test_a_token_works_once(client, create_token):
    id_token = await create_token()
    await exchange_token(client, id_token)

    assert get_error(await exchange_token(client, id_token)) == (400, "invalid_id_token")


async def test_every_token_is_refused_without_client_ids(client, create_token, settings):
    settings.google_ios_client_id = None

    response = await exchange_token(client, await create_token())

    assert get_error(response) == (400, "invalid_id_token")


async def test_unavailable_certificates_are_not_a_refusal(client, context, create_token):
    failure = CertificateResponse(HTTPStatus.BAD_GATEWAY, b"")
    context.adapters = replace(context.adapters, google_transport=Mock(return_value=failure))

    response = await exchange_token(client, await create_token())

    assert get_error(response) == (503, "identity_provider_unavailable")


def test_certificates_are_fetched_until_one_fetch_succeeds(monkeypatch):
    statuses = [HTTPStatus.BAD_GATEWAY, HTTPStatus.OK]
    request = Mock(side_effect=[CertificateResponse(status, b"{}") for status in statuses])
    monkeypatch.setattr(transport, "Request", lambda: request)
    caching_transport = transport.CachingTransport()

    for _ in range(3):
        caching_transport("https://certificates.test", "GET")

    assert request.call_count == 2
