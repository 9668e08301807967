from functools import partial

from tests.isolation.scenario import NON_OWNERS, IsolationCase, is_granted
from tests.support.images import create_jpeg, create_wav


def build_read_attempt(url):
    async def attempt(user):
        return is_granted(await user.client.get(url))

    return attempt


async def prepare_photo(collection, list_field, household, **fields):
    url = await household.owner.upload()
    await household.owner.create(
        collection, group_ids=[household.group_id], **{list_field: [url]}, **fields
    )
    return build_read_attempt(url)


async def prepare_unlisted_photo(household):
    return build_read_attempt(await household.owner.upload())


async def prepare_audio(household):
    url = await household.owner.upload(create_wav(), "audio")
    await household.owner.create(
        "recipes", visibility="community", audio_urls=[url], photo_urls=[url]
    )
    return build_read_attempt(url)


async def prepare_photo_listed_by_reader(household):
    url = await household.owner.upload()

    async def attempt(user):
        await user.create("meal_records", photo_urls=[url])
        return is_granted(await user.client.get(url))

    return attempt


async def prepare_overwrite(household):
    media_id = (await household.owner.upload()).removeprefix("/media/")

    async def attempt(user):
        return is_granted(await user.put_media(create_jpeg(), media_id=media_id))

    return attempt


def build_owner_case(operation, resource, prepare):
    return IsolationCase(operation, resource, prepare, NON_OWNERS, "owner")


prepare_recipe_photo = partial(prepare_photo, "recipes", "photo_urls")

CASES = [
    IsolationCase("getMedia", "group recipe", partial(prepare_recipe_photo, visibility="group")),
    IsolationCase("getMedia", "shared meal", partial(prepare_photo, "meal_records", "photo_urls")),
    IsolationCase("getMedia", "shared event", partial(prepare_photo, "events", "scene_photo_urls")),
    build_owner_case("getMedia", "private recipe", prepare_recipe_photo),
    build_owner_case(
        "getMedia", "draft", partial(prepare_recipe_photo, visibility="community", is_draft=True)
    ),
    build_owner_case(
        "getMedia", "deleted", partial(prepare_recipe_photo, visibility="community", deleted=True)
    ),
    build_owner_case("getMedia", "unlisted photo", prepare_unlisted_photo),
    build_owner_case("getMedia", "audio", prepare_audio),
    build_owner_case("getMedia", "listed by the reader", prepare_photo_listed_by_reader),
    build_owner_case("uploadMedia", "existing id", prepare_overwrite),
]
