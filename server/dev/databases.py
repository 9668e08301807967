from collections.abc import Iterator
from contextlib import contextmanager

from alembic import command
from alembic.config import Config
from psycopg import Connection, sql
from sqlalchemy import make_url

from dev.settings import SERVER_DIRECTORY


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or "okawari"


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def add_database_suffix(database_url: str, suffix: str) -> str:
    return replace_database_name(database_url, f"{get_database_name(database_url)}_{suffix}")


def connect_database(database_url: str, name: str | None = None) -> Connection:
    """Open an autocommit connection to the URL's database, or to `name` on the same server."""
    url = replace_database_name(database_url, name or get_database_name(database_url))
    return Connection.connect(url, autocommit=True, connect_timeout=5)


def create_database_if_absent(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_database(database_url, "postgres") as connection:
        if connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount == 0:
            # template0 allows UTF-8 whatever the server's default encoding is.
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def empty_database(database_url: str) -> None:
    """Create the database if it is absent, and drop everything in it."""
    create_database_if_absent(database_url)
    with connect_database(database_url) as connection:
        connection.execute("DROP SCHEMA IF EXISTS public CASCADE")
        connection.execute("CREATE SCHEMA public")


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_database(database_url, "postgres") as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(name))


@contextmanager
def open_scratch_database(database_url: str) -> Iterator[None]:
    """Provide an empty, migrated database that is dropped when the block ends."""
    empty_database(database_url)
    try:
        migrate_database(database_url)
        yield
    finally:
        drop_database(database_url)
