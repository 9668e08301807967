import re

import pytest
from pydantic import ValidationError

from dev.settings import SERVER_DIRECTORY
from okawari.settings import DEFAULT_MAIL_SENDER, DEFAULT_SECRET_KEY, Settings

PRODUCTION = {"environment": "production", "secret_key": "k" * 32, "mail_sender": "a@example.com"}


def test_the_default_environment_is_production(monkeypatch):
    monkeypatch.delenv("ENVIRONMENT", raising=False)

    assert Settings(secret_key="k" * 32, mail_sender="a@example.com").environment == "production"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("secret_key", DEFAULT_SECRET_KEY),
        ("secret_key", "k" * 31),
        ("mail_sender", DEFAULT_MAIL_SENDER),
    ],
)
def test_production_refuses_a_default_or_weak_value(name, value):
    with pytest.raises(ValidationError, match=name.upper()):
        Settings(**{**PRODUCTION, name: value})


def test_a_settings_error_does_not_print_the_secrets():
    with pytest.raises(ValidationError) as error:
        Settings(**{**PRODUCTION, "secret_key": "too-short"})

    assert "too-short" not in str(error.value)


def test_a_list_is_comma_separated(monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXIES", "10.0.0.0/8, 127.0.0.1")

    assert Settings(**PRODUCTION).trusted_proxies == ["10.0.0.0/8", "127.0.0.1"]


@pytest.mark.parametrize("path", [".env.example", "docs/deployment.md"])
def test_every_setting_is_documented(path):
    documented_names = set(re.findall(r"\w+", (SERVER_DIRECTORY.parent / path).read_text("utf-8")))

    assert {name.upper() for name in Settings.model_fields} - documented_names == set()
