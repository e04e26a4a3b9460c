from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Process-wide settings, read from environment variables of the same name in upper case.

    Each integration declares its own settings class beside its client.
    """

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = 20
    # Lower, because a worker has at least five processes and PostgreSQL allows 100 connections by default.
    worker_database_pool_size: int = 5
    redis_url: str
    # Separates deployments and test runs that share one Redis server.
    redis_key_prefix: str = "ojaiki"
    # Signs session tokens and file URLs, and keys the hashes that outlive a deleted account.
    secret_key: SecretStr = Field(min_length=32)
    # The origin at which phones and browsers reach this server.
    public_url: str
    cors_origins: list[str] = []
    support_email: str
    # The bearer token of GET /metrics, which answers 404 without it.
    metrics_token: SecretStr | None = None
    bcrypt_rounds: int = 12
    log_level: str = "INFO"

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")
