from pathlib import Path

from pydantic import SecretStr

from ojaiki.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
REPOSITORY_DIRECTORY = SERVER_DIRECTORY.parent


class DevSettings(Settings):
    """Local defaults for development and tests. Environment variables override them."""

    database_url: str = "postgresql://localhost:5432/ojaiki_dev"
    redis_url: str = "redis://localhost:6379/0"
    redis_key_prefix: str = "ojaiki_dev"
    secret_key: SecretStr = SecretStr("development-secret-key-with-no-value")
    public_url: str = "http://localhost:8000"
    cors_origins: list[str] = ["http://localhost:8081", "http://localhost:5173"]  # noqa: RUF012
    support_email: str = "support@example.com"
    bcrypt_rounds: int = 4
    log_level: str = "WARNING"
    fakes_url: str = "http://localhost:8001"
    data_directory: Path = SERVER_DIRECTORY / ".data"
