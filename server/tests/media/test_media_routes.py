import asyncio
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from okawari.media.audio import MAX_AUDIO_BYTES
from okawari.media.cleanup import delete_discarded_files
from tests.support.images import create_jpeg, create_wav


def get_error(response):
    return response.status_code, response.json()["code"]


async def download_size(user, url, **parameters):
    return Image.open(BytesIO((await user.client.get(url, params=parameters)).content)).size


def count_files(settings):
    return sum(path.is_file() for path in settings.media_directory.rglob("*"))


async def test_an_upload_returns_the_url_of_its_id(alice):
    media_id = uuid4()

    response = await alice.put_media(create_jpeg(), media_id=media_id)

    assert response.json() == {"url": f"/media/{media_id}"}


async def test_a_photo_is_served_in_two_sizes(alice):
    url = await alice.upload(create_jpeg((1280, 640)))

    assert await download_size(alice, url) == (1280, 640)
    assert await download_size(alice, url, size="thumbnail") == (640, 320)


async def test_a_shared_cache_may_not_store_a_photo(alice):
    response = await alice.client.get(await alice.upload())

    assert response.headers["Cache-Control"] == "private, no-cache"


async def test_a_repeated_upload_changes_nothing(alice, settings):
    media_id = uuid4()
    await alice.put_media(create_jpeg((10, 10)), media_id=media_id)

    response = await alice.put_media(create_jpeg((20, 20)), media_id=media_id)

    assert await download_size(alice, response.json()["url"]) == (10, 10)
    assert count_files(settings) == 2


async def test_concurrent_uploads_of_one_id_leave_one_set_of_files(
    alice, context, settings, execute_sql
):
    media_id = uuid4()
    uploads = [alice.put_media(create_jpeg(), media_id=media_id) for _ in range(3)]

    responses = await asyncio.gather(*uploads)
    await execute_sql("UPDATE discarded_media SET delete_after = now()")
    async with context.begin_transaction() as session:
        await delete_discarded_files(session, context.adapters.media_storage)

    assert [response.status_code for response in responses] == [200] * 3
    assert await download_size(alice, f"/media/{media_id}") == (40, 30)
    assert count_files(settings) == 2


async def test_an_upload_changes_no_record(alice):
    media_id = uuid4()
    await alice.create("recipes", photo_urls=[f"/media/{media_id}"])
    await alice.pull()

    await alice.put_media(create_jpeg(), media_id=media_id)

    assert await alice.pull() == {}


async def test_a_recording_is_served_unchanged(alice):
    response = await alice.client.get(await alice.upload(create_wav(), "audio"))

    assert (response.content, response.headers["Content-Type"]) == (create_wav(), "audio/wav")


async def test_a_recording_is_served_by_byte_range(alice):
    url = await alice.upload(create_wav(), "audio")

    response = await alice.client.get(url, headers={"Range": "bytes=0-3"})

    assert (response.status_code, response.content) == (206, b"RIFF")


@pytest.mark.parametrize("kind", ["photo", "audio"])
async def test_a_file_of_another_type_is_refused(alice, kind):
    response = await alice.put_media(b"<html><script></script>", kind)

    assert get_error(response) == (415, "media_unsupported")


async def test_a_recording_above_30_megabytes_is_refused(alice):
    response = await alice.put_media(create_wav(MAX_AUDIO_BYTES // 2), "audio")

    assert get_error(response) == (413, "media_too_large")


async def test_concurrent_uploads_cannot_exceed_the_quota(alice, settings):
    settings.media_quota_megabytes = 1

    responses = await asyncio.gather(
        *(alice.put_media(create_wav(200_000), "audio") for _ in range(3))
    )

    codes = [response.json().get("code") for response in responses]
    assert (codes.count(None), codes.count("media_quota_exceeded")) == (2, 1)


async def test_the_quota_is_per_user(alice, bob, settings):
    settings.media_quota_megabytes = 1
    await alice.upload(create_wav(400_000), "audio")

    assert (await bob.put_media(create_wav(400_000), "audio")).status_code == 200


async def test_a_storage_failure_can_be_retried(alice, settings):
    media_id = uuid4()
    settings.media_directory.write_text("a file in place of the directory")
    failed = await alice.put_media(create_jpeg(), media_id=media_id)
    settings.media_directory.unlink()

    await alice.put_media(create_jpeg(), media_id=media_id)

    assert get_error(failed) == (503, "service_unavailable")
    assert await download_size(alice, f"/media/{media_id}") == (40, 30)


async def test_a_file_missing_from_storage_is_not_found(alice, settings):
    url = await alice.upload()
    settings.media_directory.rename(settings.media_directory.with_name("moved"))

    assert get_error(await alice.client.get(url)) == (404, "not_found")


async def test_any_member_of_the_community_reads_a_published_photo(alice, bob):
    url = await alice.upload()
    await alice.create("recipes", visibility="community", photo_urls=[url])

    assert (await bob.client.get(url)).status_code == 200


async def test_the_photo_of_a_hidden_recipe_is_not_found(alice, bob, execute_sql):
    url = await alice.upload()
    await alice.create("recipes", visibility="community", photo_urls=[url])

    await execute_sql("UPDATE recipes SET hidden_at = now()")

    assert (await bob.client.get(url)).status_code == 404


async def test_a_shared_meal_does_not_expose_the_photo_of_its_private_recipe(
    alice, bob, create_group
):
    group_id = await create_group(alice, bob)
    url = await alice.upload()
    recipe = await alice.create("recipes", photo_urls=[url])

    await alice.create("meal_records", recipe_id=recipe["id"], group_ids=[group_id])

    assert (await bob.client.get(url)).status_code == 404
