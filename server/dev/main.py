"""The API's development entry point: `uvicorn dev.main:app`."""

from dev.integrations import build_dev_integrations
from dev.settings import DevSettings
from ojaiki.app import create_app
from ojaiki.core.logging import configure_logging

settings = DevSettings()
configure_logging(settings.log_level)
app = create_app(settings, build_dev_integrations(settings))
