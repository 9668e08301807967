from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import NullPool, create_engine

import okawari
from okawari.database import Base, parse_database_url
from okawari.settings import DatabaseSettings


def import_models() -> None:
    """Register the tables of every feature on `Base.metadata`."""
    for path in sorted(Path(okawari.__file__).parent.glob("*/models.py")):
        import_module(f"okawari.{path.parent.name}.models")


def run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
    engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
    with engine.connect() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        with context.begin_transaction():
            context.run_migrations()


import_models()
run_migrations()
