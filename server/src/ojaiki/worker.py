"""The production entry point of `celery -A ojaiki.worker worker` and `celery -A ojaiki.worker beat`."""

from ojaiki.core.logging import configure_logging
from ojaiki.core.settings import Settings
from ojaiki.integrations.context import build_integrations
from ojaiki.worker_app import create_worker_app

settings = Settings()
configure_logging(settings.log_level)
app = create_worker_app(settings, build_integrations(settings))
