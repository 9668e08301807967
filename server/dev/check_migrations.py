"""Fail if the models differ from a scratch database that the migrations build."""

from alembic import command

from dev.databases import add_database_suffix, create_alembic_config, open_scratch_database
from dev.settings import load_development_settings


def check_migrations() -> None:
    database_url = add_database_suffix(load_development_settings().database_url, "check")
    with open_scratch_database(database_url):
        command.check(create_alembic_config(database_url))


if __name__ == "__main__":
    check_migrations()
