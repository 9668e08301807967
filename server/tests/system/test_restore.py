"""The procedure of docs/backup-and-restore.md."""

import secrets
import shutil
import subprocess

import pytest

from dev.databases import create_database_if_absent, drop_database, migrate_database
from dev.deployment import run_api


def back_up(environment, directory):
    dump_path = directory / "okawari.dump"
    subprocess.run(
        ["pg_dump", "--format=custom", f"--file={dump_path}", environment["DATABASE_URL"]],
        check=True,
    )
    shutil.copytree(environment["MEDIA_DIRECTORY"], directory / "media")


def restore(environment, directory):
    database_url = environment["DATABASE_URL"]
    drop_database(database_url)
    create_database_if_absent(database_url)
    options = ["--no-owner", "--exit-on-error", f"--dbname={database_url}"]
    subprocess.run(["pg_restore", *options, directory / "okawari.dump"], check=True)
    migrate_database(database_url)
    shutil.rmtree(environment["MEDIA_DIRECTORY"])
    shutil.copytree(directory / "media", environment["MEDIA_DIRECTORY"])
    environment["SECRET_KEY"] = secrets.token_urlsafe(32)


@pytest.fixture
def start_api(environment, log_file):
    return lambda: run_api(environment, output=log_file)


async def test_a_restored_server_recovers_the_backup_and_the_newer_records_of_a_device(
    environment, start_api, create_device, tmp_path
):
    with start_api() as api:
        device = await create_device("Alice", api.url)
        photo_url = await device.upload()
        older = await device.create(
            "recipes", title="豚肉の生姜焼き", visibility="community", photo_urls=[photo_url]
        )
        back_up(environment, tmp_path)
        newer = await device.create("meal_records")

    restore(environment, tmp_path)

    with start_api() as api:
        assert (await device.client.get(f"{api.url}/account")).status_code == 401
        device = await create_device("Alice", api.url)
        records = [{"collection": "meal_records", "record": newer}]
        await device.client.post(
            "/sync/migrate", json={"changes": [], "records": records, "importCount": None}
        )
        assert set(await device.pull()) == {older["id"], newer["id"]}
        assert (await device.client.get(photo_url)).status_code == 200
        assert older["id"] in (await device.client.get("/community/recipes")).text
