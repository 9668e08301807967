from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

DEFAULT_SECRET_KEY = "development-secret-key"
DEFAULT_MAIL_SENDER = "Okawari <okawari@localhost>"
MIN_SECRET_KEY_LENGTH = 32

CommaSeparatedList = Annotated[list[str], NoDecode]


class DatabaseSettings(BaseSettings):
    """The settings that Alembic needs, so that it runs without the server's secrets."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = "postgresql://localhost:5432/okawari"


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    environment: Literal["development", "production"] = "production"
    secret_key: SecretStr = SecretStr(DEFAULT_SECRET_KEY)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str = "redis://localhost:6379/0"
    redis_key_prefix: str = "okawari"

    trusted_proxies: CommaSeparatedList = []
    ip_rate_limit_multiplier: int = Field(default=1, ge=1)

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_sender: str = DEFAULT_MAIL_SENDER

    media_directory: Path = Path("var/media")
    media_quota_megabytes: int = Field(default=10_240, ge=1)
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = None

    google_ios_client_id: str | None = None
    google_android_client_id: str | None = None

    contact_email: str | None = None
    privacy_policy_url: str | None = None

    @field_validator("trusted_proxies", mode="before")
    @classmethod
    def split_comma_separated_list(cls, value: str | list[str]) -> list[str]:
        if isinstance(value, str):
            return [item.strip() for item in value.split(",") if item.strip()]
        return value

    @model_validator(mode="after")
    def reject_defaults_in_production(self) -> Self:
        if self.environment != "production":
            return self
        if len(self.secret_key.get_secret_value()) < MIN_SECRET_KEY_LENGTH:
            raise ValueError(
                f"SECRET_KEY must be a random string of at least {MIN_SECRET_KEY_LENGTH} "
                "characters when ENVIRONMENT is production"
            )
        if self.mail_sender == DEFAULT_MAIL_SENDER:
            raise ValueError("MAIL_SENDER must be set when ENVIRONMENT is production")
        return self
