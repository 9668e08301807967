from pathlib import Path
from typing import Any

from dotenv import load_dotenv

from okawari.settings import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
ENV_FILE_PATH = SERVER_DIRECTORY.parent / ".env"


def load_development_settings(**overrides: Any) -> Settings:
    """Read the environment and the repository's .env, accepting the default secrets."""
    load_dotenv(ENV_FILE_PATH)
    return Settings(environment="development", **overrides)
