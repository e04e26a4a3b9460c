"""The API's production entry point: `uvicorn ojaiki.main:app`."""

import gc

from ojaiki.app import create_app
from ojaiki.core.logging import configure_logging
from ojaiki.core.settings import Settings
from ojaiki.integrations.context import build_integrations

settings = Settings()
configure_logging(settings.log_level)
app = create_app(settings, build_integrations(settings))

# Everything imported so far lives as long as the process, so the collector need not traverse it again. A request's
# objects are freed by reference counts, so the default threshold of 700 only makes it examine requests in progress.
gc.freeze()
gc.set_threshold(20_000)
