"""The API's production entry point: `uvicorn ojaiki.main:app`."""

from ojaiki.app import create_app
from ojaiki.core.logging import configure_logging
from ojaiki.core.settings import Settings
from ojaiki.integrations.context import build_integrations

settings = Settings()
configure_logging(settings.log_level)
app = create_app(settings, build_integrations(settings))
