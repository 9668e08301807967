"""Each dump in dumps/ has a JSON file of the same name with the records that Alice pulled."""

import json
from pathlib import Path

import pytest
from alembic import command

from dev.databases import (
    add_database_suffix,
    connect_database,
    create_alembic_config,
    drop_database,
    empty_database,
    migrate_database,
)

DUMP_PATHS = sorted((Path(__file__).parent / "dumps").glob("*.sql"))


@pytest.fixture(scope="module", params=DUMP_PATHS, ids=lambda path: path.stem)
def dump_path(request):
    return request.param


@pytest.fixture(scope="module")
def migrated_url(database_url, dump_path):
    url = add_database_suffix(database_url, "dump")
    empty_database(url)
    with connect_database(url) as connection:
        connection.execute(dump_path.read_bytes())
    migrate_database(url)
    yield url
    drop_database(url)


@pytest.fixture
def settings(settings, migrated_url):
    return settings.model_copy(update={"database_url": migrated_url})


def test_a_migrated_dump_has_the_schema_of_the_models(migrated_url):
    # Raises if autogenerate finds a difference.
    command.check(create_alembic_config(migrated_url))


async def test_a_migrated_dump_serves_its_records(alice, dump_path):
    expected_records = json.loads(dump_path.with_suffix(".json").read_text("utf-8"))

    records = await alice.pull()

    assert {
        record_id: {field: records[record_id][field] for field in expected}
        for record_id, expected in expected_records.items()
    } == expected_records


async def test_a_migrated_dump_accepts_a_write(bob):
    recipe = await bob.create("recipes", visibility="community")

    assert (await bob.pull())[recipe["id"]] == recipe
