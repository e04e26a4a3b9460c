"""The development entry point of `celery -A dev.worker worker` and `celery -A dev.worker beat`."""

from dev.integrations import build_dev_integrations
from dev.settings import DevSettings
from ojaiki.core.logging import configure_logging
from ojaiki.worker_app import create_worker_app

settings = DevSettings()
configure_logging(settings.log_level)
app = create_worker_app(settings, build_dev_integrations(settings))
