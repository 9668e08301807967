import asyncio
from io import BytesIO
from uuid import uuid4

import httpx
import pytest
from PIL import ExifTags, Image

from dev import fake_extractor
from okawari.imports import router, service
from okawari.rate_limits import RateLimit
from tests.support.images import create_jpeg, encode_image


def create_scripted_image(color):
    return encode_image(Image.new("RGB", (8, 8), color), "PNG")


async def post_photos(client, images=None, *, key=None, time_zone="Asia/Tokyo"):
    return await client.post(
        "/imports/photo",
        data={"timeZone": time_zone, "idempotencyKey": key or str(uuid4())},
        files=[("images", ("page.jpg", image)) for image in images or [create_jpeg()]],
    )


async def get_used_count(user):
    response = await user.client.get("/imports/quota", params={"timeZone": "Asia/Tokyo"})
    return response.json()["usedCount"]


@pytest.fixture
def set_used_count(alice, execute_sql):
    # A month that has not ended keeps the tests independent of today's date.
    async def set_count(count, month="2999-01"):
        await execute_sql(
            "UPDATE users SET imports_used_this_month = :count, imports_month = :month",
            count=count,
            month=month,
        )

    return set_count


@pytest.fixture
def received_images(adapters, monkeypatch):
    images = []

    async def extract_recipe(pages):
        images.extend(Image.open(BytesIO(page)) for page in pages)
        return fake_extractor.SCRIPTED_DRAFT

    monkeypatch.setattr(adapters.photo_extractor, "extract_recipe", extract_recipe)
    return images


async def test_a_guest_imports_text(client):
    response = await client.post("/imports/text", json={"text": "Toast\n1 slice bread\nGrill it."})

    assert response.json() == {
        "title": "Toast",
        "servings": None,
        "ingredients": ["1 slice bread"],
        "steps": ["Grill it."],
        "note": "",
        "doubtfulLines": [],
    }


async def test_a_guest_imports_a_transcript(client):
    response = await client.post("/imports/voice", json={"transcript": "um boil two eggs"})

    assert response.json()["ingredients"] == ["2 eggs"]


@pytest.mark.parametrize("text", ["", " \n", "a" * 30_001], ids=["empty", "blank", "too long"])
async def test_blank_or_overlong_text_is_refused(client, text):
    response = await client.post("/imports/text", json={"text": text})

    assert response.json()["code"] == "invalid_request"


async def test_a_successful_import_is_counted(alice, set_used_count):
    await set_used_count(1)

    response = await post_photos(alice.client, [create_jpeg()] * 4)

    assert response.json()["draft"]["title"] == "Lemon pancakes"
    assert response.json()["quota"] == {
        "month": "2999-01",
        "usedCount": 2,
        "remainingCount": 3,
        "limit": 5,
        "resetsOn": "2999-02-01",
    }


async def test_the_sixth_import_is_refused_before_extraction(
    alice, set_used_count, received_images
):
    await set_used_count(5)

    response = await post_photos(alice.client)

    assert (response.json()["code"], received_images) == ("import_quota_exceeded", [])


async def test_a_new_month_starts_a_new_count(alice, set_used_count):
    await set_used_count(5, month="2000-01")

    response = await post_photos(alice.client)

    assert response.json()["quota"]["usedCount"] == 1


async def test_ten_concurrent_imports_give_five_successes(
    alice, set_used_count, adapters, monkeypatch
):
    await set_used_count(0)
    barrier = asyncio.Barrier(10)

    async def extract_recipe(_images):
        await barrier.wait()
        return fake_extractor.SCRIPTED_DRAFT

    monkeypatch.setattr(adapters.photo_extractor, "extract_recipe", extract_recipe)

    responses = await asyncio.gather(*(post_photos(alice.client) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [200] * 5 + [403] * 5
    assert await get_used_count(alice) == 5


async def test_retries_of_the_last_import_succeed_and_count_once(alice, set_used_count):
    await set_used_count(4)

    responses = await asyncio.gather(*(post_photos(alice.client, key="same") for _ in range(3)))
    responses.append(await post_photos(alice.client, key="same"))

    assert [response.json()["quota"]["usedCount"] for response in responses] == [5] * 4


async def test_a_used_key_does_not_cover_other_images(alice, set_used_count):
    await set_used_count(4)
    await post_photos(alice.client, key="same")

    response = await post_photos(alice.client, [create_jpeg((50, 50))], key="same")

    assert response.json()["code"] == "import_quota_exceeded"


@pytest.mark.parametrize(
    ("image", "expected_code"),
    [
        (create_scripted_image(fake_extractor.FAILURE_COLOR), "extraction_failed"),
        (create_scripted_image(fake_extractor.NO_RECIPE_COLOR), "no_recipe_found"),
        (b"%PDF-1.7", "media_unsupported"),
        (create_jpeg((400, 400))[:700], "media_unsupported"),
        (create_jpeg() + bytes(15 * 1024 * 1024), "media_too_large"),
    ],
    ids=["failure", "no recipe", "not an image", "truncated", "oversized"],
)
async def test_a_failure_costs_nothing(alice, image, expected_code):
    response = await post_photos(alice.client, [image])

    assert (response.json()["code"], await get_used_count(alice)) == (expected_code, 0)


async def test_a_timeout_costs_nothing(alice, monkeypatch):
    monkeypatch.setattr(service, "EXTRACTION_TIMEOUT_SECONDS", 0.01)

    response = await post_photos(
        alice.client, [create_scripted_image(fake_extractor.NO_RESPONSE_COLOR)]
    )

    assert (response.json()["code"], await get_used_count(alice)) == ("extraction_timeout", 0)


async def test_a_disconnection_cancels_the_extraction_and_costs_nothing(
    alice, server_url, adapters, monkeypatch
):
    extractions = asyncio.Queue()

    async def extract_recipe(_images):
        extractions.put_nowait(asyncio.current_task())
        await asyncio.Event().wait()

    monkeypatch.setattr(adapters.photo_extractor, "extract_recipe", extract_recipe)
    async with httpx.AsyncClient(
        base_url=server_url, headers=alice.client.headers, trust_env=False
    ) as client:
        request = asyncio.create_task(post_photos(client))
        extraction = await extractions.get()

        request.cancel()
        await asyncio.wait([extraction], timeout=20)

    assert (extraction.cancelled(), await get_used_count(alice)) == (True, 0)


async def test_the_extractor_gets_an_upright_image(client, received_images):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    await post_photos(client, [create_jpeg((40, 30), exif=exif)])

    assert [image.size for image in received_images] == [(30, 40)]


async def test_a_fifth_image_is_refused(client):
    response = await post_photos(client, [create_jpeg()] * 5)

    assert "at most 4" in response.json()["message"]


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "America", ""])
async def test_an_unknown_time_zone_is_refused(client, time_zone):
    response = await post_photos(client, time_zone=time_zone)

    assert response.json()["code"] == "invalid_request"


async def test_a_guest_has_no_quota_on_the_server(client):
    assert (await post_photos(client)).json()["quota"] is None


async def test_guests_are_limited_by_ip_address(create_client, monkeypatch):
    monkeypatch.setattr(router, "GUEST_PHOTO_LIMIT", RateLimit("guest-photo-import", "1/hour"))

    responses = [
        await post_photos(create_client(client_ip=address))
        for address in ("192.0.2.1", "192.0.2.1", "192.0.2.2")
    ]

    assert [response.status_code for response in responses] == [200, 429, 200]
